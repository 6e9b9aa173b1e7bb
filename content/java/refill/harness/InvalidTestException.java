package refill.harness;

/** A test that does not fit the code: an unknown method or parameter, or a mistyped value. */
public final class InvalidTestException extends RuntimeException {
  private static final long serialVersionUID = 1L;

  InvalidTestException(String format, Object... arguments) {
    super(format.formatted(arguments));
  }
}
