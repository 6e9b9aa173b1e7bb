topic: Spring Boot
cards:
  - id: actuator-endpoints
    title: Actuator endpoints
    kind: concept
    body: |-
      Actuator adds endpoints for **operating a running app**, such as `health`, `metrics`, `loggers` and `env`, under `/actuator`. You can contribute health checks of your own.

      Only `health` is exposed by default. Open others one by one, behind authentication: exposing `*` publicly reveals internals and lets strangers change log levels.
    snippet:
      form: spring
      code: |
        @Bean
        HealthIndicator queueHealth() {
          return () -> queue.isConnected()
              ? Health.up().build()
              : Health.down().build();
        }
    source: 'Spring Boot 4.2.1 reference: Actuator Endpoints, Loggers'

  - id: configuration-sources-and-precedence
    title: Configuration sources and precedence
    kind: internals
    body: |-
      Boot layers many property sources into one `Environment`, and for each key the **highest-ranked source wins**.

      The main ones, strongest first: command-line arguments, JVM system properties, environment variables, config files outside the JAR, then those inside it. In each place, a profile's file beats the plain one.

      If editing `application.yml` changes nothing, look for a variable like `SERVER_PORT` overriding your `server.port`.
    source: 'Spring Boot 4.2.1 reference: Externalized Configuration'

  - id: value-vs-configurationproperties
    title: '@Value vs @ConfigurationProperties'
    kind: comparison
    body: |-
      `@Value` injects **one value** and can evaluate SpEL. `@ConfigurationProperties` binds **a whole prefix** to a typed object, with relaxed names and optional validation. Prefer it for any group of related settings.

      That annotation alone doesn't register a bean, so also put `@ConfigurationPropertiesScan` on your application's main class.
    snippet:
      form: spring
      code: |
        // Binds mail.host and mail.port
        @ConfigurationProperties("mail")
        record MailProperties(
            String host, int port) { }
    source: 'Spring Boot 4.2.1 reference: Externalized Configuration (@ConfigurationProperties vs. @Value, Constructor Binding, Enabling @ConfigurationProperties-annotated Types)'

  - id: how-auto-configuration-works
    title: How auto-configuration works
    kind: internals
    body: |-
      Boot loads configuration classes **guarded by conditions** on your classpath, properties and beans. They're processed after yours, so a default backs off when you supply that bean.

      Each JAR lists them in its `AutoConfiguration.imports` file; since Boot 3, `spring.factories` isn't read for this. Run with `--debug` to see what matched and why.
    snippet:
      form: spring
      code: |
        // Boot now skips its own DataSource
        @Bean DataSource dataSource() {
          return createCustomPool();
        }
    source: 'Spring Boot 4.2.1 reference: Auto-configuration, Creating Your Own Auto-configuration; Spring Boot 2.7.0 and 3.0.0 source: AutoConfigurationImportSelector'

  - id: spring-profiles
    title: Profiles
    kind: concept
    body: |-
      Profiles switch beans and settings **per environment**, so one build runs everywhere. Set `spring.profiles.active=dev`, and Boot layers `application-dev.yml` over the base file.

      When several are active, the last one wins a conflict; with none, `default` applies. You can't set the active profiles from inside a profile-specific file.
    snippet:
      form: spring
      code: |
        @Bean @Profile("dev")
        Mailer consoleMailer() {
          return new ConsoleMailer();
        }
    source: 'Spring Boot 4.2.1 reference: Profiles, Externalized Configuration (Profile Specific Files)'

  - id: mock-vs-mockitobean
    title: '@Mock vs @MockitoBean'
    kind: comparison
    body: |-
      `@Mock` creates a plain Mockito mock that Spring knows nothing about. `@MockitoBean` puts one **into the test's context**, replacing the real bean.

      Each different set of mocked beans needs its own context, which slows the suite. The older `@MockBean` was deprecated in Boot 3.4 and removed in 4.0.
    snippet:
      form: spring
      code: |
        @WebMvcTest(OrderController.class)
        class OrderControllerTest {
          @MockitoBean OrderService orders;
          @Autowired MockMvc mvc;
        }
    source: 'Spring Framework 7.1.1 reference: @MockitoBean and @MockitoSpyBean, Context Caching; Spring Boot 3.5.16 Javadoc: MockBean; Mockito 5.24.0 Javadoc: MockitoExtension; Spring Boot 3.4.0 and 4.0.0 source: MockBean (deprecated, then absent)'

  - id: embedded-web-servers
    title: Embedded web servers
    kind: concept
    body: |-
      The server is **a library that your app starts**, so there's nothing to install or deploy into. Boot finds it on the classpath and listens on 8080 unless `server.port` says otherwise.

      Spring MVC gets Tomcat by default, and WebFlux gets Reactor Netty. To use Jetty, exclude the Tomcat starter as well as adding Jetty's.

      Many older answers list Undertow too. Boot 3 supports it, but Boot 4 doesn't.
    source: 'Spring Boot 4.2.1 reference: Embedded Web Servers, System Requirements; Spring Boot 3.5.16 and 4.0.11 source: starter modules'

  - id: spring-framework-vs-spring-boot
    title: Spring Framework vs Spring Boot
    kind: comparison
    body: |-
      Boot doesn't replace the Framework; it **configures it for you**.

      The Framework supplies the programming model: dependency injection, AOP, transactions and Spring MVC. On its own, it leaves you to choose library versions, declare infrastructure beans and set up a server.

      Boot adds starters, auto-configuration, an embedded server and Actuator. Its choices are only defaults, and a property or a bean of your own overrides them.
    source: 'Spring Framework 7.1.1 reference: Spring Framework Overview; Spring Boot 4.2.1 reference: Overview, Auto-configuration'

  - id: what-springbootapplication-combines
    title: What @SpringBootApplication combines
    kind: internals
    body: |-
      Three annotations: `@SpringBootConfiguration` makes the class a source of beans, `@EnableAutoConfiguration` applies Boot's defaults, and `@ComponentScan` finds your components.

      Keep the class in your **root package**. The search for components and JPA entities starts there and only goes downward, so anything beside or above it is missed.
    snippet:
      form: spring
      code: |
        @SpringBootConfiguration
        @EnableAutoConfiguration
        @ComponentScan
        class ShopApplication { }
    source: 'Spring Boot 4.2.1 Javadoc: SpringBootApplication; Spring Boot 4.2.1 reference: Structuring Your Code'

  - id: starters-and-managed-versions
    title: Starters and managed versions
    kind: concept
    body: |-
      A starter is **one dependency that pulls in a whole feature**. In Boot 4, `spring-boot-starter-webmvc` brings Spring MVC, Jackson and Tomcat.

      Versions come from somewhere else: the `spring-boot-dependencies` BOM, a list of releases known to work together. You omit version numbers, and upgrading Boot moves them all at once.

      Pinning one library by hand steps outside that set, and can surface as a `NoSuchMethodError` at run time.
    source: 'Spring Boot 4.2.1 reference: Build Systems (Dependency Management, Starters); Spring Boot 4.2.1 source: spring-boot-starter-webmvc/build.gradle'

  - id: logging-configuration
    title: Logging configuration
    kind: concept
    body: |-
      You write to the **SLF4J** API, and the starters supply **Logback**, printing INFO and above to the console only.

      Tune a package with `logging.level.com.shop=debug`; the `--debug` flag affects just a few core loggers. For custom appenders, choose `logback-spring.xml`, since `logback.xml` loads too early for profiles.
    snippet:
      form: spring-statements
      code: |
        Logger log = LoggerFactory
            .getLogger(Checkout.class);
        log.debug("Paid order {}", orderId);
    source: 'Spring Boot 4.2.1 reference: Logging; Spring Boot 4.2.1 source: spring-boot-starter-logback/build.gradle'

  - id: commandlinerunner-vs-applicationrunner
    title: CommandLineRunner vs ApplicationRunner
    kind: comparison
    body: |-
      Only the **arguments** differ. `CommandLineRunner` gets the raw strings, and `ApplicationRunner` gets them parsed into options and non-options.

      Each runs once, after the context has started and before the app reports ready. `@Order` sets their sequence. An exception that escapes a runner fails the whole startup.
    snippet:
      form: spring
      code: |
        // java -jar app.jar --mode=full
        @Bean ApplicationRunner importer() {
          return args -> importData(
              args.getOptionValues("mode"));
        }
    source: 'Spring Boot 4.2.1 reference: SpringApplication (Using the ApplicationRunner or CommandLineRunner); Spring Boot 4.2.1 Javadoc: ApplicationArguments; Spring Boot 4.2.1 source: SpringApplication.run'

  - id: spring-boot-3-vs-spring-boot-4
    title: Spring Boot 3 vs Spring Boot 4
    kind: comparison
    body: |-
      **Boot 3**, on Spring Framework 6, required Java 17 and moved the EE imports from `javax` to `jakarta`.

      **Boot 4**, on Framework 7, still runs on Java 17. It splits auto-configuration into small modules, moves to Jackson 3 and JUnit 6, and gains built-in API versioning and retries.

      When upgrading, expect most Jackson imports to become `tools.jackson`. Undertow support and `@MockBean` are gone.
    source: 'Spring Boot 3.0.0, 4.0.0 and 4.2.1 reference: System Requirements; Spring Boot 4.0.0 reference: JSON; Spring Boot 3.0.0 source: spring-boot-dependencies; Spring Boot 4.0.0 source: gradle.properties, module list, spring-boot-jackson; Spring Framework 7.1.1 reference: Spring Framework Overview; @since tags of RequestMapping.version and Retryable'

  - id: what-springapplication-run-does
    title: What SpringApplication.run() does
    kind: internals
    body: |-
      It prepares the `Environment`, creates an **application context** to suit the classpath, and refreshes it. The **refresh** does the heavy work: scanning, auto-configuration, creating singletons and starting the server.

      Runners come next, then `ApplicationReadyEvent`. The port is already open while they run, so route traffic by the readiness probe.
    snippet:
      form: spring-statements
      code: |
        // Returns after the runners finish
        var context = SpringApplication
            .run(ShopApp.class, args);
    source: 'Spring Boot 4.2.1 reference: SpringApplication (Application Events and Listeners, Readiness State, Web Environment); Spring Boot 4.2.1 source: SpringApplication.run'

  - id: springboottest-vs-test-slices
    title: '@SpringBootTest vs test slices'
    kind: comparison
    body: |-
      `@SpringBootTest` loads the **whole context**, though it starts no server by default. A slice loads **one layer** and starts faster: `@WebMvcTest` for controllers, `@DataJpaTest` for repositories.

      Slices skip your services, so mock or import them. JPA slice tests roll back, which can hide constraint violations unless you flush.
    snippet:
      form: spring
      code: |
        @DataJpaTest
        class UserRepositoryTest {
          @Autowired UserRepository users;
        }
    source: 'Spring Boot 4.2.1 reference: Testing Spring Boot Applications; Spring Framework 7.1.1 reference: TestContext Framework, Transaction Management'

  - id: conditional-beans
    title: Conditional beans
    kind: internals
    body: |-
      A condition decides **at startup** whether a bean definition is registered at all. Boot's conditions test for a class, a property or another bean.

      Bean conditions see only the definitions processed so far. Keep them in auto-configuration classes, which load after yours; anywhere else, the result depends on ordering.
    snippet:
      form: spring
      code: |
        // Skipped if a Clock bean exists
        @Bean @ConditionalOnMissingBean
        Clock clock() {
          return Clock.systemUTC();
        }
    source: 'Spring Boot 4.2.1 reference: Creating Your Own Auto-configuration (Class Conditions, Bean Conditions, Property Conditions)'

  - id: executable-jar-vs-war
    title: Executable JAR vs WAR
    kind: comparison
    body: |-
      An executable JAR **carries its own server** and runs with `java -jar`. A WAR is **deployed into** a servlet container. Choose the JAR unless you must use an existing container.

      Dependencies stay intact as nested JARs in `BOOT-INF/lib`. Boot's launcher makes them loadable, then calls your main method.

      For a WAR, extend `SpringBootServletInitializer` and mark the embedded server as provided. WebFlux apps don't support WAR deployment.
    source: 'Spring Boot 4.2.1 reference: Nested JARs, Launching Executable Jars, Traditional Deployment'
