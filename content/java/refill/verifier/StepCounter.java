package refill.verifier;

/**
 * Stops a program at a step limit or a call depth. Unlike a clock or the real stack, these give the
 * same outcome on every machine. StepInjector adds the calls.
 */
public final class StepCounter {
  /** An Error, so that a program's {@code catch (Exception e)} does not intercept it. */
  static final class StepLimitError extends Error {
    private static final long serialVersionUID = 1L;
  }

  private static final int MAX_CALL_DEPTH = 1_000;

  // Preallocated, because filling in a deep stack trace costs more than running the test.
  private static final StepLimitError STEP_LIMIT_ERROR = new StepLimitError();
  private static final StackOverflowError STACK_OVERFLOW_ERROR = new StackOverflowError();

  private static long stepLimit;
  private static long stepCount;
  private static int callDepth;

  private StepCounter() {}

  static void startTest(long testStepLimit) {
    stepLimit = testStepLimit;
    stepCount = 0;
    callDepth = 0;
  }

  static long getStepCount() {
    return stepCount;
  }

  public static void countStep() {
    if (++stepCount > stepLimit) throw STEP_LIMIT_ERROR;
  }

  public static void enterMethod() {
    countStep();
    if (++callDepth > MAX_CALL_DEPTH) throw STACK_OVERFLOW_ERROR;
  }

  public static void exitMethod() {
    callDepth--;
  }
}
