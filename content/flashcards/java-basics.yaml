topic: Java Basics
cards:
  - id: what-static-means
    title: What static means
    kind: concept
    body: |-
      A `static` member belongs to the class, so all instances share one copy and you can use it without creating any.

      There is no `this` in a static method, which is why it can't read instance fields directly. Nor can it be overridden: a subclass only **hides** it, and the compile-time type picks the method.
    snippet:
      form: members
      code: |
        class Ticket {
          static int issuedCount; // shared
          final int id = ++issuedCount;
        }
    source: 'JDK 25 javac source: comp.Resolve.findFun, comp.Check.checkOverride, jvm.Gen.visitSelect'

  - id: autoboxing-and-integer-cache
    title: Autoboxing and the Integer cache
    kind: internals
    body: |-
      Autoboxing converts a primitive to its wrapper by calling `valueOf()`, and `Integer` reuses cached objects for at least **-128 to 127**.

      Larger values normally get a new object each time. Code that compares boxed ids with `==` therefore passes its tests on small numbers and fails in production. Compare them with `equals()`.
    snippet:
      form: statements
      code: |
        Integer a = 127, b = 127;
        Integer c = 128, d = 128;
        System.out.println(a == b); // true
        System.out.println(c == d); // false
      output: |
        true
        false
    source: 'JDK 25 Javadoc: java.lang.Integer.valueOf(int); source: Integer.IntegerCache'

  - id: final-variables-methods-and-classes
    title: final variables, methods and classes
    kind: concept
    body: |-
      A `final` variable is assigned only once, a `final` method can't be overridden, and a `final` class can't be extended.

      On a variable it fixes the **reference**, while the object behind it stays as mutable as ever. A real constant needs an immutable value too, such as `List.of("a")`.
    snippet:
      form: statements
      code: |
        final var tags = new ArrayList<>();
        tags.add("java"); // allowed
        // tags = null; won't compile
        System.out.println(tags); // [java]
      output: |
        [java]
    source: 'JDK 25 javac source: comp.Attr.checkAssignable, comp.Attr.checkBase, comp.Check.checkOverride'

  - id: string-vs-stringbuilder-vs-stringbuffer
    title: String vs StringBuilder vs StringBuffer
    kind: comparison
    body: |-
      `String` is immutable, `StringBuilder` is a mutable buffer, and `StringBuffer` is the same buffer with synchronized methods.

      Build text in a loop with **StringBuilder**, which appends in place instead of copying everything so far. The locking in `StringBuffer` rarely helps: each call is atomic, but appends from two threads still interleave.
    snippet:
      form: statements
      code: |
        var text = new StringBuilder();
        for (int i = 1; i <= 3; i++) {
          text.append(i);
        }
        System.out.println(text); // 123
      output: |
        123
    source: 'JDK 25 Javadoc: java.lang.String, java.lang.StringBuilder, java.lang.StringBuffer'

  - id: primitives-vs-wrapper-classes
    title: Primitives vs wrapper classes
    kind: comparison
    body: |-
      A primitive is the value itself; a wrapper is an immutable object around that value, so it can be `null` and works with generics.

      Prefer primitives, since a wrapper costs memory and an extra indirection. The conversion between them is invisible, and unboxing a `null` throws **NullPointerException** on an innocent-looking line.
    snippet:
      form: members
      code: |
        Map<String, Integer> stock;

        int getStock(String item) {
          // throws if item is absent
          return stock.get(item);
        }
    source: 'JDK 25 Javadoc: java.lang package summary (wrapper classes), java.lang.Integer; javac source: comp.Lower.unbox'

  - id: four-access-levels
    title: The four access levels
    kind: concept
    body: |-
      From narrowest to widest they are `private`, package-private, `protected` and `public`.

      A private member is visible within its top-level class, nested classes included. With no modifier, a class member is open to its package. `protected` adds subclasses in other packages, and `public` adds everyone, provided the module exports the package.

      People often forget that **protected includes the whole package**, so it is wider than the default.
    source: 'JDK 25 javac source: comp.Resolve.isAccessible, comp.Resolve.isProtectedAccessible'

  - id: string-concatenation
    title: How string concatenation is compiled
    kind: internals
    body: |-
      Since Java 9, javac compiles a `+` expression to an `invokedynamic` call, and `StringConcatFactory` builds the joining code at run time. Java 8 emitted `StringBuilder` calls. Constants are joined at compile time.

      The optimization covers **one expression**. In a loop, `+=` recopies the whole string on every pass, which takes quadratic time.
    snippet:
      form: statements
      code: |
        String name = "Ja" + "va"; // folded
        String csv = "";
        for (int i = 0; i < 1000; i++) {
          csv += i + ","; // copies csv
        }
    source: 'JDK 25 Javadoc: java.lang.String, java.lang.invoke.StringConcatFactory; javac source: jvm.StringConcat, jvm.Target.hasStringConcatFactory'

  - id: why-string-is-immutable
    title: Why String is immutable
    kind: concept
    body: |-
      Immutability makes a string **safe to share**. Literals can be pooled, threads need no locks, the hash code can be cached, and nobody can alter a file name after you've validated it.

      Methods such as `trim()` and `replace()` leave the original alone and return the result, so forgetting to assign it silently does nothing.
    snippet:
      form: statements
      code: |
        String name = "ada";
        name.toUpperCase();
        System.out.println(name); // ada
        name = name.toUpperCase();
        System.out.println(name); // ADA
      output: |
        ada
        ADA
    source: 'JDK 25 Javadoc: java.lang.String, String.intern; source: String.hash'

  - id: string-pool-and-intern
    title: The string pool and intern()
    kind: internals
    body: |-
      The string pool holds one shared instance of each literal and constant string, and `intern()` returns the pooled instance for any string, adding it if absent.

      Text built at run time isn't pooled automatically, and `new String()` always creates a separate object. That's why `==` on strings only **sometimes** works.
    snippet:
      form: statements
      code: |
        String a = "hi";
        String b = new String("hi");
        String c = b.intern();
        System.out.println(a == b); // false
        System.out.println(a == c); // true
      output: |
        false
        true
    source: 'JDK 25 Javadoc: java.lang.String.intern'

  - id: widening-vs-narrowing-conversions
    title: Widening vs narrowing conversions
    kind: comparison
    body: |-
      **Widening** converts to a type with a larger range, like `int` to `long`, and is automatic. **Narrowing** goes the other way and usually needs a cast.

      A primitive cast never throws; what doesn't fit is silently wrapped, truncated or clamped. Even widening can round, as `int` to `float` does. `Math.toIntExact()` reports overflow instead.
    snippet:
      form: statements
      code: |
        byte wrapped = (byte) 200;
        int truncated = (int) 3.9;
        System.out.println(wrapped); // -56
        System.out.println(truncated); // 3
      output: |
        -56
        3
    source: 'JLS 5.1.2 and 5.1.3 (excerpts); JDK 25 Javadoc: java.lang.Math.toIntExact'

  - id: jdk-vs-jre-vs-jvm
    title: JDK vs JRE vs JVM
    kind: comparison
    body: |-
      The **JVM** executes bytecode, the **JRE** is a JVM plus the standard library, and the **JDK** is that runtime plus development tools such as `javac`, `jar` and `jcmd`.

      You compile with a JDK and need only a runtime in production. Since Java 9, `jlink` can assemble one from just the modules you use.

      Mind the trade-off in slim container images: the diagnostic tools may be missing on the day you need them.
    source: 'JDK 25 manuals: java(1), javac(1), jlink(1), jcmd(1); JDK 25 Javadoc: module jdk.jlink (@since)'

  - id: reference-equality-vs-equals
    title: == vs equals()
    kind: comparison
    body: |-
      On objects, `==` asks whether two references point to the **same instance**, and `equals()` asks whether they have the **same value**. On primitives, `==` compares values.

      A class that inherits `equals()` from `Object` still compares identity, and so do arrays; use `Arrays.equals()` for those. When either side may be null, call `Objects.equals()`.
    snippet:
      form: statements
      code: |
        var a = new String("hi");
        var b = new String("hi");
        System.out.println(a == b); // false
        System.out.println(a.equals(b));
        // true
      output: |
        false
        true
    source: 'JDK 25 Javadoc: java.lang.Object.equals, java.util.Objects.equals, java.util.Arrays.equals'

  - id: main-method
    title: The main method
    kind: concept
    body: |-
      `main` is the entry point that the launcher calls, traditionally `public static void main(String[] args)`. It's static so that no object has to exist first.

      **Java 25** relaxes this: `main` may be an instance method, take no parameters and have any access but private. A compact source file even omits the class declaration.
    snippet:
      form: file
      minJavaVersion: 25
      code: |
        // a whole Java 25 program
        void main() {
          IO.println("Hello");
        }
    source: 'JDK 25 source: jdk.internal.misc.MethodFinder, javax.lang.model.SourceVersion; JDK 17 source: sun.launcher.LauncherHelper'

  - id: pass-by-value
    title: Java passes every argument by value
    kind: concept
    body: |-
      A method always receives a copy of its argument, and for an object, what gets copied is the **reference**.

      Both copies point to one object, so the caller sees any mutation. Reassigning the parameter changes only the method's copy. This is why you can't write a `swap(a, b)` for two variables.
    snippet:
      form: members
      code: |
        void update(List<String> names) {
          names.add("Ada"); // caller sees
          names = null; // caller doesn't
        }
    source: 'JLS 8.4.1 (excerpt); The Java Tutorials: Passing Information to a Method or a Constructor'

  - id: compact-strings
    title: Compact strings
    kind: internals
    body: |-
      Since Java 9, a `String` stores a `byte[]` and a coder flag: one byte per `char` if all of them fit **Latin-1**, otherwise two in UTF-16. That halves the array for most Western text.

      A single emoji switches the entire string to UTF-16. The API didn't change, so `length()` still counts UTF-16 code units.
    snippet:
      form: statements
      code: |
        // one emoji, two code units
        String smile = "\uD83D\uDE00";
        System.out.println(smile.length());
        // 2
      output: |
        2
    source: 'JDK 25 source: String.coder; Javadoc: java.lang.String.length; java(1): -XX:-CompactStrings; JDK 9 release note: JEP 254, Compact Strings'

  - id: double-vs-bigdecimal
    title: double vs BigDecimal
    kind: comparison
    body: |-
      `double` is fast binary floating point that can only approximate 0.1, while `BigDecimal` holds decimals exactly, which **money** requires.

      Construct it from a string, because `new BigDecimal(0.1)` preserves the binary error. Compare with `compareTo()`, as `equals()` tells 2.0 from 2.00. And give `divide()` a rounding mode, or 1 / 3 throws.
    snippet:
      form: statements
      code: |
        System.out.println(0.1 + 0.2);
        // 0.30000000000000004
        var a = new BigDecimal("0.1");
        var b = new BigDecimal("0.2");
        System.out.println(a.add(b)); // 0.3
      output: |
        0.30000000000000004
        0.3
    source: 'JDK 25 Javadoc: java.math.BigDecimal, BigDecimal(double), BigDecimal.equals, BigDecimal.divide'
