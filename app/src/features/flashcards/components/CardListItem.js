import { router } from 'expo-router';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CardTitle } from './CardTitle';
import { HighlightedText } from './HighlightedText';
import { Card, Icon, Touchable } from '../../../shared/components';
import { GUTTER, SPACING } from '../../../shared/styles';
import { useIsCardTricky } from '../stores/cardReviewStore';
import { KIND_LABELS } from '../utils/labels';
import { getCardRoute } from '../utils/routes';
import { getExcerpt } from '../utils/search';

const ICON_SIZE = 18;
const TITLE_RESERVED_WIDTH = 2 * (GUTTER + SPACING.lg) + SPACING.sm + ICON_SIZE;

/** A preview of `card` that opens it. A search result highlights `terms` and names its topic. */
export const CardListItem = memo(function CardListItem({ card, terms = [] }) {
  const isTricky = useIsCardTricky(card.id);
  const kindLabel = KIND_LABELS[card.kind];

  function openCard() {
    Keyboard.dismiss();
    router.navigate(getCardRoute(card.id));
  }

  return (
    <Touchable
      aria-label={`${card.title}, ${card.topic}${isTricky ? ', tricky' : ''}`}
      onPress={openCard}
      style={styles.item}
    >
      <Card style={styles.card}>
        <View style={styles.text}>
          <HighlightedText
            text={terms.length > 0 ? `${card.topic} · ${kindLabel}` : kindLabel}
            terms={terms}
            variant="eyebrow"
          />
          <CardTitle
            title={card.title}
            terms={terms}
            variant="label"
            reservedWidth={TITLE_RESERVED_WIDTH}
          />
          <HighlightedText
            text={getExcerpt(card, terms)}
            terms={terms}
            variant="caption"
            numberOfLines={2}
          />
        </View>
        <Icon
          name={isTricky ? 'flag' : 'chevron-forward'}
          size={ICON_SIZE}
          color={isTricky ? 'warning' : 'textMuted'}
        />
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  item: { marginBottom: SPACING.md },
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1, gap: 2 },
});
