statement: >-
  Check whether a linked list of one or more nodes spells the same values forward and backward. You
  may rewire the nodes, but not copy them into another structure.
code: |
  boolean isPalindrome(ListNode head) {
    ListNode slow = head, fast = head;
    while (fast != null
        && fast.next != null) {
      slow = slow.next;
      fast = fast.next.next;
    }
    ListNode front = head;
    ListNode back = {{b1}};
    while ({{b2}}) {
      if ({{b3}}) {
        return false;
      }
      front = front.next;
      back = back.next;
    }
    return true;
  }

  ListNode reverseList(ListNode node) {
    ListNode reversed = null;
    while (node != null) {
      ListNode next = node.next;
      node.next = reversed;
      reversed = node;
      node = next;
    }
    return reversed;
  }
blanks:
  - id: b1
    answer: 'reverseList(slow)'
    explanation: Flipping from the midpoint exposes the last node while the first half keeps its direction.
  - id: b2
    answer: 'back != null'
    explanation: The flipped half is never the longer walk, and each of its nodes needs checking.
  - id: b3
    answer: 'front.val != back.val'
    explanation: Mirrored positions are separate objects; it is their contents that have to agree.
distractors:
  - 'reverseList(head)'
  - 'reverseList(fast)'
  - 'back.next != null'
  - 'front != back'
approach:
  question: The links only lead forward, so how could you read the second half from its end?
  concept: >-
    A palindrome's second half is its first half backward. Reversing that half in place turns a
    question of symmetry into a comparison of two ordinary lists.
  steps:
    - Locate the midpoint with a slow and a fast pointer.
    - Flip the links from there to the end.
    - Walk inward from both ends together.
    - Accept the list unless some pair disagrees.
  timeComplexity: O(n)
  spaceComplexity: O(1)
tests:
  - input: { head: [4, 7, 2, 7, 4] }
    expected: true
    example: true
    trace: true
  - input: { head: [8] }
    expected: true
  - input: { head: [3, 3] }
    expected: true
  - input: { head: [3, 5] }
    expected: false
  - input: { head: [6, 6, 1] }
    expected: false
  - input: { head: [5, 9, 9, 5] }
    expected: true
  - input: { head: [5, 9, 2, 5] }
    expected: false
  - input: { head: [-1, 0, -1] }
    expected: true
  - input: { head: [1, 2, 3, 1, 2] }
    expected: false
