import { AXES } from '../../utils/labels';
import { getLocalDate } from '../../utils/localDate';
import { sliceByRange } from './dateRanges';
import { listRatedDays } from './ratings';

export const isUnclassified = ({ classStatus }) =>
  classStatus === 'pending' || classStatus === 'failed';

function filterByDayRating(entries, dayRating) {
  const days = listRatedDays(entries).filter((day) => day.rating === dayRating);
  const dates = new Set(days.map((day) => day.date));
  return entries.filter((entry) => dates.has(getLocalDate(entry.occurredAt)));
}

/**
 * Returns the entries behind a count, newest first. `filter` is a range with any of `dimension`,
 * `lifeArea`, `kind`, `dayRating` and `isUnclassified`. It is plain data, so it can be a route param.
 */
export function filterEntries(entries, filter) {
  let matches = sliceByRange(entries, filter);
  if (filter.dayRating) matches = filterByDayRating(matches, filter.dayRating);
  if (filter.isUnclassified) matches = matches.filter(isUnclassified);
  for (const axis of AXES) {
    if (filter[axis]) matches = matches.filter((entry) => entry[axis] === filter[axis]);
  }
  return matches;
}
