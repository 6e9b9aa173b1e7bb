statement: >-
  Extend the usual `push`, `pop` and `top` of a stack with `getMin`, which reveals the smallest
  value currently stored. All four should take **constant time**. Only `push` is ever called while
  the stack holds nothing.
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
      With no minimum on record there is nothing to compare against, and the new value takes the
      role.
  - id: b2
    answer: 'val <= getMin()'
    explanation: >-
      A tie is recorded too, so removing one copy of the minimum does not forget the other.
  - id: b3
    answer: 'removed == getMin()'
    explanation: The history rolls back only when the departing value was the reigning minimum.
  - id: b4
    answer: 'mins.peek()'
    explanation: Records never increase as they pile up, which makes the newest one the smallest.
distractors:
  - 'values.isEmpty()'
  - 'val < getMin()'
  - 'removed == top()'
  - 'removed < getMin()'
  - 'mins.peekLast()'
approach:
  question: Once the minimum is popped, how do you know what it was before?
  concept: >-
    Elements under the top never change, so neither does the minimum among them. A second stack can
    log each new low, and undoing its latest entry restores the previous low without any search.
  steps:
    - Keep a history of lows beside the main stack.
    - Log a pushed value if it matches or undercuts the latest low.
    - Erase the latest low when that same value is popped.
    - Answer minimum queries from the end of the history.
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
