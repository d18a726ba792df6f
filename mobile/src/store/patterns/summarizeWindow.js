import { isCrisisEntry } from '../../utils/crisis';
import { LABELS_BY_AXIS } from '../../utils/labels';
import { shiftDate } from '../../utils/localDate';
import { getWindowRange, listWeekRanges, sliceByRange } from './dateRanges';
import { isUnclassified } from './filterEntries';
import { countDaysByRating, countEntriesByRating } from './ratings';
import { computeTrend } from './trend';

/** A diary with fewer entries shows no patterns. */
export const MIN_ENTRY_COUNT = 3;
export const MIN_PATTERN_COUNT = 3;

/** Phrase matching is slower than all the counting, and the server has checked a `done` entry. */
function getCrisisFlag(entry) {
  return entry.classStatus === 'done' ? Boolean(entry.isCrisis) : isCrisisEntry(entry);
}

const compareByCount = (first, second) => second.entries.length - first.entries.length;

/** Returns `{ label, entries }` for each label of `axis` that occurs, most frequent first. */
function groupByLabel(entries, axis) {
  const groups = new Map(LABELS_BY_AXIS[axis].map((label) => [label, { label, entries: [] }]));
  for (const entry of entries) groups.get(entry[axis])?.entries.push(entry);
  return [...groups.values()].filter((group) => group.entries.length > 0).sort(compareByCount);
}

function listPatterns(dimensionGroups) {
  return dimensionGroups
    .flatMap(({ label: dimension, entries: dimensionEntries }) =>
      groupByLabel(dimensionEntries, 'kind')
        .filter(({ entries }) => entries.length >= MIN_PATTERN_COUNT)
        .map(({ label: kind, entries }) => ({
          dimension,
          kind,
          entries,
          ratingCounts: countEntriesByRating(entries),
        })),
    )
    .sort(compareByCount);
}

/** Returns `{ range, entryCount, dayCounts }` for a week, a month or a window. */
export function summarizeRange(entries, range) {
  const rangeEntries = sliceByRange(entries, range);
  return { range, entryCount: rangeEntries.length, dayCounts: countDaysByRating(rangeEntries) };
}

/** Computes all that Patterns shows for one window. `diaryEntries` is one diary, newest first. */
export function summarizeWindow(diaryEntries, today, windowDays) {
  const range = getWindowRange(today, windowDays);
  const entries = sliceByRange(diaryEntries, range);
  const hasCrisis = entries.some(getCrisisFlag);
  const trendOptions = { midpointDate: shiftDate(range.fromDate, windowDays / 2), hasCrisis };
  const dimensionGroups = groupByLabel(entries, 'dimension');
  return {
    ...summarizeRange(entries, range),
    windowDays,
    hasCrisis,
    unclassifiedCount: entries.filter(isUnclassified).length,
    weeks: listWeekRanges(range).map((week) => summarizeRange(entries, week)),
    groupsByAxis: {
      dimension: dimensionGroups,
      lifeArea: groupByLabel(entries, 'lifeArea'),
      kind: groupByLabel(entries, 'kind'),
    },
    patterns: listPatterns(dimensionGroups),
    trend: computeTrend(entries, trendOptions),
    dimensionTrends: dimensionGroups.map((group) => ({
      dimension: group.label,
      ...computeTrend(group.entries, trendOptions),
    })),
  };
}
