/** A range is `{ fromDate, toDate }`, both inclusive 'YYYY-MM-DD' local dates. */
import { getLocalDate, shiftDate } from '../../utils/localDate';

export const WINDOW_DAYS = [30, 60, 90];

const DAYS_PER_WEEK = 7;

/** Returns the range of `today` and the `windowDays - 1` days before it. */
export function getWindowRange(today, windowDays) {
  return { fromDate: shiftDate(today, 1 - windowDays), toDate: today };
}

/** Returns the index of the first of the newest-first `entries` whose date passes `predicate`. */
function findBoundaryIndex(entries, predicate) {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (predicate(getLocalDate(entries[middle].occurredAt))) high = middle;
    else low = middle + 1;
  }
  return low;
}

/** Cuts a range out of the newest-first `entries` by binary search, without reading the rest. */
export function sliceByRange(entries, { fromDate, toDate }) {
  return entries.slice(
    findBoundaryIndex(entries, (date) => date <= toDate),
    findBoundaryIndex(entries, (date) => date < fromDate),
  );
}

/** Splits a range into Monday-to-Sunday weeks, oldest first. The outer two may be partial. */
export function listWeekRanges({ fromDate, toDate }) {
  const weeks = [];
  let weekStart = fromDate;
  while (weekStart <= toDate) {
    const daysToSunday = (DAYS_PER_WEEK - new Date(weekStart).getUTCDay()) % DAYS_PER_WEEK;
    const sunday = shiftDate(weekStart, daysToSunday);
    weeks.push({ fromDate: weekStart, toDate: sunday < toDate ? sunday : toDate });
    weekStart = shiftDate(sunday, 1);
  }
  return weeks;
}

function getMonthRange(localDate) {
  const fromDate = `${localDate.slice(0, 7)}-01`;
  const nextMonth = shiftDate(fromDate, 31).slice(0, 7);
  return { fromDate, toDate: shiftDate(`${nextMonth}-01`, -1) };
}

/** Returns the range of each calendar month that has an entry, newest first. */
export function listMonthRanges(entries) {
  const months = [];
  let index = 0;
  while (index < entries.length) {
    const month = getMonthRange(getLocalDate(entries[index].occurredAt));
    months.push(month);
    index = findBoundaryIndex(entries, (date) => date < month.fromDate);
  }
  return months;
}
