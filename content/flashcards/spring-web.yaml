topic: Spring Web
cards:
  - id: responseentity-and-status-codes
    title: ResponseEntity and status codes
    kind: concept
    body: |-
      `ResponseEntity` lets a handler set the **status, headers and body** together. A plain return value gets 200 by default.

      Answer 201 with a `Location` after creating, 204 for no content, 400 for bad input, 404 for a missing resource and 409 for a conflict. An error wrapped in a 200 fools clients and monitoring.
    snippet:
      form: spring-statements
      code: |
        var uri = URI.create("/users/42");
        var response = ResponseEntity
            .created(uri) // 201 + Location
            .body(user);
    source: 'Spring Framework 7.1.1 Javadoc: ResponseEntity; RFC 9110: Status Codes'

  - id: api-versioning
    title: API versioning
    kind: concept
    body: |-
      Versioning lets you ship a **breaking change** while old clients keep working. The version travels in the path, a header, a query parameter or the media type.

      Spring Framework 7 builds this in: configure where to read it, then set `version` on mappings. Requests without one get 400 unless you set a default or make it optional.
    snippet:
      form: spring
      code: |
        @GetMapping(
            path = "/me", version = "2")
        UserV2 getUser() { return user; }
    source: 'Spring Framework 7.1.1 reference: API Versioning, Mapping Requests (API Version); Spring Framework 7.1.1 Javadoc: RequestMapping.version'

  - id: controller-vs-restcontroller
    title: '@Controller vs @RestController'
    kind: comparison
    body: |-
      `@RestController` is `@Controller` plus `@ResponseBody`, so whatever a method returns **becomes the response body**, usually as JSON.

      In a plain `@Controller`, a returned string is a **view name** for a template engine to render. Mix them up and the browser shows the word "home" instead of your home page.
    snippet:
      form: spring
      code: |
        @Controller class PageController {
          @GetMapping("/")
          String showHome() {
            return "home"; // a view name
          }
        }
    source: 'Spring Framework 7.1.1 Javadoc: RestController; Spring Framework 7.1.1 reference: Special Bean Types, Return Values'

  - id: controlleradvice-error-handling
    title: Central error handling with @ControllerAdvice
    kind: concept
    body: |-
      One class of `@ExceptionHandler` methods turns exceptions from **any controller** into responses. Return a `ProblemDetail` for a standard RFC 9457 body.

      A handler in the controller itself takes priority. An exception thrown in a servlet filter, such as a JWT check, never reaches the advice.
    snippet:
      form: spring
      code: |
        // In a @RestControllerAdvice
        @ExceptionHandler(NoSuchUser.class)
        ProblemDetail handleNoSuchUser() {
          return ProblemDetail
              .forStatus(404);
        }
    source: 'Spring Framework 7.1.1 reference: Controller Advice, Error Responses; Spring Security 7.2.1 reference: Servlet Architecture'

  - id: message-converters-and-content-negotiation
    title: Message converters and content negotiation
    kind: internals
    body: |-
      An `HttpMessageConverter` translates between **HTTP bodies and Java objects**, and content negotiation chooses the response's format. JSON normally goes through Jackson.

      On the way in, Spring finds a converter that reads the request's `Content-Type` into your parameter. If none can, the client gets **415**.

      On the way out, it matches the `Accept` header against what the converters can write. A mismatch there is **406**. URL suffixes like `.json` play no part by default.
    source: 'Spring Framework 7.1.1 reference: HTTP Message Conversion, Content Types; Spring Framework 7.1.1 Javadoc: DefaultHandlerExceptionResolver'

  - id: validating-a-request
    title: Validating a request
    kind: concept
    body: |-
      Put constraints on the request type and `@Valid` on the parameter. Spring checks them **before your method runs** and answers 400 on failure.

      In Boot this takes the validation starter; without a provider, nothing is checked. Nested objects are skipped too, unless their field has its own `@Valid`.
    snippet:
      form: spring
      code: |
        record Tag(@NotBlank String name) {}

        @PostMapping("/tags")
        void createTag(
            @Valid @RequestBody Tag tag) { }
    source: 'Spring Framework 7.1.1 reference: Spring MVC Validation, @RequestBody; Spring Framework 7.1.1 Javadoc: OptionalValidatorFactoryBean; Spring Boot 4.2.1 reference: Validation; Jakarta Validation (commit 069b70d) Javadoc: Valid'

  - id: request-through-dispatcherservlet
    title: A request through DispatcherServlet
    kind: internals
    body: |-
      `DispatcherServlet` is the **front controller**: it takes each request after the filters and delegates every step.

      A `HandlerMapping` finds the controller method and its interceptors. A `HandlerAdapter` resolves the arguments and calls it. Then a message converter writes the result, or a `ViewResolver` finds a view to render.

      Exceptions from mapping or handling go to the exception resolvers, which is where `@ExceptionHandler` methods run.
    source: 'Spring Framework 7.1.1 reference: DispatcherServlet (Processing, Special Bean Types, Interception, Exceptions)'

  - id: restclient-vs-webclient-vs-resttemplate
    title: RestClient vs WebClient vs RestTemplate
    kind: comparison
    body: |-
      Pick `RestClient`, added in Spring 6.1, for **blocking** calls, and `WebClient` for **reactive** or streaming ones. `RestTemplate` is the old blocking API, deprecated in Spring 7 for removal in 8.

      With `retrieve()`, a 4xx or 5xx response becomes an exception. Set timeouts yourself, whichever client you use.
    snippet:
      form: spring-statements
      code: |
        User user = restClient.get()
            .uri("/users/{id}", id)
            .retrieve()
            .body(User.class);
    source: 'Spring Framework 7.1.1 reference: REST Clients, WebClient retrieve(); Spring Framework 7.1.1 Javadoc: RestClient, RestTemplate'

  - id: authentication-vs-authorization
    title: Authentication vs authorization
    kind: comparison
    body: |-
      Authentication establishes **who you are**; authorization then decides **what you may do**. An API answers 401 when the first fails and 403 when the second does.

      Spring Security keeps the caller's identity and authorities in the `SecurityContext`. Rules check those by URL or by method, but `@PreAuthorize` is ignored until you add `@EnableMethodSecurity`.
    snippet:
      form: spring
      code: |
        // Needs the ROLE_ADMIN authority
        @PreAuthorize("hasRole('ADMIN')")
        public void deleteUser(long id) { }
    source: 'Spring Security 7.2.1 reference: Servlet Authentication Architecture, Authorize HttpServletRequests, Method Security; RFC 9110: Status Codes'

  - id: spring-mvc-vs-webflux
    title: Spring MVC vs WebFlux
    kind: comparison
    body: |-
      MVC gives each request **a thread that may block**. WebFlux serves many requests on **a few event-loop threads**, using `Mono` and `Flux`.

      Reactive code isn't generally faster. It holds many slow connections with fewer threads and supports backpressure, which suits gateways and streaming.

      One JDBC call on an event loop stalls every request sharing it. With JPA, stay on MVC, and on Java 21 or later consider virtual threads.
    source: 'Spring Framework 7.1.1 reference: Spring WebFlux Overview (Applicability, Performance, Concurrency Model); Spring Boot 4.2.1 reference: SpringApplication (Virtual threads)'

  - id: jwt-and-oauth2-resource-servers
    title: JWT and OAuth 2.0 resource servers
    kind: concept
    body: |-
      A resource server is an API that **validates bearer tokens** issued by an authorization server. For a JWT, Spring checks the signature, issuer and expiry locally, using the issuer's public keys. Audience checking is opt-in.

      Signed isn't encrypted: anyone holding the token can read its claims. Revoking one is hard, so keep lifetimes short.
    snippet:
      form: spring-statements
      code: |
        // With issuer-uri configured
        http.oauth2ResourceServer(server ->
            server.jwt(withDefaults()));
    source: 'Spring Security 7.2.1 reference: OAuth 2.0 Resource Server JWT, OAuth 2.0 Resource Server Opaque Token; RFC 7009: section 3, Implementation Note'

  - id: filter-vs-interceptor
    title: Filter vs interceptor
    kind: comparison
    body: |-
      A filter belongs to the Servlet API and runs **around** `DispatcherServlet`. An interceptor belongs to Spring MVC and runs **inside** it, knowing which handler was chosen.

      Only a filter can swap in a wrapped request or response. Put security there too: an interceptor's path matching can disagree with your controllers'.
    snippet:
      form: spring
      code: |
        @Bean Filter auditFilter() {
          return (req, res, chain) -> {
            log.info(req.getRemoteAddr());
            chain.doFilter(req, res);
          };
        }
    source: 'Spring Framework 7.1.1 reference: Interception; Spring Framework 7.1.1 Javadoc: HandlerInterceptor'

  - id: requestmapping-vs-getmapping
    title: '@RequestMapping vs @GetMapping'
    kind: comparison
    body: |-
      `@GetMapping` is shorthand for `@RequestMapping` **limited to GET**, with HEAD handled for free. POST, PUT, PATCH and DELETE have equivalents.

      The shortcuts go only on methods, so use `@RequestMapping` on the class for a shared prefix. On a handler, with no `method` set, it matches every HTTP method.
    snippet:
      form: spring
      code: |
        @RequestMapping("/api")
        @RestController class CartApi {
          @GetMapping("/cart") // /api/cart
          Cart getCart() { return load(); }
        }
    source: 'Spring Framework 7.1.1 reference: Mapping Requests; Spring Framework 7.1.1 Javadoc: GetMapping'

  - id: pathvariable-vs-requestparam-vs-requestbody
    title: '@PathVariable vs @RequestParam vs @RequestBody'
    kind: comparison
    body: |-
      Each reads a different part of the request. `@PathVariable` takes a **path segment**, `@RequestParam` a **query or form field**, and `@RequestBody` deserializes the **body**.

      All are required by default, and a missing query parameter or body means 400. The body can be read just once: bind it to one object.
    snippet:
      form: spring
      code: |
        // PUT /users/7?notify=true
        @PutMapping("/users/{id}")
        void putUser(@PathVariable long id,
            @RequestParam boolean notify,
            @RequestBody UserForm form) { }
    source: 'Spring Framework 7.1.1 reference: @RequestParam, @RequestBody; Spring Framework 7.1.1 Javadoc: PathVariable, RequestBody, DefaultHandlerExceptionResolver'

  - id: post-vs-put-vs-patch
    title: POST vs PUT vs PATCH
    kind: comparison
    body: |-
      **POST** submits data for processing, typically to create a resource. **PUT** creates or fully replaces the resource at a known URL. **PATCH** changes part of one.

      Of the three, only PUT is idempotent by definition: sending it twice has the same effect as once. A patch that sets a name repeats safely, but one that appends an item doesn't.

      Spring enforces none of this. A retried POST can create two orders unless you deduplicate it, say with an idempotency key.
    source: 'RFC 9110: Idempotent Methods, POST, PUT; RFC 5789: The PATCH Method; draft-ietf-httpapi-idempotency-key-header-02 (work in progress): sections 1 and 2'

  - id: cors-vs-csrf
    title: CORS vs CSRF
    kind: comparison
    body: |-
      **CORS** headers tell browsers which other origins may read a server's responses. **CSRF**, cross-site request forgery, is an attack: a hostile page makes the browser send a request carrying your cookies.

      CORS doesn't stop curl, or a forged form POST, which needs no preflight. Spring Security therefore demands a CSRF token on state-changing requests. Turn that off only when no credential is sent automatically, as in a bearer-token API.
    source: 'Spring Framework 7.1.1 reference: CORS; Spring Security 7.2.1 reference: Cross Site Request Forgery (CSRF), CORS'

  - id: security-filter-chain
    title: The security filter chain
    kind: internals
    body: |-
      Spring Security is an **ordered list of servlet filters** in front of your controllers: CSRF protection, then authentication, then authorization.

      `FilterChainProxy` runs only the **first matching** chain, so put the specific ones first. Declare each as a bean; `WebSecurityConfigurerAdapter` was removed in Spring Security 6.
    snippet:
      form: spring-statements
      code: |
        // In a SecurityFilterChain @Bean
        http.authorizeHttpRequests(auth ->
          auth.anyRequest().authenticated())
          .httpBasic(withDefaults());
        return http.build();
    source: 'Spring Security 7.2.1 reference: Servlet Architecture, Authorize HttpServletRequests; Spring Security 5.7.0 and 6.0.0 source: WebSecurityConfigurerAdapter'

  - id: password-hashing
    title: Password hashing
    kind: concept
    body: |-
      Store a **slow, salted, one-way hash** such as bcrypt or Argon2. Plain SHA-256 is fast enough to brute-force.

      Spring's delegating encoder defaults to bcrypt and prefixes each hash with `{bcrypt}`, so you can change algorithms later.

      The salt is random, so encoding twice gives different strings. Always verify with `matches()`.
    snippet:
      form: spring-statements
      code: |
        String hash = encoder.encode(raw);
        encoder.matches(raw, hash); // true
        encoder.encode(raw).equals(hash);
        // false
    source: 'Spring Security 7.2.1 reference: Password Storage; Spring Security 7.2.1 source: PasswordEncoderFactories, BCryptPasswordEncoder'
