statement: >-
  Merge the ascending linked lists `list1` and `list2` into one ascending list by relinking their
  nodes, and return its head. Either list may be empty (`null`). Each `ListNode` has the fields
  `val` and `next`, and `[3, 4]` means node 3 followed by node 4.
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
    explanation: >-
      This branch takes from `list1`, which is correct when its head is the smallest remaining node.
  - id: b2
    answer: 'tail = tail.next'
    explanation: >-
      `tail` must advance to the node just appended, or the next append replaces that node.
  - id: b3
    answer: 'list1 == null'
    explanation: If `list1` is exhausted, the remaining nodes are in `list2`.
  - id: b4
    answer: 'dummy.next'
    explanation: The dummy node is not part of the result; the merged list starts right after it.
distractors:
  - 'list1.val > list2.val'
  - 'tail.next = tail'
  - 'list2 == null'
  - 'tail.next'
approach:
  question: Which two nodes are the only candidates for the next position?
  concept: >-
    The minimum of a sorted list is its head, so one comparison picks each node of the result, for
    lists of m and n nodes. A dummy node removes the special case for the first node.
  steps:
    - Create a dummy node to append to.
    - Append the smaller head and advance in its list.
    - When one list ends, link the remainder of the other.
    - Return the node after the dummy.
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
