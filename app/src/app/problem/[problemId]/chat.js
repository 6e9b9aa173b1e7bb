export { ProblemChatScreen as default } from '../../../features/problems';
