import { getCalendars } from 'expo-localization';
import { useCallback, useState } from 'react';

import { useForegroundEffect } from '../../../shared/hooks/useForegroundEffect';

function readIs24HourClock() {
  return getCalendars()[0].uses24hourClock ?? true;
}

/** Returns whether the device uses a 24-hour clock, read again on each return to the foreground. */
export function useIs24HourClock() {
  const [is24Hour, setIs24Hour] = useState(readIs24HourClock);
  useForegroundEffect(useCallback(() => setIs24Hour(readIs24HourClock()), []));
  return is24Hour;
}
