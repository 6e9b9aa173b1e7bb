import { View } from 'react-native';

import { AppText, CodeLine, CodeSurface } from '../../../shared/components';
import { useCodeLines } from '../../../shared/hooks/useCodeLines';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';

const NUMBERS = [4, 9, 1, 6, 3];
const ACTIVE_LINE_INDEX = 1;
const SECONDS_PER_STEP = 3;

/** A loop that sums an array, and advances through it with `elapsedSeconds`. */
export function TraceIllustration({ elapsedSeconds }) {
  const styles = useStyles();
  const visitedNumbers = NUMBERS.slice(0, Math.floor(elapsedSeconds / SECONDS_PER_STEP) + 1);
  const activeIndex = visitedNumbers.length - 1;
  const sum = visitedNumbers.reduce((total, number) => total + number);
  const { lines, indentWidth } = useCodeLines(`for (int num : nums) {\n  sum += num; // ${sum}\n}`);

  return (
    <View style={styles.illustration}>
      <CodeSurface>
        {lines.map((line, index) => (
          <View key={index} style={index === ACTIVE_LINE_INDEX && styles.activeLine}>
            <CodeLine line={line} indentWidth={indentWidth} />
          </View>
        ))}
      </CodeSurface>
      <View style={styles.array}>
        {NUMBERS.map((number, index) => (
          <View key={number} style={[styles.cell, index === activeIndex && styles.activeCell]}>
            <AppText variant="heading" color={index === activeIndex ? 'onPrimary' : 'onOcean'}>
              {number}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { gap: SPACING.lg },
  activeLine: { backgroundColor: colors.codeHighlight },
  array: { flexDirection: 'row', gap: SPACING.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.token,
    backgroundColor: colors.onOceanTrack,
  },
  activeCell: { backgroundColor: colors.primary },
}));
