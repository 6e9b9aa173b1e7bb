import {
  applyAssistance,
  applyCheck,
  applyFills,
  applyHintReceipt,
  applySolve,
  canShowSolution,
  createProgress,
  reconcilePool,
  startDueReview,
} from '../progress';

const SOLVE_TIME = new Date('2027-01-11T09:00:00Z');
const LATER_TIME = new Date('2027-01-20T09:00:00Z');
const POOL = ['a + 1', 'b + 1', 'c + 1'];
const OPENED = reconcilePool(createProgress('two-sum'), POOL);
const FILLED = applyFills(OPENED, { b1: 'a + 1', b2: 'b + 1' });
const SOLVED = checkAndSolve(FILLED);

function checkAndSolve(progress, now = SOLVE_TIME) {
  return applySolve(applyCheck(progress), now);
}

describe('status', () => {
  it.each([
    ['not_started', 'opening', OPENED],
    ['not_started', 'selecting a blank', applyFills(OPENED, { b1: null })],
    ['not_started', 'checking empty blanks', applyCheck(OPENED)],
    ['in_progress', 'the first token', FILLED],
    ['in_progress', 'the first hint', applyHintReceipt(OPENED)],
    ['solved', 'a solve', SOLVED],
    ['solved', 'a solve, a reset and a wrong check', applyCheck(applyFills(SOLVED, { b1: null }))],
    ['solved', 'starting a review', startDueReview(SOLVED, POOL, '2027-01-20')],
  ])('is %s after %s', (expectedStatus, _description, progress) => {
    expect(progress.status).toBe(expectedStatus);
  });
});

describe('canShowSolution', () => {
  it.each([
    ['in progress', false, FILLED],
    ['solved', true, SOLVED],
    ['under review', false, startDueReview(SOLVED, POOL, '2027-01-20')],
  ])('for a problem that is %s returns %s', (_description, expected, progress) => {
    expect(canShowSolution(progress)).toBe(expected);
  });
});

describe('applyCheck', () => {
  it('keeps solvedAt after a reset', () => {
    expect(applyCheck(applyFills(SOLVED, { b1: null })).solvedAt).toBe('2027-01-11T09:00:00.000Z');
  });

  it('counts every press of Check in attempts', () => {
    expect(applyCheck(applyCheck(SOLVED)).attempts).toBe(3);
  });
});

describe('applySolve', () => {
  it('keeps the time of the first solve after a review', () => {
    const review = startDueReview(SOLVED, POOL, '2027-01-20');

    expect(checkAndSolve(review, LATER_TIME).solvedAt).toBe('2027-01-11T09:00:00.000Z');
  });

  it('gives a star for the first Check of the first visit', () => {
    expect(SOLVED.hasStar).toBe(true);
  });

  it.each([
    ['a wrong check', applyCheck],
    ['a shown hint or an opened chat', applyAssistance],
  ])('gives no star after %s', (_description, applyEvent) => {
    expect(checkAndSolve(applyEvent(FILLED)).hasStar).toBe(false);
  });

  it('gives a star after a Check with every blank empty', () => {
    expect(checkAndSolve(applyFills(applyCheck(OPENED), FILLED.filled)).hasStar).toBe(true);
  });

  it('gives no star for solving again outside a review', () => {
    const assistedSolve = checkAndSolve(applyAssistance(FILLED));

    expect(checkAndSolve(applyFills(assistedSolve, FILLED.filled)).hasStar).toBe(false);
  });

  it('gives a star for a first-try review of a problem that needed a hint before', () => {
    const review = startDueReview(checkAndSolve(applyAssistance(FILLED)), POOL, '2027-01-20');

    expect(checkAndSolve(applyFills(review, FILLED.filled), LATER_TIME).hasStar).toBe(true);
  });

  it('keeps the review date when the problem is solved again outside a review', () => {
    const progress = checkAndSolve(applyFills(SOLVED, FILLED.filled), LATER_TIME);

    expect(progress.review.dueDate).toBe('2027-01-14');
  });
});

describe('startDueReview', () => {
  const NEW_ORDER = ['c + 1', 'a + 1', 'b + 1'];

  it('empties the blanks and adopts the new pool order', () => {
    const { filled, poolOrder } = startDueReview(SOLVED, NEW_ORDER, '2027-01-14');

    expect({ filled, poolOrder }).toEqual({ filled: {}, poolOrder: NEW_ORDER });
  });

  it('changes nothing before the due date', () => {
    expect(startDueReview(SOLVED, NEW_ORDER, '2027-01-13')).toBe(SOLVED);
  });

  it('resumes a review that is in progress', () => {
    const review = applyCheck(startDueReview(SOLVED, POOL, '2027-01-14'));

    expect(startDueReview(review, NEW_ORDER, '2027-01-15')).toBe(review);
  });
});

describe('reconcilePool', () => {
  it('keeps the stored order while the tokens are the same', () => {
    expect(reconcilePool(SOLVED, ['c + 1', 'b + 1', 'a + 1']).poolOrder).toEqual(POOL);
  });

  it('clears only the fills that an update removed from the pool', () => {
    expect(reconcilePool(SOLVED, ['a + 1', 'c + 1', 'd + 1']).filled).toEqual({ b1: 'a + 1' });
  });

  it('keeps the solved status when an update changes the pool', () => {
    expect(reconcilePool(SOLVED, ['d + 1']).status).toBe('solved');
  });
});
