package refill.harness;

import java.lang.reflect.Array;
import java.lang.reflect.ParameterizedType;
import java.lang.reflect.Type;
import java.util.ArrayList;
import java.util.List;
import refill.json.JsonWriter;

/** Converts the JSON values of a test to Java arguments. */
public final class ValueDecoder {
  private ValueDecoder() {}

  /** Returns a new instance of {@code type} that holds the JSON {@code value}. */
  public static Object decodeValue(Object value, Type type) {
    try {
      if (type instanceof ParameterizedType listType) {
        return decodeList((List<?>) value, listType.getActualTypeArguments()[0]);
      }
      return decodeInstance(value, (Class<?>) type);
    } catch (ClassCastException
        | NullPointerException
        | ArithmeticException
        | IndexOutOfBoundsException
        | IllegalArgumentException exception) {
      throw new InvalidTestException(
          "value %s is not a valid %s", JsonWriter.toJson(value), type.getTypeName());
    }
  }

  private static Object decodeInstance(Object value, Class<?> type) {
    if (type == char[].class) return ((String) value).toCharArray();
    if (type.isArray()) return decodeArray((List<?>) value, type.getComponentType());
    return switch (type.getSimpleName()) {
      case "int", "Integer" -> Math.toIntExact((Long) value);
      case "long", "Long" -> ((Long) value).longValue();
      case "double", "Double" -> ((Number) value).doubleValue();
      case "boolean", "Boolean" -> ((Boolean) value).booleanValue();
      // The copy rejects null, and is never == to a literal or to another argument.
      case "String" -> new String((String) value);
      case "ListNode" -> NodeDecoder.decodeLinkedList((List<?>) value);
      case "TreeNode" -> NodeDecoder.decodeTree((List<?>) value);
      case "Node" -> NodeDecoder.decodeGraph((List<?>) value);
      default -> throw new InvalidTestException("parameter type %s is unsupported", type.getName());
    };
  }

  private static Object decodeArray(List<?> values, Class<?> elementType) {
    Object array = Array.newInstance(elementType, values.size());
    for (int index = 0; index < values.size(); index++) {
      Array.set(array, index, decodeValue(values.get(index), elementType));
    }
    return array;
  }

  private static List<Object> decodeList(List<?> values, Type elementType) {
    List<Object> list = new ArrayList<>();
    for (Object value : values) {
      list.add(decodeValue(value, elementType));
    }
    return list;
  }
}
