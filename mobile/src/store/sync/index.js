import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { selectUnsentEntries } from '../entries/selectors';
import { selectUnsentRelationships } from '../relationships';

/** `restoreProgress` is 0 to 1 during a first pull or a pull of several pages, and otherwise null. */
export const selectSyncStatus = createSelector(
  [
    (state) => state.sync,
    (state) => state.vault.checkpoint.lastSyncedAt,
    (state) => selectUnsentRelationships(state).length + selectUnsentEntries(state).length,
  ],
  ({ isOnline, isSyncing, hasFailed, pullProgress }, lastSyncedAt, unsentCount) => ({
    isOnline,
    isSyncing,
    hasFailed,
    lastSyncedAt,
    unsentCount,
    restoreProgress: pullProgress ?? (isSyncing && !lastSyncedAt ? 0 : null),
  }),
  { memoize: lruMemoize },
);

/**
 * Resolves once every unsent row is accepted or marked as rejected, and a pull is stored. Rejects
 * with an ApiError ('unreachable' when offline) or a storage error.
 */
export function syncNow() {
  return async (_dispatch, _getState, { account }) => account.requireOpen().syncEngine.syncNow();
}
