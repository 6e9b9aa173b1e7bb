import { getRevealDirection, getRevealOffset } from '../viewport';

const VIEWPORT = { offset: 200, height: 300 };

describe('getRevealOffset', () => {
  it.each([
    ['keeps the offset for a visible target', 300, 200],
    ['scrolls down to a target below the viewport', 600, 384],
    ['scrolls up to a target above the viewport', 100, 56],
    ['stops at the start of the content', 10, 0],
  ])('%s', (_description, top, expectedOffset) => {
    expect(getRevealOffset({ top, height: 40 }, VIEWPORT)).toBe(expectedOffset);
  });
});

describe('getRevealDirection', () => {
  it.each([
    ['crosses the top edge', 'up', 99],
    ['starts at the top edge', null, 100],
    ['ends at the bottom edge', null, 360],
    ['crosses the bottom edge', 'down', 361],
  ])('for a target that %s returns %s', (_description, expected, top) => {
    expect(getRevealDirection({ top, height: 40 }, { offset: 100, height: 300 })).toBe(expected);
  });
});
