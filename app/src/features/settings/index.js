export { PlatformTimePicker } from './components/PlatformTimePicker';
export { useReminderSync } from './hooks/useReminderSync';
export { SettingsScreen } from './screens/SettingsScreen';
