export { AskAiButton } from './components/AskAiButton';
export { HintButton } from './components/HintButton';
export { CardChat } from './screens/CardChat';
export { ProblemChat } from './screens/ProblemChat';
export { hasDrafts } from './stores/draftStore';
export { loadHints } from './stores/hintStore';
export { resetTutor } from './stores/resetTutor';
