const MAX_INPUT_LENGTH = 140;
const MAX_RESULT_LENGTH = 60;
const CONTEXT_LENGTH = 20;
const SEPARATOR = ', ';

function truncateEnd(text, maxLength) {
  if (text.length <= maxLength) return text;
  const separatorIndex = text.lastIndexOf(SEPARATOR, maxLength - `${SEPARATOR}…`.length);
  const isNearLimit = separatorIndex > maxLength - CONTEXT_LENGTH;
  return `${text.slice(0, isNearLimit ? separatorIndex + SEPARATOR.length : maxLength - 1)}…`;
}

function findFirstDifference(first, second) {
  let index = 0;
  while (index < first.length && first[index] === second[index]) index += 1;
  return index;
}

function findContextStart(text, differenceIndex) {
  const earliestIndex = differenceIndex - CONTEXT_LENGTH;
  const separatorIndex = text.indexOf(SEPARATOR, earliestIndex);
  return separatorIndex >= 0 && separatorIndex < differenceIndex ? separatorIndex : earliestIndex;
}

/** Returns the displayed `input`, cut after a whole element if it is too long for a phone. */
export function abbreviateInput(input) {
  return truncateEnd(input, MAX_INPUT_LENGTH);
}

/** Shortens the displayed `actual` and `expected`, keeping their first difference visible. */
export function abbreviateResults(actual, expected) {
  if (Math.max(actual.length, expected.length) <= MAX_RESULT_LENGTH) return { actual, expected };

  const differenceIndex = findFirstDifference(actual, expected);
  const isDifferenceEarly = differenceIndex < MAX_RESULT_LENGTH - CONTEXT_LENGTH;
  const abbreviateResult = (text) =>
    truncateEnd(
      isDifferenceEarly ? text : `…${text.slice(findContextStart(expected, differenceIndex))}`,
      MAX_RESULT_LENGTH,
    );
  return { actual: abbreviateResult(actual), expected: abbreviateResult(expected) };
}
