/** Pulls page by page, and stores each page's rows together with its cursor. */
import { getPull } from '../../api/sync';
import { mergeRecords } from '../serverRecords';
import { getRow, isSameRow, listRows } from '../tables/table';
import { START_CURSOR, TABLE_NAMES } from '../vaultState';
import { updateSyncStatus } from './slice';

/**
 * An unsent change waits for the server to merge it, after which the row is pulled again. Only a
 * deletion replaces it.
 */
function mergeRow(storedRow, pulledRow) {
  if (storedRow?.isUnsent && !pulledRow.deleted) return storedRow;
  const row = { ...pulledRow, isUnsent: false, rejection: null };
  const isStillUnclassified =
    row.classStatus === 'pending' && storedRow?.failureCount > 0 && storedRow.text === row.text;
  if (!isStillUnclassified) return row;
  return { ...row, classStatus: storedRow.classStatus, failureCount: storedRow.failureCount };
}

function mergeRows(table, pulledRows) {
  return pulledRows.flatMap((pulledRow) => {
    const storedRow = getRow(table, pulledRow.id);
    const row = mergeRow(storedRow, pulledRow);
    return isSameRow(storedRow, row) ? [] : [row];
  });
}

function mergePage(state, page, userAtRequest) {
  return {
    relationships: mergeRows(state.vault.relationships, page.relationships),
    entries: mergeRows(state.vault.entries, page.entries),
    ...mergeRecords(state, page),
    // A user that arrived from another request meanwhile may be newer than this page's.
    user: state.vault.user === userAtRequest ? page.user : {},
    checkpoint: {
      cursor: page.cursor,
      epoch: page.epoch,
      ...(!page.hasMore && { lastSyncedAt: new Date().toISOString() }),
    },
  };
}

/**
 * A new epoch means that the server was restored from a backup. It may lack any row, and no earlier
 * link works, including those that it has no record of.
 */
function requeueAllRows({ vault }, epoch) {
  const requeueRow = (row) => ({ ...row, isUnsent: true, rejection: null });
  const requeueEntry = (entry) => ({
    ...requeueRow(entry),
    baseUpdatedAt: entry.isUnsent ? entry.baseUpdatedAt : entry.updatedAt,
    baseConflictTexts: entry.baseConflictTexts ?? [],
  });
  return {
    relationships: listRows(vault.relationships).map(requeueRow),
    entries: listRows(vault.entries).map(requeueEntry),
    shares: listRows(vault.shares)
      .filter((share) => share.status === 'active')
      .map((share) => ({ ...share, status: 'revoked' })),
    checkpoint: { cursor: START_CURSOR, epoch },
  };
}

const countRows = (page) => TABLE_NAMES.reduce((count, name) => count + page[name].length, 0);

/** With `isNewEpoch`, nothing was pulled and every row is queued for another push. */
export default async function pullChanges({ store, api, vault }) {
  let pulledCount = 0;
  let page;
  do {
    const { checkpoint, user } = await vault.read((state) => state.vault);
    page = await getPull(api, checkpoint.cursor);
    if (checkpoint.epoch !== null && checkpoint.epoch !== page.epoch) {
      await vault.runTransaction((state) => requeueAllRows(state, page.epoch));
      return { isNewEpoch: true };
    }
    await vault.runTransaction((state) => mergePage(state, page, user));
    pulledCount += countRows(page);
    if (page.hasMore) {
      const pullProgress = pulledCount / (pulledCount + page.remainingCount);
      store.dispatch(updateSyncStatus({ pullProgress }));
    }
  } while (page.hasMore);
  return { isNewEpoch: false };
}
