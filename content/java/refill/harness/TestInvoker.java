package refill.harness;

import java.lang.reflect.Constructor;
import java.lang.reflect.Executable;
import java.lang.reflect.Method;
import java.lang.reflect.Modifier;
import java.lang.reflect.Parameter;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.List;
import java.util.Map;
import java.util.function.Predicate;
import refill.model.SerialNode;

/**
 * Calls a compiled program with the input of one test.
 *
 * @param entryClass Solution, or its subclass Driver
 * @param methodName the method that a test with "input" calls
 * @param resultParameter the parameter that holds the result, or null for the return value
 */
public record TestInvoker(Class<?> entryClass, String methodName, String resultParameter) {
  /** Returns an invoker for the "methodName" and "resultParameter" of {@code request}. */
  public static TestInvoker fromRequest(Class<?> entryClass, Map<?, ?> request) {
    return new TestInvoker(
        entryClass, (String) request.get("methodName"), (String) request.get("resultParameter"));
  }

  /**
   * Runs the "input" or the "calls" of {@code test} on a new instance and returns the encoded
   * result. What the program throws is the cause of an InvocationTargetException.
   */
  public Object invokeTest(Map<?, ?> test) throws ReflectiveOperationException {
    SerialNode.resetSerialNumbers();
    Object solution = makeAccessible(entryClass.getDeclaredConstructor()).newInstance();
    if (test.get("calls") instanceof List<?> calls) return invokeCalls(solution, calls);
    return invokeEntryMethod(solution, (Map<?, ?>) test.get("input"));
  }

  private Object invokeEntryMethod(Object solution, Map<?, ?> input)
      throws ReflectiveOperationException {
    List<?> names = List.copyOf(input.keySet());
    Method method =
        findMember(
            entryClass.getDeclaredMethods(),
            member ->
                member.getName().equals(methodName) && getParameterNames(member).equals(names),
            "method " + methodName + " with the parameters " + names);
    Object[] arguments =
        decodeArguments(new ArrayList<>(input.values()), List.of(method.getParameters())).toArray();
    Object returnValue = makeAccessible(method).invoke(solution, arguments);
    if (resultParameter == null) {
      return ValueEncoder.encodeValue(returnValue, method.getReturnType());
    }

    int index = names.indexOf(resultParameter);
    if (index < 0) {
      throw new InvalidTestException("resultParameter %s is not in %s", resultParameter, names);
    }
    return ValueEncoder.encodeValue(arguments[index], method.getParameterTypes()[index]);
  }

  /** Each call is [name, ...arguments], and the first one names the constructor. */
  private List<Object> invokeCalls(Object solution, List<?> calls)
      throws ReflectiveOperationException {
    Object instance = invokeConstructor(solution, (List<?>) calls.get(0));
    List<Object> results = new ArrayList<>();
    for (Object call : skipFirst(calls)) {
      Object name = ((List<?>) call).get(0);
      List<?> values = skipFirst((List<?>) call);
      Method method =
          findMember(
              instance.getClass().getDeclaredMethods(),
              member ->
                member.getName().equals(name) && member.getParameterCount() == values.size(),
              "method " + name + " with " + values.size() + " parameters");
      Object[] arguments = decodeArguments(values, List.of(method.getParameters())).toArray();
      Object returnValue = makeAccessible(method).invoke(instance, arguments);
      if (method.getReturnType() != void.class) {
        results.add(ValueEncoder.encodeValue(returnValue, method.getReturnType()));
      }
    }
    return results;
  }

  private Object invokeConstructor(Object solution, List<?> call)
      throws ReflectiveOperationException {
    Class<?> designClass =
        findMember(
            entryClass.getDeclaredClasses(),
            member -> member.getSimpleName().equals(call.get(0)),
            "class " + call.get(0));
    // The constructor of an inner class takes the enclosing instance as its first argument.
    List<Object> arguments = new ArrayList<>();
    if (!Modifier.isStatic(designClass.getModifiers())) arguments.add(solution);
    List<?> values = skipFirst(call);
    int parameterCount = arguments.size() + values.size();
    Constructor<?> constructor =
        findMember(
            designClass.getDeclaredConstructors(),
            member -> member.getParameterCount() == parameterCount,
            "constructor " + call.get(0) + " with " + values.size() + " parameters");
    List<Parameter> parameters = List.of(constructor.getParameters());
    arguments.addAll(decodeArguments(values, parameters.subList(arguments.size(), parameterCount)));
    return makeAccessible(constructor).newInstance(arguments.toArray());
  }

  private static List<Object> decodeArguments(List<?> values, List<Parameter> parameters) {
    List<Object> arguments = new ArrayList<>();
    for (int index = 0; index < values.size(); index++) {
      Parameter parameter = parameters.get(index);
      arguments.add(ValueDecoder.decodeValue(values.get(index), parameter.getParameterizedType()));
    }
    return arguments;
  }

  private static <T> T findMember(T[] members, Predicate<T> predicate, String description) {
    return Arrays.stream(members)
        .filter(predicate)
        .findFirst()
        .orElseThrow(() -> new InvalidTestException("the code declares no %s", description));
  }

  private static List<String> getParameterNames(Method method) {
    return Arrays.stream(method.getParameters()).map(Parameter::getName).toList();
  }

  private static <T extends Executable> T makeAccessible(T executable) {
    executable.setAccessible(true);
    return executable;
  }

  private static List<?> skipFirst(List<?> list) {
    return list.subList(1, list.size());
  }
}
