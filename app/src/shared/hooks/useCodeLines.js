import { useDeferredValue, useMemo } from 'react';

import { parseCode } from '../utils/parseCode';

// More than a phone shows when a screen opens.
const INITIAL_LINE_COUNT = 18;

/** Returns the parsed lines of `code`. Those below the first screen follow in a deferred render. */
export function useCodeLines(code) {
  const lines = useMemo(() => parseCode(code), [code]);
  const maxLineCount = useDeferredValue(Infinity, INITIAL_LINE_COUNT);
  return lines.slice(0, maxLineCount);
}
