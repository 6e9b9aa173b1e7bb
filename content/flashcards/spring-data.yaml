topic: Spring Data
cards:
  - id: connection-pooling
    title: Connection pooling
    kind: internals
    body: |-
      Opening a database connection is expensive, so a pool keeps some open and **lends them out**. Calling `close()` just returns one.

      Boot uses HikariCP, which defaults to 10 connections. When all are busy, a caller waits up to 30 seconds and then gets an exception.

      Before enlarging an exhausted pool, find out what is holding the connections. A transaction keeps its connection until it ends, even through a slow HTTP call.
    source: 'Spring Boot 4.2.1 reference: SQL Databases (Supported Connection Pools); HikariCP 7.1.0 README: maximumPoolSize, connectionTimeout; Spring Framework 7.1.1 Javadoc: DataSourceTransactionManager'

  - id: how-transactional-works
    title: How @Transactional works
    kind: internals
    body: |-
      A **proxy** around the bean begins or joins a transaction, calls your method, then commits or rolls back what it began.

      The transaction manager binds the connection to the **current thread**, which is how each repository call finds it. Work handed to another thread runs outside that transaction.
    snippet:
      form: spring
      code: |
        @Transactional // both or neither
        public void payBill(Bill bill) {
          accounts.debit(bill);
          bills.markPaid(bill);
        }
    source: "Spring Framework 7.1.1 reference: Understanding the Spring Framework's Declarative Transaction Implementation, Using @Transactional; Spring Framework 7.1.1 Javadoc: DataSourceTransactionManager"

  - id: optimistic-vs-pessimistic-locking
    title: Optimistic vs pessimistic locking
    kind: comparison
    body: |-
      Optimistic locking **detects** a conflict; pessimistic locking **prevents** it.

      With `@Version`, an update succeeds only if the version is unchanged. The loser gets an exception and must reload in a new transaction. That suits rare conflicts.

      `PESSIMISTIC_WRITE` locks the row until the transaction ends, at the price of waiting and possible deadlocks.
    snippet:
      form: spring
      code: |
        @Entity class Account {
          @Id Long id;
          @Version Long version;
        }
    source: 'Jakarta Persistence 3.2 Javadoc: Version, LockModeType; Hibernate ORM 7.4.18 User Guide: Locking'

  - id: entity-relationships-and-the-owning-side
    title: Entity relationships and the owning side
    kind: concept
    body: |-
      The owning side is the one JPA reads to **write the foreign key**. In a two-way one-to-many, that's the `@ManyToOne` field; the side with `mappedBy` only mirrors it.

      Add an item to the list without setting its `cart`, and the link isn't saved. Update both sides in one helper method.
    snippet:
      form: spring
      code: |
        // In Item: the owning side
        @ManyToOne Cart cart;
        // In Cart: the inverse side
        @OneToMany(mappedBy = "cart")
        List<Item> items;
    source: 'Jakarta Persistence 3.2 specification: Entity Relationships, Synchronization to the Database'

  - id: jpa-vs-hibernate-vs-spring-data-jpa
    title: JPA vs Hibernate vs Spring Data JPA
    kind: comparison
    body: |-
      They're three layers of one stack. **JPA** is the specification: annotations, `EntityManager` and JPQL. **Hibernate** implements it, tracking entities and generating SQL. **Spring Data JPA** sits on top and implements your repository interfaces.

      So `save()` calls JPA's `persist()` or `merge()`, and Hibernate does the work. Spring Data isn't an ORM, and it won't shield you from lazy loading or flush timing.
    source: 'Spring Boot 4.2.1 reference: SQL Databases (JPA and Spring Data JPA); Spring Data JPA 4.2.1 reference: Persisting Entities; Jakarta Persistence 3.2 Javadoc: EntityManager'

  - id: entity-states-and-dirty-checking
    title: Entity states and dirty checking
    kind: internals
    body: |-
      An entity is **new, managed, detached or removed**, and only managed ones are checked for changes.

      Hibernate snapshots each entity it loads. At flush, normally before a commit or a related query, it updates those that differ from their snapshots.

      Edits to a detached entity need `merge()`, which returns a managed **copy**.
    snippet:
      form: spring-statements
      code: |
        // Inside a transaction
        var user = em.find(User.class, id);
        user.setActive(true);
        // UPDATE at flush, with no save()
    source: "Jakarta Persistence 3.2 specification: Entity Instance's Life Cycle, Merging Detached Entity State; Hibernate ORM 7.4.18 User Guide: Persistence Context, Flushing, Bytecode Enhancement"

  - id: first-level-vs-second-level-cache
    title: First-level vs second-level cache
    kind: comparison
    body: |-
      The first-level cache is the **persistence context** itself: always on and private to one `EntityManager`. Find the same ID twice and you get the same object, with one query.

      The second level is optional and **shared across sessions**. It needs a cache provider, and entities opt in. Caching query results is yet another switch.

      Hibernate can't see writes by other applications, so keep the second level for data that rarely changes.
    source: 'Hibernate ORM 7.4.18 User Guide: Caching; Jakarta Persistence 3.2 Javadoc: EntityManager'

  - id: pagination-and-sorting
    title: Pagination and sorting
    kind: concept
    body: |-
      Pass a `Pageable` with a **zero-based** page number, a size and a sort. Returning `Page` gives totals, usually through an extra count query; `Slice` only knows whether more follows.

      Include a unique column in the sort, or rows can repeat across pages. Large offsets get slow, so use keyset scrolling for deep results.
    snippet:
      form: spring-statements
      code: |
        var sort = Sort.by("name", "id");
        Page<User> first = users.findAll(
            PageRequest.of(0, 20, sort));
    source: 'Spring Data Commons 4.2.1 reference: Defining Query Methods (Paging, Iterating Large Results, Sorting & Limiting), Scrolling; Spring Data Commons 4.2.1 Javadoc: PageRequest'

  - id: jdbctemplate-vs-jdbcclient
    title: JdbcTemplate vs JdbcClient
    kind: comparison
    body: |-
      `JdbcClient`, new in Spring 6.1, is a **fluent facade** over `JdbcTemplate` that takes named or positional parameters.

      Either way, you write the SQL while Spring releases connections and translates exceptions. The template isn't deprecated, and still serves for stored procedures. Bind values rather than concatenating them, or you invite SQL injection.
    snippet:
      form: spring-statements
      code: |
        int deletedCount = jdbcClient
            .sql("delete from tag"
                + " where id = :id")
            .param("id", id).update();
    source: 'Spring Framework 7.1.1 Javadoc: JdbcClient; Spring Framework 7.1.1 reference: Using the JDBC Core Classes'

  - id: derived-queries-vs-query
    title: Derived queries vs @Query
    kind: comparison
    body: |-
      A derived query is built from the **method name**. With `@Query` you **write it yourself**, in JPQL or native SQL. Switch once the name stops being readable.

      JPQL refers to entities and fields, not tables and columns. An update or delete in `@Query` also needs `@Modifying` and a transaction.
    snippet:
      form: spring
      code: |
        List<User> findByCity(String city);

        @Query("select u from User u"
            + " where u.city = :city")
        List<User> findLocals(String city);
    source: 'Spring Data JPA 4.2.1 reference: JPA Query Methods (Declared Queries, Native Queries, Modifying Queries), Transactionality'

  - id: lazy-vs-eager-fetching
    title: Lazy vs eager fetching
    kind: comparison
    body: |-
      An eager association loads **with its entity**, a lazy one **on first use**. JPA defaults to eager for to-one and lazy for collections. Prefer lazy, and fetch what each query needs.

      Touching unloaded data after the session closes throws `LazyInitializationException`. Boot's open-in-view default masks this during web requests.
    snippet:
      form: spring
      code: |
        @ManyToOne(fetch = FetchType.LAZY)
        @JoinColumn(name = "author_id")
        Author author;
    source: 'Jakarta Persistence 3.2 Javadoc: FetchType, ManyToOne, OneToOne, OneToMany, ManyToMany; Hibernate ORM 7.4.18 User Guide: Performance Tuning and Best Practices; Spring Boot 4.2.1 reference: SQL Databases (Open EntityManager in View)'

  - id: n-plus-one-query-problem
    title: The N+1 query problem
    kind: concept
    body: |-
      One query loads N rows, then **each row triggers another** for an association. Fix it with `join fetch`, an `@EntityGraph` or batch fetching.

      Marking it eager doesn't help: JPQL queries still fire the extra selects. And before Hibernate 7.4, paging over a fetch-joined collection applied the limit in memory.
    snippet:
      form: spring
      code: |
        // One query instead of N + 1
        @Query("select b from Book b"
            + " left join fetch b.author")
        List<Book> findAllWithAuthor();
    source: "Hibernate ORM 7.4.18 User Guide: Fetching; What's New in Hibernate 7.4: Limits and Fetch Joins; Spring Data JPA 4.2.1 reference: JPA Query Methods (Configuring Fetch- and LoadGraphs)"

  - id: crudrepository-vs-jparepository
    title: CrudRepository vs JpaRepository
    kind: comparison
    body: |-
      `CrudRepository` offers save, find and delete for **any data store**. `JpaRepository` builds on it with `List` results, paging, sorting and **JPA operations** such as `flush()`.

      Be careful with its `deleteAllInBatch()`. It runs as a single query, so JPA cascades and callbacks are skipped and loaded entities go stale.
    snippet:
      form: spring
      code: |
        interface UserRepository extends
            JpaRepository<User, Long> {
        }
    source: 'Spring Data JPA 4.2.1 Javadoc: JpaRepository; Spring Data Commons 4.2.1 Javadoc: CrudRepository, ListCrudRepository'

  - id: transaction-propagation
    title: Transaction propagation
    kind: concept
    body: |-
      Propagation says how a method relates to its caller's transaction.

      `REQUIRED`, the default, **joins** it or starts one. `REQUIRES_NEW` **suspends** it and commits independently, handy for audit records. `NESTED` sets a JDBC savepoint, and `MANDATORY` throws if there's no transaction.

      A suspended transaction keeps its connection while the new one takes a second. Under load, that can drain the pool and leave every thread waiting.
    source: 'Spring Framework 7.1.1 reference: Transaction Propagation; Spring Framework 7.1.1 Javadoc: Propagation'

  - id: isolation-levels
    title: Isolation levels
    kind: concept
    body: |-
      Isolation sets how much a transaction sees of concurrent ones.

      `READ_UNCOMMITTED` allows **dirty reads** of uncommitted data, and `READ_COMMITTED` stops them. `REPEATABLE_READ` also stops **non-repeatable reads** of a row. `SERIALIZABLE` rules out **phantoms** too: new rows appearing in a repeated query.

      Unless you choose one, Spring uses the database's default. A method that joins an existing transaction has its own `isolation` setting silently ignored.
    source: 'Spring Framework 7.1.1 Javadoc: Isolation; Spring Framework 7.1.1 reference: Transaction Propagation'

  - id: which-exceptions-roll-back
    title: Which exceptions roll back a transaction
    kind: concept
    body: |-
      By default, only **unchecked** ones: `RuntimeException` and `Error`. A checked exception **commits**, unless you set `rollbackFor` or, from Spring 6.2, change the global default.

      If an unchecked one leaves an inner transactional method that joined yours, the transaction is rollback-only: even if you catch it, your commit fails.
    snippet:
      form: spring
      code: |
        @Transactional(
            rollbackFor = IOException.class)
        public void importOrders()
            throws IOException { }
    source: 'Spring Framework 7.1.1 reference: Rolling Back a Declarative Transaction, Using @Transactional, Transaction Propagation; Spring Framework 7.1.1 source: TransactionAspectSupport.completeTransactionAfterThrowing; Spring Framework 7.1.1 Javadoc: EnableTransactionManagement.rollbackOn'

  - id: why-self-invocation-skips-the-proxy
    title: Why self-invocation skips the proxy
    kind: internals
    body: |-
      The proxy is a **separate object** in front of your bean. Once a call is inside, `this` is the bean itself, so calls to its own methods bypass `@Transactional`, `@Async` and `@Cacheable`.

      Making the method public won't help. Move it to another bean, or use `TransactionTemplate` for a transaction.
    snippet:
      form: spring
      code: |
        public void importOrders() {
          saveOrders(); // no transaction
        }
        @Transactional
        public void saveOrders() { }
    source: 'Spring Framework 7.1.1 reference: Proxying Mechanisms (Understanding AOP Proxies), Using @Transactional; Spring Framework 7.1.1 Javadoc: TransactionTemplate'
