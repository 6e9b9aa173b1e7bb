export { RefreshFeedScreen as default } from '../../features/flashcards';
