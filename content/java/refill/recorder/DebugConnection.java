package refill.recorder;

import com.sun.jdi.Bootstrap;
import com.sun.jdi.ClassType;
import com.sun.jdi.Method;
import com.sun.jdi.StringReference;
import com.sun.jdi.ThreadReference;
import com.sun.jdi.Value;
import com.sun.jdi.VirtualMachine;
import com.sun.jdi.connect.Connector;
import com.sun.jdi.connect.ListeningConnector;
import com.sun.jdi.event.EventSet;
import com.sun.jdi.event.MethodEntryEvent;
import com.sun.jdi.request.EventRequest;
import com.sun.jdi.request.MethodEntryRequest;
import java.io.IOException;
import java.io.PrintWriter;
import java.nio.file.Path;
import java.util.List;
import java.util.Map;
import refill.json.JsonReader;
import refill.json.JsonWriter;

/**
 * A JDI connection to a second JVM that runs Debuggee. Its main thread stays suspended and serves
 * method invocations, which would be many times slower on the thread that is being stepped.
 */
final class DebugConnection implements AutoCloseable {
  // JDI's launching connector listens on the host name, which other machines may be able to reach.
  private static final String LOOPBACK_ADDRESS = "127.0.0.1";
  private static final String ACCEPT_TIMEOUT_MS = "60000";

  final VirtualMachine virtualMachine;
  private final Process process;
  private final PrintWriter debuggeeInput;
  private final ThreadReference mainThread;
  private final ClassType debuggeeClass;

  private DebugConnection(VirtualMachine virtualMachine, Process process)
      throws InterruptedException {
    this.virtualMachine = virtualMachine;
    this.process = process;
    debuggeeInput = new PrintWriter(process.outputWriter(), true);
    MethodEntryEvent mainEntry = suspendInMain();
    mainThread = mainEntry.thread();
    debuggeeClass = (ClassType) mainEntry.method().declaringType();
  }

  static DebugConnection launchDebuggee() throws Exception {
    ListeningConnector connector =
        Bootstrap.virtualMachineManager().listeningConnectors().stream()
            .filter(candidate -> candidate.name().equals("com.sun.jdi.SocketListen"))
            .findFirst()
            .orElseThrow();
    Map<String, Connector.Argument> arguments = connector.defaultArguments();
    arguments.get("localAddress").setValue(LOOPBACK_ADDRESS);
    arguments.get("port").setValue("0");
    arguments.get("timeout").setValue(ACCEPT_TIMEOUT_MS);
    String address = connector.startListening(arguments);
    try {
      Process process = startProcess(address.substring(address.lastIndexOf(':') + 1));
      return new DebugConnection(connector.accept(arguments), process);
    } finally {
      connector.stopListening(arguments);
    }
  }

  private static Process startProcess(String port) throws IOException {
    return new ProcessBuilder(
            Path.of(System.getProperty("java.home"), "bin", "java").toString(),
            "-agentlib:jdwp=transport=dt_socket,server=n,address=" + LOOPBACK_ADDRESS + ":" + port,
            "-Xmx256m",
            "-XX:+UseSerialGC",
            "-cp",
            System.getProperty("java.class.path"),
            Debuggee.class.getName())
        .redirectOutput(ProcessBuilder.Redirect.DISCARD)
        .redirectError(ProcessBuilder.Redirect.INHERIT)
        .start();
  }

  private MethodEntryEvent suspendInMain() throws InterruptedException {
    EventSet startEvents = virtualMachine.eventQueue().remove();
    MethodEntryRequest request = virtualMachine.eventRequestManager().createMethodEntryRequest();
    request.addClassFilter(Debuggee.class.getName());
    request.setSuspendPolicy(EventRequest.SUSPEND_EVENT_THREAD);
    request.enable();
    startEvents.resume();
    while (true) {
      EventSet entryEvents = virtualMachine.eventQueue().remove();
      MethodEntryEvent entry = (MethodEntryEvent) entryEvents.eventIterator().nextEvent();
      if (!entry.method().isStaticInitializer()) {
        request.disable();
        return entry;
      }
      entryEvents.resume();
    }
  }

  /** Starts the test of {@code request} on the classes in {@code classDirectory}. */
  ThreadReference startTest(Map<?, ?> request, Path classDirectory) throws Exception {
    debuggeeInput.println(JsonWriter.toJson(List.of(request, classDirectory.toString())));
    return (ThreadReference) invokeMethod("startTest");
  }

  /** Invokes the Debuggee method {@code methodName} and parses the JSON that it returns. */
  Object readJson(String methodName, Value... arguments) throws Exception {
    return JsonReader.parseJson(((StringReference) invokeMethod(methodName, arguments)).value());
  }

  private Value invokeMethod(String methodName, Value... arguments) throws Exception {
    Method method = debuggeeClass.methodsByName(methodName).get(0);
    return debuggeeClass.invokeMethod(
        mainThread, method, List.of(arguments), ClassType.INVOKE_SINGLE_THREADED);
  }

  @Override
  public void close() {
    process.destroyForcibly();
  }
}
