import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { getLocalDate } from '../../utils/localDate';
import createRowIndex from '../tables/createRowIndex';
import { getRow } from '../tables/table';

const selectEntryTable = (state) => state.vault.entries;

/**
 * Orders by local date, then by instant. The instants of one local date span less than three days
 * over all UTC offsets, so the date's term always outweighs the instant's.
 */
const getDiarySortKey = ({ occurredAt }) =>
  3 * Date.parse(getLocalDate(occurredAt)) + Date.parse(occurredAt);

const getUpdateTime = (entry) => Date.parse(entry.updatedAt);

const getDiary = createRowIndex({
  getGroupKey: (entry) => (entry.deleted ? null : entry.relationshipId),
  getSortKey: getDiarySortKey,
});

const getQueue = createRowIndex({
  getGroupKey(entry) {
    if (entry.isUnsent) return 'unsent';
    return entry.classStatus === 'pending' && !entry.deleted ? 'unclassified' : null;
  },
  getSortKey: getUpdateTime,
});

/** Returns undefined for a missing or deleted entry. */
export function selectEntryById(state, id) {
  const entry = getRow(selectEntryTable(state), id);
  return entry?.deleted ? undefined : entry;
}

/** The live entries of one diary, newest first. */
export const selectDiaryEntries = (state, relationshipId) =>
  getDiary(selectEntryTable(state), relationshipId);

/** Entries and tombstones that the server has not accepted yet, last changed first. */
export const selectUnsentEntries = (state) => getQueue(selectEntryTable(state), 'unsent');

/** Pending entries that the server holds, last changed first. */
export const selectUnclassifiedEntries = (state) =>
  getQueue(selectEntryTable(state), 'unclassified');

export function isOrphaned(entry, relationshipTable) {
  return !entry.deleted && getRow(relationshipTable, entry.relationshipId)?.deleted !== false;
}

/** Unsent entries of a diary that was deleted on another device. */
export const selectOrphanedEntries = createSelector(
  [selectUnsentEntries, (state) => state.vault.relationships],
  (entries, relationshipTable) => entries.filter((entry) => isOrphaned(entry, relationshipTable)),
  { memoize: lruMemoize, memoizeOptions: { resultEqualityCheck: shallowEqual } },
);
