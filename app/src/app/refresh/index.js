export { RefreshSetupScreen as default } from '../../features/flashcards';
