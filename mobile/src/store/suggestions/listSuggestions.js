/** Chooses what to offer after a save. Each finder returns a `{ type, ... }` suggestion or null. */
import { isCrisisEntry } from '../../utils/crisis';
import { getLocalDate } from '../../utils/localDate';
import { filterEntries, getWindowRange, MIN_ENTRY_COUNT, MIN_PATTERN_COUNT } from '../patterns';
import findSimilarEntry from './findSimilarEntry';

const MAX_SUGGESTION_COUNT = 3;
const RECURRENCE_WINDOW_DAYS = 30;
const MIN_RECURRENCE_COUNT = 2;
/** The circle is offered at every multiple of this entry count. */
const CIRCLE_ENTRY_INTERVAL = 10;
const RECENT_SHARE_DAYS = 30;

function findRecurrence({ entry, diaryEntries, today }, minCount) {
  const { dimension, kind } = entry;
  if (!dimension || !kind) return null;
  const filter = { ...getWindowRange(today, RECURRENCE_WINDOW_DAYS), dimension, kind };
  const matches = filterEntries(diaryEntries, filter);
  if (matches.length < minCount || !matches.includes(entry)) return null;
  return {
    type: 'recurrence',
    filter,
    windowDays: RECURRENCE_WINDOW_DAYS,
    count: matches.length,
    // A backdated entry is one of `count`, but not the last of them.
    isLatest: matches[0] === entry,
  };
}

function findPatternsReady({ diaryEntries }) {
  return diaryEntries.length === MIN_ENTRY_COUNT ? { type: 'patternsReady' } : null;
}

function findCircle({ relationship, diaryEntries, shares, today }) {
  if (diaryEntries.length % CIRCLE_ENTRY_INTERVAL !== 0) return null;
  const { fromDate } = getWindowRange(today, RECENT_SHARE_DAYS);
  const hasRecentShare = shares.some(
    ({ relationshipId, createdAt }) =>
      relationshipId === relationship.id && getLocalDate(createdAt) >= fromDate,
  );
  return hasRecentShare ? null : { type: 'circle' };
}

function findSimilar({ entry, diaryEntries, relationship }) {
  const similarEntry = findSimilarEntry(entry, diaryEntries, relationship.name);
  return similarEntry ? { type: 'similar', similarEntry } : null;
}

/** In order of priority. A second occurrence is not yet a pattern, so it ranks lower. */
const FINDERS = [
  (context) => findRecurrence(context, MIN_PATTERN_COUNT),
  findPatternsReady,
  findCircle,
  findSimilar,
  (context) => findRecurrence(context, MIN_RECURRENCE_COUNT),
];

/**
 * Returns one to three suggestions for `context` of `{ entry, relationship, diaryEntries, shares,
 * today, wasFeelingSkipped }`. Those that labels cannot change come last, because the sheet grows
 * upwards: they keep their position on the screen when the labels arrive.
 */
export default function listSuggestions(context) {
  const reflection = { type: 'reflection' };
  if (isCrisisEntry(context.entry)) return [reflection];

  const fixedSuggestions = context.wasFeelingSkipped
    ? [{ type: 'feeling' }, reflection]
    : [reflection];
  const suggestionsByType = new Map();
  for (const findSuggestion of FINDERS) {
    if (suggestionsByType.size + fixedSuggestions.length === MAX_SUGGESTION_COUNT) break;
    const suggestion = findSuggestion(context);
    if (suggestion) suggestionsByType.set(suggestion.type, suggestion);
  }
  return [...suggestionsByType.values(), ...fixedSuggestions];
}
