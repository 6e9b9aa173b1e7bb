topic: Spring Core
cards:
  - id: inversion-of-control
    title: Inversion of control and dependency injection
    kind: concept
    body: |-
      **Inversion of control** means the container creates and wires your objects. **Dependency injection** is how: a class declares what it needs and Spring passes it in, so a test can pass a fake instead.

      An object you create with `new` outside the container gets no injection and no transactions.
    snippet:
      form: spring
      code: |
        @Service class Checkout {
          private final Gateway gateway;
          Checkout(Gateway gateway) {
            this.gateway = gateway;
          }
        }
    source: 'Spring Framework 7.1.1 reference: Introduction to the Spring IoC Container and Beans, Dependency Injection'

  - id: constructor-vs-setter-vs-field-injection
    title: Constructor vs setter vs field injection
    kind: comparison
    body: |-
      Use the **constructor** for anything required. Fields can be `final`, the object is never half built, and a unit test just calls `new`. With a single constructor, `@Autowired` is unnecessary.

      **Setters** suit optional dependencies that have a sensible default.

      **Field** injection uses reflection after construction, so the field is still null in the constructor. It also hides how many dependencies a class has piled up.
    source: 'Spring Framework 7.1.1 reference: Dependency Injection, Using @Autowired; Spring Framework 7.1.1 Javadoc: Autowired'

  - id: bean-scopes
    title: Bean scopes
    kind: concept
    body: |-
      A scope decides how many instances of a bean exist and for how long. The default, **singleton**, is one per definition per container. **Prototype** gives a new one for each injection or lookup.

      Web apps add request, session, application and websocket.

      Spring never runs a prototype's destroy callbacks, so cleanup is yours.
    snippet:
      form: spring
      code: |
        @Component
        @Scope("prototype")
        class ReportBuilder { }
    source: 'Spring Framework 7.1.1 reference: Bean Scopes'

  - id: aspects-advice-and-pointcuts
    title: Aspects, advice and pointcuts
    kind: concept
    body: |-
      An **aspect** keeps a cross-cutting concern, such as auditing, in one class. **Advice** is code that runs before, after or around a call. A **pointcut** selects the join points: in Spring AOP, always method executions.

      Around advice that forgets `proceed()` silently skips the real method.
    snippet:
      form: spring
      code: |
        @Around("within(com.shop..*)")
        Object logCall(
            ProceedingJoinPoint call)
            throws Throwable {
          log.info("Calling {}", call);
          return call.proceed();
        }
    source: 'Spring Framework 7.1.1 reference: AOP Concepts, Declaring Advice'

  - id: how-autowired-selects-a-bean
    title: How @Autowired selects a bean
    kind: internals
    body: |-
      It matches **by type**, narrowed by any `@Qualifier`. If several beans remain, `@Primary` wins, then a bean named like the field or parameter. No match, or an unresolved tie, fails startup.

      Since Spring 6.1, matching a parameter's name needs the `-parameters` compiler flag. `Optional` tolerates a missing bean.
    snippet:
      form: spring
      code: |
        // Exactly one must be selected
        @Autowired Sender emailSender;
        // Receives every Sender bean
        @Autowired List<Sender> senders;
    source: 'Spring Framework 7.1.1 reference: Using @Autowired, Fine-tuning Annotation-based Autowiring with Qualifiers; Spring Framework 7.1.1 source: DefaultListableBeanFactory.determineAutowireCandidate'

  - id: component-vs-service-vs-repository
    title: '@Component vs @Service vs @Repository'
    kind: comparison
    body: |-
      All three make a scanned class a bean. `@Component` is the generic one; the others specialize it by layer.

      `@Service` labels business logic and adds no behavior, not even transactions.

      `@Repository` does add something: **exception translation**, which turns persistence errors into Spring's unchecked `DataAccessException` hierarchy.
    snippet:
      form: spring
      code: |
        @Component class SlugGenerator { }
        @Service class OrderService { }
        @Repository class OrderDao { }
    source: 'Spring Framework 7.1.1 reference: Classpath Scanning and Managed Components; Spring Framework 7.1.1 Javadoc: Service, Repository'

  - id: primary-vs-qualifier
    title: '@Primary vs @Qualifier'
    kind: comparison
    body: |-
      `@Primary` marks the **default** among beans of one type, while `@Qualifier` lets an injection point ask for a **specific** one. When both apply, the qualifier wins, because it filters the candidates first.

      A bean's name doubles as its qualifier. Mark two beans primary and the ambiguity is back.
    snippet:
      form: spring
      code: |
        @Primary @Component
        class Email implements Sender { }
        @Component
        class Sms implements Sender { }
        @Autowired @Qualifier("sms")
        Sender sender; // Sms
    source: 'Spring Framework 7.1.1 reference: Fine-tuning Annotation-based Autowiring with @Primary or @Fallback, Fine-tuning Annotation-based Autowiring with Qualifiers'

  - id: caching-with-cacheable
    title: Caching with @Cacheable
    kind: concept
    body: |-
      A proxy caches results by argument and **skips the method on a hit**. `@CachePut` always runs and stores; `@CacheEvict` removes. None of it works without `@EnableCaching`.

      Expiry is the provider's job. Boot's fallback is a plain concurrent map that never expires entries, so configure Caffeine or Redis.
    snippet:
      form: spring
      code: |
        @Cacheable("books")
        public Book findBook(String isbn) {
          return catalog.load(isbn);
        }
    source: 'Spring Framework 7.1.1 reference: Declarative Annotation-based Caching, How can I Set the TTL/TTI/Eviction policy; Spring Boot 4.2.1 reference: Caching'

  - id: circular-dependencies
    title: Circular dependencies
    kind: concept
    body: |-
      When two beans need each other through their constructors, neither can be built first, and **startup fails**.

      Plain Spring can resolve a setter or field cycle between singletons by injecting a half-initialized bean. Since Boot 2.6, even that is rejected by default.

      The real fix is in the design: move the shared logic into a third bean, or publish an event. `@Lazy` on one injection point gets you running but keeps the cycle.
    source: 'Spring Framework 7.1.1 reference: Dependency Injection (Circular dependencies); Spring Framework 7.1.1 Javadoc: Lazy; Spring Boot 4.2.1 Javadoc: SpringApplication.setAllowCircularReferences; Spring Boot 2.5.0 and 2.6.0 source: SpringApplication'

  - id: bean-lifecycle
    title: The bean lifecycle
    kind: internals
    body: |-
      Spring first **instantiates** a bean, then **injects** its dependencies, **initializes** it and, when the context closes, **destroys** it.

      Initialization runs the `Aware` callbacks, `@PostConstruct`, `afterPropertiesSet()` and any custom init method, in that order. Post-processors may then wrap the bean in a proxy. Destruction begins with `@PreDestroy`.

      Because init callbacks run on the raw object, `@Transactional` on a `@PostConstruct` method does nothing.
    source: 'Spring Framework 7.1.1 reference: Customizing the Nature of a Bean; Spring Framework 7.1.1 Javadoc: BeanFactory'

  - id: component-scanning
    title: Component scanning
    kind: internals
    body: |-
      Spring searches a base package and its subpackages for classes marked `@Component`, directly or through a stereotype like `@Service`. It reads class file metadata and registers a **bean definition** for each match; instances come later.

      Boot starts from the main class's package, which is why beans in a sibling package go missing.
    snippet:
      form: spring
      code: |
        @Configuration
        @ComponentScan("com.shop.billing")
        class BillingConfig { }
    source: 'Spring Framework 7.1.1 reference: Classpath Scanning and Managed Components; Spring Framework 7.1.1 Javadoc: ComponentScan, ClassPathScanningCandidateComponentProvider; Spring Boot 4.2.1 reference: Structuring Your Code'

  - id: beanfactory-vs-applicationcontext
    title: BeanFactory vs ApplicationContext
    kind: comparison
    body: |-
      `BeanFactory` is the bare container: it holds definitions and creates beans **on demand**.

      `ApplicationContext` extends it with events, localized messages and resource loading. It builds singletons **eagerly**, so wiring mistakes show up at startup. It's the one applications use.

      The context also detects post-processors for you. In a plain factory, `@Autowired` and AOP proxies stay inactive until you register their processors by hand.
    source: 'Spring Framework 7.1.1 reference: The BeanFactory API, Lazy-initialized Beans; Spring Framework 7.1.1 Javadoc: ApplicationContext'

  - id: beanpostprocessor-vs-beanfactorypostprocessor
    title: BeanPostProcessor vs BeanFactoryPostProcessor
    kind: comparison
    body: |-
      A `BeanPostProcessor` works on bean **instances**, and a `BeanFactoryPostProcessor` on their **definitions**.

      The factory kind runs once, before ordinary beans exist. Resolving `${...}` placeholders is the classic example.

      A bean post-processor sees each bean before and after initialization and may return a proxy instead. That's how AOP plugs in.

      Declare either in a `static` `@Bean` method, or its configuration class is created too early.
    source: 'Spring Framework 7.1.1 reference: Container Extension Points; Spring Framework 7.1.1 Javadoc: Bean'

  - id: async-and-scheduled
    title: '@Async and @Scheduled'
    kind: concept
    body: |-
      `@Async` hands a call to **another thread**; `@Scheduled` runs a method **on a timer**. Switch them on with `@EnableAsync` and `@EnableScheduling`.

      An exception from a void async method is only logged by default, so return a `CompletableFuture` to see it. And every replica of your app runs its own schedule.
    snippet:
      form: spring
      code: |
        // 5 s after the last run ends
        @Scheduled(fixedDelay = 5000)
        void pollOutbox() { }
    source: 'Spring Framework 7.1.1 reference: Task Execution and Scheduling'

  - id: jdk-proxies-vs-cglib-proxies
    title: JDK proxies vs CGLIB proxies
    kind: comparison
    body: |-
      A JDK proxy **implements the bean's interfaces**, whereas a CGLIB proxy **subclasses the bean's class**.

      So a JDK proxy can't be injected by its concrete class. CGLIB can't proxy a final class or intercept final or private methods.

      Plain Spring picks JDK when the bean has an interface. Boot defaults to CGLIB either way, unless you set `spring.aop.proxy-target-class` to false. Neither kind intercepts a call through `this`.
    source: 'Spring Framework 7.1.1 reference: Proxying Mechanisms; Spring Boot 4.2.1 reference: Aspect-Oriented Programming'

  - id: application-events
    title: Application events
    kind: concept
    body: |-
      Events let a bean announce something without knowing who reacts. Pass any object to `publishEvent()`, and matching `@EventListener` methods receive it.

      Delivery is **synchronous** by default, in the publisher's thread and transaction. To avoid emailing about an order that then rolls back, use a transactional listener, which waits for the commit.
    snippet:
      form: spring
      code: |
        @TransactionalEventListener
        void sendReceipt(OrderPaid event) {
          mailer.send(event.orderId());
        }
    source: 'Spring Framework 7.1.1 reference: Additional Capabilities of the ApplicationContext, Transaction-bound Events'

  - id: how-configuration-classes-are-proxied
    title: How @Configuration classes are proxied
    kind: internals
    body: |-
      Spring generates a **CGLIB subclass** that overrides each non-static `@Bean` method. When one calls another, the override returns the container's singleton instead of building a second object.

      With `proxyBeanMethods = false`, or in a plain `@Component`, that call creates an unmanaged duplicate. Take the dependency as a parameter there.
    snippet:
      form: spring
      code: |
        // In @Configuration: just one Db
        @Bean Db db() { return new Db(); }
        @Bean UserDao userDao() {
          return new UserDao(db());
        }
    source: 'Spring Framework 7.1.1 Javadoc: Configuration; Spring Framework 7.1.1 reference: Classpath Scanning and Managed Components (Defining Bean Metadata within Components)'

  - id: prototype-bean-inside-a-singleton
    title: A prototype bean inside a singleton
    kind: concept
    body: |-
      The prototype is injected **only once**, when the singleton is created, so every caller ends up sharing that instance.

      For a fresh one each time, inject an `ObjectProvider` and ask it at the point of use. A `@Lookup` method works too. Storing the result in a field brings the problem back.
    snippet:
      form: spring
      code: |
        @Autowired
        ObjectProvider<Report> reports;

        Report createReport() {
          return reports.getObject();
        }
    source: 'Spring Framework 7.1.1 reference: Bean Scopes (Singleton Beans with Prototype-bean Dependencies), Method Injection; Spring Framework 7.1.1 Javadoc: ObjectProvider'

  - id: component-vs-bean
    title: '@Component vs @Bean'
    kind: comparison
    body: |-
      Both register a bean. They differ in **who builds the object**.

      `@Component` marks a class of yours. Spring finds it by scanning and calls its constructor.

      `@Bean` marks a factory method, usually in a `@Configuration` class. Use it for library classes you can't annotate, or when setup needs logic.
    snippet:
      form: spring
      code: |
        @Component
        class InvoiceService { }

        @Bean Clock clock() {
          return Clock.systemUTC();
        }
    source: 'Spring Framework 7.1.1 reference: Classpath Scanning and Managed Components, Basic Concepts: @Bean and @Configuration; Spring Framework 7.1.1 Javadoc: Bean'

  - id: singleton-beans-and-thread-safety
    title: Singleton beans and thread safety
    kind: concept
    body: |-
      Singleton beans are **not automatically thread-safe**. Every request thread calls the same instance, and Spring puts no lock around those calls.

      Keep services stateless: dependencies in final fields, request data in parameters and locals. Shared state needs an atomic, a concurrent collection or a lock.
    snippet:
      form: spring
      code: |
        @Service
        class CartService {
          // Bug: shared by all requests
          private User currentUser;
        }
    source: 'Spring Framework 7.1.1 reference: Bean Scopes, Customizing the Nature of a Bean (Thread Safety and Visibility)'
