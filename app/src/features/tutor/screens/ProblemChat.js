import { ChatScreen } from './ChatScreen';
import { useHints } from '../stores/hintStore';
import { getChatHintLevel } from '../utils/hintLevels';
import { buildProblemField } from '../utils/requestFields';

const STARTER_QUESTIONS = [
  'What is the key idea here?',
  'Which edge cases matter?',
  'What is the time complexity?',
];

/** The chat about `problem` with its `filled` tokens. Once `isSolved`, it may discuss answers. */
export function ProblemChat({ problem, filled, isSolved }) {
  const hints = useHints(problem.id);
  const hintLevel = getChatHintLevel({ hints, isSolved });

  return (
    <ChatScreen
      key={problem.id}
      title={problem.title}
      context={{ contextType: 'problem', contextId: problem.id }}
      contextFields={{ problem: buildProblemField(problem, filled), hintLevel }}
      starterQuestions={STARTER_QUESTIONS}
    />
  );
}
