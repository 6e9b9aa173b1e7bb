export { StreakBadge } from './components/StreakBadge';
export { loadStreak, recordPracticeDay, resetStreak } from './stores/streakStore';
