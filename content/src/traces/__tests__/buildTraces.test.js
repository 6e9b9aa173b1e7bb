import { createProblem } from '../../__tests__/fixtures.js';
import { buildTraces } from '../buildTraces.js';

it('returns the JSON text of each trace by problem id', async () => {
  const traceTextById = await buildTraces([createProblem()]);

  expect(JSON.parse(traceTextById['array-sum'])).toMatchObject({
    input: 'nums = [4, 9, 1]',
    output: '14',
  });
});

it('fails the build for a trace that does not end in the expected value', async () => {
  const problem = createProblem({ tests: [{ input: { nums: [1, 2] }, expected: 4, trace: true }] });

  await expect(buildTraces([problem])).rejects.toThrow('trace: ends in 3, expected 4');
});
