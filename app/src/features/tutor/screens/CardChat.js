import { ChatScreen } from './ChatScreen';
import { buildCardField } from '../utils/requestFields';

const STARTER_QUESTIONS = [
  'Can you show me an example?',
  'When would I use this?',
  'What might an interviewer ask?',
];

/** The chat about the flashcard `card`. */
export function CardChat({ card }) {
  return (
    <ChatScreen
      key={card.id}
      title={card.title}
      context={{ contextType: 'card', contextId: card.id }}
      contextFields={{ card: buildCardField(card) }}
      starterQuestions={STARTER_QUESTIONS}
    />
  );
}
