import { TABLE_NAMES } from '../../../mobile/src/store/vaultState';
import { deleteDiary, deleteEntry } from '../deletion';
import HttpError from '../HttpError';
import mergeEntry from '../mergeEntry';

const MAX_PUSH_ROW_COUNT = 500;

function validateTexts(rows, tableName, field, maxLength) {
  const index = rows.findIndex(({ deleted, [field]: text }) => {
    const isStorable = text.isWellFormed() && !text.includes('\0');
    return !deleted && (!isStorable || !text.trim() || [...text].length > maxLength);
  });
  if (index === -1) return;
  throw new HttpError(422, 'invalid_request', `${tableName}.${index}.${field} is not valid.`);
}

function pushRelationship({ database, account }, pushed) {
  const stored = database.getRow(account, 'relationships', pushed.id);
  const hasPushedWon =
    !stored || (!stored.deleted && (pushed.deleted || pushed.updatedAt > stored.updatedAt));
  // A losing row is stored again, so that its sender pulls the winner.
  database.putRow(account, 'relationships', hasPushedWon ? pushed : stored);
}

/** Returns a rejection code, or null. */
function pushEntry(context, pushed) {
  const { database, account, signInId } = context;
  const { row: stored, writerId } = account.tables.entries.get(pushed.id) ?? {};
  const { id, updatedAt, text, relationshipId } = pushed;
  const version = JSON.stringify([id, updatedAt, text, relationshipId, pushed.deleted]);
  if (stored && (stored.deleted || account.appliedVersions.has(version))) {
    database.putRow(account, 'entries', stored);
    return null;
  }
  const relationship = database.getRow(account, 'relationships', relationshipId);
  if (!relationship && !(stored && pushed.deleted)) return 'relationship_not_found';
  if (relationship?.deleted && !pushed.deleted) return 'relationship_deleted';

  const { row, hasPushedWon } = mergeEntry(stored, pushed, writerId === signInId);
  account.appliedVersions.add(version);
  if (pushed.deleted) deleteEntry(context, row);
  else database.putRow(account, 'entries', row, hasPushedWon ? signInId : writerId);
  return null;
}

function pushChanges(context) {
  const { relationships = [], entries = [] } = context.body;
  if (relationships.length + entries.length > MAX_PUSH_ROW_COUNT) {
    throw new HttpError(422, 'invalid_request', 'A push holds at most 500 rows.');
  }
  validateTexts(relationships, 'relationships', 'name', 40);
  validateTexts(entries, 'entries', 'text', 2000);
  for (const relationship of relationships) pushRelationship(context, relationship);
  const rejected = entries.flatMap((entry) => {
    const code = pushEntry(context, entry);
    return code ? [{ id: entry.id, code, detail: code }] : [];
  });
  for (const { id, deleted } of relationships) if (deleted) deleteDiary(context, id);
  return { rejected };
}

/** Unlike the real server, a first pull gives the oldest change first. */
function pullChanges({ query, account, database, server }) {
  const [epoch, sequence] = query.since.split('.');
  const since = epoch === database.epoch ? Number(sequence) : 0;
  const changes = TABLE_NAMES.flatMap((tableName) =>
    [...account.tables[tableName].values()].map((change) => ({ ...change, tableName })),
  )
    .filter((change) => change.sequence > since)
    .sort((first, second) => first.sequence - second.sequence);
  const page = changes.slice(0, server.pullPageSize);
  const rowsByTable = Object.fromEntries(TABLE_NAMES.map((tableName) => [tableName, []]));
  for (const { tableName, row } of page) rowsByTable[tableName].push(row);
  return {
    cursor: `${database.epoch}.${page.at(-1)?.sequence ?? since}`,
    epoch: database.epoch,
    hasMore: changes.length > page.length,
    remainingCount: changes.length - page.length,
    user: account.user,
    ...rowsByTable,
  };
}

export default [
  { method: 'POST', path: '/sync/push', handle: pushChanges },
  { method: 'GET', path: '/sync/pull', handle: pullChanges },
];
