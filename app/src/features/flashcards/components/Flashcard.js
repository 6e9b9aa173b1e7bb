import { memo } from 'react';
import { View } from 'react-native';

import { CardActions } from './CardActions';
import { CardTitle } from './CardTitle';
import { OverflowScrollView } from './OverflowScrollView';
import { CodeBlock, Markdown, Tag } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { createThemedStyles, GUTTER, RADIUS, SPACING } from '../../../shared/styles';
import { KIND_LABELS } from '../utils/labels';

const BORDER_WIDTH = 1;

/** The whole of `card` over its actions. It fills its parent, and scrolls if the text overflows. */
export const Flashcard = memo(function Flashcard({ card }) {
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  // Both the margin and the padding on each side.
  const inset = isNarrow ? SPACING.md : GUTTER;

  return (
    <View style={[styles.card, { marginHorizontal: inset }]}>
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
          variant={isNarrow ? 'heading' : 'title'}
          reservedWidth={4 * inset + 2 * BORDER_WIDTH}
        />
        <Markdown text={card.body} variant={isNarrow ? 'body' : 'cardBody'} />
        {card.code && <CodeBlock code={card.code} />}
      </OverflowScrollView>
      <CardActions cardId={card.id} style={{ paddingHorizontal: inset, paddingBottom: inset }} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    gap: 10,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: 10 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
}));
