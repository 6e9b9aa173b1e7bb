topic: Object Design
cards:
  - id: serialization-and-transient
    title: Serialization and transient fields
    kind: concept
    body: |-
      Serialization turns a graph of `Serializable` objects into bytes, skipping `transient` and static fields.

      A transient field comes back as null, zero or false, because deserialization runs neither the serializable class's constructors nor its field initializers. Records are the exception: they go through their canonical constructor.

      Declare a `serialVersionUID`, or a harmless edit can make old data fail with `InvalidClassException`. And **never deserialize untrusted bytes**, which can lead to remote code execution.
    source: 'JDK 25 Javadoc: java.io.Serializable, java.io.ObjectInputStream'

  - id: constructors-and-chaining
    title: Constructors and chaining
    kind: concept
    body: |-
      A constructor initializes a new object and chains to another with `this(...)` or `super(...)`, all the way up to `Object`. Write neither and the compiler inserts `super()`.

      That call had to come first until Java 25, which allows statements such as validation before it. Declaring any constructor **removes the default one**.
    snippet:
      form: members
      code: |
        class Range {
          final int end;
          Range() { this(10); }
          Range(int end) { this.end = end; }
        }
    source: 'The Java Tutorials: Providing Constructors for Your Classes; Using the Keyword super. JDK 25 source: javax.lang.model.SourceVersion'

  - id: polymorphism-and-dynamic-dispatch
    title: Polymorphism and dynamic dispatch
    kind: internals
    body: |-
      Polymorphism means one call can run different code depending on the object's **runtime class**. The compiler picks the signature from the declared type, then the JVM selects the override, typically through a per-class method table.

      Fields, static methods and private methods aren't dispatched this way: the compile-time type decides.
    snippet:
      form: statements
      code: |
        Object value = List.of(1, 2);
        // runs the list's override
        String text = value.toString();
        System.out.println(text); // [1, 2]
      output: |
        [1, 2]
    source: 'The Java Tutorials: Polymorphism; Overriding and Hiding Methods; Hiding Fields'

  - id: composition-vs-inheritance
    title: Composition vs inheritance
    kind: comparison
    body: |-
      Inheritance models **is-a** by extending a class; composition models **has-a** by holding an object and delegating to it. Prefer composition unless the subclass can truly replace its parent everywhere.

      A subclass depends on its parent's internals. Extend `HashSet` to count insertions in both `add()` and `addAll()`, and you count twice, because one calls the other.

      A wrapper relies only on the public contract, exposes just the methods you choose, and lets you swap the delegate in tests.
    source: 'JDK 25 Javadoc and source: java.util.AbstractCollection.addAll, java.util.HashSet, java.util.Properties'

  - id: static-nested-vs-inner-class
    title: Static nested class vs inner class
    kind: comparison
    body: |-
      An inner class instance belongs to an **enclosing instance** and can use its fields directly; a static nested class needs no outer object.

      That link is a hidden reference, so a long-lived listener can keep its whole outer object from being collected. Make nested classes static unless they need the outer instance.
    snippet:
      form: statements
      code: |
        class Tree {
          static class Node {}
          class Cursor {}
        }
        new Tree.Node();
        new Tree().new Cursor();
    source: 'The Java Tutorials: Nested Classes'

  - id: encapsulation
    title: Encapsulation
    kind: concept
    body: |-
      Encapsulation hides an object's state behind methods that **protect its invariants**, leaving you free to change the representation later.

      Private fields are only the start. A setter for every field, or a getter that returns your mutable list, gives the control straight back. Expose meaningful operations, and return copies.
    snippet:
      form: members
      code: |
        private final List<String> items =
            new ArrayList<>();
        public List<String> getItems() {
          return List.copyOf(items);
        }
    source: 'The Java Tutorials: What Is an Object?; Controlling Access to Members of a Class'

  - id: diamond-problem
    title: Multiple inheritance and the diamond problem
    kind: concept
    body: |-
      A Java class extends one class but can implement many interfaces, so it inherits behavior from several types and instance state from only one chain.

      The diamond problem is inheriting the same method along two paths, possible since Java 8's default methods. **A superclass method wins** over any default. Otherwise the most specific interface wins.

      If two unrelated defaults remain, the class won't compile until you override the method. Inside it you can pick one with `Printer.super.start()`.
    source: 'The Java Tutorials: Multiple Inheritance of State, Implementation, and Type; Overriding and Hiding Methods'

  - id: thread-safe-singleton
    title: A thread-safe singleton
    kind: concept
    body: |-
      Use a one-constant enum, or a private constructor with a static holder class. Both are thread-safe because the JVM **initializes a class once**, under a lock, on first use.

      The enum also resists copies made by reflection or deserialization. Double-checked locking needs a `volatile` field, or another thread may see a half-constructed object.
    snippet:
      form: members
      code: |
        enum Registry { INSTANCE }

        Registry getRegistry() {
          return Registry.INSTANCE;
        }
    source: 'JLS 12.4.2 Detailed Initialization Procedure (Java SE 11). JDK 25 Javadoc and source: java.io.ObjectInputStream, java.lang.reflect.Constructor.newInstance'

  - id: abstraction
    title: Abstraction
    kind: concept
    body: |-
      Abstraction means exposing **what** something does and leaving out **how**, usually through an interface, so callers survive a change of implementation. Encapsulation is its companion: it guards the state behind that contract.

      An abstraction leaks when details show through, like a storage interface whose methods throw `SQLException`.
    snippet:
      form: members
      code: |
        // disk, database or memory
        interface ImageStore {
          byte[] loadImage(String id);
        }
    source: 'The Java Tutorials: Interfaces. JDK 25 Javadoc: java.lang.Throwable (layered abstractions)'

  - id: equals-and-hashcode-contract
    title: The equals() and hashCode() contract
    kind: concept
    body: |-
      **Equal objects must have equal hash codes**, though unequal ones may collide. `equals()` itself must be reflexive, symmetric, transitive, consistent and false for null.

      Override only `equals()` and a `HashSet` will miss lookups and keep duplicates. Derive both methods from the same fields, or let a record generate them.
    snippet:
      form: statements
      code: |
        record Id(int value) {}
        var ids = new HashSet<Id>();
        ids.add(new Id(7));
        ids.add(new Id(7));
        System.out.println(ids.size()); // 1
      output: |
        1
    source: 'JDK 25 Javadoc: java.lang.Object.equals, java.lang.Object.hashCode, java.lang.Record'

  - id: abstract-class-vs-interface
    title: Abstract class vs interface
    kind: comparison
    body: |-
      An abstract class can have **instance fields and constructors**, but you extend only one; an interface has neither, and you can implement many.

      "Interfaces have no code" is outdated: default and static methods arrived in Java 8, private ones in Java 9. Their fields are still `public static final`, and their methods can't be protected or final.

      Start with an interface for the contract. Add an abstract class when implementations share state or a skeleton, as `AbstractMap` does for `Map`.
    source: 'The Java Tutorials: Abstract Methods and Classes. JDK 25 source: com.sun.tools.javac.code.Source.Feature (PRIVATE_INTERFACE_METHODS). JDK 17 javac diagnostics with --release 7'

  - id: initialization-order
    title: Initialization order of a class and its instances
    kind: internals
    body: |-
      Static initialization runs once, on first use, superclass first. Then each `new` runs the superclass's instance initializers and constructor body, followed by the subclass's.

      Within a class, field initializers and initializer blocks run in source order. Since Java 25, statements before `super()` run ahead of the superclass constructor.

      The trap is **calling an overridable method from a constructor**. The override runs before the subclass's field initializers, so it can see null or zero, even in a final field.
    source: 'JLS 12.4 Initialization of Classes and Interfaces, 12.5 Creation of New Class Instances (Java SE 11). JDK 25 source: javax.lang.model.SourceVersion'

  - id: immutable-class
    title: Writing an immutable class
    kind: concept
    body: |-
      Make the class final and its fields private and final, offer no mutators, and **copy mutable data** on the way in and out. Threads can then share instances without locks, provided `this` doesn't escape the constructor.

      A record handles everything except the copying: on its own it's only shallowly immutable.
    snippet:
      form: members
      code: |
        record Team(List<String> names) {
          Team {
            names = List.copyOf(names);
          }
        }
    source: 'The Java Tutorials: A Strategy for Defining Immutable Objects. JLS 17.5 final Field Semantics. JDK 25 Javadoc: java.lang.Record'

  - id: this-vs-super
    title: this vs super
    kind: comparison
    body: |-
      `this` refers to the current object; `super` reaches the superclass's version of a member on **that same object**, bypassing your override. With parentheses, they call a constructor of this class or its parent.

      Only `this` is a value you can pass or return. Neither exists in a static context, and there's no `super.super`.
    snippet:
      form: members
      code: |
        private String name;
        @Override public String toString() {
          return this.name + " "
              + super.toString();
        }
    source: 'The Java Tutorials: Using the this Keyword; Using the Keyword super'

  - id: factory-vs-builder
    title: Factory vs builder
    kind: comparison
    body: |-
      A factory decides **which object** you get in one call; a builder collects **how to configure it** over several.

      Factories can return a subtype or a cached instance, as `Integer.valueOf()` does. Builders pay off with many optional parameters, but a forgotten required one usually surfaces only at run time, so validate in `build()`.
    snippet:
      form: statements
      code: |
        Integer one = Integer.valueOf(1);
        Locale locale = new Locale.Builder()
            .setLanguage("en")
            .setRegion("IN")
            .build();
    source: 'JDK 25 Javadoc and source: java.lang.Integer.valueOf, java.util.EnumSet.noneOf, java.util.Locale.Builder, java.net.http.HttpRequest'

  - id: overloading-vs-overriding
    title: Overloading vs overriding
    kind: comparison
    body: |-
      Overloads share a name but differ in parameters, and are chosen at **compile time** from the declared argument types. An override replaces an inherited method with the same signature and is chosen at **run time**.

      Overrides may narrow the return type, but can't reduce access or broaden checked exceptions. `@Override` catches accidental overloads.
    snippet:
      form: members
      code: |
        void removeIds(List<Integer> ids) {
          ids.remove(1); // by index
          ids.remove((Integer) 1); // value
        }
    source: 'The Java Tutorials: Defining Methods; Overriding and Hiding Methods. JDK 25 Javadoc: java.lang.Override'

  - id: shallow-vs-deep-copy
    title: Shallow copy vs deep copy
    kind: comparison
    body: |-
      A shallow copy duplicates the outer object but **shares everything it references**; a deep copy duplicates the mutable objects inside as well.

      `Object.clone()` and the collections' copy constructors are shallow, so a nested change shows through both copies. To go deep, copy each mutable part yourself. Immutable parts can stay shared.
    snippet:
      form: statements
      code: |
        int[][] grid = {{1}};
        int[][] copy = grid.clone();
        copy[0][0] = 9;
        System.out.println(grid[0][0]); // 9
      output: |
        9
    source: 'JDK 25 Javadoc: java.lang.Object.clone'

  - id: solid-principles
    title: The SOLID principles
    kind: concept
    body: |-
      SOLID is five design principles that keep changes local.

      **Single responsibility**: a class has one reason to change. **Open/closed**: add behavior without editing working code. **Liskov substitution**: a subtype honors its parent's contract. **Interface segregation**: clients don't depend on methods they never use. **Dependency inversion**: business logic and low-level details both depend on abstractions.

      Have an example ready. A mutable `Square` extending `Rectangle` violates Liskov, since setting its width also changes its height.
    source: 'Robert C. Martin, The Clean Code Blog: Solid Relevance (2020-10-18); The Single Responsibility Principle (2014-05-08)'
