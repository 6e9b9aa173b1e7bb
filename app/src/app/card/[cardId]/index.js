export { CardScreen as default } from '../../../features/flashcards';
