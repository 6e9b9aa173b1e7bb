export { TopicScreen as default } from '../../../features/flashcards';
