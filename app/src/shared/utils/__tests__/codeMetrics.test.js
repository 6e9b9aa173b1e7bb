import { getCodeMetrics } from '../codeMetrics';

describe('getCodeMetrics', () => {
  it.each([
    [320, 1, 24],
    [390, 1, 33],
    [390, 2, 16],
    [1024, 1, 65],
  ])('at width %i and font scale %i, fits %i columns', (width, fontScale, expectedCount) => {
    expect(getCodeMetrics({ width, fontScale }).columnCount).toBe(expectedCount);
  });

  it('scales the indentation with the font', () => {
    const { indentWidth } = getCodeMetrics({ width: 1024, fontScale: 2, isNarrowScreen: false });

    expect(indentWidth).toBeCloseTo(15.6);
  });

  it('tightens the indentation on a narrow screen', () => {
    const { indentWidth } = getCodeMetrics({ width: 320, fontScale: 1, isNarrowScreen: true });

    expect(indentWidth).toBeCloseTo(4.68);
  });
});
