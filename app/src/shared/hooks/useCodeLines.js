import { useDeferredValue, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsNarrowScreen } from './useIsNarrowScreen';
import { getCodeMetrics } from '../utils/codeMetrics';
import { parseCode } from '../utils/parseCode';

// About what a phone shows when a screen opens.
const INITIAL_LINE_COUNT = 12;

/**
 * Returns the parsed `lines` of `code` and the `indentWidth` for `CodeLine`. The lines below the
 * first screen follow in a deferred render.
 */
export function useCodeLines(code) {
  const { width, fontScale } = useWindowDimensions();
  const isNarrowScreen = useIsNarrowScreen();
  const { columnCount, indentWidth } = getCodeMetrics({ width, fontScale, isNarrowScreen });
  const lines = useMemo(() => parseCode(code, columnCount), [code, columnCount]);
  const maxLineCount = useDeferredValue(Infinity, INITIAL_LINE_COUNT);

  return { lines: lines.slice(0, maxLineCount), indentWidth };
}
