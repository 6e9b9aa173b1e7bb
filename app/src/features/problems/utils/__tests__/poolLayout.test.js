import { getPoolMaxHeight, packTokens } from '../poolLayout';

describe('getPoolMaxHeight', () => {
  it.each([
    [253, 232],
    [170, 128],
    [40, 76],
  ])('with %i dp available, ends partway through a row at %i dp', (availableHeight, expected) => {
    expect(getPoolMaxHeight(availableHeight)).toBe(expected);
  });
});

describe('packTokens', () => {
  it('moves a short token into an earlier row that has room', () => {
    const pool = ['seen.containsKey(diff)', 'seen.put(nums[i], i)', 'i + 1'];

    expect(packTokens(pool, { rowWidth: 288, characterWidth: 8 })).toEqual([0, 2, 1]);
  });

  it('keeps a token that is wider than a row', () => {
    const pool = ['seen.containsKey(diff)', 'i + 1'];

    expect(packTokens(pool, { rowWidth: 288, characterWidth: 16 })).toEqual([0, 1]);
  });
});
