import { formatTimeOfDay, getNextOccurrence, getTimeOfDay, parseTimeOfDay } from '../timeOfDay';

describe('formatTimeOfDay', () => {
  it.each([
    ['00:05', '12:05 AM'],
    ['09:00', '9:00 AM'],
    ['12:00', '12:00 PM'],
    ['23:59', '11:59 PM'],
  ])('formats %s as %s on a 12-hour clock', (time, expected) => {
    expect(formatTimeOfDay(time, { is24Hour: false })).toBe(expected);
  });

  it('keeps the leading zero on a 24-hour clock', () => {
    expect(formatTimeOfDay('09:00', { is24Hour: true })).toBe('09:00');
  });
});

describe('parseTimeOfDay', () => {
  it('keeps 02:30 on the day that DST skips it', () => {
    jest.setSystemTime(new Date('2027-03-28T12:00:00'));

    expect(getTimeOfDay(parseTimeOfDay('02:30'))).toBe('02:30');
  });
});

describe('getNextOccurrence', () => {
  it.each([
    ['later today', '18:30', '2027-01-11T10:00:45+01:00', '2027-01-11T18:30+01:00'],
    ['already past', '09:00', '2027-01-11T10:00+01:00', '2027-01-12T09:00+01:00'],
    ['exactly now', '09:00', '2027-01-11T09:00+01:00', '2027-01-12T09:00+01:00'],
    ['in the next year', '00:00', '2027-12-31T23:59+01:00', '2028-01-01T00:00+01:00'],
    ['after DST ends', '09:00', '2027-10-30T10:00+02:00', '2027-10-31T09:00+01:00'],
    ['skipped by DST tomorrow', '02:30', '2027-03-27T10:00+01:00', '2027-03-28T03:30+02:00'],
    ['skipped by DST today', '02:30', '2027-03-28T10:00+02:00', '2027-03-29T02:30+02:00'],
  ])('handles a time that is %s', (_description, time, now, expected) => {
    expect(getNextOccurrence(time, new Date(now))).toEqual(new Date(expected));
  });
});
