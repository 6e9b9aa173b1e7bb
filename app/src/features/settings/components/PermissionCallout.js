import { openSettings } from 'expo-linking';
import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { Callout } from './Callout';
import { Button } from '../../../shared/components';
import { showToast } from '../../../shared/services/toast';

const TITLE = 'Notifications are off';

async function openSystemSettings() {
  try {
    await openSettings();
  } catch {
    showToast('Couldn’t open system settings. Look for Refill in your phone’s Settings app.');
  }
}

/** Explains why the reminder toggle reverted, and links to the app's page in system settings. */
export function PermissionCallout() {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(TITLE);
  }, []);

  return (
    <Callout
      tone="warning"
      icon="notifications-off"
      title={TITLE}
      message="Allow notifications for Refill, then turn the reminder on again."
    >
      <Button label="Open system settings" variant="secondary" onPress={openSystemSettings} />
    </Callout>
  );
}
