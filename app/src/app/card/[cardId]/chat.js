export { CardChatScreen as default } from '../../../features/flashcards';
