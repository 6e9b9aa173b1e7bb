statement: >-
  A window covering `k` consecutive elements slides across `nums`, one step at a time from left to
  right. List the largest value it shows at each stop. The window is at least 1 wide and never wider
  than the array.
code: |
  int[] maxSlidingWindow(
      int[] nums, int k) {
    int n = nums.length;
    int[] result = new int[n - k + 1];
    Deque<Integer> deque =
        new ArrayDeque<>();
    for (int i = 0; i < n; i++) {
      int start = {{b1}};
      if (!deque.isEmpty() &&
          {{b2}}) {
        deque.removeFirst();
      }
      while (!deque.isEmpty() && nums[i]
          > {{b3}}) {
        {{b4}};
      }
      deque.addLast(i);
      if ({{b5}}) {
        result[start] =
            {{b6}};
      }
    }
    return result;
  }
blanks:
  - id: b1
    answer: 'i - k + 1'
    explanation: >-
      Index `i` is itself one of the `k` cells, so the window reaches back one less than `k`.
  - id: b2
    answer: 'deque.getFirst() < start'
    explanation: The oldest index is at the front, and it expires once the window has moved past it.
  - id: b3
    answer: 'nums[deque.getLast()]'
    explanation: The incoming value challenges the smallest candidate first, which sits at the back.
  - id: b4
    answer: 'deque.removeLast()'
    explanation: A candidate that is both older and smaller than the newcomer can never win again.
  - id: b5
    answer: 'start >= 0'
    explanation: Output begins with the first window that lies fully inside the array.
  - id: b6
    answer: 'nums[deque.getFirst()]'
    explanation: Candidates never grow from front to back, so the front one is the maximum.
distractors:
  - 'i - k'
  - 'deque.getLast() < start'
  - 'deque.removeFirst()'
  - 'i >= k'
approach:
  question: Can an element ever be the maximum after a larger one has entered behind it?
  concept: >-
    A larger, newer element outlasts every smaller one before it, so those can be forgotten. The
    survivors descend in value and age together: expiry happens at one end of a deque and
    competition at the other. No index enters or leaves twice.
  steps:
    - Retire the front index if it has slid out of view.
    - Trim smaller values off the back.
    - Append the current index.
    - Once the window is full, copy the front value to the output.
  timeComplexity: O(n)
  spaceComplexity: O(k)
tests:
  - input: { nums: [8, 2, 5, 3, 1, 6], k: 3 }
    expected: [8, 5, 5, 6]
    example: true
    trace: true
  - input: { nums: [4], k: 1 }
    expected: [4]
  - input: { nums: [3, -2, 7], k: 1 }
    expected: [3, -2, 7]
  - input: { nums: [2, 9, 4], k: 3 }
    expected: [9]
  - input: { nums: [9, 7, 5, 3, 1], k: 2 }
    expected: [9, 7, 5, 3]
  - input: { nums: [1, 2, 3, 4], k: 2 }
    expected: [2, 3, 4]
  - input: { nums: [5, 5, 5, 1, 1], k: 2 }
    expected: [5, 5, 5, 1]
  - input: { nums: [-4, -9, -6, -8, -2], k: 3 }
    expected: [-4, -6, -2]
  - input: { nums: [7, 1, 3, 2, 0, 0], k: 4 }
    expected: [7, 3, 3]
  - input: { nums: [2147483647, -2147483648, -2147483648], k: 2 }
    expected: [2147483647, -2147483648]
trace:
  indexes:
    nums: [start, i]
    result: [start]
