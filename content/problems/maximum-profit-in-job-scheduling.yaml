statement: >-
  Job `i` runs from `startTime[i]` until the later `endTime[i]` and pays
  `profit[i]`. Earn the most that you can while doing one job at a time. You may
  start a job the moment another ends. Times and profits are positive, and the
  total fits in an `int`.
code: |
  int jobScheduling(int[] startTime,
      int[] endTime, int[] profit) {
    int n = profit.length;
    int[][] jobs = new int[n][];
    for (int i = 0; i < n; i++) {
      jobs[i] = new int[] {startTime[i],
          endTime[i], profit[i]};
    }
    Arrays.sort(jobs,
        (a, b) -> {{b1}});
    // Time to maximum profit by then.
    TreeMap<Integer, Integer> dp =
        new TreeMap<>();
    {{b2}};
    int best = 0;
    for (int[] job : jobs) {
      int start = job[0];
      int end = job[1];
      int pay = job[2];
      int time = {{b3}};
      int take = {{b4}};
      best = Math.max(best, take);
      {{b5}};
    }
    return best;
  }
blanks:
  - id: b1
    answer: 'a[1] - b[1]'
    explanation: In order of finishing, every job that could precede this one has been priced already.
  - id: b2
    answer: 'dp.put(0, 0)'
    explanation: A job with no predecessor still needs an entry to find, and that entry must be worth nothing.
  - id: b3
    answer: 'dp.floorKey(start)'
    explanation: Back-to-back jobs are allowed, so the lookup has to include a finish at this very moment.
  - id: b4
    answer: 'dp.get(time) + pay'
    explanation: This job's pay stacks only on money earned before it begins.
  - id: b5
    answer: 'dp.put(end, best)'
    explanation: Later lookups read just one entry, so it must also cover schedules that skip this job.
distractors:
  - 'a[0] - b[0]'
  - 'dp.put(0, profit[0])'
  - 'dp.lowerKey(start)'
  - 'best + pay'
  - 'dp.put(end, take)'
approach:
  question: If you commit to a job, how much could you have earned before it begins?
  concept: >-
    Unequal pay defeats the usual greedy rule for intervals, so each job needs a
    real comparison between accepting and declining it. Earnings by a deadline
    never fall as the deadline moves later, which lets one ordered lookup stand
    for all compatible schedules.
  steps:
    - Arrange the jobs by when they finish.
    - Seed a sorted map of deadlines with zero earnings.
    - Price a job as its pay plus the record at the latest deadline not after its start.
    - Weigh that against the top earnings without it.
    - File the winner under the job's finishing time.
  timeComplexity: O(n log n)
  spaceComplexity: O(n)
tests:
  - input: { startTime: [2, 1, 4], endTime: [6, 4, 7], profit: [8, 5, 6] }
    expected: 11
    example: true
    trace: true
  - input: { startTime: [1], endTime: [2], profit: [7] }
    expected: 7
  - input: { startTime: [1, 2], endTime: [2, 3], profit: [4, 5] }
    expected: 9
  - input: { startTime: [1, 2], endTime: [3, 4], profit: [6, 2] }
    expected: 6
  - input: { startTime: [3, 3, 3], endTime: [5, 5, 5], profit: [2, 9, 4] }
    expected: 9
  - input: { startTime: [1, 2, 4], endTime: [3, 4, 5], profit: [9, 1, 3] }
    expected: 12
  - input: { startTime: [1, 2, 3], endTime: [9, 3, 4], profit: [8, 2, 3] }
    expected: 8
  - input: { startTime: [7, 1, 4, 1], endTime: [8, 9, 6, 3], profit: [3, 8, 3, 3] }
    expected: 9
  - input: { startTime: [5, 1], endTime: [2147483647, 5], profit: [2147483646, 1] }
    expected: 2147483647
