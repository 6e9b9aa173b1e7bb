statement: >-
  Make the singly linked list at `head` run in the opposite direction by changing its links, then
  return its new first node. An empty list stays empty.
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
    explanation: Even the final node has a link to turn around.
  - id: b2
    answer: 'current.next = previous'
    explanation: This is the reversal itself, and it has to happen before either reference moves on.
  - id: b3
    answer: 'previous = current'
    explanation: The node just turned is now the front of the reversed part.
  - id: b4
    answer: 'current = next'
    explanation: With the forward link overwritten, the saved reference is the only way to the remaining nodes.
distractors:
  - 'current.next != null'
  - 'next.next = current'
  - 'current = current.next'
approach:
  question: What do you lose at the moment you point a node backward?
  concept: >-
    Picture two lists, one already reversed and one untouched. Each round moves the front node of
    the untouched list onto the front of the reversed one, after saving the way to the rest.
  steps:
    - Save the successor of the node you are on.
    - Aim the node at the one behind it.
    - Shift both references one node along.
    - Hand back the last node you turned.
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
