import { memo } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CardActions } from './CardActions';
import { CardTitle } from './CardTitle';
import { OverflowScrollView } from './OverflowScrollView';
import { CodeBlock, Markdown, Tag } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import {
  CONTENT_COLUMN,
  createThemedStyles,
  GUTTER,
  RADIUS,
  SPACING,
} from '../../../shared/styles';
import { KIND_LABELS } from '../utils/labels';

const BORDER_WIDTH = 1;
const MIN_REGULAR_HEIGHT = 700;

// Keeps the actions near the text on a tablet.
const MAX_WIDE_CARD_HEIGHT = 580;

/** The whole of `card` over its actions. It fills its parent, and scrolls if the text overflows. */
export const Flashcard = memo(function Flashcard({ card }) {
  const styles = useStyles();
  const { width, height, fontScale } = useWindowDimensions();
  const isCompact = useIsNarrowScreen() || height < MIN_REGULAR_HEIGHT;
  // Both the margin and the padding on each side.
  const inset = isCompact ? SPACING.md : GUTTER;
  const maxHeight = width >= CONTENT_COLUMN.maxWidth ? MAX_WIDE_CARD_HEIGHT * fontScale : undefined;

  return (
    <View style={[styles.card, { maxHeight, marginHorizontal: inset }]}>
      <OverflowScrollView
        role="article"
        contentContainerStyle={[styles.content, { paddingHorizontal: inset, paddingTop: inset }]}
      >
        <View style={styles.tags}>
          <Tag label={card.topic} tone="success" />
          <Tag label={KIND_LABELS[card.kind]} />
        </View>
        <CardTitle
          role="heading"
          title={card.title}
          variant={isCompact ? 'heading' : 'title'}
          reservedWidth={4 * inset + 2 * BORDER_WIDTH}
        />
        <Markdown text={card.body} variant={isCompact ? 'body' : 'cardBody'} />
        {card.code && <CodeBlock code={card.code} />}
      </OverflowScrollView>
      <CardActions cardId={card.id} style={{ paddingHorizontal: inset, paddingBottom: inset }} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    gap: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, paddingBottom: SPACING.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
