import { PermissionCallout } from './PermissionCallout';
import { ReminderTimeRow } from './ReminderTimeRow';
import { ReminderToggleRow } from './ReminderToggleRow';
import { SettingsSection } from './SettingsSection';
import { useIsPermissionDenied } from '../stores/reminderStore';

export function ReminderSection() {
  const isPermissionDenied = useIsPermissionDenied();

  return (
    <SettingsSection title="Reminder" footer={isPermissionDenied && <PermissionCallout />}>
      <ReminderToggleRow />
      <ReminderTimeRow />
    </SettingsSection>
  );
}
