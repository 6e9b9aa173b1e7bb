import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';
import { useCallback, useState } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

function getDeviceTimeZone() {
  return getCalendars()[0].timeZone;
}

/** Reloads the app when it returns in another time zone, because Hermes keeps the one at launch. */
export function useTimeZoneReload() {
  const [launchTimeZone] = useState(getDeviceTimeZone);

  useForegroundEffect(
    useCallback(() => {
      if (getDeviceTimeZone() !== launchTimeZone) reloadAppAsync('The time zone changed');
    }, [launchTimeZone]),
  );
}
