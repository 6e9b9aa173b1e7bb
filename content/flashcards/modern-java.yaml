topic: Modern Java
cards:
  - id: sequenced-collections
    title: Sequenced collections
    kind: concept
    body: |-
      Java 21 gave ordered collections a common API for their two ends: `getFirst()`, `getLast()`, `addFirst()`, `reversed()` and so on. Lists, deques, `LinkedHashSet` and sorted sets implement `SequencedCollection`, and ordered maps get `SequencedMap`.

      `reversed()` returns a **live view**, so later changes show through. Sorted sets reject `addFirst()`, because their comparator decides the position.
    snippet:
      form: statements
      minJavaVersion: 21
      code: |
        var ids = List.of(1, 2, 3);
        System.out.println(ids.getLast());
        // 3
        System.out.println(ids.reversed());
        // [3, 2, 1]
      output: |
        3
        [3, 2, 1]
    source: 'JDK 25 Javadoc: java.util.SequencedCollection, java.util.SortedSet.addFirst'

  - id: sealed-types
    title: Sealed types
    kind: concept
    body: |-
      A sealed type (Java 17) lists exactly which types may extend it. Each of them must be `final`, `sealed` or `non-sealed`; records are final already.

      The payoff is **exhaustiveness**. From Java 21, a switch over all the subtypes needs no `default`. Leave it out, and adding a subtype flags every switch that misses it.
    snippet:
      form: members
      code: |
        sealed interface Payment
          permits Card, Cash {}
        record Card() implements Payment {}
        record Cash() implements Payment {}
    source: 'JDK 25 Javadoc: java.lang.Class.isSealed, java.lang.MatchException; javac source: comp.Attr.attribClass, code.Source.Feature'

  - id: java-17-vs-21-vs-25
    title: Java 17 vs 21 vs 25
    kind: comparison
    body: |-
      All three are long-term support releases, two years apart, and the biggest step is virtual threads in 21.

      **Java 17** added sealed types, on top of records, text blocks and switch expressions from 14 to 16.

      **Java 21** also brought switch patterns, record patterns and sequenced collections.

      **Java 25** finalized scoped values, compact source files, module imports and statements before `super()`, and includes stream gatherers from 24. Structured concurrency is still a preview there.
    source: 'JDK 25 source: javax.lang.model.SourceVersion, StructuredTaskScope; @since tags of ScopedValue, Gatherer and Executors.newVirtualThreadPerTaskExecutor; Eclipse Temurin Support: Release Roadmap'

  - id: pattern-matching
    title: Pattern matching for instanceof and switch
    kind: concept
    body: |-
      A type pattern tests a value's type and binds it to a variable in one step, with no cast. It works in `instanceof` from Java 16 and in `switch` from 21, where `when` adds a guard.

      Put specific cases before general ones. Without `case null`, a null value **throws**, even with a `default`.
    snippet:
      form: statements
      minJavaVersion: 21
      code: |
        Object value = "Java";
        int size = switch (value) {
          case Integer n when n > 0 -> n;
          case String s -> s.length();
          case null, default -> 0;
        };
    source: 'JDK 25 javac source: code.Source.Feature, comp.Check.checkSwitchCaseLabelDominated, comp.TransPatterns.handleSwitch'

  - id: switch-statement-vs-switch-expression
    title: Switch statement vs switch expression
    kind: comparison
    body: |-
      A switch statement performs actions. A switch expression, standard since Java 14, **produces a value** and therefore has to cover every possible input.

      Fall-through is a separate matter, decided by the label: `case X:` falls through and `case X ->` never does, in either form. Inside a block, supply the value with `yield`; `return` won't compile.
    snippet:
      form: statements
      code: |
        var day = DayOfWeek.SUNDAY;
        int hours = switch (day) {
          case SATURDAY, SUNDAY -> 0;
          default -> 8;
        };
    source: 'JDK 25 javac source: code.Source.Feature, comp.Flow.visitSwitchExpression; Javadoc: com.sun.source.tree.CaseTree.CaseKind'

  - id: module-system
    title: The module system
    kind: concept
    body: |-
      A module, added in Java 9, is a named group of packages that declares what it **requires** and what it **exports**. Everything else is hidden, even public classes, and missing modules are caught at startup.

      Exporting doesn't allow reflection on private members; frameworks need `opens` for that. On the class path, `module-info` is ignored.
    snippet:
      form: file
      code: |
        module com.shop {
          requires java.sql;
          exports com.shop.api;
          opens com.shop.model;
        }
    source: 'JDK 25 Javadoc: java.lang.module package summary, java.lang.reflect.AccessibleObject.setAccessible; JDK 25 source: javax.lang.model.SourceVersion'

  - id: records
    title: Records
    kind: concept
    body: |-
      A record (Java 16) is a final class for plain data. From its header, the compiler generates private final fields, a constructor, accessors, `equals()`, `hashCode()` and `toString()`. It can implement interfaces but can't extend a class.

      The immutability is **shallow**. A list component can still be changed, unless a compact constructor swaps in an unmodifiable copy.
    snippet:
      form: members
      code: |
        record Team(List<String> names) {
          Team {
            names = List.copyOf(names);
          }
        }
    source: 'JDK 25 Javadoc: java.lang.Record'

  - id: virtual-threads-vs-platform-threads
    title: Virtual threads vs platform threads
    kind: comparison
    body: |-
      A **platform** thread occupies an OS thread for its whole life. A **virtual** thread (Java 21) is scheduled by the JVM and is cheap enough to have millions.

      They raise throughput when tasks mostly wait on I/O, but don't speed up computation. Create one per task instead of pooling them, and limit concurrency with a `Semaphore`.
    snippet:
      form: statements
      minJavaVersion: 21
      code: |
        var task = Thread.ofVirtual().start(
          () -> System.out.println("done"));
        task.join(); // prints done
      output: |
        done
    source: 'JDK 25 Javadoc: java.lang.Thread (Platform threads, Virtual threads), Executors.newVirtualThreadPerTaskExecutor'

  - id: carrier-threads-and-pinning
    title: Carrier threads and pinning
    kind: internals
    body: |-
      A virtual thread runs on a platform thread, its **carrier**, and usually frees it while blocked. A **pinned** thread can't, so its carrier blocks too.

      By default there's about one carrier per processor, and a few pinned threads can stall the rest.

      In Java 21, blocking inside `synchronized` pins, hence the advice to use `ReentrantLock`. Java 24 fixed that. A native frame on the stack still pins; look for `jdk.VirtualThreadPinned` events in Flight Recorder.
    source: 'dev.java: Virtual Threads (Pinning, for Java 21); JEP 491 implementation review (excerpt); JDK 24 source: java.lang.VirtualThread; JDK 25 source: jdk.internal.vm.Continuation.Pinned; sleep() inside synchronized with one carrier on JDK 24'

  - id: record-patterns
    title: Record patterns
    kind: concept
    body: |-
      A record pattern checks that a value is a given record and **extracts its components** into variables. It arrived in Java 21, for both `instanceof` and `switch`.

      Components are matched by position and read through the accessors, so swapping two variable names still compiles. Patterns can nest, but a record pattern never matches `null`.
    snippet:
      form: statements
      minJavaVersion: 21
      code: |
        record Pair(int a, int b) {}
        Object value = new Pair(3, 4);
        if (value instanceof
            Pair(int a, int b)) {
          System.out.println(a + b); // 7
        }
      output: |
        7
    source: 'JDK 25 Javadoc: java.lang.MatchException; javac source: comp.TransPatterns.unrollRecordPattern, code.Source.Feature'

  - id: scopedvalue-vs-threadlocal
    title: ScopedValue vs ThreadLocal
    kind: comparison
    body: |-
      Both pass context without parameters, but a `ScopedValue` is **read-only and lasts for one call**, while a `ThreadLocal` can be set anywhere and stays until removed.

      Forget `remove()` on a pooled thread, and the next request sees stale data. A scoped value, standard since Java 25, unbinds itself. Only `StructuredTaskScope` (preview) subtasks inherit it.
    snippet:
      form: statements
      minJavaVersion: 25
      code: |
        ScopedValue<String> user =
          ScopedValue.newInstance();
        ScopedValue.where(user, "ada").run(
          () -> IO.println(user.get()));
        // ada
      output: |
        ada
    source: 'JDK 25 Javadoc: java.lang.ScopedValue (Inheritance, API note)'

  - id: text-blocks
    title: Text blocks
    kind: concept
    body: |-
      A text block (Java 15) is a multi-line string literal in triple quotes, handy for SQL or JSON because ordinary quotes need no escaping.

      The compiler strips the shared indentation and trailing spaces. Closing quotes on their own line add a final newline. There's **no interpolation**, so insert values with `formatted()`, or bind parameters for SQL.
    snippet:
      form: statements
      code: |
        String json = """
          {"id": %d}
          """.formatted(7);
        System.out.print(json); // {"id": 7}
      output: |
        {"id": 7}
    source: 'JDK 25 Javadoc: java.lang.String.stripIndent; source: javax.lang.model.SourceVersion'

  - id: local-type-inference
    title: Local type inference with var
    kind: concept
    body: |-
      With `var`, available since Java 10, the compiler infers a local variable's type from its initializer. The variable is still **statically typed**, and its type never changes.

      It isn't allowed for fields, method parameters or return types, or with a bare `null` or lambda. Next to an empty diamond, it quietly infers `Object`.
    snippet:
      form: statements
      code: |
        var count = 1; // int
        // ArrayList<String>
        var names = new ArrayList<String>();
        // ArrayList<Object>
        var items = new ArrayList<>();
    source: 'JDK 25 javac source: code.Source.Feature, comp.Check.checkLocalVarType, the compiler.misc.local.* diagnostics'

  - id: stream-gatherers
    title: Stream gatherers
    kind: concept
    body: |-
      A gatherer is a **custom intermediate operation**, just as a collector is a custom terminal one. The API is standard from Java 24.

      Unlike `map()`, it can keep state between elements, emit any number of results and stop early. Check the built-ins before writing one: `windowFixed()`, `windowSliding()`, `scan()`, `fold()` and `mapConcurrent()`.
    snippet:
      form: statements
      minJavaVersion: 24
      code: |
        var batches = Stream.of(1, 2, 3)
          .gather(Gatherers.windowFixed(2))
          .toList();
        System.out.println(batches);
        // [[1, 2], [3]]
      output: |
        [[1, 2], [3]]
    source: 'JDK 25 Javadoc: java.util.stream.Gatherer, Gatherers.windowFixed'
