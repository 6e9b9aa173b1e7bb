import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useSegments } from 'expo-router';
import { useCallback, useState } from 'react';

import { hasDrafts } from './features/tutor';
import { useForegroundEffect } from './shared/hooks/useForegroundEffect';

function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

/**
 * Reloads the app after a change of time zone, because Hermes keeps the one at launch. It waits
 * until a tab is showing and no chat has a draft, because a reload discards sessions and drafts.
 */
export function TimeZoneReloader() {
  const [launchTimeZone] = useState(getDeviceTimeZone);
  const isTabShowing = useSegments()[0] === '(tabs)';

  useForegroundEffect(
    useCallback(() => {
      if (isTabShowing && !hasDrafts() && getDeviceTimeZone() !== launchTimeZone) {
        reloadAppAsync('The time zone changed');
      }
    }, [isTabShowing, launchTimeZone]),
  );

  return null;
}
