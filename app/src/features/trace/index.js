export { TraceScreen } from './screens/TraceScreen';
