package refill.json;

import java.util.ArrayList;
import java.util.LinkedHashMap;
import java.util.List;
import java.util.Map;

/** Parses the compact output of JSON.stringify, because the JDK has no JSON library. */
public final class JsonReader {
  private final String json;
  private int index;

  private JsonReader(String json) {
    this.json = json;
  }

  /** Returns {@code json} as a Map, List, String, Long, Double, Boolean or null. */
  public static Object parseJson(String json) {
    return new JsonReader(json).readValue();
  }

  private Object readValue() {
    return switch (json.charAt(index)) {
      case '{' -> readObject();
      case '[' -> readArray();
      case '"' -> readString();
      default -> readLiteral();
    };
  }

  private Map<String, Object> readObject() {
    Map<String, Object> entries = new LinkedHashMap<>();
    skipIfNext('{');
    while (!skipIfNext('}')) {
      String key = readString();
      skipIfNext(':');
      entries.put(key, readValue());
      skipIfNext(',');
    }
    return entries;
  }

  private List<Object> readArray() {
    List<Object> elements = new ArrayList<>();
    skipIfNext('[');
    while (!skipIfNext(']')) {
      elements.add(readValue());
      skipIfNext(',');
    }
    return elements;
  }

  private String readString() {
    StringBuilder text = new StringBuilder();
    skipIfNext('"');
    while (!skipIfNext('"')) {
      text.append(skipIfNext('\\') ? readEscape() : json.charAt(index++));
    }
    return text.toString();
  }

  private char readEscape() {
    char escape = json.charAt(index++);
    return switch (escape) {
      case 'b' -> '\b';
      case 'f' -> '\f';
      case 'n' -> '\n';
      case 'r' -> '\r';
      case 't' -> '\t';
      case 'u' -> {
        index += 4;
        yield (char) Integer.parseInt(json, index - 4, index, 16);
      }
      default -> escape;
    };
  }

  private Object readLiteral() {
    int start = index;
    while (index < json.length() && ",]}".indexOf(json.charAt(index)) < 0) {
      index++;
    }
    String literal = json.substring(start, index);
    if (literal.equals("null")) return null;
    if (literal.equals("true") || literal.equals("false")) return Boolean.valueOf(literal);
    if (literal.matches("-?\\d+")) return Long.valueOf(literal);
    return Double.valueOf(literal);
  }

  private boolean skipIfNext(char expected) {
    if (json.charAt(index) != expected) return false;
    index++;
    return true;
  }
}
