statement: >-
  Return whether the non-empty singly linked list at `head` is a palindrome: its values read the
  same forward and backward. Use constant extra space; you may modify the links. Each `ListNode` has
  `val` and `next`, and examples list the values from head to tail.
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
    explanation: >-
      `slow` stops at the middle, so this reverses only the second half and returns the original
      last node.
  - id: b2
    answer: 'back != null'
    explanation: >-
      Every node of the reversed half must be compared, including its last, and at even length the
      two pointers never meet.
  - id: b3
    answer: 'front.val != back.val'
    explanation: Mirrored nodes are different objects, so compare their values, not the references.
distractors:
  - 'reverseList(head)'
  - 'reverseList(fast)'
  - 'back.next != null'
  - 'front != back'
approach:
  question: The links only lead forward, so how could you read the second half from its end?
  concept: >-
    A palindrome's second half is its first half in reverse. Reversing the second half of the n
    nodes in place lets you compare the two halves node by node.
  steps:
    - Find the middle with a slow and a fast pointer.
    - Reverse the list from there to the end.
    - Traverse both halves together.
    - Return false at the first mismatch, and true otherwise.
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
