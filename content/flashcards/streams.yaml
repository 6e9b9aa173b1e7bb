topic: Streams
cards:
  - id: lambda-expressions
    title: Lambda expressions
    kind: concept
    body: |-
      A lambda is an anonymous function that implements a functional interface, so you can pass behavior around like a value.

      It isn't shorthand for an anonymous class. javac moves the body into a private method and links it through `invokedynamic`. You notice the difference with `this`, which in a lambda means the **enclosing object**.
    snippet:
      form: statements
      code: |
        BinaryOperator<Integer> add =
          (a, b) -> a + b;
        System.out.println(add.apply(2, 3));
        // 5
      output: |
        5
    source: 'JDK 25 Javadoc: java.lang.invoke.LambdaMetafactory, java.util.function package summary; javac source: comp.LambdaToMethod'

  - id: functional-interfaces
    title: Functional interfaces
    kind: concept
    body: |-
      A functional interface has exactly **one abstract method**, which makes it a target for lambdas and method references.

      Default and static methods don't count, and neither do the public methods of `Object`; that's how `Comparator` qualifies despite declaring `equals()`. The annotation is optional, but it makes a second abstract method a compile error.
    snippet:
      form: members
      code: |
        @FunctionalInterface
        interface Discount {
          long applyTo(long cents);
        }
        Discount half = cents -> cents / 2;
    source: 'JDK 25 Javadoc: java.lang.FunctionalInterface'

  - id: predicate-vs-function-vs-consumer-vs-supplier
    title: Predicate vs Function vs Consumer vs Supplier
    kind: comparison
    body: |-
      A `Predicate` **tests** a value, a `Function` **transforms** one, a `Consumer` **takes** one and returns nothing, and a `Supplier` **produces** one from no input.

      You meet them in `filter()`, `map()`, `forEach()` and `orElseGet()`. Variants such as `IntPredicate` avoid boxing. None declares a checked exception, so your lambda has to handle those itself.
    snippet:
      form: members
      code: |
        Predicate<File> p = File::exists;
        Function<File, String> f =
          File::getName;
        Consumer<Thread> c = Thread::start;
        Supplier<Instant> s = Instant::now;
    source: 'JDK 25 Javadoc: java.util.function package summary'

  - id: collection-vs-stream
    title: Collection vs Stream
    kind: comparison
    body: |-
      A collection **stores** elements, whereas a stream describes a **computation** over elements that come from somewhere else.

      The stream pulls them on demand, leaves its source unchanged and may even be infinite. It is also single-use. To traverse the data again, keep the collection and ask it for a new stream.
    snippet:
      form: statements
      code: |
        var stream = List.of(1, 2).stream();
        stream.count(); // 2
        stream.count();
        // throws IllegalStateException
    source: 'JDK 25 Javadoc: java.util.stream package summary'

  - id: intermediate-vs-terminal-operations
    title: Intermediate vs terminal operations
    kind: comparison
    body: |-
      **Intermediate** operations like `filter()` and `map()` return another stream and only describe the work. A **terminal** operation like `toList()` or `forEach()` runs the pipeline and consumes it.

      Leave the terminal operation off and nothing executes. Even with one, stages can be skipped: `count()` may use the source's size and never call your `peek()`.
    snippet:
      form: statements
      code: |
        var result = Stream.of(1, 2, 3)
          .filter(n -> n > 1) // describes
          .toList(); // runs
        System.out.println(result);
        // [2, 3]
      output: |
        [2, 3]
    source: 'JDK 25 Javadoc: java.util.stream package summary (Stream operations and pipelines), Stream.count'

  - id: method-references
    title: Method references
    kind: concept
    body: |-
      A method reference replaces a lambda that only calls one existing method.

      There are four kinds: **static** (`Math::abs`), **bound** to an object (`name::length`), **unbound** (`String::length`, where the first argument is the receiver) and **constructor** (`ArrayList::new`).

      A bound reference evaluates its receiver immediately, so a null one throws before any call is made.
    snippet:
      form: statements
      code: |
        String name = null;
        // throws only when it is called
        IntSupplier a = () -> name.length();
        // throws right away
        IntSupplier b = name::length;
    source: 'JDK 25 Javadoc: com.sun.source.tree.MemberReferenceTree; javac source: comp.LambdaToMethod.visitReference'

  - id: map-vs-flatmap
    title: map() vs flatMap()
    kind: comparison
    body: |-
      `map()` turns each element into **exactly one** result. `flatMap()` turns each into a stream of **zero or more** results and joins those streams into one.

      If you end up with a `Stream<List<Item>>` when you were after the items, you needed `flatMap()`. `Optional` has the same pair, for functions that already return an `Optional`.
    snippet:
      form: statements
      code: |
        var all = Stream
          .of(List.of(1, 2), List.of(3))
          .flatMap(List::stream).toList();
        System.out.println(all);
        // [1, 2, 3]
      output: |
        [1, 2, 3]
    source: 'JDK 25 Javadoc: java.util.stream.Stream.flatMap, java.util.Optional.flatMap'

  - id: parallel-streams
    title: How parallel streams split work
    kind: internals
    body: |-
      A `Spliterator` divides the source recursively, the pieces run as tasks in the **common ForkJoinPool**, and their partial results are combined.

      It pays off for large, CPU-bound work on a source that splits evenly, such as an array or `ArrayList`. A `LinkedList` must be walked to be split.

      The whole JVM shares that pool, so blocking I/O in one stream slows the others. And never add to a shared `ArrayList` from the lambdas; collect the results.
    source: 'JDK 25 Javadoc: java.util.Spliterator.trySplit, java.util.stream package summary (Parallelism, Side-effects); source: java.util.stream.AbstractTask'

  - id: grouping-with-collectors
    title: Grouping with collectors
    kind: concept
    body: |-
      `groupingBy()` computes a key for each element and builds a map from key to list, much like SQL's GROUP BY.

      Pass a **downstream collector** such as `counting()` to summarize each group. The map promises no order unless you supply one, like `TreeMap::new`, and a null key throws `NullPointerException`.
    snippet:
      form: statements
      code: |
        var map = Stream.of("a", "bb", "c")
          .collect(Collectors.groupingBy(
            String::length));
        System.out.println(map);
        // {1=[a, c], 2=[bb]}
      output: |
        {1=[a, c], 2=[bb]}
    source: 'JDK 25 Javadoc and source: java.util.stream.Collectors.groupingBy'

  - id: default-static-and-private-interface-methods
    title: Default, static and private interface methods
    kind: concept
    body: |-
      **Default** methods let an interface gain behavior without breaking its implementations, **static** ones hold factories and utilities, and **private** ones share code between them. The first two came in Java 8, private in 9.

      Static interface methods aren't inherited. A class that gets the same default from two unrelated interfaces must override it.
    snippet:
      form: members
      code: |
        interface Sized {
          int size();
          default boolean isEmpty() {
            return size() == 0;
          }
        }
    source: 'JDK 25 Javadoc: java.lang.reflect.Method.isDefault; javac source: code.Source.Feature, comp.Check.checkDefaultMethodClashes; JDK 17 javac diagnostics with --release 7'

  - id: orelse-vs-orelseget
    title: orElse() vs orElseGet()
    kind: comparison
    body: |-
      The argument of `orElse()` is **always evaluated**, while the supplier given to `orElseGet()` runs only if the `Optional` is empty.

      That's just Java evaluating arguments before a call. It's harmless for a constant, but `orElse(createUser())` creates a user even when one was found. Anything costly or with side effects belongs in `orElseGet()`.
    snippet:
      form: statements
      code: |
        var next = new AtomicInteger();
        var id = Optional.of(7);
        id.orElseGet(next::incrementAndGet);
        System.out.println(next); // 0
        id.orElse(next.incrementAndGet());
        System.out.println(next); // 1
      output: |
        0
        1
    source: 'JDK 25 Javadoc: java.util.Optional.orElse, Optional.orElseGet'

  - id: using-optional
    title: Using Optional
    kind: concept
    body: |-
      `Optional` is a **return type** that tells the caller there may be no result. It wasn't designed for fields or parameters, and should never itself be null.

      Chain `map()` and `filter()`, then finish with `orElse()` or `orElseThrow()`. Avoid a bare `get()`, which throws when there's no value. Wrap nullable values with `ofNullable()`, since `of(null)` throws.
    snippet:
      form: members
      code: |
        String getLabel(String name) {
          return Optional.ofNullable(name)
            .map(String::strip)
            .orElse("guest");
        }
    source: 'JDK 25 Javadoc: java.util.Optional (API note), Optional.get, Optional.of'

  - id: reduce-vs-collect
    title: reduce() vs collect()
    kind: comparison
    body: |-
      `reduce()` combines values into a **new value** at each step, as in a sum. `collect()` adds them to a **mutable container**, such as a list.

      In parallel, `collect()` normally gives each chunk its own container, but `reduce()` starts every chunk from the same identity. Never mutate that identity, and keep the function associative.
    snippet:
      form: statements
      code: |
        int sum = Stream.of(1, 2, 3)
          .reduce(0, Integer::sum);
        Set<Integer> ids = Stream.of(1, 2)
          .collect(Collectors.toSet());
    source: 'JDK 25 Javadoc: java.util.stream.Stream.reduce, Stream.collect'

  - id: lazy-stream-evaluation
    title: Lazy evaluation in a stream pipeline
    kind: internals
    body: |-
      Nothing runs until the terminal operation, and then elements travel through the whole pipeline **one at a time** rather than stage by stage.

      That lets `findFirst()` or `limit()` stop early, even on an infinite source. `sorted()` breaks the flow: it buffers every element before emitting any, so it never finishes on infinite input.
    snippet:
      form: statements
      code: |
        Stream.iterate(1, n -> n + 1)
          .peek(System.out::print)
          .filter(n -> n % 3 == 0)
          .findFirst(); // prints 123
      output: |
        123
    source: 'JDK 25 Javadoc: java.util.stream package summary (Stream operations and pipelines)'

  - id: effectively-final-variables
    title: Effectively final variables
    kind: concept
    body: |-
      A local variable is effectively final if it's never reassigned, and a lambda can capture only locals that are final or effectively final.

      The lambda holds a **copy** of the value and may run later on another thread, so reassignment would make the two disagree. Fields are exempt, and a captured object can still be mutated.
    snippet:
      form: statements
      code: |
        int max = 10;
        IntPredicate fits = n -> n <= max;
        // adding max++ anywhere stops
        // the lambda from compiling
    source: 'JLS 15.27.2 (excerpt); JDK 25 javac source: comp.Flow.checkEffectivelyFinal; Javadoc: java.lang.invoke.LambdaMetafactory'
