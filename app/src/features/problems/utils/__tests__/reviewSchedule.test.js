import { getLocalDate } from '../../../../shared/utils/localDate';
import { getDueProblems, isReviewDue, scheduleReview } from '../reviewSchedule';

describe('scheduleReview', () => {
  it.each([
    [null, '2027-01-14'],
    [{ firstTryCount: 0 }, '2027-01-14'],
    [{ firstTryCount: 1 }, '2027-01-18'],
    [{ firstTryCount: 2 }, '2027-02-01'],
    [{ firstTryCount: 3 }, '2027-02-01'],
  ])('after %j, a first-try solve on 2027-01-11 is due on %s', (review, expectedDate) => {
    const nextReview = scheduleReview(review, { isFirstTry: true, today: '2027-01-11' });

    expect(nextReview.dueDate).toBe(expectedDate);
  });

  it('restarts at one day after a solve that was not first-try', () => {
    const review = scheduleReview({ firstTryCount: 2 }, { isFirstTry: false, today: '2027-01-11' });

    expect(review).toEqual({ firstTryCount: 0, dueDate: '2027-01-12' });
  });

  it.each([
    ['2027-03-27', '2027-03-30'],
    ['2027-10-30', '2027-11-02'],
  ])('counts calendar days across the DST change after %s', (today, expectedDate) => {
    expect(scheduleReview(null, { isFirstTry: true, today }).dueDate).toBe(expectedDate);
  });
});

describe('isReviewDue', () => {
  it.each([
    ['2027-01-11T23:59:59', false],
    ['2027-01-12T00:00:00', true],
    ['2027-02-01T12:00:00', true],
  ])('at local time %s, a review dated 2027-01-12 gives %s', (localTime, expected) => {
    const progress = { review: { dueDate: '2027-01-12' } };

    expect(isReviewDue(progress, getLocalDate(new Date(localTime)))).toBe(expected);
  });
});

describe('getDueProblems', () => {
  it('lists the due problems, the longest overdue first', () => {
    const problems = [{ id: 'today' }, { id: 'unsolved' }, { id: 'overdue' }, { id: 'tomorrow' }];
    const progressById = {
      today: { review: { dueDate: '2027-01-11' } },
      overdue: { review: { dueDate: '2027-01-02' } },
      tomorrow: { review: { dueDate: '2027-01-12' } },
    };

    expect(getDueProblems(problems, progressById, '2027-01-11')).toEqual([
      { id: 'overdue' },
      { id: 'today' },
    ]);
  });
});
