/** What a deletion takes with it. Shares are frozen, so none is touched. */
import { ERASED_ENTRY_FIELDS } from '../../mobile/src/store/entries/entryRows';
import { blankQuoteSegments } from '../../mobile/src/store/serverRecords';

const ERASED_MESSAGE_FIELDS = { deleted: true, text: '', segments: [], citedEntryIds: [] };

export function deleteEntry({ database, account }, entry) {
  database.putRow(account, 'entries', { ...entry, ...ERASED_ENTRY_FIELDS });
  for (const message of database.listLiveRows(account, 'messages')) {
    const erasedMessage = blankQuoteSegments(message, (entryId) => entryId === entry.id);
    if (erasedMessage !== message) database.putRow(account, 'messages', erasedMessage);
  }
}

export function deleteSession({ database, account }, session) {
  database.putRow(account, 'sessions', { ...session, deleted: true });
  for (const message of database.listLiveRows(account, 'messages')) {
    if (message.sessionId !== session.id) continue;
    database.putRow(account, 'messages', { ...message, ...ERASED_MESSAGE_FIELDS });
  }
}

export function deleteDiary(context, relationshipId) {
  const listRows = (tableName) =>
    context.database
      .listLiveRows(context.account, tableName)
      .filter((row) => row.relationshipId === relationshipId);
  for (const session of listRows('sessions')) deleteSession(context, session);
  for (const entry of listRows('entries')) deleteEntry(context, entry);
}
