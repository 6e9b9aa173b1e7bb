import { abbreviateInput, abbreviateResults } from '../abbreviation.js';

const formatList = (elements) => `[${elements.join(', ')}]`;
const zeros = Array(60).fill(0);

it('keeps a short input', () => {
  expect(abbreviateInput('nums = [1, 2]')).toBe('nums = [1, 2]');
});

it('cuts a long input after a whole element', () => {
  expect(abbreviateInput(formatList(Array(40).fill(1234)))).toBe(`[${'1234, '.repeat(23)}…`);
});

it('cuts a long result that has no separator', () => {
  expect(abbreviateResults(`"${'a'.repeat(99)}"`, '"b"')).toEqual({
    actual: `"${'a'.repeat(58)}…`,
    expected: '"b"',
  });
});

it('keeps the start of long results that differ early', () => {
  expect(abbreviateResults(formatList(zeros), '[1]')).toEqual({
    actual: `[${'0, '.repeat(19)}…`,
    expected: '[1]',
  });
});

it('drops the common start of long results that differ late', () => {
  expect(abbreviateResults(formatList([...zeros, 1]), formatList([...zeros, 2]))).toEqual({
    actual: '…, 0, 0, 0, 0, 0, 0, 1]',
    expected: '…, 0, 0, 0, 0, 0, 0, 2]',
  });
});
