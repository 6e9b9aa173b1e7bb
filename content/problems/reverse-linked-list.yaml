statement: >-
  Reverse the singly linked list that starts at `head` and return its new head. A `ListNode` has a
  value `val` and a reference `next`, which is `null` in the last node. An empty list is `null`.
  Examples show a list as its values in order.
code: |
  ListNode reverseList(ListNode head) {
    ListNode previous = null;
    ListNode current = head;
    while ({{b1}}) {
      ListNode next = current.next;
      {{b2}};
      {{b3}};
      {{b4}};
    }
    return previous;
  }
blanks:
  - id: b1
    answer: 'current != null'
    explanation: >-
      The last node's link must be reversed too, and an empty list has no node to read `next` from.
  - id: b2
    answer: 'current.next = previous'
    explanation: This reverses the link, and it has to happen before either reference advances.
  - id: b3
    answer: 'previous = current'
    explanation: >-
      The node just relinked is now the head of the reversed part, so save it before `current`
      advances.
  - id: b4
    answer: 'current = next'
    explanation: >-
      `current.next` now points backward, so only the saved reference leads to the remaining nodes.
distractors:
  - 'current.next != null'
  - 'next.next = current'
  - 'current = current.next'
approach:
  question: What do you lose at the moment you point a node backward?
  concept: >-
    At any time there are two lists: the reversed part and the unprocessed part. Each iteration
    moves one of the n nodes from the head of the unprocessed part to the head of the reversed part.
  steps:
    - Save the successor of the current node.
    - Point the current node at the previous one.
    - Advance both references by one node.
    - Return the last node processed.
  timeComplexity: O(n)
  spaceComplexity: O(1)
tests:
  - input: { head: [3, 8, 1, 6] }
    expected: [6, 1, 8, 3]
    example: true
    trace: true
  - input: { head: [] }
    expected: []
  - input: { head: [5] }
    expected: [5]
  - input: { head: [4, 9] }
    expected: [9, 4]
  - input: { head: [2, 2, 7] }
    expected: [7, 2, 2]
  - input: { head: [-1, 0, 1] }
    expected: [1, 0, -1]
  - input: { head: [6, 3, 6] }
    expected: [6, 3, 6]
  - input: { head: [9, 8, 7, 6, 5, 4] }
    expected: [4, 5, 6, 7, 8, 9]
