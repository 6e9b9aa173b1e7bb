import { memo } from 'react';
import { View } from 'react-native';

import { AppText } from '../../../shared/components';
import { createThemedStyles, SPACING } from '../../../shared/styles';
import { splitInput } from '../utils/stepText';

/** The `input` with which the run began. */
export const TraceInput = memo(function TraceInput({ input }) {
  const styles = useStyles();

  return (
    <View style={styles.input}>
      <AppText variant="tag">Input</AppText>
      {splitInput(input).map((text, index) => (
        <AppText key={index} variant="codeSmall" color="textMuted" style={styles.text}>
          {text}
        </AppText>
      ))}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  input: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginTop: SPACING.xs,
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flexShrink: 1 },
}));
