topic: Exceptions
cards:
  - id: error-vs-exception
    title: Error vs Exception
    kind: comparison
    body: |-
      An `Exception` is a failure your application might reasonably handle, like a missing file; an `Error` is a serious problem it normally shouldn't catch, like `OutOfMemoryError` or `StackOverflowError`.

      They are **sibling subclasses** of `Throwable`, so `catch (Exception e)` lets errors pass. Errors are always unchecked.

      Catching `Throwable` and carrying on is risky, because the program may be left in an inconsistent state. Reserve it for a top-level handler that logs the failure and shuts down cleanly.
    source: 'JDK 25 Javadoc: java.lang.Error, java.lang.Exception, java.lang.Throwable'

  - id: when-finally-runs
    title: When finally runs
    kind: concept
    body: |-
      `finally` runs whenever control leaves the `try` and its `catch`: normally, by an exception, or through `return`, `break` or `continue`. It's skipped only if the JVM stops first, as with `System.exit()`, or the block never ends.

      **Don't return or throw from it.** That silently replaces the pending result or exception.
    snippet:
      form: members
      code: |
        int getStatus() {
          try { return 1; }
          finally { return 2; } // 2 wins
        }
    source: 'The Java Tutorials: The finally Block; The try-with-resources Statement. JDK 25 Javadoc: java.lang.Runtime, Runtime.exit'

  - id: checked-vs-unchecked-exceptions
    title: Checked vs unchecked exceptions
    kind: comparison
    body: |-
      The compiler makes you **catch or declare** a checked exception, while an unchecked one can propagate undeclared. `RuntimeException`, `Error` and their subclasses are unchecked; every other `Throwable` is checked.

      By convention, checked means the caller can recover, as with `IOException`, and a runtime exception signals a bug, such as an invalid argument.

      Stream lambdas can't throw checked exceptions, which tempts people into empty catch blocks. Wrap and rethrow instead, for example as `UncheckedIOException`.
    source: 'JDK 25 Javadoc: java.lang.Throwable, java.lang.RuntimeException, java.io.UncheckedIOException. The Java Tutorials: Unchecked Exceptions — The Controversy'

  - id: custom-exceptions
    title: Custom exceptions
    kind: concept
    body: |-
      Write your own exception when callers need to handle that failure separately or read data from it. Extend `Exception` to make it checked, or `RuntimeException` for unchecked.

      **Accept a cause**, so wrapping keeps the original stack trace. If `IllegalArgumentException` or another standard type already says it, use that.
    snippet:
      form: members
      code: |
        class OrderException
            extends RuntimeException {
          OrderException(Throwable cause) {
            super("Order failed", cause);
          }
        }
    source: 'The Java Tutorials: Creating Exception Classes. JDK 25 Javadoc: java.lang.Throwable, java.lang.Exception'

  - id: final-vs-finally-vs-finalize
    title: final vs finally vs finalize()
    kind: comparison
    body: |-
      They're unrelated: `final` is a modifier, `finally` is a cleanup block, and `finalize()` is an obsolete garbage collection callback.

      `final` prevents reassigning a variable, overriding a method or extending a class. `finally` runs whether or not its `try` throws.

      `finalize()` may run late or **never**. It was deprecated in Java 9 and marked for removal in Java 18. Release resources with try-with-resources, adding a `Cleaner` if you need a fallback.
    source: 'JDK 17 and 25 Javadoc: java.lang.Object.finalize. The Java Tutorials: Writing Final Classes and Methods; The finally Block. Inside Java: Quality Outreach Heads-up, JDK 18: JEP 421. javac -Xlint:deprecation,removal with --release 17 and 18'

  - id: exception-propagation
    title: Exception propagation and stack traces
    kind: internals
    body: |-
      A thrown exception unwinds the call stack, running `finally` blocks on the way, until a `catch` matches. If none does, the uncaught exception handler runs and **only that thread** ends.

      The stack trace is captured when the exception is **created**, so rethrowing the same object keeps it. Capturing is also much of an exception's cost.

      Read a trace from the top, the innermost call. When exceptions are wrapped, skip to the last "Caused by" in the chain for the root cause.
    source: 'JDK 25 Javadoc: java.lang.Throwable, Throwable.printStackTrace, java.lang.Thread.UncaughtExceptionHandler. The Java Tutorials: What Is an Exception?'

  - id: throw-vs-throws
    title: throw vs throws
    kind: comparison
    body: |-
      `throw` is a statement that **raises** one exception object; `throws` is a clause that **declares** which types a method may let escape.

      Only checked exceptions have to be listed, and an override can narrow that list but never broaden it. Avoid a blanket `throws Exception`, which hides the real failures from every caller.
    snippet:
      form: members
      code: |
        void checkOpen(boolean open)
            throws IOException {
          if (!open)
            throw new IOException("Closed");
        }
    source: 'The Java Tutorials: How to Throw Exceptions; Specifying the Exceptions Thrown by a Method. JDK 25 Javadoc: java.lang.Exception'

  - id: try-with-resources
    title: try-with-resources
    kind: concept
    body: |-
      Try-with-resources closes each `AutoCloseable` in its header, however the block exits. Resources close in **reverse order**, before that statement's `catch` or `finally` runs.

      If both the body and `close()` throw, the body's exception propagates with the other attached as suppressed. Closing in a plain `finally` would lose the original.
    snippet:
      form: members
      code: |
        long countLines(Path path)
            throws IOException {
          try (var lines =
              Files.lines(path)) {
            return lines.count();
          }
        }
    source: 'JDK 25 Javadoc: java.lang.AutoCloseable, java.lang.Throwable.addSuppressed. The Java Tutorials: The try-with-resources Statement'

  - id: catch-order-and-multi-catch
    title: Catch order and multi-catch
    kind: concept
    body: |-
      The first matching `catch` wins, so put **subclasses before superclasses**. The opposite order is a compile error, because the later block could never run.

      Multi-catch shares one handler among several types. None of them may be a subclass of another, and the parameter is implicitly final.
    snippet:
      form: statements
      code: |
        try {
          int n = 9 / Integer.parseInt("0");
        } catch (NumberFormatException
            | ArithmeticException e) {
          System.out.println("bad"); // bad
        }
      output: |
        bad
    source: 'The Java Tutorials: The catch Blocks. JDK 25 javac diagnostics: except.already.caught, multicatch.types.must.be.disjoint'

  - id: cause-vs-suppressed-exception
    title: Cause vs suppressed exception
    kind: comparison
    body: |-
      A **cause** is the exception that led to this one; a **suppressed** exception is a separate failure that occurred while this one was already propagating.

      You set the single cause when wrapping, say an `SQLException` in a domain exception, and read it with `getCause()`. Try-with-resources adds suppressed ones when `close()` also fails, and `getSuppressed()` returns them all.

      Both appear in the printed stack trace. Log only `getMessage()` and you lose those traces, so pass the logger the exception itself.
    source: 'JDK 25 Javadoc: java.lang.Throwable, Throwable.addSuppressed, Throwable.printStackTrace'

  - id: classnotfoundexception-vs-noclassdeffounderror
    title: ClassNotFoundException vs NoClassDefFoundError
    kind: comparison
    body: |-
      `ClassNotFoundException` is a checked exception from loading a class **by name**, as `Class.forName()` does. `NoClassDefFoundError` means a class your code was **compiled against** isn't available at run time.

      Either usually points to a missing JAR or a wrong dependency scope.

      The error has a second cause: a static initializer that threw. The first use fails, typically with `ExceptionInInitializerError`, and later uses get `NoClassDefFoundError`, so look earlier in the log.
    source: 'JDK 25 Javadoc: java.lang.ClassNotFoundException, java.lang.NoClassDefFoundError. JLS 12.4.2 Detailed Initialization Procedure (Java SE 11)'

  - id: byte-vs-character-streams
    title: Byte streams vs character streams
    kind: comparison
    body: |-
      `InputStream` and `OutputStream` move raw bytes; `Reader` and `Writer` move text. `InputStreamReader` bridges them by decoding with a **charset**, which would corrupt binary data such as images.

      Name that charset explicitly. The default is UTF-8 since Java 18, but earlier it depended on the operating system and locale.
    snippet:
      form: members
      code: |
        Reader openText(InputStream in) {
          return new InputStreamReader(
              in, StandardCharsets.UTF_8);
        }
    source: 'JDK 25 Javadoc: java.io.InputStream, java.io.Reader, java.io.InputStreamReader. JDK 17 and 25 Javadoc: java.nio.charset.Charset.defaultCharset. JDK 22 Migration Guide: Be Aware Of The Default Charset. JDK 18 Migration Guide (Japanese edition): Significant Changes in JDK 18'
