package refill.verifier;

import static java.nio.charset.StandardCharsets.UTF_8;

import java.io.BufferedReader;
import java.io.IOException;
import java.io.InputStreamReader;
import java.io.OutputStream;
import java.io.PrintStream;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import refill.harness.ResultComparator;
import refill.harness.TestInvoker;
import refill.json.JsonReader;
import refill.json.JsonWriter;

/**
 * Compiles and tests batches of programs. Each line of stdin is a JSON request: { sources,
 * className, methodName, resultParameter, comparator, tests, maxFailureCount }. Each line of stdout
 * is its response, which holds { diagnostic } or { failures, stepCounts } for each source.
 */
public final class VerifierMain {
  private VerifierMain() {}

  public static void main(String[] args) throws IOException, ReflectiveOperationException {
    PrintStream responses = System.out;
    // Output printed by a program under test would corrupt the responses.
    System.setOut(new PrintStream(OutputStream.nullOutputStream()));
    BufferedReader requests = new BufferedReader(new InputStreamReader(System.in, UTF_8));
    BatchCompiler compiler = new BatchCompiler();
    for (String line = requests.readLine(); line != null; line = requests.readLine()) {
      Map<?, ?> request = (Map<?, ?>) JsonReader.parseJson(line);
      responses.println(JsonWriter.toJson(runBatch(compiler, request)));
    }
  }

  private static List<Object> runBatch(BatchCompiler compiler, Map<?, ?> request)
      throws IOException, ReflectiveOperationException {
    List<ProgramFile> programs = new ArrayList<>();
    for (Object source : (List<?>) request.get("sources")) {
      programs.add(new ProgramFile("program" + programs.size(), (String) source));
    }
    ClassLoader classLoader = compiler.compilePrograms(programs);
    List<Object> results = new ArrayList<>();
    for (ProgramFile program : programs) {
      results.add(runProgram(program, classLoader, request));
    }
    return results;
  }

  private static Object runProgram(ProgramFile program, ClassLoader classLoader, Map<?, ?> request)
      throws ReflectiveOperationException {
    if (program.diagnostic != null) return Map.of("diagnostic", program.diagnostic);
    String className = program.packageName + "." + request.get("className");
    TestInvoker invoker = TestInvoker.fromRequest(classLoader.loadClass(className), request);
    ResultComparator comparator = new ResultComparator((String) request.get("comparator"));
    return new TestRunner(invoker, comparator)
        .runTests((List<?>) request.get("tests"), (Long) request.get("maxFailureCount"));
  }
}
