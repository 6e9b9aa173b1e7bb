import { router } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { FlaggedCards } from './FlaggedCards';
import { Button, Dock, ResultHeader, StatRow } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';
import { pluralizeNoun } from '../../../shared/utils/formatCount';
import { CARDS } from '../services/cardCatalog';
import { useCardReviewStore } from '../stores/cardReviewStore';
import { summarizeSession } from '../utils/summarizeSession';

/** The cards seen and flagged in the ended session of `sessionStore`. */
export function SessionSummary({ sessionStore, onRestart }) {
  const { deck, seenCount, status } = useStore(sessionStore);
  const reviewById = useCardReviewStore((state) => state.data);
  const { flaggedCards, totalSeenCount } = summarizeSession({ deck, seenCount }, CARDS, reviewById);
  const title = status === 'completed' ? 'Session complete' : 'Session ended';

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        <ResultHeader
          icon="albums"
          title={title}
          subtitle={`You’ve now seen ${totalSeenCount} of ${CARDS.length} cards`}
        />
        <StatRow
          stats={[
            createCardStat(seenCount, 'seen'),
            createCardStat(flaggedCards.length, 'flagged'),
          ]}
          tileStyle={styles.statTile}
        />
        <FlaggedCards cards={flaggedCards} />
      </ScrollView>
      <Dock>
        <Button label={`Another ${deck.length} cards`} variant="secondary" onPress={onRestart} />
        <Button label="Done" onPress={() => router.dismissTo('/')} />
      </Dock>
    </>
  );
}

function createCardStat(cardCount, participle) {
  return { value: cardCount, label: `${pluralizeNoun(cardCount, 'card')} ${participle}` };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', gap: SPACING.lg, padding: GUTTER },
  statTile: { minWidth: '48%' },
});
