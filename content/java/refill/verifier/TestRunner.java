package refill.verifier;

import java.lang.reflect.InvocationTargetException;
import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;
import refill.harness.InvalidTestException;
import refill.harness.ResultComparator;
import refill.harness.TestInvoker;

/** Runs tests against one instrumented program. */
record TestRunner(TestInvoker invoker, ResultComparator comparator) {
  /**
   * Runs {@code tests} in order until {@code maxFailureCount} have failed. Returns the "failures",
   * each with its "testIndex", and the "stepCounts" of the tests that ran.
   */
  Map<String, Object> runTests(List<?> tests, long maxFailureCount)
      throws ReflectiveOperationException {
    List<Object> failures = new ArrayList<>();
    List<Long> stepCounts = new ArrayList<>();
    for (int index = 0; index < tests.size() && failures.size() < maxFailureCount; index++) {
      Map<String, Object> failure = findFailure((Map<?, ?>) tests.get(index));
      stepCounts.add(StepCounter.getStepCount());
      if (failure == null) continue;
      failure.put("testIndex", index);
      failures.add(failure);
    }
    return Map.of("failures", failures, "stepCounts", stepCounts);
  }

  /** Returns null if {@code test} passes. */
  private Map<String, Object> findFailure(Map<?, ?> test) throws ReflectiveOperationException {
    StepCounter.startTest((Long) test.get("stepLimit"));
    try {
      Object actual = invoker.invokeTest(test);
      if (comparator.isMatch(actual, test.get("expected"))) return null;
      return createFailure("wrong_result", "actual", actual);
    } catch (InvalidTestException exception) {
      return createFailure("invalid_test", "message", exception.getMessage());
    } catch (InvocationTargetException exception) {
      Throwable cause = exception.getCause();
      if (cause instanceof StepCounter.StepLimitError) {
        return createFailure("timeout", "stepLimit", test.get("stepLimit"));
      }
      return createFailure("exception", "exceptionType", cause.getClass().getSimpleName());
    }
  }

  private static Map<String, Object> createFailure(String kind, String detailName, Object detail) {
    Map<String, Object> failure = new LinkedHashMap<>();
    failure.put("kind", kind);
    failure.put(detailName, detail);
    return failure;
  }
}
