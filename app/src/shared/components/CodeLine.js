import { memo } from 'react';
import { Text, View } from 'react-native';

import { CODE_CHARACTER_WIDTH, createThemedStyles, SPACING, TYPOGRAPHY } from '../styles';

const NARROW_COLUMN_WIDTH = CODE_CHARACTER_WIDTH * 0.6;
const HANGING_INDENT_COLUMNS = 3;

/**
 * One `line` of `parseCode`. It wraps between segments with a hanging indent; `isNarrow` tightens
 * the indentation. `BlankComponent` renders each blank from its `blankId`.
 */
export const CodeLine = memo(function CodeLine({ line, isNarrow, BlankComponent = BlankMarker }) {
  const styles = useStyles();
  const columnWidth = isNarrow ? NARROW_COLUMN_WIDTH : CODE_CHARACTER_WIDTH;
  const hangingIndent = HANGING_INDENT_COLUMNS * columnWidth;
  const paddingLeft = SPACING.md + line.indent * columnWidth + hangingIndent;

  return (
    <View style={[styles.line, { paddingLeft }]}>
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
  plain: { ...TYPOGRAPHY.code, flexShrink: 1, color: colors.codeText },
  keyword: { color: colors.codeKeyword },
  type: { color: colors.codeType },
  number: { color: colors.codeNumber },
  call: { color: colors.codeCall },
  string: { color: colors.codeString },
  comment: { color: colors.codeComment },
}));
