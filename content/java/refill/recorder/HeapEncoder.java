package refill.recorder;

import java.lang.reflect.Array;
import java.lang.reflect.Field;
import java.lang.reflect.Modifier;
import java.util.ArrayList;
import java.util.Arrays;
import java.util.Collection;
import java.util.IdentityHashMap;
import java.util.LinkedHashMap;
import java.util.LinkedHashSet;
import java.util.List;
import java.util.Map;
import java.util.PriorityQueue;
import java.util.Set;
import java.util.SortedMap;
import java.util.SortedSet;
import java.util.stream.IntStream;
import java.util.stream.Stream;

/** Encodes the objects of one run as JSON data. Each keeps one id, so that aliasing shows. */
final class HeapEncoder {
  private final List<Object> objects = new ArrayList<>();
  private final Map<Object, Integer> idByObject = new IdentityHashMap<>();

  /** Returns null, the Java literal of a string or boxed primitive, or the id of an object. */
  Object encodeValue(Object value) {
    if (value == null) return null;
    if (value instanceof String) return "\"" + value + "\"";
    if (value instanceof Character) return "'" + value + "'";
    if (value instanceof Number || value instanceof Boolean) return value.toString();
    if (idByObject.putIfAbsent(value, objects.size()) == null) objects.add(value);
    return idByObject.get(value);
  }

  /** Returns the current content of every object that has an id, indexed by that id. */
  List<Object> encodeHeap() throws IllegalAccessException {
    List<Object> heap = new ArrayList<>();
    // Encoding an object appends the new objects that it references.
    for (int id = 0; id < objects.size(); id++) {
      heap.add(encodeObject(objects.get(id)));
    }
    return heap;
  }

  private Map<String, Object> encodeObject(Object object) throws IllegalAccessException {
    if (object instanceof Map<?, ?> map) {
      boolean isOrdered = map instanceof SortedMap || map instanceof LinkedHashMap;
      List<?> entries = map.entrySet().stream().map(this::encodeEntry).toList();
      return Map.of("type", "map", "entries", entries, "isOrdered", isOrdered);
    }
    if (object instanceof Set<?> set) {
      boolean isOrdered = set instanceof SortedSet || set instanceof LinkedHashSet;
      return Map.of("type", "set", "elements", encodeValues(set.stream()), "isOrdered", isOrdered);
    }
    if (object instanceof PriorityQueue<?> queue) {
      PriorityQueue<?> copy = new PriorityQueue<>(queue);
      return encodeSequence("heap", Stream.generate(copy::poll).limit(queue.size()));
    }
    if (object instanceof Collection<?> elements) return encodeSequence("list", elements.stream());
    if (object instanceof CharSequence text) {
      return encodeSequence("list", text.chars().mapToObj(code -> (char) code));
    }
    if (object.getClass().isArray()) {
      IntStream indexes = IntStream.range(0, Array.getLength(object));
      return encodeSequence("list", indexes.mapToObj(index -> Array.get(object, index)));
    }
    String signature = object.getClass().descriptorString();
    return Map.of("type", "object", "signature", signature, "fields", encodeFields(object));
  }

  private Map<String, Object> encodeFields(Object object) throws IllegalAccessException {
    Map<String, Object> fields = new LinkedHashMap<>();
    for (Field field : object.getClass().getDeclaredFields()) {
      if (field.isSynthetic() || Modifier.isStatic(field.getModifiers())) continue;
      if (field.trySetAccessible()) fields.put(field.getName(), encodeValue(field.get(object)));
    }
    return fields;
  }

  private List<Object> encodeEntry(Map.Entry<?, ?> entry) {
    return Arrays.asList(encodeValue(entry.getKey()), encodeValue(entry.getValue()));
  }

  private Map<String, Object> encodeSequence(String type, Stream<?> elements) {
    return Map.of("type", type, "elements", encodeValues(elements));
  }

  private List<Object> encodeValues(Stream<?> values) {
    return values.map(this::encodeValue).toList();
  }
}
