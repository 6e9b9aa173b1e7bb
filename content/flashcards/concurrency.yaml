topic: Concurrency
cards:
  - id: synchronized-and-monitors
    title: synchronized and object monitors
    kind: internals
    body: |-
      `synchronized` acquires an object's **monitor**, a reentrant lock that one thread holds at a time. Releasing it, even by an exception, makes your writes visible to the next holder.

      Instance methods lock `this` and static methods lock the `Class` object, so the two don't exclude each other. Readers need the same lock as writers.
    snippet:
      form: members
      code: |
        private int lastId;
        synchronized int allocateId() {
          return ++lastId;
        }
    source: 'JDK 25 Javadoc: java.lang.Object.notify, java.util.concurrent package summary (Memory Consistency Properties). The Java Tutorials: Intrinsic Locks and Synchronization'

  - id: deadlock
    title: Deadlock and how to prevent it
    kind: concept
    body: |-
      A deadlock is a cycle of threads, each waiting forever for a lock that the next one holds. It takes four conditions: mutual exclusion, hold and wait, no preemption and circular wait.

      The usual fix breaks the last one: **acquire locks in one global order**, say the lower account ID first in a transfer. Failing that, use `tryLock()` with a timeout and back off.

      Avoid calling unknown code under a lock, and diagnose a hang with a thread dump.
    source: 'SEI CERT C Coding Standard: CON35-C (the four conditions). SEI CERT Oracle Coding Standard for Java: LCK07-J (Ordered Locks, ReentrantLock). JDK 25 jcmd(1): Thread.print'

  - id: thread-vs-runnable
    title: Extending Thread vs implementing Runnable
    kind: comparison
    body: |-
      Implement `Runnable`, because it separates **the task from the thread that runs it**. The same task can then go to a plain thread, a pool or, since Java 21, a virtual thread.

      Extending `Thread` uses up your only superclass and ties the work to an object that can start just once.
    snippet:
      form: statements
      code: |
        Runnable task =
            () -> System.out.println("hi");
        var thread = new Thread(task);
        thread.start(); // hi
        thread.join();
      output: |
        hi
    source: 'The Java Tutorials: Defining and Starting a Thread. JDK 25 Javadoc: java.lang.Thread, Thread.start, Thread.startVirtualThread'

  - id: thread-states
    title: Thread states
    kind: concept
    body: |-
      A thread is in one of six states: `NEW`, `RUNNABLE`, `BLOCKED`, `WAITING`, `TIMED_WAITING` or `TERMINATED`.

      `BLOCKED` means **waiting for a monitor** and nothing else. `wait()`, `join()` and parking, as in `ReentrantLock.lock()`, show as `WAITING`. Add a timeout, or call `sleep()`, and you get `TIMED_WAITING`.

      There is no running state. These are JVM states, so a platform thread waiting for a CPU, or even for a socket read, reports `RUNNABLE`.
    source: 'JDK 25 Javadoc: java.lang.Thread.State'

  - id: thread-pool-scheduling
    title: How a thread pool schedules tasks
    kind: internals
    body: |-
      `ThreadPoolExecutor` starts a thread per task up to its core size, then queues tasks, and grows toward its maximum **only when the queue is full**. Beyond that it rejects them, by default with an exception.

      So with an unbounded queue, as in `newFixedThreadPool()`, the pool never exceeds its core size and the backlog can exhaust the heap.

      In production, bound the queue and choose a rejection policy. `CallerRunsPolicy` creates backpressure by making the submitter run the task.
    source: 'JDK 25 Javadoc: java.util.concurrent.ThreadPoolExecutor, java.util.concurrent.Executors.newFixedThreadPool'

  - id: producer-consumer-blockingqueue
    title: Producer and consumer with BlockingQueue
    kind: concept
    body: |-
      Producers call `put()`, which waits while the queue is full, and consumers call `take()`, which waits while it's empty. The queue does all the locking.

      **Set a capacity**, or fast producers can fill the heap. There's no close operation, so stop consumers with an interrupt or a sentinel value, the poison pill.
    snippet:
      form: statements
      code: |
        BlockingQueue<Integer> ids =
            new ArrayBlockingQueue<>(100);
        ids.put(7);
        System.out.println(ids.take()); // 7
      output: |
        7
    source: 'JDK 25 Javadoc: java.util.concurrent.BlockingQueue, java.util.concurrent.LinkedBlockingQueue'

  - id: notify-vs-notifyall
    title: notify() vs notifyAll()
    kind: comparison
    body: |-
      `notify()` wakes **one arbitrary** thread waiting on the monitor, and `notifyAll()` wakes them all. You must hold the monitor to call either, and no waiter proceeds until you release it.

      Default to `notifyAll()`. If threads wait for different conditions, a single signal can reach the wrong one and leave the right one waiting forever.
    snippet:
      form: members
      code: |
        private boolean ready;
        synchronized void markReady() {
          ready = true;
          notifyAll();
        }
    source: 'JDK 25 Javadoc: java.lang.Object.notify, java.lang.Object.notifyAll'

  - id: runnable-vs-callable
    title: Runnable vs Callable
    kind: comparison
    body: |-
      `Callable.call()` returns a value and may throw checked exceptions; `Runnable.run()` can do neither.

      Pass either to an executor's `submit()` and you get a `Future`, whose `get()` reports a failure as an `ExecutionException`. If nobody ever inspects that future, **the failure goes unnoticed**: nothing is even logged.
    snippet:
      form: statements
      code: |
        Callable<Integer> task = () -> 42;
        var future = ForkJoinPool
            .commonPool().submit(task);
        System.out.println(future.get());
        // 42
      output: |
        42
    source: 'JDK 25 Javadoc: java.util.concurrent.Callable, java.util.concurrent.ExecutorService.submit, java.util.concurrent.Future.get'

  - id: synchronized-vs-reentrantlock
    title: synchronized vs ReentrantLock
    kind: comparison
    body: |-
      Both are reentrant and give the same visibility guarantees, but `ReentrantLock` adds timed and interruptible locking, optional fairness and multiple conditions.

      The price is **manual release**: unlock in a `finally` block, or one exception leaves the lock held. Stay with `synchronized` until you need one of those features.
    snippet:
      form: members
      code: |
        Lock lock = new ReentrantLock();
        void runTask(Runnable task) {
          lock.lock();
          try { task.run(); }
          finally { lock.unlock(); }
        }
    source: 'JDK 25 Javadoc: java.util.concurrent.locks.ReentrantLock, java.util.concurrent.locks.Lock. The Java Tutorials: Lock Objects'

  - id: atomics-and-compare-and-set
    title: Atomic classes and compare-and-set
    kind: internals
    body: |-
      Atomic classes update one variable without a lock, using hardware operations like **compare-and-set**: write the new value only if the current one is what you expected.

      `updateAndGet()` retries when it loses a race, so keep its function free of side effects. For a heavily contended statistics counter, `LongAdder` scales better.
    snippet:
      form: statements
      code: |
        var count = new AtomicInteger(5);
        count.compareAndSet(5, 6); // true
        count.compareAndSet(5, 7); // false
        System.out.println(count); // 6
      output: |
        6
    source: 'JDK 25 Javadoc: java.util.concurrent.atomic.AtomicInteger (compareAndSet, updateAndGet), java.util.concurrent.atomic.LongAdder'

  - id: process-vs-thread
    title: Process vs thread
    kind: comparison
    body: |-
      A process is a running program with its own address space; a thread is one path of execution inside it, **sharing memory** with the other threads there.

      A JVM is one process. Its threads share the heap and open files, and each has its own stack and program counter.

      Sharing makes threads cheaper to create and quick to communicate, but it invites races, and a JVM crash ends them all. Processes are isolated and typically talk through pipes or sockets.
    source: 'The Java Tutorials: Processes and Threads. JDK 25 Javadoc: java.lang.Thread, java.lang.Process'

  - id: latch-vs-barrier-vs-semaphore
    title: CountDownLatch vs CyclicBarrier vs Semaphore
    kind: comparison
    body: |-
      A latch waits for **events**, a barrier waits for **other threads**, and a semaphore limits **concurrent access**.

      `CountDownLatch` opens at zero and can't be reset. `CyclicBarrier` holds threads until all arrive, then resets. `Semaphore` hands out permits. Count down and release in `finally`, or one failure can leave the rest waiting forever.
    snippet:
      form: statements
      code: |
        var ready = new CountDownLatch(1);
        Runnable task = ready::countDown;
        new Thread(task).start();
        ready.await(); // until count is 0
    source: 'JDK 25 Javadoc: java.util.concurrent.CountDownLatch, java.util.concurrent.CyclicBarrier, java.util.concurrent.Semaphore, Semaphore.release'

  - id: volatile-guarantees
    title: What volatile guarantees
    kind: concept
    body: |-
      `volatile` guarantees **visibility and ordering**: a thread that reads the field sees the latest write, plus everything the writer did before it.

      That's enough for a stop flag, which a loop might otherwise never reread. It gives no mutual exclusion, so `count++` on a volatile field can still lose updates.
    snippet:
      form: members
      code: |
        volatile boolean stopped;
        void repeatTask(Runnable task) {
          while (!stopped) task.run();
        }
    source: 'JDK 25 Javadoc: java.util.concurrent package summary (Memory Consistency Properties). The Java Tutorials: Atomic Access'

  - id: happens-before
    title: Happens-before and the memory model
    kind: internals
    body: |-
      Happens-before is the memory model's visibility rule: if one action happens-before another, the second sees its effects. Without it, compilers and CPUs may reorder operations, and a reader can see stale values.

      Program order gives you this within a thread. Across threads, the main pairs are an unlock and a later lock of the **same** monitor, a volatile write and later reads of that field, `start()` and the new thread, and a thread's end and `join()`.

      The relation is transitive. `sleep()` guarantees no visibility.
    source: 'JDK 25 Javadoc: java.util.concurrent package summary (Memory Consistency Properties). JLS 17.3 Sleep and Yield'

  - id: future-vs-completablefuture
    title: Future vs CompletableFuture
    kind: comparison
    body: |-
      With a `Future` you block or poll for the result; a `CompletableFuture` lets you **chain, combine and recover** without blocking.

      Use `thenApply()` to transform a value and `thenCompose()` when the next step returns another future. Async stages default to the common `ForkJoinPool`, so give blocking I/O its own executor.
    snippet:
      form: statements
      code: |
        int total = CompletableFuture
            .supplyAsync(() -> 21)
            .thenApply(price -> price * 2)
            .join();
        System.out.println(total); // 42
      output: |
        42
    source: 'JDK 25 Javadoc: java.util.concurrent.Future.get, java.util.concurrent.CompletableFuture, java.util.concurrent.CompletionStage.thenCompose'

  - id: threadlocal
    title: ThreadLocal
    kind: concept
    body: |-
      A `ThreadLocal` gives each thread its own value for one variable, stored in a map on the `Thread` itself. Frameworks use it to carry the current user or transaction.

      Pooled threads outlive requests, so a value you forget to remove leaks memory and can show up in **another user's request**.
    snippet:
      form: members
      code: |
        static final ThreadLocal<Long> ID =
            new ThreadLocal<>();
        void runAs(long id, Runnable task) {
          try { ID.set(id); task.run(); }
          finally { ID.remove(); }
        }
    source: 'JDK 25 Javadoc and source: java.lang.ThreadLocal (remove, ThreadLocalMap.Entry)'

  - id: forkjoinpool-work-stealing
    title: Work stealing in ForkJoinPool
    kind: internals
    body: |-
      Each worker has its own deque of tasks, and a worker that runs out **steals from the opposite end** of someone else's.

      By default the owner takes its newest subtask and others take the oldest. That keeps contention low, and in divide-and-conquer the oldest task tends to be the largest, so steals stay rare.

      It's designed for CPU-bound work. Parallel streams and `CompletableFuture` share the common pool by default, so blocking I/O there stalls unrelated code.
    source: 'JDK 25 Javadoc and source: java.util.concurrent.ForkJoinPool (implementation overview), java.util.concurrent.CompletableFuture'

  - id: wait-vs-sleep
    title: wait() vs sleep()
    kind: comparison
    body: |-
      `Object.wait()` **releases that object's monitor** and waits for a notification; `Thread.sleep()` pauses for a given time and keeps every lock it holds.

      You must own the monitor to wait, and you reacquire it before continuing. Always recheck the condition in a loop, since wakeups can be spurious. Both methods respond to interrupts.
    snippet:
      form: members
      code: |
        private boolean ready;
        synchronized void awaitReady()
            throws InterruptedException {
          while (!ready) wait();
        }
    source: 'JDK 25 Javadoc: java.lang.Object.wait, java.lang.Thread.sleep'

  - id: race-conditions
    title: Race conditions
    kind: concept
    body: |-
      A race condition is a bug where correctness depends on how threads interleave. The usual forms are **read-modify-write**, like `count++`, and **check-then-act**.

      Two thread-safe calls in a row aren't atomic together: below, two buyers can both get the last item. Cover the whole sequence with one lock or one atomic operation.
    snippet:
      form: members
      code: |
        void buyItem(AtomicInteger stock) {
          if (stock.get() > 0) { // race
            stock.decrementAndGet();
          }
        }
    source: 'The Java Tutorials: Thread Interference; Atomic Access'

  - id: start-vs-run
    title: start() vs run()
    kind: comparison
    body: |-
      `start()` schedules a **new thread** that executes `run()`; calling `run()` yourself is an ordinary method call on the current thread.

      The mistake is easy to miss because the work still gets done, just sequentially. A thread starts only once: a second `start()` throws `IllegalThreadStateException`, even after it has finished.
    snippet:
      form: statements
      code: |
        var thread = new Thread(() -> {});
        thread.run(); // starts nothing
        var state = thread.getState();
        System.out.println(state); // NEW
      output: |
        NEW
    source: 'JDK 25 Javadoc: java.lang.Thread.start, java.lang.Thread.run'
