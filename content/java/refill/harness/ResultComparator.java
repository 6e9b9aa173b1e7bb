package refill.harness;

import java.util.Comparator;
import java.util.List;
import java.util.Objects;
import java.util.stream.Stream;
import refill.json.JsonWriter;

/** Compares an encoded result with a test's expected value. */
public final class ResultComparator {
  private final int unorderedDepth;

  /** {@code name} is "exact", "unordered" (the outer list) or "unorderedDeep" (two levels). */
  public ResultComparator(String name) {
    unorderedDepth =
        switch (name) {
          case "exact" -> 0;
          case "unordered" -> 1;
          case "unorderedDeep" -> 2;
          default -> throw new IllegalArgumentException("Unknown comparator: " + name);
        };
  }

  /** Returns whether the JSON values {@code actual} and {@code expected} are equivalent. */
  public boolean isMatch(Object actual, Object expected) {
    return Objects.equals(normalizeValue(actual, 0), normalizeValue(expected, 0));
  }

  private Object normalizeValue(Object value, int depth) {
    // JSON does not distinguish 2 from 2.0, and adding 0.0 turns -0.0 into 0.0.
    if (value instanceof Number number) return number.doubleValue() + 0.0;
    if (!(value instanceof List<?> list)) return value;
    Stream<Object> elements = list.stream().map(element -> normalizeValue(element, depth + 1));
    if (depth >= unorderedDepth) return elements.toList();
    return elements.sorted(Comparator.comparing(JsonWriter::toJson)).toList();
  }
}
