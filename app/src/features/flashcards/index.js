export { CardChatScreen } from './screens/CardChatScreen';
export { CardScreen } from './screens/CardScreen';
export { RefreshFeedScreen } from './screens/RefreshFeedScreen';
export { RefreshSetupScreen } from './screens/RefreshSetupScreen';
export { TopicScreen } from './screens/TopicScreen';
export { loadCardReviews, resetCardReviews, useDueTrickyCount } from './stores/cardReviewStore';
