/** The counting rules. Every `entries` argument is in the order of `selectDiaryEntries`. */
export { getWindowRange, listMonthRanges, WINDOW_DAYS } from './dateRanges';
export { filterEntries } from './filterEntries';
export {
  countDaysByRating,
  countRatings,
  listRecentRatings,
  rateFeeling,
  RATINGS,
} from './ratings';
export {
  MIN_ENTRY_COUNT,
  MIN_PATTERN_COUNT,
  summarizeRange,
  summarizeWindow,
} from './summarizeWindow';
