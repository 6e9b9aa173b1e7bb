import { View } from 'react-native';

import { AppText, Icon, Touchable } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import {
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TOUCH_SIZE,
  RADIUS,
  SPACING,
} from '../../../shared/styles';
import { getLevelStatus, HINT_LEVELS } from '../utils/hintLevels';

const STATUS_DETAILS = {
  received: { icon: 'checkmark-circle', color: 'success', description: 'Free to reread' },
  available: { icon: 'bulb-outline', color: 'heading', description: 'Uses 1 hint' },
  locked: { icon: 'lock-closed-outline', color: 'textMuted', description: 'Unlocks in order' },
};

/** A button for each level, given the received `hints`: one row, or a grid on a narrow screen. */
export function HintLevelButtons({ hints, selectedLevel, onSelect }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();

  return (
    <View style={styles.levels}>
      {HINT_LEVELS.map(({ level, name }) => {
        const status = getLevelStatus(hints, level);
        const { icon, color, description } = STATUS_DETAILS[status];
        const isSelected = level === selectedLevel;

        return (
          <Touchable
            key={level}
            aria-label={name}
            accessibilityHint={description}
            accessibilityState={{ selected: isSelected }}
            disabled={status === 'locked'}
            onPress={() => onSelect(level)}
            style={[
              styles.button,
              isNarrowScreen ? styles.gridButton : styles.rowButton,
              styles[status],
              isSelected && styles.selected,
            ]}
          >
            <Icon name={icon} color={color} />
            <AppText variant="tag" color={color} style={styles.name}>
              {name}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  levels: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.token,
    borderWidth: 1,
  },
  rowButton: { flex: 1, gap: 2 },
  gridButton: { flexDirection: 'row', flexGrow: 1, flexBasis: '48%', gap: 6 },
  received: { borderColor: colors.successContainer, backgroundColor: colors.successContainer },
  available: { borderColor: colors.border },
  locked: { borderColor: colors.background, backgroundColor: colors.background },
  selected: { borderColor: colors.primaryBorder },
  name: { flexShrink: 1, fontFamily: FONT_FAMILIES.semiBold },
}));
