import { View } from 'react-native';

import { AppText, Card, Tag } from '../../../shared/components';
import { createThemedStyles, RADIUS, SPACING } from '../../../shared/styles';

const SECONDS_PER_CARD = 6;

const CARDS = [
  { topic: 'Spring', title: '@Component vs @Bean', summary: 'Who builds the object?' },
  { topic: 'Java', title: '== vs equals()', summary: 'Same object, or same value?' },
  { topic: 'Java', title: 'volatile', summary: 'Visible, but is it atomic?' },
];

/** A stack of flagged flashcards whose top card changes with `elapsedSeconds`. */
export function FlashcardIllustration({ elapsedSeconds }) {
  const styles = useStyles();
  const cardIndex = Math.floor(elapsedSeconds / SECONDS_PER_CARD) % CARDS.length;
  const { topic, title, summary } = CARDS[cardIndex];

  return (
    <View style={styles.stack}>
      <View style={styles.lowerCard} />
      <Card style={styles.topCard}>
        <View style={styles.tags}>
          <Tag label={topic} tone="success" />
          <Tag label="Tricky" icon="flag" tone="warning" />
        </View>
        <AppText variant="button">{title}</AppText>
        <AppText variant="caption">{summary}</AppText>
      </Card>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  stack: { margin: SPACING.sm },
  lowerCard: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADIUS.card,
    backgroundColor: colors.onOceanTrack,
    transform: [{ rotate: '5deg' }],
  },
  topCard: { gap: SPACING.xs, transform: [{ rotate: '-2deg' }] },
  tags: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.lg },
}));
