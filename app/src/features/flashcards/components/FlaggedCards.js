import { router } from 'expo-router';

import { Section } from './Section';
import { IconCircle, ListCard, ListRow } from '../../../shared/components';
import { useIsNarrowScreen } from '../../../shared/hooks/useIsNarrowScreen';
import { getCardRoute } from '../utils/routes';

/** The summary's list of flagged `cards`, or how to flag a card when there are none. */
export function FlaggedCards({ cards }) {
  // On a narrow screen, a long identifier in a title needs the width of the icon.
  const isNarrow = useIsNarrowScreen();

  if (cards.length === 0) {
    return (
      <ListCard>
        <ListRow
          leading={<IconCircle icon="flag-outline" />}
          title="Nothing flagged"
          subtitle="Tap Tricky on a card, and it comes back first next time."
        />
      </ListCard>
    );
  }

  return (
    <Section title="Coming back next time">
      <ListCard>
        {cards.map((card) => (
          <ListRow
            key={card.id}
            leading={!isNarrow && <IconCircle icon="flag" tone="warning" />}
            title={card.title}
            subtitle={card.topic}
            onPress={() => router.navigate(getCardRoute(card.id))}
          />
        ))}
      </ListCard>
    </Section>
  );
}
