package refill.verifier;

import com.sun.source.tree.CompilationUnitTree;
import com.sun.source.tree.DoWhileLoopTree;
import com.sun.source.tree.EnhancedForLoopTree;
import com.sun.source.tree.ForLoopTree;
import com.sun.source.tree.MethodTree;
import com.sun.source.tree.Tree;
import com.sun.source.tree.WhileLoopTree;
import com.sun.source.util.SourcePositions;
import com.sun.source.util.TreeScanner;
import java.util.NavigableMap;
import java.util.TreeMap;

/** Inserts StepCounter calls into every loop body and method body of a source file. */
final class StepInjector extends TreeScanner<Void, Void> {
  private static final String COUNTER = StepCounter.class.getName();
  private static final String LOOP_PREFIX = "{ " + COUNTER + ".countStep(); ";
  private static final String LOOP_SUFFIX = " }";
  private static final String METHOD_PREFIX = "{ " + COUNTER + ".enterMethod(); try ";
  private static final String METHOD_SUFFIX = " finally { " + COUNTER + ".exitMethod(); } }";

  private final CompilationUnitTree unit;
  private final SourcePositions positions;
  private final NavigableMap<Integer, String> insertionsByOffset = new TreeMap<>();

  private StepInjector(CompilationUnitTree unit, SourcePositions positions) {
    this.unit = unit;
    this.positions = positions;
  }

  /** Returns {@code source} with the calls inserted. {@code unit} is its error-free syntax tree. */
  static String injectSteps(String source, CompilationUnitTree unit, SourcePositions positions) {
    StepInjector injector = new StepInjector(unit, positions);
    injector.scan(unit, null);
    StringBuilder instrumented = new StringBuilder(source);
    injector.insertionsByOffset.descendingMap().forEach(instrumented::insert);
    return instrumented.toString();
  }

  @Override
  public Void scan(Tree tree, Void unused) {
    if (tree instanceof ForLoopTree loop) wrapLoopBody(loop.getStatement());
    if (tree instanceof EnhancedForLoopTree loop) wrapLoopBody(loop.getStatement());
    if (tree instanceof WhileLoopTree loop) wrapLoopBody(loop.getStatement());
    if (tree instanceof DoWhileLoopTree loop) wrapLoopBody(loop.getStatement());
    if (tree instanceof MethodTree method) wrapMethodBody(method);
    return super.scan(tree, unused);
  }

  private void wrapLoopBody(Tree body) {
    wrapTree(body, LOOP_PREFIX, LOOP_SUFFIX);
  }

  private void wrapMethodBody(MethodTree method) {
    // A constructor is not wrapped, because this(...) or super(...) must stay its first statement.
    boolean isConstructor = method.getReturnType() == null;
    if (isConstructor || method.getBody() == null) return;
    wrapTree(method.getBody(), METHOD_PREFIX, METHOD_SUFFIX);
  }

  private void wrapTree(Tree tree, String prefix, String suffix) {
    insertionsByOffset.merge((int) positions.getStartPosition(unit, tree), prefix, String::concat);
    insertionsByOffset.merge((int) positions.getEndPosition(unit, tree), suffix, String::concat);
  }
}
