package refill.recorder;

import com.sun.jdi.Location;
import com.sun.jdi.ThreadReference;
import com.sun.jdi.VoidValue;
import com.sun.jdi.event.ClassPrepareEvent;
import com.sun.jdi.event.Event;
import com.sun.jdi.event.EventSet;
import com.sun.jdi.event.LocatableEvent;
import com.sun.jdi.event.MethodEntryEvent;
import com.sun.jdi.event.MethodExitEvent;
import com.sun.jdi.event.ThreadDeathEvent;
import com.sun.jdi.request.ClassPrepareRequest;
import com.sun.jdi.request.EventRequest;
import com.sun.jdi.request.EventRequestManager;
import com.sun.jdi.request.MethodEntryRequest;
import com.sun.jdi.request.MethodExitRequest;
import com.sun.jdi.request.StepRequest;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;

/** Steps through one test, and records the state at each call, line and return of the solution. */
final class EventRecorder {
  private static final String SOLUTION_CLASSES = FrameReader.SOLUTION_CLASS + "*";
  private static final byte GOTO_OPCODE = (byte) 0xA7;

  /** Stepping stops here, far above the step limit, so that a long run is rejected quickly. */
  private static final int MAX_EVENT_COUNT = 5_000;

  private final DebugConnection connection;
  private final EventRequestManager requestManager;
  private final FrameReader frameReader;
  private final List<EventRequest> stepRequests = new ArrayList<>();
  private final List<Object> events = new ArrayList<>();

  EventRecorder(DebugConnection connection) {
    this.connection = connection;
    requestManager = connection.virtualMachine.eventRequestManager();
    frameReader = new FrameReader(connection);
  }

  /** Returns the "events" and the "result" of the test in {@code request}. */
  Map<String, Object> recordTest(Map<?, ?> request, Path classDirectory) throws Exception {
    ClassPrepareRequest classPrepare = requestManager.createClassPrepareRequest();
    classPrepare.addClassFilter(FrameReader.SOLUTION_CLASS);
    List<EventRequest> lifecycleRequests =
        List.of(classPrepare, requestManager.createThreadDeathRequest());
    enableRequests(lifecycleRequests);

    recordThread(connection.startTest(request, classDirectory));
    requestManager.deleteEventRequests(lifecycleRequests);
    return Map.of("events", events, "result", connection.readJson("encodeResult"));
  }

  private void recordThread(ThreadReference thread) throws Exception {
    boolean isRunning = true;
    while (isRunning) {
      EventSet eventSet = connection.virtualMachine.eventQueue().remove();
      for (Event event : eventSet) {
        if (event instanceof ClassPrepareEvent) startStepping(thread);
        if (event instanceof LocatableEvent locatable) recordEvent(locatable);
        if (event instanceof ThreadDeathEvent death && death.thread().equals(thread)) {
          isRunning = false;
        }
      }
      if (!isRunning || events.size() >= MAX_EVENT_COUNT) stopStepping();
      eventSet.resume();
    }
  }

  private void startStepping(ThreadReference thread) {
    MethodEntryRequest entry = requestManager.createMethodEntryRequest();
    entry.addThreadFilter(thread);
    entry.addClassFilter(SOLUTION_CLASSES);
    MethodExitRequest exit = requestManager.createMethodExitRequest();
    exit.addThreadFilter(thread);
    exit.addClassFilter(SOLUTION_CLASSES);
    StepRequest step =
        requestManager.createStepRequest(thread, StepRequest.STEP_LINE, StepRequest.STEP_INTO);
    step.addClassFilter(SOLUTION_CLASSES);
    stepRequests.addAll(List.of(entry, exit, step));
    enableRequests(stepRequests);
  }

  private void stopStepping() {
    requestManager.deleteEventRequests(stepRequests);
    stepRequests.clear();
  }

  private void recordEvent(LocatableEvent event) throws Exception {
    if (!FrameReader.isInSolution(event.location())) return;
    Map<String, Object> encoded = new LinkedHashMap<>();
    encoded.put("frames", frameReader.readFrames(event.thread()));
    encoded.put("fields", frameReader.readFields(event.thread()));
    if (event instanceof MethodEntryEvent) {
      encoded.put("kind", "call");
    } else if (event instanceof MethodExitEvent exit) {
      encoded.put("kind", "return");
      if (!(exit.returnValue() instanceof VoidValue)) {
        encoded.put("returnValue", frameReader.encodeValue(exit.returnValue()));
      }
    } else {
      encoded.put("kind", "line");
      encoded.put("isJump", isJump(event.location()));
    }
    encoded.put("heap", connection.readJson("encodeHeap"));
    events.add(encoded);
  }

  private static boolean isJump(Location location) {
    return location.method().bytecodes()[(int) location.codeIndex()] == GOTO_OPCODE;
  }

  private static void enableRequests(List<EventRequest> requests) {
    for (EventRequest request : requests) {
      request.setSuspendPolicy(EventRequest.SUSPEND_EVENT_THREAD);
      request.enable();
    }
  }
}
