import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Button } from '../../../shared/components';
import { playTapHaptic } from '../../../shared/services/haptics';
import { SPACING } from '../../../shared/styles';
import { AskAiButton } from '../../tutor';
import { toggleCardTricky, useIsCardTricky } from '../stores/cardReviewStore';
import { getCardChatRoute } from '../utils/routes';

/** The Tricky toggle and the Ask AI button of the card `cardId`. */
export function CardActions({ cardId, style }) {
  const isTricky = useIsCardTricky(cardId);
  const { fontScale } = useWindowDimensions();

  function handleTrickyPress() {
    playTapHaptic();
    toggleCardTricky(cardId);
  }

  return (
    <View style={[styles.row, fontScale > 1 && styles.wrappingRow, style]}>
      <Button
        role="switch"
        aria-checked={isTricky}
        label="Tricky"
        icon={isTricky ? 'flag' : 'flag-outline'}
        variant={isTricky ? 'warning' : 'secondary'}
        onPress={handleTrickyPress}
        style={styles.trickyButton}
      />
      <AskAiButton
        contextType="card"
        contextId={cardId}
        label="Ask AI"
        onPress={() => router.navigate(getCardChatRoute(cardId))}
        style={styles.askButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  wrappingRow: { flexWrap: 'wrap' },
  trickyButton: { flexGrow: 1 },
  askButton: { flexGrow: 1, flexShrink: 1 },
});
