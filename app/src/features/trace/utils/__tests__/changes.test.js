import { diffByIndex, diffByValue } from '../changes';

const formatCells = (cells) => cells.map(({ text, status }) => `${text} ${status}`);

describe('diffByIndex', () => {
  it.each([
    ['an overwritten element', ['1', '2'], ['1', '5'], ['1 unchanged', '5 changed']],
    ['a popped duplicate', ['1', '1'], ['1'], ['1 unchanged', '1 removed']],
    ['a new variable', undefined, ['0'], ['0 changed']],
    ['a shorter replacement', ['a', 'b'], ['c'], ['c changed']],
  ])('marks %s', (_description, previousTexts, texts, expected) => {
    expect(formatCells(diffByIndex(texts, previousTexts))).toEqual(expected);
  });
});

describe('diffByValue', () => {
  it.each([
    [
      'an insertion, not the elements that it moves',
      ['7'],
      ['2', '7'],
      ['2 changed', '7 unchanged'],
    ],
    ['a polled duplicate at the front', ['#', '#'], ['#'], ['# removed', '# unchanged']],
    ['an added duplicate', ['4'], ['4', '4'], ['4 unchanged', '4 changed']],
    ['a shorter replacement', ['1', '2'], ['3'], ['3 changed']],
  ])('marks %s', (_description, previousTexts, texts, expected) => {
    expect(formatCells(diffByValue(texts, previousTexts))).toEqual(expected);
  });
});
