import { memo, useEffect } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';

import { CardList } from './CardList';
import { EmptyState } from '../../../shared/components';
import { formatCount } from '../../../shared/utils/formatCount';
import { searchCards } from '../services/cardCatalog';

/** The cards that contain all of `terms`. */
export const SearchResults = memo(function SearchResults({ terms }) {
  const cards = searchCards(terms);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${formatCount(cards.length, 'card')} found`);
  }, [cards.length]);

  if (cards.length > 0) return <CardList cards={cards} terms={terms} />;

  // At the top of the screen, where the keyboard does not cover it.
  return (
    <ScrollView>
      <EmptyState
        icon="search"
        title="No cards match"
        message="Check the spelling, or try fewer words."
      />
    </ScrollView>
  );
});
