import { memo } from 'react';
import { View } from 'react-native';

import { AutoScrollView, CodeLine, CodeSurface, useKeepInView } from '../../../shared/components';
import { useCodeLines } from '../../../shared/hooks/useCodeLines';
import { createThemedStyles, SPACING } from '../../../shared/styles';

/** `code` with `firstLine` to `lastLine` highlighted and kept in view, above a footer, `children`. */
export function CodePanel({ code, firstLine, lastLine, children }) {
  const styles = useStyles();
  const { lines, indentWidth } = useCodeLines(code);
  const middleLine = Math.floor((firstLine + lastLine) / 2);

  return (
    <CodeSurface style={styles.panel}>
      <AutoScrollView contentStyle={styles.lines}>
        {lines.map((line, index) => (
          <TraceLine
            key={index}
            line={line}
            indentWidth={indentWidth}
            isHighlighted={index + 1 >= firstLine && index + 1 <= lastLine}
            isScrollTarget={index + 1 === middleLine}
          />
        ))}
      </AutoScrollView>
      {children}
    </CodeSurface>
  );
}

const TraceLine = memo(function TraceLine({ line, indentWidth, isHighlighted, isScrollTarget }) {
  const styles = useStyles();
  const viewRef = useKeepInView(isScrollTarget);

  return (
    <View ref={viewRef} collapsable={false} style={isHighlighted && styles.highlightedLine}>
      <CodeLine
        role="group"
        aria-label={isHighlighted ? `Current line: ${getLineText(line)}` : undefined}
        line={line}
        indentWidth={indentWidth}
      />
      {isHighlighted && <View style={styles.highlightBar} />}
    </View>
  );
});

function getLineText({ segments }) {
  return segments.flatMap(({ spans }) => spans.map(({ text }) => text)).join('');
}

const useStyles = createThemedStyles((colors) => ({
  panel: { flexShrink: 1, paddingVertical: 0, overflow: 'hidden' },
  lines: { paddingVertical: SPACING.md },
  highlightedLine: { backgroundColor: colors.codeHighlight },
  highlightBar: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    backgroundColor: colors.primary,
  },
}));
