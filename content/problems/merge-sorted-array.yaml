statement: >-
  `nums1` starts with `m` ascending values and ends with `n` spare cells. `nums2` has `n` ascending
  values. Fill `nums1` with all the values in order, without a third array. Either count can be 0.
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
    explanation: Writing begins in the final spare cell, whose index is one below the combined count.
  - id: b2
    answer: 'j >= 0'
    explanation: As soon as `nums2` is used up, whatever is left of `nums1` already sits in the right cells.
  - id: b3
    answer: 'i >= 0'
    explanation: The first array can run out early, though not before its value at index 0 has been compared.
  - id: b4
    answer: 'nums1[i] > nums2[j]'
    explanation: Filling from the back means the bigger of the two values goes in first.
distractors:
  - 'm + n'
  - 'j > 0'
  - 'i > 0'
  - 'nums1[i] < nums2[j]'
approach:
  question: Which end of the first array can you write to without destroying anything?
  concept: >-
    The free space is at the back, exactly where the largest values belong. Working backward, the
    write index never overtakes a value that is still waiting to be read.
  steps:
    - Point at the last real value of each array.
    - Copy the larger one into the rightmost unfilled cell.
    - Step back in the array that supplied it.
    - Finish once the second array has nothing left.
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
