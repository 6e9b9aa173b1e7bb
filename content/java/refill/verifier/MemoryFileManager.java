package refill.verifier;

import java.io.ByteArrayOutputStream;
import java.io.OutputStream;
import java.net.URI;
import java.util.HashMap;
import java.util.Map;
import javax.tools.FileObject;
import javax.tools.ForwardingJavaFileManager;
import javax.tools.JavaFileManager;
import javax.tools.JavaFileObject;
import javax.tools.SimpleJavaFileObject;

/** Keeps the class files of one compilation in memory. */
final class MemoryFileManager extends ForwardingJavaFileManager<JavaFileManager> {
  private final Map<String, ByteArrayOutputStream> bytecodeByClassName = new HashMap<>();

  MemoryFileManager(JavaFileManager fileManager) {
    super(fileManager);
  }

  @Override
  public JavaFileObject getJavaFileForOutput(
      Location location, String className, JavaFileObject.Kind kind, FileObject sibling) {
    return new SimpleJavaFileObject(URI.create("memory:///" + className + kind.extension), kind) {
      @Override
      public OutputStream openOutputStream() {
        ByteArrayOutputStream bytecode = new ByteArrayOutputStream();
        bytecodeByClassName.put(className, bytecode);
        return bytecode;
      }
    };
  }

  /** Returns a loader for the compiled classes. They are unloaded when it becomes unreachable. */
  ClassLoader createClassLoader() {
    return new ClassLoader() {
      @Override
      protected Class<?> findClass(String className) throws ClassNotFoundException {
        ByteArrayOutputStream bytecode = bytecodeByClassName.get(className);
        if (bytecode == null) throw new ClassNotFoundException(className);
        return defineClass(className, bytecode.toByteArray(), 0, bytecode.size());
      }
    };
  }
}
