statement: >-
  Job `i` runs from `startTime[i]` to the later `endTime[i]` and earns `profit[i]`. Return the
  maximum total profit of jobs that **do not overlap**. A job may start exactly when another ends.
  Times and profits are positive, and the total fits in an `int`.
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
    // End time -> best profit by then.
    TreeMap<Integer, Integer> dp =
        new TreeMap<>();
    {{b2}};
    int best = 0;
    for (int[] job : jobs) {
      int start = job[0];
      int end = job[1];
      int jobProfit = job[2];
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
    explanation: >-
      Sorting by end time ensures that every job that can precede this one is already processed.
  - id: b2
    answer: 'dp.put(0, 0)'
    explanation: >-
      A job with no compatible earlier job still needs a key to find, and the profit at that key is
      0.
  - id: b3
    answer: 'dp.floorKey(start)'
    explanation: >-
      A job may start exactly when another ends, so the lookup must include a key equal to `start`.
  - id: b4
    answer: 'dp.get(time) + jobProfit'
    explanation: >-
      Only profit earned by this job's start can be added, whereas `best` may include overlapping
      jobs.
  - id: b5
    answer: 'dp.put(end, best)'
    explanation: Later lookups read just one entry, so it must also cover schedules that skip this job.
distractors:
  - 'a[0] - b[0]'
  - 'dp.put(0, profit[0])'
  - 'dp.lowerKey(start)'
  - 'best + jobProfit'
  - 'dp.put(end, take)'
approach:
  question: If you commit to a job, how much could you have earned before it begins?
  concept: >-
    Different profits make the greedy rule for intervals fail, so dynamic programming compares
    taking and skipping each job. The best profit never decreases over time, so each of the n jobs
    needs only one sorted map lookup at its start time.
  steps:
    - Sort the jobs by end time.
    - Initialize a sorted map with zero profit at time zero.
    - Add each job's profit to the entry at the latest time not after its start.
    - Compare that with the best profit without the job.
    - Store the larger value under the job's end time.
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
trace:
  indexes:
    startTime: [i]
    endTime: [i]
    profit: [i]
