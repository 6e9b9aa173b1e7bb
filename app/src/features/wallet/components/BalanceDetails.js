import { ScrollView, StyleSheet } from 'react-native';

import { AppText, IconCircle, ListCard, ListRow } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { useReservationStore, useWalletStore } from '../stores/walletStore';
import { DAILY_FREE_HINT_COUNT, MAX_HINT_BALANCE, spendHints, splitBalance } from '../utils/wallet';

/** Explains the allowance, and splits the available hints into free and earned. */
export function BalanceDetails() {
  const wallet = useWalletStore((state) => state.data);
  const reservedCount = useReservationStore((state) => state.reservedCount);
  const { freeHintCount, earnedHintCount } = splitBalance(spendHints(wallet, reservedCount));

  return (
    <ScrollView tabIndex={0} style={styles.scrollView} contentContainerStyle={styles.content}>
      <AppText>
        Each hint or question to the tutor uses one. You can hold up to {MAX_HINT_BALANCE}.
      </AppText>
      <ListCard>
        <ListRow
          leading={<IconCircle icon="sunny" tone="warning" size={40} />}
          title="Free today"
          subtitle={`Used first. Back to ${DAILY_FREE_HINT_COUNT} at midnight.`}
          trailing={<AppText variant="heading">{freeHintCount}</AppText>}
        />
        <ListRow
          leading={<IconCircle icon="gift" tone="success" size={40} />}
          title="Earned from ads"
          subtitle="Yours until you use them."
          trailing={<AppText variant="heading">{earnedHintCount}</AppText>}
        />
      </ListCard>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginTop: SPACING.sm, marginBottom: SPACING.lg },
  content: { gap: SPACING.md },
});
