import { format, parseISO } from 'date-fns';

import { strings } from '../i18n';
import { countDaysBetween, formatOccurredAt, getLocalDate, getToday } from './localDate';

const MAX_DAYS_WITHOUT_YEAR = 180;

/** Formats a 'YYYY-MM-DD' date with a date-fns `pattern`, adding the year to a distant date. */
function formatWithYear(localDate, pattern, today) {
  const isNear = Math.abs(countDaysBetween(localDate, today)) <= MAX_DAYS_WITHOUT_YEAR;
  return format(parseISO(localDate), isNear ? pattern : `${pattern} yyyy`);
}

function nameRecentDay(localDate, today) {
  return [strings.common.today, strings.common.yesterday][countDaysBetween(localDate, today)];
}

/** "8 January" */
export function formatLongDate(localDate, today = getToday()) {
  return formatWithYear(localDate, 'd MMMM', today);
}

/** "8 January 2027" */
export function formatFullDate(localDate) {
  return format(parseISO(localDate), 'd MMMM yyyy');
}

/** "8 Jan" */
export function formatShortDate(localDate, today = getToday()) {
  return formatWithYear(localDate, 'd MMM', today);
}

/** "Today", "Yesterday" or "Friday 8 January" */
export function formatDayHeading(localDate, today = getToday()) {
  return nameRecentDay(localDate, today) ?? formatWithYear(localDate, 'EEEE d MMMM', today);
}

/** "Today", "Yesterday" or "8 Jan" */
export function formatRecentDate(localDate, today = getToday()) {
  return nameRecentDay(localDate, today) ?? formatShortDate(localDate, today);
}

/** "6:40 pm": the local time in `occurredAt`, whatever the current time zone. */
export function formatTime(occurredAt) {
  const hour = Number(occurredAt.slice(11, 13));
  return `${hour % 12 || 12}:${occurredAt.slice(14, 16)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "Yesterday, 6:40 pm" */
export function formatDateAndTime(occurredAt, today = getToday()) {
  return `${formatRecentDate(getLocalDate(occurredAt), today)}, ${formatTime(occurredAt)}`;
}

/** `formatDateAndTime` of a UTC `timestamp`, in the device's time zone. */
export function formatTimestamp(timestamp) {
  return formatDateAndTime(formatOccurredAt(new Date(timestamp)));
}
