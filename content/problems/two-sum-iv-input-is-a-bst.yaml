statement: >-
  Return `true` if two different nodes of a binary search tree have values that sum to `k`. The tree
  is non-empty, and its values are distinct, from -10,000 to 10,000. Each example lists the tree
  level by level.
code: |
  List<Integer> values =
      new ArrayList<>();

  boolean findTarget(
      TreeNode root, int k) {
    collectValues(root);
    int low = 0;
    int high = values.size() - 1;
    while ({{b1}}) {
      int sum = values.get(low)
          + values.get(high);
      if (sum == k) return true;
      if (sum < k) {
        {{b2}};
      } else {
        {{b3}};
      }
    }
    return false;
  }

  void collectValues(TreeNode node) {
    if (node == null) return;
    collectValues({{b4}});
    values.add(node.val);
    collectValues(node.right);
  }
blanks:
  - id: b1
    answer: 'low < high'
    explanation: Letting the pointers meet would pair a node with itself.
  - id: b2
    answer: 'low++'
    explanation: >-
      The smallest value is too small even with the largest one, so only advancing `low` can raise
      the sum.
  - id: b3
    answer: 'high--'
    explanation: >-
      The largest value is too large even with the smallest one, so it cannot be in any pair.
  - id: b4
    answer: 'node.left'
    explanation: >-
      Visiting the left subtree first adds the smaller values before this one, which keeps the list
      sorted.
distractors:
  - 'low <= high'
  - 'high++'
  - 'low--'
  - 'node.right'
approach:
  question: Which array problem does this become after an inorder traversal?
  concept: >-
    An inorder traversal of a binary search tree lists its n values in ascending order. Two pointers
    at the ends of that list then solve Two Sum, because each comparison with the target eliminates
    one value.
  steps:
    - Copy the tree into a list with an inorder traversal.
    - Add the smallest and the largest remaining values.
    - Discard the smallest if the sum is too small, or the largest if it is too large.
    - Succeed on an exact sum, and fail once a single value remains.
  timeComplexity: O(n)
  spaceComplexity: O(n)
tests:
  - input: { root: [8, 3, 12, 1, 6], k: 14 }
    expected: true
    example: true
    trace: true
  - input: { root: [4, 1, 9], k: 8 }
    expected: false
    example: true
  - input: { root: [5], k: 10 }
    expected: false
  - input: { root: [2, 1], k: 3 }
    expected: true
  - input: { root: [4, 1, 9], k: 5 }
    expected: true
  - input: { root: [4, 1, 9], k: 13 }
    expected: true
  - input: { root: [0, -7, 5, null, -2], k: -9 }
    expected: true
  - input: { root: [1, null, 2, null, 4], k: 7 }
    expected: false
  - input: { root: [3, -10000, 10000], k: 0 }
    expected: true
  - input: { root: [6, 4, null, 2], k: 4 }
    expected: false
trace:
  indexes:
    values: [low, high]
