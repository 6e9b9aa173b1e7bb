import { createStore } from 'zustand';

import { updateProgress } from './progressStore';
import { recordPracticeDay } from '../../streak';
import {
  checkAttempt,
  clearBlanks,
  createAttempt,
  fillTargetBlank,
  getFilled,
  selectBlank,
} from '../utils/attempt';
import { areAllBlanksCorrect } from '../utils/grading';
import { applyCheck, applyFills, applySolve } from '../utils/progress';

/** Creates the store of one visit to `problem`. It starts from `progress` and saves each change. */
export function createAttemptStore(problem, progress) {
  return createStore((set, get) => {
    function saveAttempt(attempt) {
      if (attempt === get().attempt) return;
      set({ attempt });
      updateProgress(problem.id, (current) => applyFills(current, getFilled(attempt)));
    }

    return {
      attempt: restoreAttempt(problem, progress),
      checkCount: 0,
      actions: {
        /** Moves the token at `poolIndex` into the target blank, and returns the attempt. */
        fillBlank(poolIndex) {
          saveAttempt(fillTargetBlank(get().attempt, poolIndex));
          return get().attempt;
        },

        selectBlank: (blankId) => saveAttempt(selectBlank(get().attempt, blankId)),
        clearBlanks: () => saveAttempt(clearBlanks(get().attempt)),
        focusBlank: (focusedBlankId) => set({ attempt: { ...get().attempt, focusedBlankId } }),

        /** Grades the blanks, records the check and any solve, and returns the marks. */
        checkBlanks() {
          const attempt = checkAttempt(get().attempt);
          set({ attempt, checkCount: get().checkCount + 1 });

          if (areAllBlanksCorrect(problem.blanks, attempt.marks)) {
            updateProgress(problem.id, (current) => applySolve(applyCheck(current), new Date()));
            recordPracticeDay();
          } else {
            updateProgress(problem.id, applyCheck);
          }
          return attempt.marks;
        },
      },
    };
  });
}

// A finished round reopens with its marks, as the finished code.
function restoreAttempt({ blanks }, { poolOrder, filled, round }) {
  const attempt = createAttempt(blanks, poolOrder, filled);
  const checkedAttempt = checkAttempt(attempt);
  const isFinished = round.isFinished && areAllBlanksCorrect(blanks, checkedAttempt.marks);
  return isFinished ? checkedAttempt : attempt;
}
