import { getLocalDate } from '../../../shared/utils/localDate';

export const HINT_LEVELS = [
  {
    level: 1,
    name: 'Nudge',
    requestLabel: 'Get nudge',
    description: 'One question that points you in the right direction.',
  },
  {
    level: 2,
    name: 'Hint',
    requestLabel: 'Get the concept',
    description: 'The concept behind the blank you’re stuck on.',
  },
  {
    level: 3,
    name: 'Pseudocode',
    requestLabel: 'Get pseudocode',
    description: 'The logic in plain steps, with no Java syntax.',
  },
  {
    level: 4,
    name: 'Guided code',
    requestLabel: 'Get guided code',
    description: 'A walk through every blank, answers included.',
  },
];

export const MAX_HINT_LEVEL = HINT_LEVELS.length;

export function getLevelDetails(level) {
  return HINT_LEVELS[level - 1];
}

export function findHint(hints, level) {
  return hints.find((hint) => hint.level === level);
}

/** Returns the highest level among the `hints` of one problem, or 0. */
function getHintLevelReached(hints) {
  return Math.max(0, ...hints.map((hint) => hint.level));
}

/** Returns the lowest level that is missing from the `hints` of one problem, or null. */
export function getNextHintLevel(hints) {
  return HINT_LEVELS.find(({ level }) => !findHint(hints, level))?.level ?? null;
}

/** Returns "received", "available" or "locked" for `level`, given the `hints` of one problem. */
export function getLevelStatus(hints, level) {
  if (findHint(hints, level)) return 'received';
  return level === getNextHintLevel(hints) ? 'available' : 'locked';
}

/** Returns the level that is selected when the hint sheet opens on the local date `today`. */
export function getInitialLevel({ hints, tutorStatus, isHintPending, isReview, today }) {
  if (isReview && !isHintPending) {
    // A hint from an earlier round can hold every answer.
    const newHints = hints.filter((hint) => getLocalDate(new Date(hint.createdAt)) === today);
    return Math.max(getHintLevelReached(newHints), 1);
  }

  const nextLevel = getNextHintLevel(hints);
  const showsNextLevel = hints.length === 0 || isHintPending || tutorStatus === 'outOfHints';
  return showsNextLevel && nextLevel !== null ? nextLevel : getHintLevelReached(hints);
}

/** Returns the `hintLevel` of a problem chat. At the maximum, the proxy allows answers. */
export function getChatHintLevel({ hints, isSolved }) {
  return isSolved ? MAX_HINT_LEVEL : getHintLevelReached(hints);
}
