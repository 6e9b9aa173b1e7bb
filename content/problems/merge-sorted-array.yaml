statement: >-
  `nums1` holds `m` values in ascending order, followed by `n` unused slots, shown as 0. `nums2`
  holds `n` values in ascending order. Merge both into `nums1` **in place**, keeping it sorted. `m`
  or `n` can be 0.
code: |
  void merge(int[] nums1, int m,
      int[] nums2, int n) {
    int i = m - 1, j = n - 1;
    int write = {{b1}};
    while ({{b2}}) {
      if ({{b3}}
          && {{b4}}) {
        nums1[write--] = nums1[i--];
      } else {
        nums1[write--] = nums2[j--];
      }
    }
  }
blanks:
  - id: b1
    answer: 'm + n - 1'
    explanation: Writing starts at the last index of `nums1`, which is one less than its length.
  - id: b2
    answer: 'j >= 0'
    explanation: >-
      Every element of `nums2`, including index 0, must be copied; the rest of `nums1` is then
      already in position.
  - id: b3
    answer: 'i >= 0'
    explanation: >-
      `nums1` can run out first, so check the index before reading; index 0 still has to be
      compared.
  - id: b4
    answer: 'nums1[i] > nums2[j]'
    explanation: Filling from the back means that the larger of the two values is written first.
distractors:
  - 'm + n'
  - 'j > 0'
  - 'i > 0'
  - 'nums1[i] < nums2[j]'
approach:
  question: Which end of the first array can you write to without overwriting an unread value?
  concept: >-
    The unused slots are at the back, exactly where the largest values belong. Merging from back to
    front never overwrites a value that has not been read yet.
  steps:
    - Start at the last value of each array.
    - Copy the larger one into the rightmost unfilled slot.
    - Step back in the array that it came from.
    - Finish once the second array is exhausted.
  timeComplexity: O(m + n)
  spaceComplexity: O(1)
judge:
  resultParameter: nums1
tests:
  - input: { nums1: [2, 5, 8, 0, 0], m: 3, nums2: [1, 6], n: 2 }
    expected: [1, 2, 5, 6, 8]
    example: true
    trace: true
  - input: { nums1: [0], m: 0, nums2: [4], n: 1 }
    expected: [4]
  - input: { nums1: [7], m: 1, nums2: [], n: 0 }
    expected: [7]
  - input: { nums1: [], m: 0, nums2: [], n: 0 }
    expected: []
  - input: { nums1: [5, 0], m: 1, nums2: [3], n: 1 }
    expected: [3, 5]
  - input: { nums1: [1, 2, 0, 0], m: 2, nums2: [8, 9], n: 2 }
    expected: [1, 2, 8, 9]
  - input: { nums1: [8, 9, 0, 0], m: 2, nums2: [1, 2], n: 2 }
    expected: [1, 2, 8, 9]
  - input: { nums1: [3, 3, 0], m: 2, nums2: [3], n: 1 }
    expected: [3, 3, 3]
  - input: { nums1: [-4, 0, 0, 0], m: 2, nums2: [-6, -1], n: 2 }
    expected: [-6, -4, -1, 0]
trace:
  indexes:
    nums1: [i, write]
    nums2: [j]
