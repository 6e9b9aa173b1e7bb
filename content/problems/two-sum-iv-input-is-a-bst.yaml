statement: >-
  Do two different nodes of this binary search tree add up to `k`? The tree has
  at least one node, and its values are distinct, between -10,000 and 10,000.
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
    explanation: The smallest value falls short even with the largest partner, so it belongs to no pair.
  - id: b3
    answer: 'high--'
    explanation: An overshoot can only be repaired by giving up the largest remaining value.
  - id: b4
    answer: 'node.left'
    explanation: Everything smaller than a node has to enter the list ahead of it.
distractors:
  - 'low <= high'
  - 'high++'
  - 'low--'
  - 'node.right'
approach:
  question: Which familiar array problem is hiding inside this tree?
  concept: >-
    Flattened in order, a search tree is a sorted list that cost nothing to
    sort. The sum of its two extremes then tells you which extreme is useless,
    and each comparison discards one value for good.
  steps:
    - Copy the tree into a list with an inorder traversal.
    - Add the smallest and the largest value still in play.
    - Drop the smallest when the sum is short, or the largest when it is over.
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
