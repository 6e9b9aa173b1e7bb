import { View } from 'react-native';

import { AppText, Touchable } from '../../../shared/components';
import { SESSION_LENGTHS } from '../../../shared/stores/settingsStore';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';

const MINUTES_PER_CARD = 0.6;

/** One tile for each session length, with `selectedLength` checked. */
export function SessionLengthPicker({ selectedLength, onChange }) {
  const styles = useStyles();

  return (
    <View role="radiogroup" aria-label="Session length" style={styles.row}>
      {SESSION_LENGTHS.map((length) => {
        const isSelected = length === selectedLength;
        const minuteCount = Math.round(length * MINUTES_PER_CARD);

        return (
          <Touchable
            key={length}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${length} cards, ${minuteCount} minutes`}
            onPress={() => onChange(length)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <AppText variant="title">{length}</AppText>
            <AppText variant="label">cards</AppText>
            <AppText variant="caption">{minuteCount} min</AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primaryBorder,
    backgroundColor: colors.successContainer,
    boxShadow: `0 0 0 1px ${colors.primaryBorder}`,
  },
}));
