statement: >-
  Return the maximum value of `nums[i] ^ nums[j]`, the **bitwise XOR** of two elements, where `i`
  and `j` may be equal. `nums` is non-empty and holds only non-negative integers.
code: |
  static class TrieNode {
    TrieNode[] next = new TrieNode[2];
  }

  TrieNode root = new TrieNode();
  int topBit;

  int findMaximumXOR(int[] nums) {
    int max = Arrays.stream(nums)
        .max().getAsInt();
    topBit = 31 -
        Integer.numberOfLeadingZeros(max);
    int best = 0;
    for (int num : nums) {
      insertNumber(num);
      int xor = findBestXor(num);
      best = Math.max(best, xor);
    }
    return best;
  }

  void insertNumber(int num) {
    TrieNode node = root;
    for (int i = topBit; i >= 0; i--) {
      int bit = getBit(num, i);
      if ({{b1}}) {
        node.next[bit] = new TrieNode();
      }
      node = node.next[bit];
    }
  }

  int findBestXor(int num) {
    TrieNode node = root;
    int xor = 0;
    for (int i = topBit; i >= 0; i--) {
      int bit = getBit(num, i);
      int ideal = {{b2}};
      if ({{b3}}) {
        xor |= {{b4}};
        node = node.next[ideal];
      } else {
        node = node.next[bit];
      }
    }
    return xor;
  }

  int getBit(int num, int i) {
    return {{b5}};
  }
blanks:
  - id: b1
    answer: 'node.next[bit] == null'
    explanation: >-
      A child is created only if it is missing, because replacing it would lose the numbers stored
      below it.
  - id: b2
    answer: 'bit ^ 1'
    explanation: >-
      XOR gives 1 for opposite bits, and this swaps 0 and 1, whereas `~bit` flips all 32 bits and is
      negative.
  - id: b3
    answer: 'node.next[ideal] != null'
    explanation: >-
      The opposite bit can be chosen only if a stored number with the current prefix has it.
  - id: b4
    answer: '1 << i'
    explanation: Opposite bits set bit `i` of the result to 1, whether `ideal` is 0 or 1.
  - id: b5
    answer: '(num >> i) & 1'
    explanation: Shifting before masking gives 0 or 1, the only valid child indexes.
distractors:
  - 'node.next[bit] != null'
  - '~bit'
  - 'ideal << i'
  - 'num & (1 << i)'
approach:
  question: Would you ever give up a high bit of the result to win lower ones?
  concept: >-
    A bit is worth more than all lower bits combined, so the best second number can be chosen
    greedily from the most significant bit. For each of the n numbers, a binary trie shows at each
    of the b bits, 31 at most, whether the opposite bit is available.
  steps:
    - Find the highest set bit among all the numbers.
    - Insert each number into the trie, most significant bit first.
    - Descend again, choosing the opposite bit wherever that child exists.
    - Set the result bit at every position where it did.
    - Keep the largest XOR over all the numbers.
  timeComplexity: O(n · b)
  spaceComplexity: O(n · b)
tests:
  - input: { nums: [5, 4, 3] }
    expected: 7
    example: true
  - input: { nums: [3, 1] }
    expected: 2
    trace: true
  - input: { nums: [0] }
    expected: 0
  - input: { nums: [9] }
    expected: 0
  - input: { nums: [6, 6] }
    expected: 0
  - input: { nums: [0, 1] }
    expected: 1
  - input: { nums: [1, 2] }
    expected: 3
  - input: { nums: [12, 13, 15] }
    expected: 3
  - input: { nums: [14, 9, 6, 11, 7] }
    expected: 15
  - input: { nums: [8, 1, 2, 4] }
    expected: 12
  - input: { nums: [2147483647, 1] }
    expected: 2147483646
