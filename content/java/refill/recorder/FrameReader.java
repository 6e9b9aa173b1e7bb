package refill.recorder;

import com.sun.jdi.CharValue;
import com.sun.jdi.Field;
import com.sun.jdi.LocalVariable;
import com.sun.jdi.Location;
import com.sun.jdi.Method;
import com.sun.jdi.ObjectReference;
import com.sun.jdi.PrimitiveValue;
import com.sun.jdi.StackFrame;
import com.sun.jdi.ThreadReference;
import com.sun.jdi.Value;
import java.util.ArrayList;
import java.util.HashMap;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;

/** Reads the call stack and the variables of a suspended thread. */
final class FrameReader {
  static final String SOLUTION_CLASS = "Solution";

  private final DebugConnection connection;
  private final Map<Value, Object> encodingByReference = new HashMap<>();

  FrameReader(DebugConnection connection) {
    this.connection = connection;
  }

  /** The classes that the JVM generates for lambdas share the solution's name, but have no lines. */
  static boolean isInSolution(Location location) {
    return location.declaringType().name().startsWith(SOLUTION_CLASS) && location.lineNumber() > 0;
  }

  /** Returns { methodName, line, variables } for each frame of the solution, outermost first. */
  List<Object> readFrames(ThreadReference thread) throws Exception {
    List<Object> frames = new ArrayList<>();
    for (StackFrame frame : thread.frames()) {
      if (!isInSolution(frame.location())) continue;
      String methodName = getMethodName(frame.location().method());
      int line = frame.location().lineNumber();
      frames.add(0, Map.of("methodName", methodName, "line", line, "variables", readLocals(frame)));
    }
    return frames;
  }

  /** Returns { name, signature, value } for each instance field of the innermost frame's object. */
  List<Object> readFields(ThreadReference thread) throws Exception {
    ObjectReference instance = thread.frame(0).thisObject();
    if (instance == null) return List.of();
    List<Object> fields = new ArrayList<>();
    for (Field field : instance.referenceType().allFields()) {
      if (field.isSynthetic() || field.isStatic()) continue;
      fields.add(encodeVariable(field.name(), field.signature(), instance.getValue(field)));
    }
    return fields;
  }

  /** Returns {@code value} in the form of HeapEncoder.encodeValue. */
  Object encodeValue(Value value) throws Exception {
    if (value == null) return null;
    if (value instanceof CharValue) return "'" + value + "'";
    if (value instanceof PrimitiveValue) return value.toString();
    if (!encodingByReference.containsKey(value)) {
      encodingByReference.put(value, connection.readJson("encodeValue", value));
    }
    return encodingByReference.get(value);
  }

  private List<Object> readLocals(StackFrame frame) throws Exception {
    // The natural order of local variables is their order of declaration.
    List<LocalVariable> variables = frame.visibleVariables().stream().sorted().toList();
    Map<LocalVariable, Value> values = frame.getValues(variables);
    List<Object> locals = new ArrayList<>();
    for (LocalVariable variable : variables) {
      locals.add(encodeVariable(variable.name(), variable.signature(), values.get(variable)));
    }
    return locals;
  }

  private Object encodeVariable(String name, String signature, Value value) throws Exception {
    Map<String, Object> variable = new LinkedHashMap<>();
    variable.put("name", name);
    variable.put("signature", signature);
    variable.put("value", encodeValue(value));
    return variable;
  }

  private static String getMethodName(Method method) {
    if (!method.isConstructor()) return method.name();
    String className = method.declaringType().name();
    return className.substring(className.lastIndexOf('$') + 1);
  }
}
