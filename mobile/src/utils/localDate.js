/**
 * An entry's day is the local date in its `occurredAt`, which keeps the UTC offset at which it was
 * written. Arithmetic on local dates runs in UTC, where every day has 24 hours.
 */
import { format } from 'date-fns/format';

const DAY_MS = 86_400_000;

/** Formats `date` as ISO 8601 with the device's UTC offset at that instant. */
export function formatOccurredAt(date) {
  return format(date, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** Returns the 'YYYY-MM-DD' part of `occurredAt`. */
export function getLocalDate(occurredAt) {
  return occurredAt.slice(0, 10);
}

export function getToday() {
  return getLocalDate(formatOccurredAt(new Date()));
}

export function shiftDate(localDate, dayCount) {
  return getLocalDate(new Date(Date.parse(localDate) + dayCount * DAY_MS).toISOString());
}

/** Returns the day count from `from` to `to`, negative when `to` is earlier. */
export function countDaysBetween(from, to) {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
