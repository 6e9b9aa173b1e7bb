package refill.harness;

import java.lang.reflect.Array;
import java.util.ArrayList;
import java.util.Iterator;
import java.util.List;
import java.util.Map;
import java.util.regex.Pattern;
import java.util.stream.IntStream;
import refill.model.ListNode;
import refill.model.Node;
import refill.model.SerialNode;
import refill.model.TreeNode;

/** Converts a Java result to the JSON form in which tests state it. Huge results are truncated. */
public final class ValueEncoder {
  static final int MAX_ELEMENT_COUNT = 10_000;

  /** Matches the default Object.toString, such as "[C@1b6d3586", whose hash differs per run. */
  private static final Pattern DEFAULT_TO_STRING =
      Pattern.compile("(?:(\\[[A-Z])|\\b(?:\\w+\\.){1,2}([\\w$]+;?))@\\p{XDigit}+");

  private int remainingElementCount = MAX_ELEMENT_COUNT;

  private ValueEncoder() {}

  /** Returns {@code value} as JSON data. Null becomes [] if {@code declaredType} is a node. */
  public static Object encodeValue(Object value, Class<?> declaredType) {
    if (value == null && SerialNode.class.isAssignableFrom(declaredType)) return List.of();
    return new ValueEncoder().encodeElement(value);
  }

  /** Returns a marker that is displayed as {@code text} and equals no expected value. */
  static Object createMarker(String text) {
    return Map.of("marker", text);
  }

  private Object encodeElement(Object value) {
    if (value instanceof Double number && !Double.isFinite(number)) {
      return createMarker(number.toString());
    }
    if (value == null || value instanceof Number || value instanceof Boolean) return value;
    if (value instanceof ListNode head) return encodeElement(NodeEncoder.encodeLinkedList(head));
    if (value instanceof TreeNode root) return encodeElement(NodeEncoder.encodeTree(root));
    if (value instanceof Node node) return encodeElement(NodeEncoder.encodeGraph(node));
    if (value instanceof NodeEncoder.Cycle cycle) return createMarker("cycle to " + cycle.value());
    if (value instanceof char[] characters) return encodeString(new String(characters));
    if (value instanceof Iterable<?> elements) return encodeSequence(elements.iterator());
    if (value.getClass().isArray()) {
      IntStream indexes = IntStream.range(0, Array.getLength(value));
      return encodeSequence(indexes.mapToObj(index -> Array.get(value, index)).iterator());
    }
    return encodeString(value.toString());
  }

  private List<Object> encodeSequence(Iterator<?> elements) {
    List<Object> encoded = new ArrayList<>();
    while (elements.hasNext() && remainingElementCount > 0) {
      remainingElementCount--;
      encoded.add(encodeElement(elements.next()));
    }
    if (elements.hasNext()) encoded.add(createMarker("…"));
    return encoded;
  }

  private String encodeString(String text) {
    int length = Math.min(text.length(), remainingElementCount);
    remainingElementCount -= length;
    String encoded = DEFAULT_TO_STRING.matcher(text.substring(0, length)).replaceAll("$1$2@…");
    return length < text.length() ? encoded + "…" : encoded;
  }
}
