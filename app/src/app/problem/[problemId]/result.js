export { ResultScreen as default } from '../../../features/problems';
