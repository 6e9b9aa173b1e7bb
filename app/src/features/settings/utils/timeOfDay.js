import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfYear } from 'date-fns/startOfYear';

// A `time` is the string "HH:mm" in the device's time zone.

function setTimeOfDay(date, time) {
  const [hours, minutes] = time.split(':').map(Number);
  return new Date(date.getFullYear(), date.getMonth(), date.getDate(), hours, minutes);
}

/** Returns the local time of `date` as "HH:mm". */
export function getTimeOfDay(date) {
  return lightFormat(date, 'HH:mm');
}

/** Returns a Date at `time` on January 1, a day on which no DST transition skips an hour. */
export function parseTimeOfDay(time) {
  return setTimeOfDay(startOfYear(new Date()), time);
}

/** Returns `time` for display: "21:05" if `is24Hour`, otherwise "9:05 PM". */
export function formatTimeOfDay(time, { is24Hour }) {
  return is24Hour ? time : lightFormat(parseTimeOfDay(time), 'h:mm a');
}

/** Returns the first instant after `now` at which the local time is `time`. */
export function getNextOccurrence(time, now) {
  const occurrenceToday = setTimeOfDay(now, time);
  return occurrenceToday > now ? occurrenceToday : setTimeOfDay(addDays(now, 1), time);
}
