statement: >-
  A binary tree has to travel as text. `serialize` turns it into one string,
  and `deserialize` rebuilds the same shape and values from that string alone.
  Values may repeat or be negative, and the tree may be empty. The example
  shows a round trip.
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
    explanation: A visible marker for each missing child is what records the shape.
  - id: b2
    answer: 'node.left'
    explanation: The reader builds the left subtree from the tokens that directly follow a value.
  - id: b3
    answer: 'node.right'
    explanation: Whichever subtree is written second comes back as the right child.
  - id: b4
    answer: 'data.split(",")'
    explanation: Cutting at the separator keeps a value such as `-15` in one piece.
  - id: b5
    answer: 'tokens.poll()'
    explanation: All calls share one queue, so consuming a token moves every one of them forward.
  - id: b6
    answer: 'token.equals("#")'
    explanation: Splitting creates new strings, which match the marker by content but not by reference.
distractors:
  - 'tokens.add("")'
  - 'data.split("")'
  - 'tokens.peek()'
  - 'token == "#"'
approach:
  question: What does a preorder listing lack that would pin down a single tree?
  concept: >-
    Values alone do not say where a subtree ends, but markers for absent
    children do. With them, the decoder can replay the encoder's recursion call
    for call, and needs neither lengths nor lookahead.
  steps:
    - Emit each value before its two subtrees, and a marker for every absent child.
    - Join the tokens with a separator that no number contains.
    - To decode, break the text up again and queue the pieces.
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
