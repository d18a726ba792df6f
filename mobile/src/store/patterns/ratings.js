/** Good, mixed and hard, for one feeling or for the mean feeling of a day. */
import { getLocalDate, shiftDate } from '../../utils/localDate';
import { getWindowRange, sliceByRange } from './dateRanges';

export const RATINGS = ['good', 'mixed', 'hard'];

const MIN_GOOD_FEELING = 4;
const MAX_HARD_FEELING = 2;

/** Returns null for a null `feeling`. */
export function rateFeeling(feeling) {
  if (!feeling) return null;
  if (feeling >= MIN_GOOD_FEELING) return 'good';
  return feeling <= MAX_HARD_FEELING ? 'hard' : 'mixed';
}

/** Returns `{ date, meanFeeling, rating }` for each day with a feeling, in the order of `entries`. */
export function listRatedDays(entries) {
  const totals = [];
  let total = null;
  for (const { occurredAt, feeling } of entries) {
    if (!feeling) continue;
    const date = getLocalDate(occurredAt);
    if (total?.date !== date) {
      total = { date, sum: 0, count: 0 };
      totals.push(total);
    }
    total.sum += feeling;
    total.count += 1;
  }
  return totals.map(({ date, sum, count }) => ({
    date,
    meanFeeling: sum / count,
    rating: rateFeeling(sum / count),
  }));
}

/** Returns `{ good, mixed, hard }`. Null `ratings` are not counted. */
export function countRatings(ratings) {
  const counts = { good: 0, mixed: 0, hard: 0 };
  for (const rating of ratings) {
    if (rating) counts[rating] += 1;
  }
  return counts;
}

export function countDaysByRating(entries) {
  return countRatings(listRatedDays(entries).map((day) => day.rating));
}

export function countEntriesByRating(entries) {
  return countRatings(entries.map((entry) => rateFeeling(entry.feeling)));
}

/** Returns the rating, or null, of each of the last `dayCount` days, oldest first. */
export function listRecentRatings(entries, today, dayCount) {
  const range = getWindowRange(today, dayCount);
  const days = listRatedDays(sliceByRange(entries, range));
  const ratingsByDate = new Map(days.map(({ date, rating }) => [date, rating]));
  return Array.from(
    { length: dayCount },
    (_, index) => ratingsByDate.get(shiftDate(range.fromDate, index)) ?? null,
  );
}
