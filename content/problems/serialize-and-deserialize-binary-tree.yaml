statement: >-
  Implement `serialize`, which encodes a binary tree as a string, and `deserialize`, which rebuilds
  the same tree from that string. Values may repeat or be negative, and the tree may be empty. The
  example shows a tree before and after both calls, level by level, with `null` for a missing child.
code: |
  class Codec {
    String serialize(TreeNode root) {
      List<String> tokens =
          new ArrayList<>();
      writeTree(root, tokens);
      return String.join(",", tokens);
    }

    void writeTree(TreeNode node,
        List<String> tokens) {
      if (node == null) {
        {{b1}};
        return;
      }
      tokens.add(String.valueOf(node.val));
      writeTree({{b2}}, tokens);
      writeTree({{b3}}, tokens);
    }

    TreeNode deserialize(String data) {
      String[] parts =
          {{b4}};
      return readTree(new ArrayDeque<>(
          Arrays.asList(parts)));
    }

    TreeNode readTree(
        Queue<String> tokens) {
      String token = {{b5}};
      if ({{b6}}) {
        return null;
      }
      int val = Integer.parseInt(token);
      TreeNode left = readTree(tokens);
      TreeNode right = readTree(tokens);
      return new TreeNode(
          val, left, right);
    }
  }
blanks:
  - id: b1
    answer: 'tokens.add("#")'
    explanation: >-
      Each missing child needs a marker to record the structure, and `split` would drop trailing
      empty strings.
  - id: b2
    answer: 'node.left'
    explanation: >-
      `readTree` builds the left subtree from the tokens directly after a value, so it must be
      written first.
  - id: b3
    answer: 'node.right'
    explanation: Whichever subtree is written second comes back as the right child.
  - id: b4
    answer: 'data.split(",")'
    explanation: Splitting on the comma keeps a value such as `-15` in one token.
  - id: b5
    answer: 'tokens.poll()'
    explanation: >-
      All calls share one queue, so each must remove its token or the next call would read it again.
  - id: b6
    answer: 'token.equals("#")'
    explanation: >-
      `split` creates new strings, so they must be compared by content, whereas `==` compares
      references.
distractors:
  - 'tokens.add("")'
  - 'data.split("")'
  - 'tokens.peek()'
  - 'token == "#"'
approach:
  question: What must be added to a preorder traversal for it to identify exactly one tree?
  concept: >-
    Values alone do not show where a subtree ends, but markers for missing children do, so decoding
    can use the same recursion as encoding. A tree of n nodes produces n values and n + 1 markers.
  steps:
    - Write each value before its two subtrees, and a marker for every missing child.
    - Join the tokens with a separator that no number contains.
    - To decode, split the string and put the tokens in a queue.
    - Read a marker as an empty subtree.
    - Read a number as a node whose children are the next two subtrees.
  timeComplexity: O(n)
  spaceComplexity: O(n)
judge:
  driver: |
    TreeNode run(TreeNode root) {
      String data = new Codec().serialize(root);
      return new Codec().deserialize(data);
    }
tests:
  - input: { root: [6, 2, 9, null, 4] }
    expected: [6, 2, 9, null, 4]
    example: true
    trace: true
  - input: { root: [] }
    expected: []
  - input: { root: [0] }
    expected: [0]
  - input: { root: [3, 8] }
    expected: [3, 8]
  - input: { root: [3, null, 8] }
    expected: [3, null, 8]
  - input: { root: [-15, 120, -7] }
    expected: [-15, 120, -7]
  - input: { root: [5, 5, 5, null, 5, 5] }
    expected: [5, 5, 5, null, 5, 5]
  - input: { root: [1, 2, null, null, 3, 4] }
    expected: [1, 2, null, null, 3, 4]
  - input: { root: [2147483647, -2147483648] }
    expected: [2147483647, -2147483648]
