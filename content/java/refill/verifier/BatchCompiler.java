package refill.verifier;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.util.JavacTask;
import com.sun.source.util.SourcePositions;
import com.sun.source.util.Trees;
import java.io.IOException;
import java.io.StringWriter;
import java.io.Writer;
import java.util.HashMap;
import java.util.Iterator;
import java.util.List;
import java.util.Map;
import java.util.regex.Matcher;
import java.util.regex.Pattern;
import javax.tools.JavaCompiler;
import javax.tools.JavaFileManager;
import javax.tools.ToolProvider;

/** Compiles many programs in one javac task, which costs far less than one task for each. */
final class BatchCompiler {
  // Raw diagnostics hold an error's code and arguments, not its message, which varies by JDK.
  private static final String LOG_OPTIONS = " -nowarn -Xmaxerrs 100000 -XDrawDiagnostics";
  // Parsing needs only the Java 17 grammar, and --release also loads that version's API.
  private static final String PARSE_OPTIONS = "--source 17" + LOG_OPTIONS;
  private static final String COMPILE_OPTIONS = "--release 17 -parameters -proc:none" + LOG_OPTIONS;
  private static final Pattern ERROR_LINE =
      Pattern.compile("^(\\w+)\\.java:(\\d+:\\d+: compiler\\.err\\..*)$", Pattern.MULTILINE);

  private final JavaCompiler compiler = ToolProvider.getSystemJavaCompiler();
  private final JavaFileManager standardFiles = compiler.getStandardFileManager(null, null, null);

  /**
   * Instruments and compiles {@code programs}. Sets the diagnostic of each invalid program, and
   * returns a loader for the classes of the others.
   */
  ClassLoader compilePrograms(List<ProgramFile> programs) throws IOException {
    instrumentPrograms(programs);
    MemoryFileManager classFiles = new MemoryFileManager(standardFiles);
    List<ProgramFile> remaining = filterValid(programs);
    // One error stops code generation for the whole task, so retry without the invalid programs.
    while (!remaining.isEmpty()) {
      StringWriter log = new StringWriter();
      if (createTask(remaining, COMPILE_OPTIONS, classFiles, log).call()) break;
      recordDiagnostics(remaining, log.toString());
      List<ProgramFile> valid = filterValid(remaining);
      if (valid.size() == remaining.size()) throw new IllegalStateException("javac failed: " + log);
      remaining = valid;
    }
    return classFiles.createClassLoader();
  }

  private void instrumentPrograms(List<ProgramFile> programs) throws IOException {
    StringWriter log = new StringWriter();
    JavacTask task = createTask(programs, PARSE_OPTIONS, standardFiles, log);
    Iterator<? extends CompilationUnitTree> units = task.parse().iterator();
    SourcePositions positions = Trees.instance(task).getSourcePositions();
    recordDiagnostics(programs, log.toString());
    for (ProgramFile program : programs) {
      CompilationUnitTree unit = units.next();
      if (program.diagnostic != null) continue;
      program.source = StepInjector.injectSteps(program.source, unit, positions);
    }
  }

  private JavacTask createTask(
      List<ProgramFile> programs, String options, JavaFileManager files, Writer log) {
    List<String> arguments = List.of(options.split(" "));
    return (JavacTask) compiler.getTask(log, files, null, arguments, null, programs);
  }

  private static void recordDiagnostics(List<ProgramFile> programs, String log) {
    Map<String, String> firstErrorByPackage = new HashMap<>();
    Matcher errorLine = ERROR_LINE.matcher(log);
    while (errorLine.find()) {
      firstErrorByPackage.putIfAbsent(errorLine.group(1), errorLine.group(2));
    }
    for (ProgramFile program : programs) {
      program.diagnostic = firstErrorByPackage.get(program.packageName);
    }
  }

  private static List<ProgramFile> filterValid(List<ProgramFile> programs) {
    return programs.stream().filter(program -> program.diagnostic == null).toList();
  }
}
