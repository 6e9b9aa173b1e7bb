statement: >-
  Return whether the linked list at `head` has a cycle, using constant space. Each `ListNode` has
  `val` and `next`; values may repeat, and the list may be empty. In examples, the last node links
  back to the node at index `cycleIndex` (-1 means no cycle). Your method does not receive it.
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
    explanation: >-
      `fast` moves two nodes at a time, so the node in between must exist too.
  - id: b2
    answer: 'slow.next'
    explanation: The slow pointer advances one node from its own position.
  - id: b3
    answer: 'fast.next.next'
    explanation: >-
      Advancing two nodes closes the gap by exactly one per iteration, so `fast` cannot skip over
      `slow`.
  - id: b4
    answer: 'slow == fast'
    explanation: Different nodes can hold equal values, so compare the references.
distractors:
  - 'slow.next != null'
  - 'fast.next'
  - 'slow.val == fast.val'
approach:
  question: What happens to two pointers that move through a cycle at different speeds?
  concept: >-
    Without a cycle, the fast pointer reaches the end of the n nodes. Inside a cycle, its distance
    to the slow pointer shrinks by one per iteration until they meet. This is Floyd's cycle
    detection.
  steps:
    - Start two pointers at the head.
    - Advance one by one node and the other by two.
    - Return true if they reach the same node.
    - Return false if the faster one reaches the end.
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
