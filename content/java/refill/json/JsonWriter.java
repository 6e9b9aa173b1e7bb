package refill.json;

import static java.util.stream.Collectors.joining;

import java.util.Collection;
import java.util.Map;

/** Writes JSON as one line of ASCII, so that the output does not depend on the console charset. */
public final class JsonWriter {
  private JsonWriter() {}

  /** Serializes {@code value}: a Map, Collection, String, finite Number, Boolean or null. */
  public static String toJson(Object value) {
    if (value instanceof String text) return quoteString(text);
    if (value instanceof Collection<?> elements) {
      return elements.stream().map(JsonWriter::toJson).collect(joining(",", "[", "]"));
    }
    if (value instanceof Map<?, ?> map) {
      return map.entrySet().stream()
          .map(entry -> quoteString(entry.getKey().toString()) + ":" + toJson(entry.getValue()))
          .collect(joining(",", "{", "}"));
    }
    return String.valueOf(value);
  }

  private static String quoteString(String text) {
    StringBuilder json = new StringBuilder("\"");
    for (char character : text.toCharArray()) {
      if (character < ' ' || character > '~' || character == '"' || character == '\\') {
        json.append(String.format("\\u%04x", (int) character));
      } else {
        json.append(character);
      }
    }
    return json.append('"').toString();
  }
}
