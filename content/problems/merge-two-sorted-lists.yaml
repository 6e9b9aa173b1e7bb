statement: >-
  Splice the nodes of two ascending linked lists, `list1` and `list2`, into a single ascending list
  and return its head. One or both may have no nodes.
code: |
  ListNode mergeTwoLists(
      ListNode list1, ListNode list2) {
    ListNode dummy = new ListNode(0);
    ListNode tail = dummy;
    while (list1 != null
        && list2 != null) {
      if ({{b1}}) {
        tail.next = list1;
        list1 = list1.next;
      } else {
        tail.next = list2;
        list2 = list2.next;
      }
      {{b2}};
    }
    tail.next = {{b3}}
        ? list2 : list1;
    return {{b4}};
  }
blanks:
  - id: b1
    answer: 'list1.val <= list2.val'
    explanation: The lower of the two front nodes is the lowest node not yet used.
  - id: b2
    answer: 'tail = tail.next'
    explanation: Unless the tail follows the node it just gained, the next attachment replaces that node.
  - id: b3
    answer: 'list1 == null'
    explanation: If the first list ran out, the leftovers must be in the second.
  - id: b4
    answer: 'dummy.next'
    explanation: Real data begins one link after the placeholder.
distractors:
  - 'list1.val > list2.val'
  - 'tail.next = tail'
  - 'list2 == null'
  - 'tail.next'
approach:
  question: Which two nodes are the only contenders for the next position?
  concept: >-
    A sorted list exposes its minimum at the front, so a single comparison picks each node of the
    result. Building behind a placeholder spares the first node any special handling.
  steps:
    - Create a placeholder to build on.
    - Attach the smaller front node and advance in its list.
    - When one list ends, link the remainder of the other in one go.
    - Leave the placeholder out of the result.
  timeComplexity: O(m + n)
  spaceComplexity: O(1)
tests:
  - input: { list1: [2, 5, 9], list2: [3, 4] }
    expected: [2, 3, 4, 5, 9]
    example: true
    trace: true
  - input: { list1: [], list2: [] }
    expected: []
  - input: { list1: [], list2: [6] }
    expected: [6]
  - input: { list1: [6], list2: [] }
    expected: [6]
  - input: { list1: [8], list2: [1] }
    expected: [1, 8]
  - input: { list1: [1, 2], list2: [7, 8] }
    expected: [1, 2, 7, 8]
  - input: { list1: [4, 4], list2: [4] }
    expected: [4, 4, 4]
  - input: { list1: [-5, 0, 3], list2: [-7, -1, 6] }
    expected: [-7, -5, -1, 0, 3, 6]
