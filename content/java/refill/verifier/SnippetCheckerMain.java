package refill.verifier;

import static java.nio.charset.StandardCharsets.UTF_8;

import com.sun.source.util.JavacTask;
import java.io.ByteArrayOutputStream;
import java.io.IOException;
import java.io.PrintStream;
import java.lang.reflect.Method;
import java.net.URI;
import java.util.ArrayList;
import java.util.List;
import java.util.Locale;
import java.util.Map;
import java.util.concurrent.ExecutionException;
import java.util.concurrent.FutureTask;
import java.util.concurrent.TimeUnit;
import java.util.concurrent.TimeoutException;
import javax.tools.Diagnostic;
import javax.tools.DiagnosticCollector;
import javax.tools.JavaCompiler;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.SimpleJavaFileObject;
import javax.tools.ToolProvider;
import refill.json.JsonReader;
import refill.json.JsonWriter;

/**
 * Checks flashcard snippets. Stdin is the JSON request { timeoutMs, tasks }, where a task is {
 * action, javaVersion, source }. Stdout is a JSON array that holds { isSkipped }, { error } or {
 * output } for each task.
 */
public final class SnippetCheckerMain {
  private static final JavaCompiler COMPILER = ToolProvider.getSystemJavaCompiler();

  private SnippetCheckerMain() {}

  public static void main(String[] args)
      throws IOException, InterruptedException, ReflectiveOperationException {
    // runSnippet redirects System.out.
    PrintStream response = System.out;
    Map<?, ?> request =
        (Map<?, ?>) JsonReader.parseJson(new String(System.in.readAllBytes(), UTF_8));
    JavaFileManager standardFiles = COMPILER.getStandardFileManager(null, null, null);
    List<Object> results = new ArrayList<>();
    for (Object task : (List<?>) request.get("tasks")) {
      MemoryFileManager classFiles = new MemoryFileManager(standardFiles);
      results.add(checkSnippet((Map<?, ?>) task, classFiles, (Long) request.get("timeoutMs")));
    }
    response.println(JsonWriter.toJson(results));
    // A thread that a snippet left running would keep the JVM alive.
    System.exit(0);
  }

  private static Map<String, Object> checkSnippet(
      Map<?, ?> task, MemoryFileManager classFiles, long timeoutMs)
      throws IOException, InterruptedException, ReflectiveOperationException {
    long javaVersion = (Long) task.get("javaVersion");
    if (javaVersion > Runtime.version().feature()) return Map.of("isSkipped", true);

    // With --release, a new JDK also rejects syntax and APIs that are newer than javaVersion.
    List<String> options = List.of("--release", String.valueOf(javaVersion), "-proc:none");
    List<JavaFileObject> sources = List.of(createSourceFile((String) task.get("source")));
    DiagnosticCollector<JavaFileObject> collector = new DiagnosticCollector<>();
    JavacTask javacTask =
        (JavacTask) COMPILER.getTask(null, classFiles, collector, options, null, sources);
    String action = (String) task.get("action");
    if (action.equals("parse")) {
      javacTask.parse();
    } else {
      javacTask.generate();
    }

    for (Diagnostic<?> diagnostic : collector.getDiagnostics()) {
      if (diagnostic.getKind() != Diagnostic.Kind.ERROR) continue;
      String message = diagnostic.getMessage(Locale.ROOT).replaceAll("\\s+", " ");
      long lineNumber = diagnostic.getLineNumber();
      return Map.of("error", "Compile error on line " + lineNumber + ": " + message);
    }
    if (action.equals("run")) return runSnippet(classFiles.createClassLoader(), timeoutMs);
    return Map.of("output", "");
  }

  private static JavaFileObject createSourceFile(String source) {
    URI uri = URI.create("memory:///Snippet.java");
    return new SimpleJavaFileObject(uri, JavaFileObject.Kind.SOURCE) {
      @Override
      public String getCharContent(boolean ignoreEncodingErrors) {
        return source;
      }
    };
  }

  private static Map<String, Object> runSnippet(ClassLoader classLoader, long timeoutMs)
      throws InterruptedException, ReflectiveOperationException {
    Method runMethod = classLoader.loadClass("Snippet").getMethod("run");
    ByteArrayOutputStream output = new ByteArrayOutputStream();
    System.setOut(new PrintStream(output, true, UTF_8));
    FutureTask<Object> execution = new FutureTask<>(() -> runMethod.invoke(null));
    // A snippet that prints its thread's name expects the name that a real program has.
    new Thread(execution, "main").start();
    try {
      execution.get(timeoutMs, TimeUnit.MILLISECONDS);
      return Map.of("output", output.toString(UTF_8));
    } catch (ExecutionException exception) {
      Throwable invocationException = exception.getCause();
      return Map.of("error", "Threw " + invocationException.getCause());
    } catch (TimeoutException exception) {
      return Map.of("error", "Exceeded the timeout of " + timeoutMs + " ms");
    }
  }
}
