import { memo } from 'react';
import { Text, View } from 'react-native';

import { createThemedStyles, SPACING, TYPOGRAPHY } from '../styles';

const HANGING_INDENT_COLUMNS = 3;

/**
 * One `line` of `parseCode`, indented by `indentWidth` per column. It wraps between segments with a
 * hanging indent. `BlankComponent` renders each blank from its `blankId`.
 */
export const CodeLine = memo(function CodeLine({
  line,
  indentWidth,
  BlankComponent = BlankMarker,
  ...viewProps
}) {
  const styles = useStyles();
  const hangingIndent = HANGING_INDENT_COLUMNS * indentWidth;
  const paddingLeft = SPACING.md + line.indent * indentWidth + hangingIndent;
  // A screen reader stops once on a line of plain code, and not on each of its segments.
  const isAccessibilityGroup =
    line.segments.length > 0 && !line.segments.some(({ blankId }) => blankId);

  return (
    <View accessible={isAccessibilityGroup} style={[styles.line, { paddingLeft }]} {...viewProps}>
      {line.segments.map(({ blankId, spans }, index) => {
        const outdentStyle = index === 0 && { marginLeft: -hangingIndent };
        if (!blankId) return <CodeSpans key={index} spans={spans} style={outdentStyle} />;

        return (
          <View key={index} style={[styles.blankSegment, outdentStyle]}>
            <BlankComponent blankId={blankId} />
            <CodeSpans spans={spans} style={styles.blankSuffix} />
          </View>
        );
      })}
    </View>
  );
});

// A tutor's reply can quote the template, where no interactive blank exists.
function BlankMarker({ blankId }) {
  return <CodeSpans spans={[{ text: `{{${blankId}}}`, kind: 'comment' }]} />;
}

function CodeSpans({ spans, style }) {
  const styles = useStyles();

  return (
    <Text style={[styles.plain, style]}>
      {spans.map(({ text, kind }, index) =>
        kind === 'plain' ? (
          text
        ) : (
          <Text key={index} style={styles[kind]}>
            {text}
          </Text>
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    minHeight: TYPOGRAPHY.code.lineHeight,
    paddingRight: SPACING.sm,
  },
  blankSegment: { flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
  blankSuffix: { flexShrink: 0 },
  plain: { ...TYPOGRAPHY.code, flexShrink: 1, minWidth: 0, color: colors.codeText },
  keyword: { color: colors.codeKeyword },
  type: { color: colors.codeType },
  number: { color: colors.codeNumber },
  call: { color: colors.codeCall },
  string: { color: colors.codeString },
  comment: { color: colors.codeComment },
}));
