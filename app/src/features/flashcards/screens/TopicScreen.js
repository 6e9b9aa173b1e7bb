import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen, Screen, ScreenHeader } from '../../../shared/components';
import { CardList } from '../components/CardList';
import { getTopicCards } from '../services/cardCatalog';

export function TopicScreen() {
  const { topic } = useLocalSearchParams();
  const cards = getTopicCards(topic);
  if (cards.length === 0) return <NotFoundScreen />;

  return (
    <Screen>
      <ScreenHeader eyebrow="Topic" title={topic} />
      <CardList cards={cards} />
    </Screen>
  );
}
