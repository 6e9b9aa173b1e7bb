import { useLocalSearchParams } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { NotFoundScreen, Screen, ScreenHeader } from '../../../shared/components';
import { SPACING } from '../../../shared/styles';
import { Flashcard } from '../components/Flashcard';
import { findCard } from '../services/cardCatalog';

/** One card outside a session. Opening it does not count as seeing it. */
export function CardScreen() {
  const { cardId } = useLocalSearchParams();
  const { bottom } = useSafeAreaInsets();
  const card = findCard(cardId);
  if (!card) return <NotFoundScreen />;

  return (
    <Screen>
      <ScreenHeader eyebrow="Flashcard" />
      <View style={[styles.content, { paddingBottom: bottom + SPACING.md }]}>
        <Flashcard key={card.id} card={card} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, justifyContent: 'center' },
});
