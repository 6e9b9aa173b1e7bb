import { memo } from 'react';
import { ScrollView } from 'react-native';

import { CardList } from './CardList';
import { EmptyState } from '../../../shared/components';
import { searchCards } from '../services/cardCatalog';

/** The cards that contain all of `terms`. */
export const SearchResults = memo(function SearchResults({ terms }) {
  const cards = searchCards(terms);
  if (cards.length > 0) return <CardList cards={cards} terms={terms} />;

  // At the top of the screen, where the keyboard does not cover it.
  return (
    <ScrollView aria-live="polite">
      <EmptyState
        icon="search"
        title="No cards match"
        message="Check the spelling, or try fewer words."
      />
    </ScrollView>
  );
});
