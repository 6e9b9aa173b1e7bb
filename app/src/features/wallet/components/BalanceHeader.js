import { View } from 'react-native';

import { AppText, Icon } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';
import { formatCount } from '../../../shared/utils/formatCount';
import { useAvailableHintCount } from '../stores/walletStore';

/** A sheet's `eyebrow` and `title` beside the balance, which is no button: sheets do not stack. */
export function BalanceHeader({ eyebrow, title }) {
  const styles = useStyles();
  const hintCount = useAvailableHintCount();

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText variant="eyebrow">{eyebrow}</AppText>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${formatCount(hintCount, 'hint')} left`}
        style={styles.balance}
      >
        <Icon name="bulb" size={16} color="warning" />
        <AppText variant="captionStrong" color="warning">
          {hintCount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
  balance: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.warningContainer,
  },
}));
