/** The export file. docs/export-format.md describes every field, and must change with this. */
import { getToday } from '../../utils/localDate';
import pickFields from '../../utils/pickFields';
import { selectChallenge } from '../lock';
import { listRows } from '../tables/table';

const FORMAT = { format: 'tuckleaf-export', version: 1 };

const ACCOUNT_FIELDS = ['id', 'email', 'tier', 'timeZone', 'createdAt'];

/** Listing the fields keeps the vault's bookkeeping out of the file, and the format stable. */
const TABLES = {
  relationships: {
    timeField: 'createdAt',
    fields: ['id', 'name', 'role', 'archived', 'createdAt', 'updatedAt'],
  },
  entries: {
    timeField: 'occurredAt',
    fields: [
      'id',
      'relationshipId',
      'text',
      'occurredAt',
      'feeling',
      'dimension',
      'lifeArea',
      'kind',
      'classStatus',
      'isCrisis',
      'conflictTexts',
      'isUnsent',
      'updatedAt',
    ],
  },
  sessions: {
    timeField: 'startedAt',
    fields: ['id', 'relationshipId', 'seededShareId', 'startedAt'],
  },
  messages: {
    timeField: 'createdAt',
    fields: ['id', 'sessionId', 'role', 'text', 'citedEntryIds', 'createdAt'],
  },
  shares: {
    timeField: 'createdAt',
    fields: [
      'id',
      'relationshipId',
      'type',
      'url',
      'entryIds',
      'snapshot',
      'question',
      'includeName',
      'status',
      'expiresAt',
      'createdAt',
    ],
  },
  responses: {
    timeField: 'createdAt',
    fields: ['id', 'shareId', 'nickname', 'read', 'standsOut', 'wantYouToKnow', 'createdAt'],
  },
};

function exportTable(table, { timeField, fields }) {
  return listRows(table)
    .filter((row) => !row.deleted)
    .map((row) => ({ row, time: Date.parse(row[timeField]) }))
    .sort((first, second) => first.time - second.time)
    .map(({ row }) => pickFields(row, fields));
}

function buildExport({ vault }) {
  const tables = Object.entries(TABLES).map(([name, layout]) => [
    name,
    exportTable(vault[name], layout),
  ]);
  return {
    ...FORMAT,
    exportedAt: new Date().toISOString(),
    lastSyncedAt: vault.checkpoint.lastSyncedAt,
    account: pickFields(vault.user, ACCOUNT_FIELDS),
    ...Object.fromEntries(tables),
  };
}

/**
 * Hands everything in the vault to the share sheet, as one JSON file, without a request. Resolves
 * to false if the app has locked meanwhile, because the sheet would open above the lock screen.
 */
export function exportData() {
  return async (_dispatch, getState, { services, account }) => {
    const data = await account.requireOpen().vault.read(buildExport);
    if (selectChallenge(getState())) return false;
    await services.fileSharing.shareJson(
      `tuckleaf-${getToday()}.json`,
      JSON.stringify(data, null, 2),
    );
    return true;
  };
}
