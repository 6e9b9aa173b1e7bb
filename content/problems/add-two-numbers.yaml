statement: >-
  Two linked lists each store a non-negative integer, one digit per `ListNode` (`val`, `next`),
  **least significant digit first**: 58 is `[8, 5]`. Return their sum in the same form. Neither has
  leading zeros, and they can be too large for a `long`.
code: |
  ListNode addTwoNumbers(
      ListNode list1, ListNode list2) {
    ListNode dummy = new ListNode(0);
    ListNode tail = dummy;
    int carry = 0;
    while (list1 != null || list2 != null
        || {{b1}}) {
      int sum = carry;
      if (list1 != null) {
        sum += list1.val;
        list1 = list1.next;
      }
      if (list2 != null) {
        sum += list2.val;
        list2 = list2.next;
      }
      int digit = {{b2}};
      carry = {{b3}};
      ListNode node = new ListNode(digit);
      {{b4}};
      tail = node;
    }
    return dummy.next;
  }
blanks:
  - id: b1
    answer: 'carry > 0'
    explanation: A final carry of 1 needs its own node after both lists have ended, as in 5 + 5.
  - id: b2
    answer: 'sum % 10'
    explanation: The node stores only the ones digit of the sum, whether or not the sum reaches 10.
  - id: b3
    answer: 'sum / 10'
    explanation: Integer division yields 1 for sums from 10 to 19, and 0 for anything less.
  - id: b4
    answer: 'tail.next = node'
    explanation: >-
      More significant digits come later in the list, so each new node is appended at the tail.
distractors:
  - 'carry > 1'
  - 'sum - 10'
  - 'node.next = tail'
  - 'dummy.next = node'
approach:
  question: Where do you start when you add two long numbers on paper?
  concept: >-
    Column addition starts at the ones digit, which is the order of these lists. Only the carry
    passes between columns, so the full numbers never have to fit in a variable. For inputs of m and
    n digits, the result has at most one node more than the longer input.
  steps:
    - Add the carry and the current digit of each list that has one.
    - Append the ones digit of that sum.
    - Carry its tens digit to the next column.
    - Continue while any digit or carry remains.
  timeComplexity: O(max(m, n))
  spaceComplexity: O(max(m, n))
tests:
  - input: { list1: [8, 5], list2: [7, 6] }
    expected: [5, 2, 1]
    example: true
    trace: true
  - input: { list1: [0], list2: [0] }
    expected: [0]
  - input: { list1: [5], list2: [5] }
    expected: [0, 1]
  - input: { list1: [2], list2: [6] }
    expected: [8]
  - input: { list1: [0], list2: [3, 4] }
    expected: [3, 4]
  - input: { list1: [9, 9, 9], list2: [1] }
    expected: [0, 0, 0, 1]
  - input: { list1: [4], list2: [7, 0, 2] }
    expected: [1, 1, 2]
  - input: { list1: [9, 9], list2: [9, 9] }
    expected: [8, 9, 1]
  - input: { list1: [7, 0, 8, 5, 7, 7, 4, 5, 8, 6, 3, 0, 2, 7, 3, 3, 2, 2, 9], list2: [3] }
    expected: [0, 1, 8, 5, 7, 7, 4, 5, 8, 6, 3, 0, 2, 7, 3, 3, 2, 2, 9]
