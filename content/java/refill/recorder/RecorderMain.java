package refill.recorder;

import static java.nio.charset.StandardCharsets.UTF_8;

import java.io.IOException;
import java.nio.file.Files;
import java.nio.file.Path;
import java.util.ArrayList;
import java.util.List;
import java.util.Map;
import javax.tools.ToolProvider;
import refill.json.JsonReader;
import refill.json.JsonWriter;

/**
 * Records programs through JDI. Stdin is a JSON list of { source, className, methodName,
 * resultParameter, comparator, test }, and stdout is one { events, result } for each. The only
 * argument is a directory for the compiled classes.
 */
public final class RecorderMain {
  private static final String COMPILE_OPTIONS =
      "--release 17 -encoding UTF-8 -g -parameters -proc:none";

  private RecorderMain() {}

  public static void main(String[] args) throws Exception {
    List<?> requests = (List<?>) JsonReader.parseJson(new String(System.in.readAllBytes(), UTF_8));
    List<Object> recordings = new ArrayList<>();
    try (DebugConnection connection = DebugConnection.launchDebuggee()) {
      for (Object element : requests) {
        Map<?, ?> request = (Map<?, ?>) element;
        Path classDirectory = Files.createTempDirectory(Path.of(args[0]), "program");
        compileProgram((String) request.get("source"), classDirectory);
        recordings.add(new EventRecorder(connection).recordTest(request, classDirectory));
      }
    }
    System.out.println(JsonWriter.toJson(recordings));
  }

  private static void compileProgram(String source, Path classDirectory) throws IOException {
    Path sourcePath = Files.writeString(classDirectory.resolve("Solution.java"), source);
    List<String> arguments = new ArrayList<>(List.of(COMPILE_OPTIONS.split(" ")));
    arguments.add(sourcePath.toString());
    int exitCode =
        ToolProvider.getSystemJavaCompiler().run(null, null, null, arguments.toArray(String[]::new));
    if (exitCode != 0) throw new IllegalStateException("javac exited with " + exitCode);
  }
}
