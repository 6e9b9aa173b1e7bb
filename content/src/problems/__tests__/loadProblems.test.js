import { stringify } from 'yaml';

import { createDirectory, PROBLEM_SOURCE, SYLLABUS_ENTRY } from '../../__tests__/fixtures.js';
import { loadProblems } from '../loadProblems.js';

async function loadFixture(id, source) {
  const directory = await createDirectory({
    'syllabus.json': JSON.stringify([SYLLABUS_ENTRY]),
    [`problems/${id}.yaml`]: stringify(source),
  });
  return loadProblems(directory);
}

it('merges a syllabus entry with its source', async () => {
  const { problems } = await loadFixture('array-sum', PROBLEM_SOURCE);

  expect(problems).toMatchObject([{ ...SYLLABUS_ENTRY, ...PROBLEM_SOURCE }]);
});

it('reports a syllabus entry without a source', async () => {
  const { loadFaults } = await loadFixture('unlisted', PROBLEM_SOURCE);

  expect(loadFaults.get('array-sum')).toBe(
    'syllabus.json: id "array-sum" has no source problems/array-sum.yaml',
  );
});

it('reports a source without a syllabus entry', async () => {
  const { loadFaults } = await loadFixture('unlisted', PROBLEM_SOURCE);

  expect(loadFaults.get('unlisted')).toBe(
    'problems/unlisted.yaml: id "unlisted" is not in syllabus.json',
  );
});

it('reports the file, the field and the value of an invalid source', async () => {
  const source = { ...PROBLEM_SOURCE, judge: { comparator: 'sorted' } };

  const { loadFaults } = await loadFixture('array-sum', source);

  expect(loadFaults.get('array-sum')).toMatch(
    /array-sum\.yaml: judge\.comparator: .*\(value: "sorted"\)$/,
  );
});

it('rejects an invalid syllabus entry with its field and value', async () => {
  const directory = await createDirectory({
    'syllabus.json': JSON.stringify([{ ...SYLLABUS_ENTRY, difficulty: 'Easy' }]),
  });

  await expect(loadProblems(directory)).rejects.toThrow(
    /syllabus\.json: \[0\]\.difficulty: .*\(value: "Easy"\)$/,
  );
});
