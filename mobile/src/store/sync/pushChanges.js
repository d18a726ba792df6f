/** Sends the unsent rows in batches, and records the server's answer to each. */
import { postPush } from '../../api/sync';
import { isOrphaned, selectUnsentEntries } from '../entries/selectors';
import { selectUnsentRelationships } from '../relationships';
import { getRow } from '../tables/table';

const MAX_BATCH_ROW_COUNT = 500;
/** Keeps a batch of long entries small enough to upload within the request timeout. */
const MAX_BATCH_TEXT_LENGTH = 200_000;
/** Statuses with which the server refuses a whole request because of its content. */
const REFUSAL_STATUSES = [413, 422];

const isEntry = (row) => 'relationshipId' in row;

function toPushedRelationship({ id, name, role, archived, deleted, createdAt, updatedAt }) {
  return { id, name, role, archived, deleted, createdAt, updatedAt };
}

function toPushedEntry(entry) {
  const { id, relationshipId, text, occurredAt, feeling, dimension, lifeArea, kind } = entry;
  return {
    id,
    relationshipId,
    text,
    occurredAt,
    feeling,
    dimension,
    lifeArea,
    kind,
    // 'failed' describes this phone's attempts, so other devices may still classify the entry.
    classStatus: entry.classStatus === 'failed' ? 'pending' : entry.classStatus,
    deleted: entry.deleted,
    updatedAt: entry.updatedAt,
    baseUpdatedAt: entry.baseUpdatedAt ?? null,
    ...(entry.baseConflictTexts && {
      conflictTexts: entry.conflictTexts,
      baseConflictTexts: entry.baseConflictTexts,
    }),
  };
}

/** A diary is created before its entries, and deleted only after those that were moved out of it. */
function listUnsentRows(state) {
  const relationships = selectUnsentRelationships(state);
  return [
    ...relationships.filter((row) => !row.deleted),
    ...selectUnsentEntries(state),
    ...relationships.filter((row) => row.deleted),
  ];
}

/**
 * Whether a pull must precede the push. Rows that are accepted before any epoch is stored would not
 * be resent after a restore. And a restored server would delete, with a diary, the entries that
 * were moved out of it after the backup.
 */
export function needsCurrentEpoch(state) {
  if (state.vault.checkpoint.epoch === null) return listUnsentRows(state).length > 0;
  return selectUnsentRelationships(state).some((row) => row.deleted);
}

function selectNextBatch(state) {
  const batch = [];
  let textLength = 0;
  for (const row of listUnsentRows(state)) {
    if (batch.length === MAX_BATCH_ROW_COUNT || textLength > MAX_BATCH_TEXT_LENGTH) break;
    if (row.rejection || (isEntry(row) && isOrphaned(row, state.vault.relationships))) continue;
    batch.push(row);
    textLength += row.text?.length ?? 0;
  }
  return batch;
}

function acknowledgeRow(row, pushedRow, rejection) {
  if (row.updatedAt !== pushedRow.updatedAt) {
    // The row was edited during the request, so that edit now builds on the pushed version.
    return rejection || !isEntry(row) ? row : { ...row, baseUpdatedAt: pushedRow.updatedAt };
  }
  // A refused tombstone leaves nothing to show or to correct.
  if (rejection && !row.deleted) {
    return { ...row, rejection: { code: rejection.code, detail: rejection.detail } };
  }
  const { baseUpdatedAt, baseConflictTexts, ...sentRow } = row;
  return { ...sentRow, isUnsent: false };
}

function storeAcknowledgements(vault, rows, rejections) {
  const rejectionsById = new Map(rejections.map((rejection) => [rejection.id, rejection]));
  return vault.runTransaction((state) => {
    const changes = { relationships: [], entries: [] };
    for (const pushedRow of rows) {
      const name = isEntry(pushedRow) ? 'entries' : 'relationships';
      const row = getRow(state.vault[name], pushedRow.id);
      changes[name].push(acknowledgeRow(row, pushedRow, rejectionsById.get(row.id)));
    }
    return changes;
  });
}

/** A refused batch is halved until the refused row is alone, so that the other rows get through. */
async function pushBatch(context, rows) {
  let rejections;
  try {
    const response = await postPush(context.api, {
      relationships: rows.filter((row) => !isEntry(row)).map(toPushedRelationship),
      entries: rows.filter(isEntry).map(toPushedEntry),
    });
    rejections = response.rejected;
  } catch (error) {
    if (!REFUSAL_STATUSES.includes(error.status)) throw error;
    if (rows.length > 1) {
      const middle = Math.ceil(rows.length / 2);
      for (const half of [rows.slice(0, middle), rows.slice(middle)]) {
        // Reading throws once the vault is closed, so no row goes out under another account.
        await pushBatch(context, await context.vault.read(() => half));
      }
      return;
    }
    rejections = [{ id: rows[0].id, code: error.code, detail: error.detail }];
  }
  await storeAcknowledgements(context.vault, rows, rejections);
}

export default async function pushChanges(context) {
  let batch = await context.vault.read(selectNextBatch);
  while (batch.length > 0) {
    await pushBatch(context, batch);
    batch = await context.vault.read(selectNextBatch);
  }
}
