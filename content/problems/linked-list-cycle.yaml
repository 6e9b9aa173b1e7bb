statement: >-
  Does following the links from `head` go on forever? Use constant memory, and expect repeated
  values. In the example, the last node links back to the node at `cycleIndex`; -1 would mean that
  the list simply ends.
code: |
  boolean hasCycle(ListNode head) {
    ListNode slow = head;
    ListNode fast = head;
    while (fast != null
        && {{b1}}) {
      slow = {{b2}};
      fast = {{b3}};
      if ({{b4}}) {
        return true;
      }
    }
    return false;
  }
blanks:
  - id: b1
    answer: 'fast.next != null'
    explanation: A double step is safe only if the node in between exists.
  - id: b2
    answer: 'slow.next'
    explanation: The trailing pointer follows one link per round from its own position.
  - id: b3
    answer: 'fast.next.next'
    explanation: Two links per round gains exactly one node on the other pointer, too little to jump over it.
  - id: b4
    answer: 'slow == fast'
    explanation: Different nodes can carry equal values, so only identity proves a meeting.
distractors:
  - 'slow.next != null'
  - 'fast.next'
  - 'slow.val == fast.val'
approach:
  question: What happens to two runners of different speeds on a circular track?
  concept: >-
    On a list with an end, the quicker pointer just reaches it. Inside a cycle neither can leave, and
    the distance between them shrinks by one each round until they coincide. The technique is known
    as Floyd's cycle detection.
  steps:
    - Release two pointers from the head.
    - Move one at twice the pace of the other.
    - Landing on the same node reveals a cycle.
    - Reaching the end rules one out.
  timeComplexity: O(n)
  spaceComplexity: O(1)
judge:
  driver: |
    boolean run(ListNode head, int cycleIndex) {
      List<ListNode> nodes = new ArrayList<>();
      for (ListNode node = head; node != null; node = node.next) {
        nodes.add(node);
      }
      if (cycleIndex >= 0) {
        nodes.get(nodes.size() - 1).next = nodes.get(cycleIndex);
      }
      return hasCycle(head);
    }
tests:
  - input: { head: [6, 2, 9, 4, 7], cycleIndex: 1 }
    expected: true
    example: true
    trace: true
  - input: { head: [], cycleIndex: -1 }
    expected: false
  - input: { head: [3], cycleIndex: -1 }
    expected: false
  - input: { head: [3], cycleIndex: 0 }
    expected: true
  - input: { head: [5, 8], cycleIndex: 0 }
    expected: true
  - input: { head: [5, 8], cycleIndex: -1 }
    expected: false
  - input: { head: [7, 7, 7], cycleIndex: -1 }
    expected: false
  - input: { head: [1, 2, 3, 4], cycleIndex: 3 }
    expected: true
  - input: { head: [1, 2, 3, 4, 5], cycleIndex: 0 }
    expected: true
  - input: { head: [1, 2, 3, 4, 5], cycleIndex: -1 }
    expected: false
