import { listRatedDays } from './ratings';

const MIN_RATED_DAYS = 3;
const MIN_DIFFERENCE = 0.5;
/** Means are binary fractions, so a difference of exactly 0.5 can compute as 0.4999999999999996. */
const TOLERANCE = 1e-9;

const averageDays = (days) => days.reduce((sum, day) => sum + day.meanFeeling, 0) / days.length;

/**
 * Compares the days from `midpointDate` on with those before it. Each day weighs the same, however
 * many entries it has. `direction` is 'improving', 'declining' or 'steady', each with both means;
 * 'insufficient' with too few rated days; or 'suppressed' for an improvement when `hasCrisis`.
 */
export function computeTrend(entries, { midpointDate, hasCrisis }) {
  const days = listRatedDays(entries);
  const earlierDays = days.filter((day) => day.date < midpointDate);
  const laterDays = days.filter((day) => day.date >= midpointDate);
  if (Math.min(earlierDays.length, laterDays.length) < MIN_RATED_DAYS) {
    return { direction: 'insufficient' };
  }
  const means = { earlierMean: averageDays(earlierDays), laterMean: averageDays(laterDays) };
  const difference = means.laterMean - means.earlierMean;
  if (Math.abs(difference) < MIN_DIFFERENCE - TOLERANCE) return { direction: 'steady', ...means };
  if (difference < 0) return { direction: 'declining', ...means };
  return hasCrisis ? { direction: 'suppressed' } : { direction: 'improving', ...means };
}
