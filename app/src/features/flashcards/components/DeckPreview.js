import { useShallow } from 'zustand/react/shallow';

import { AppText, IconCircle, ListCard, ListRow } from '../../../shared/components';
import { CARDS } from '../services/cardCatalog';
import { useCardReviewStore } from '../stores/cardReviewStore';
import { countCardGroups } from '../utils/deck';
import { describeDeck } from '../utils/describeDeck';

/** What the next deck of `sessionLength` cards will hold. */
export function DeckPreview({ sessionLength }) {
  const groupCounts = useCardReviewStore(useShallow((state) => countCardGroups(CARDS, state.data)));
  const rows = describeDeck(groupCounts, sessionLength);

  return (
    <ListCard role="group" aria-label="In this session">
      {rows.map(({ icon, tone, title, subtitle, count }) => (
        <ListRow
          key={icon}
          leading={<IconCircle icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          trailing={<AppText variant="label">{count}</AppText>}
        />
      ))}
    </ListCard>
  );
}
