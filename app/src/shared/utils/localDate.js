import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

// A local date is the string "yyyy-MM-dd" in the device's time zone. Such strings compare in order.

/** Returns the local date on which the instant `date` falls. */
export function getLocalDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function getToday() {
  return getLocalDate(new Date());
}

/** Returns the local date `dayCount` calendar days after `localDate`. */
export function addLocalDays(localDate, dayCount) {
  return getLocalDate(addDays(parseISO(localDate), dayCount));
}
