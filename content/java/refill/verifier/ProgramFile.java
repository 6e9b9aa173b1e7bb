package refill.verifier;

import java.net.URI;
import javax.tools.SimpleJavaFileObject;

/** The source of one program. Each has its own package, so that a batch can reuse class names. */
final class ProgramFile extends SimpleJavaFileObject {
  final String packageName;
  String source;

  /** The code and arguments of the first compile error, or null. */
  String diagnostic;

  ProgramFile(String packageName, String sourceWithoutPackage) {
    super(URI.create("memory:///" + packageName + ".java"), Kind.SOURCE);
    this.packageName = packageName;
    this.source = "package " + packageName + "; " + sourceWithoutPackage;
  }

  @Override
  public String getCharContent(boolean ignoreEncodingErrors) {
    return source;
  }
}
