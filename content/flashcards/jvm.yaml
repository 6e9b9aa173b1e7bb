topic: JVM
cards:
  - id: garbage-collection-reachability
    title: How the garbage collector finds unreachable objects
    kind: internals
    body: |-
      The collector marks live objects by following references from **GC roots**, such as thread stacks and static fields, and whatever it doesn't reach is garbage.

      Nothing counts references, so objects that only point at each other are collected too. You don't control when that happens; even `System.gc()` is only a suggestion.
    snippet:
      form: statements
      code: |
        class Node { Node next; }
        Node a = new Node(), b = new Node();
        a.next = b;
        b.next = a;
        a = b = null; // both collectible
    source: 'JDK 25 Javadoc: java.lang.ref package summary (Reachability), java.lang.System.gc; JDK 25 GC Tuning Guide, chapter 3 (excerpt)'

  - id: bytecode-and-platform-independence
    title: Bytecode and platform independence
    kind: concept
    body: |-
      `javac` compiles source to **bytecode**, the instruction set of an abstract machine, and each platform has its own JVM to execute it. That is why one JAR runs on Linux, Windows and macOS.

      Compatibility goes in one direction. A newer JVM loads old class files, but an older JVM rejects newer ones with `UnsupportedClassVersionError`. Compile with `--release` set to the oldest version you deploy on.

      Native libraries and hard-coded paths still tie you to a platform.
    source: 'JDK 25 javac(1): Description, --release; Javadoc: java.lang.UnsupportedClassVersionError'

  - id: class-loaders-and-delegation
    title: Class loaders and delegation
    kind: internals
    body: |-
      A class loader normally asks its **parent first** and looks for the class itself only if that fails. The built-in chain runs from application to platform to bootstrap, so your JAR can't replace `String`.

      A class is identified by its name **and** its loader. Define `User` in two loaders, and casting between them throws `ClassCastException`.
    snippet:
      form: statements
      code: |
        System.out.println(
          String.class.getClassLoader());
        // null means the bootstrap loader
      output: |
        null
    source: 'JDK 25 Javadoc: java.lang.ClassLoader (Run-time Built-in Class Loaders), ClassLoader.loadClass'

  - id: stack-vs-heap
    title: Stack vs heap
    kind: comparison
    body: |-
      Each thread has its own **stack** of frames holding local variables, and all threads share the **heap**, where objects live. A frame disappears on return; an object stays until it's collected.

      "Primitives go on the stack" is true only of locals. An `int` field sits on the heap, inside its object.
    snippet:
      form: members
      code: |
        int[] createScores() {
          int size = 3; // stack
          // reference: stack, array: heap
          int[] scores = new int[size];
          return scores;
        }
    source: 'JDK 25 Javadoc: java.lang.management.MemoryMXBean (Memory); JVMS 2.5.2 (excerpt)'

  - id: reflection
    title: Reflection
    kind: concept
    body: |-
      Reflection lets code inspect classes and use their members **by name at run time**. It's how frameworks work with classes they've never seen.

      You give up compile-time checks, and the target's exceptions arrive wrapped in `InvocationTargetException`. Modules limit it too: since Java 16, `setAccessible(true)` fails on JDK internals unless you pass `--add-opens`.
    snippet:
      form: statements
      code: |
        Method length =
          String.class.getMethod("length");
        Object size = length.invoke("Java");
        System.out.println(size); // 4
      output: |
        4
    source: 'JDK 25 Javadoc: java.lang.reflect package summary, Method.invoke, AccessibleObject.setAccessible; java(1): --add-opens, --illegal-access; JDK 16 release note: JEP 396, Strongly Encapsulate JDK Internals by Default'

  - id: reference-strengths
    title: Strong vs soft vs weak vs phantom references
    kind: comparison
    body: |-
      They differ in how firmly they keep an object alive. An ordinary **strong** reference prevents collection.

      A **soft** one is cleared as memory runs short, at the latest before an `OutOfMemoryError`.

      A **weak** one is cleared once the collector finds nothing stronger. `WeakHashMap` holds its keys this way, so an entry leaks if its value references its key.

      A **phantom** reference only signals that cleanup can start; its `get()` always returns null.
    source: 'JDK 25 Javadoc: java.lang.ref package summary, SoftReference, WeakReference, PhantomReference, java.util.WeakHashMap'

  - id: g1-vs-zgc-vs-parallel-vs-serial
    title: G1 vs ZGC vs Parallel vs Serial
    kind: comparison
    body: |-
      Choose **G1** for balance, **ZGC** for the shortest pauses, **Parallel** for throughput and **Serial** for small heaps.

      G1 collects a set of regions at a time, aiming for pauses under 200 ms. ZGC works mostly alongside your threads, so its pauses don't grow with the heap. Parallel and Serial stop the application, using many threads or one.

      G1 is the usual default, but check your container: before Java 27, a single CPU gets Serial.
    source: 'JDK 25 java(1): -XX:+UseG1GC, -XX:MaxGCPauseMillis, -XX:+UseZGC, -XX:+UseParallelGC, -XX:+UseSerialGC; -Xlog:gc on JDK 17 and 25; dev.java: The G1 Garbage Collector (Introduction, on JEP 523)'

  - id: memory-leaks
    title: Memory leaks in Java
    kind: concept
    body: |-
      A leak in Java is an object you no longer need that is **still reachable**, so the collector has to keep it.

      Typical causes are unbounded caches, listeners that are never removed and `ThreadLocal` values on pooled threads. If heap usage after collection keeps rising, take a heap dump and trace the path to a GC root.
    snippet:
      form: members
      code: |
        static final Set<UUID> SEEN =
          new HashSet<>();

        void track(UUID requestId) {
          SEEN.add(requestId); // only grows
        }
    source: 'JDK 25 Javadoc: java.lang.ref package summary (Reachability), java.lang.ThreadLocal; jcmd(1): GC.heap_dump'

  - id: young-and-old-generations
    title: Young and old generations
    kind: internals
    body: |-
      The heap is split by age because **most objects die young**, so collecting just the new ones frees a lot of memory cheaply.

      In G1, Parallel and Serial, objects normally start in eden. A young collection copies the live ones to a survivor space, and those that survive enough rounds are promoted to the old generation.

      The cost depends on what survives, so temporary objects are cheap. Pooling small objects often backfires by keeping them alive.
    source: 'JDK 25 GC Tuning Guide, chapter 3 (excerpt); java(1): -Xmn, -XX:MaxTenuringThreshold'

  - id: just-in-time-compilation
    title: Just-in-time compilation
    kind: internals
    body: |-
      The JVM starts by interpreting bytecode, counts calls and loop iterations, and compiles the **hot** methods to machine code while the program runs.

      HotSpot does it in tiers. **C1** compiles quickly and gathers a profile, which **C2** uses for aggressive optimizations such as inlining virtual calls. If an assumption proves false, the code is deoptimized back to the interpreter.

      This is why services need to warm up, and why a hand-timed loop misleads. Benchmark with JMH.
    source: 'HotSpot source: compiler/compilationPolicy.hpp; JDK 25 java(1): -XX:-TieredCompilation, -XX:+Inline; -Xlog:deoptimization on JDK 25'

  - id: outofmemoryerror-vs-stackoverflowerror
    title: OutOfMemoryError vs StackOverflowError
    kind: comparison
    body: |-
      `StackOverflowError` means one thread's calls nested too deeply; `OutOfMemoryError` means the JVM couldn't allocate memory.

      The first is usually runaway recursion, which a larger `-Xss` only delays. For the second, **read the message** before raising `-Xmx`: it may be about Metaspace, direct buffers or native threads rather than the heap.
    snippet:
      form: members
      code: |
        int sumTo(int n) {
          // no base case: stack overflow
          return n + sumTo(n - 1);
        }
    source: 'JDK 25 Javadoc: java.lang.OutOfMemoryError, java.lang.StackOverflowError; java(1): -Xss, -XX:MaxMetaspaceSize'

  - id: heap-dump-vs-thread-dump
    title: Heap dump vs thread dump
    kind: comparison
    body: |-
      A **heap dump** shows which objects fill memory, and a **thread dump** shows what each thread is doing.

      For a hang, deadlock or CPU spike, run `jcmd <pid> Thread.print` a few times and compare the stacks. To include all virtual threads, use `Thread.dump_to_file` (Java 21).

      For a leak, use `GC.heap_dump` with a file name. Be careful in production: it pauses the application, and the file contains any passwords or customer data in the heap.
    source: 'JDK 25 jcmd(1): Thread.print, Thread.dump_to_file, GC.heap_dump; JDK 25 Javadoc: HotSpotDiagnosticMXBean.dumpThreads (@since); source: jdk.internal.vm.ThreadContainers; OpenJDK pull request: Change jdk.trackAllThreads to default to true'

  - id: metaspace-vs-permgen
    title: Metaspace vs PermGen
    kind: comparison
    body: |-
      Both hold class metadata, and **Metaspace** replaced **PermGen** in Java 8.

      PermGen had a small fixed maximum, which applications with many classes often hit. Metaspace is native memory outside the heap. It grows on demand and has no overall limit unless you set `-XX:MaxMetaspaceSize`, so `-Xmx` doesn't cover it.

      Metaspace can still leak. Ordinary classes are unloaded only along with their class loader, and one stray reference after a redeploy retains them all.
    source: 'JDK 25 java(1): -XX:MaxMetaspaceSize; JDK 17 java(1): -XX:MaxPermSize; JDK 25 Javadoc: MethodHandles.Lookup.defineHiddenClass (unloading)'
