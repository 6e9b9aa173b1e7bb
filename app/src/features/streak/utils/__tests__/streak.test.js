import { getLocalDate } from '../../../../shared/utils/localDate';
import { EMPTY_STREAK, extendStreak, getStreakLength } from '../streak';

const STREAK = { dayCount: 4, lastActiveDate: '2027-01-11' };

describe('getStreakLength', () => {
  it.each([
    ['2027-01-11', 4],
    ['2027-01-12', 4],
    ['2027-01-13', 0],
  ])('on %s, a streak last extended on 2027-01-11 has length %i', (today, expectedLength) => {
    expect(getStreakLength(STREAK, today)).toBe(expectedLength);
  });
});

describe('extendStreak', () => {
  it.each([
    ['counts a day once', '2027-01-11', STREAK],
    ['adds the next day', '2027-01-12', { dayCount: 5, lastActiveDate: '2027-01-12' }],
    ['restarts after a missed day', '2027-01-13', { dayCount: 1, lastActiveDate: '2027-01-13' }],
    ['does not count a date again after travelling west', '2027-01-10', STREAK],
    [
      'recovers from a clock that ran ahead',
      '2027-01-01',
      { dayCount: 4, lastActiveDate: '2027-01-01' },
    ],
  ])('%s', (_description, today, expectedStreak) => {
    expect(extendStreak(STREAK, today)).toEqual(expectedStreak);
  });

  it.each([
    ['midnight', '2027-01-11T23:59:00', '2027-01-12T00:01:00'],
    ['the 23-hour day of DST', '2027-03-28T00:30:00', '2027-03-29T00:10:00'],
    ['the 25-hour day of DST', '2027-10-31T00:01:00', '2027-11-01T23:59:00'],
  ])('counts two days across %s', (_description, firstTime, secondTime) => {
    const streak = extendStreak(EMPTY_STREAK, getLocalDate(new Date(firstTime)));

    expect(extendStreak(streak, getLocalDate(new Date(secondTime))).dayCount).toBe(2);
  });
});
