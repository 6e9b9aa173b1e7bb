import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../../shared/components';
import { CardChat } from '../../tutor';
import { findCard } from '../services/cardCatalog';

export function CardChatScreen() {
  const { cardId } = useLocalSearchParams();
  const card = findCard(cardId);
  return card ? <CardChat card={card} /> : <NotFoundScreen />;
}
