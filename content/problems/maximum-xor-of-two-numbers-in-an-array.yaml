statement: >-
  Choose two entries of `nums`, possibly the same one twice, so that their
  bitwise XOR is as large as it can be, and return that XOR. You will get one
  or more entries, none of them negative.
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
    explanation: Replacing an existing branch would lose the earlier numbers stored beneath it.
  - id: b2
    answer: 'bit ^ 1'
    explanation: XOR rewards a differing digit, and this flips the lowest one without touching the other 31.
  - id: b3
    answer: 'node.next[ideal] != null'
    explanation: The preferred turn is available only if some stored number actually took it.
  - id: b4
    answer: '1 << i'
    explanation: Opposite digits set this position in the result, no matter which number owns the one.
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
    One binary digit outweighs all those below it combined, so a partner can be
    chosen greedily from the most significant end. A binary trie shows at each
    of the b digits, 31 at most, whether a disagreeing partner is still
    available.
  steps:
    - Locate the highest digit that any number uses.
    - Add each number to the trie, high digits first.
    - Descend again, steering against the number's own digits wherever a branch permits.
    - Collect the value of every position where that worked.
    - Remember the largest result of any descent.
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
