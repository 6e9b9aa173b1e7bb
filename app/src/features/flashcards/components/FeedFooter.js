import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText, Chip, IconButton } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { GUTTER, SPACING } from '../../../shared/styles';

/** The buttons that page the deck of `sessionStore` without a swipe. */
export function FeedFooter({ sessionStore, onPrevious, onNext }) {
  const isFirstCard = useStore(sessionStore, (state) => state.currentIndex === 0);
  const isLastCard = useStore(
    sessionStore,
    (state) => state.currentIndex === state.deck.length - 1,
  );
  const isNarrow = useIsNarrowScreen();
  const { bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottom, SPACING.sm) }]}>
      <IconButton
        label="Previous"
        icon="chevron-back"
        tone="neutral"
        size={36}
        disabled={isFirstCard}
        onPress={onPrevious}
      />
      {!isNarrow && (
        <AppText variant="caption">
          {isLastCard ? 'Swipe up to finish' : 'Swipe up for the next card'}
        </AppText>
      )}
      <Chip
        label={isLastCard ? 'Finish' : 'Next'}
        icon={isLastCard ? 'checkmark' : undefined}
        onPress={onNext}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: SPACING.md,
    paddingRight: GUTTER,
  },
});
