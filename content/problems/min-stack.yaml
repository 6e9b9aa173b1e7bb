statement: >-
  Design a stack with `push`, `pop` (removes the top), `top` (returns it) and `getMin` (returns the
  smallest stored value), each in **constant time**. Values may repeat, and only `push` is called on
  an empty stack. Example outputs list only the results of `top` and `getMin`.
code: |
  class MinStack {
    Deque<Integer> values =
        new ArrayDeque<>();
    Deque<Integer> mins =
        new ArrayDeque<>();

    void push(int val) {
      values.push(val);
      if ({{b1}}
          || {{b2}}) {
        mins.push(val);
      }
    }

    void pop() {
      int removed = values.pop();
      if ({{b3}}) {
        mins.pop();
      }
    }

    int top() {
      return values.peek();
    }

    int getMin() {
      return {{b4}};
    }
  }
blanks:
  - id: b1
    answer: 'mins.isEmpty()'
    explanation: >-
      The first value is always a minimum, and `values` cannot be empty here because `val` was just
      pushed.
  - id: b2
    answer: 'val <= getMin()'
    explanation: >-
      A tie is recorded too, so removing one copy of the minimum does not forget the other.
  - id: b3
    answer: 'removed == getMin()'
    explanation: >-
      The minimum changes only when the removed value is the current minimum; it can never be
      smaller than that.
  - id: b4
    answer: 'mins.peek()'
    explanation: >-
      Each entry of `mins` is at most the one below it, so the top is the current minimum.
distractors:
  - 'values.isEmpty()'
  - 'val < getMin()'
  - 'removed == top()'
  - 'removed < getMin()'
  - 'mins.peekLast()'
approach:
  question: Once the minimum is popped, how do you know what it was before?
  concept: >-
    Elements below the top never change, so neither does their minimum. A second stack records each
    new minimum, and popping it restores the previous one without a search. For n stored values it
    holds at most n entries.
  steps:
    - Keep a stack of minimums beside the main stack.
    - Push a value there too if it is at most the current minimum.
    - Pop the current minimum when that same value is popped.
    - Read the minimum from the top of the second stack.
  timeComplexity: O(1)
  spaceComplexity: O(n)
tests:
  - calls: [[MinStack], [push, 5], [push, 2], [getMin], [pop], [getMin]]
    expected: [2, 5]
    example: true
  - calls: [[MinStack], [push, 4], [push, 1], [push, 1], [push, 6], [pop], [pop], [getMin], [top]]
    expected: [1, 1]
    trace: true
  - calls: [[MinStack], [push, 7], [top], [getMin]]
    expected: [7, 7]
  - calls: [[MinStack], [push, 3], [push, 3], [pop], [getMin]]
    expected: [3]
  - calls: [[MinStack], [push, 1], [push, 8], [top], [pop], [getMin]]
    expected: [8, 1]
  - calls: [[MinStack], [push, 2], [pop], [push, 9], [getMin]]
    expected: [9]
  - calls: [[MinStack], [push, -1], [push, -6], [push, -4], [getMin], [pop], [pop], [getMin]]
    expected: [-6, -1]
  - calls: [[MinStack], [push, 2147483647], [push, -2147483648], [getMin], [pop], [getMin]]
    expected: [-2147483648, 2147483647]
  - calls: [[MinStack], [push, 900], [push, 500], [pop], [getMin]]
    expected: [900]
