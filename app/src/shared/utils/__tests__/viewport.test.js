import { getRevealOffset, isBelowViewport } from '../viewport';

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

describe('isBelowViewport', () => {
  it.each([
    ['above the viewport', false, 0],
    ['that ends at its bottom edge', false, 360],
    ['that crosses its bottom edge', true, 361],
  ])('for a target %s returns %s', (_description, expected, top) => {
    expect(isBelowViewport({ top, height: 40 }, { offset: 100, height: 300 })).toBe(expected);
  });
});
