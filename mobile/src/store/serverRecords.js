/** Reflections, shares and responses. The server owns them, and the vault holds a copy. */
import { createSelector, lruMemoize } from '@reduxjs/toolkit';

import { eraseDiaryDrafts } from './diaryDrafts';
import { getRow, isSameRow, listRows } from './tables/table';
import { SERVER_TABLE_NAMES } from './vaultState';

export const toTombstone = ({ id }) => ({ id, deleted: true });

const listLiveRows = (table) => listRows(table).filter((row) => !row.deleted);

const createRecordSelector = (tableName) =>
  createSelector(
    [(state) => state.vault[tableName]],
    (table) => Object.fromEntries(listLiveRows(table).map((row) => [row.id, row])),
    { memoize: lruMemoize },
  );

export const selectSessionsById = createRecordSelector('sessions');
export const selectMessagesById = createRecordSelector('messages');
export const selectSharesById = createRecordSelector('shares');
export const selectResponsesById = createRecordSelector('responses');

/** Returns `message` itself if it quotes no entry for which `isErased(entryId)` holds. */
export function blankQuoteSegments(message, isErased) {
  const isErasedQuote = ({ type, text, entryId }) => type === 'quote' && text && isErased(entryId);
  if (!message.segments?.some(isErasedQuote)) return message;
  const segments = message.segments.map((segment) =>
    isErasedQuote(segment) ? { ...segment, text: '' } : segment,
  );
  return { ...message, segments, text: segments.map((segment) => segment.text).join('') };
}

/** Returns the messages that quote one of `entryIds`, with those quotes blank. */
export function eraseQuotes(state, entryIds) {
  return listLiveRows(state.vault.messages).flatMap((message) => {
    const erasedMessage = blankQuoteSegments(message, (entryId) => entryIds.has(entryId));
    return erasedMessage === message ? [] : [erasedMessage];
  });
}

/** Returns the changes that remove a diary's reflections, and its entries' quotes in any others. */
export function eraseReflections(state, relationshipId, entryIds) {
  const sessions = listLiveRows(state.vault.sessions).filter(
    (session) => session.relationshipId === relationshipId,
  );
  const sessionIds = new Set(sessions.map((session) => session.id));
  const messages = listLiveRows(state.vault.messages).filter((message) =>
    sessionIds.has(message.sessionId),
  );
  return {
    sessions: sessions.map(toTombstone),
    messages: [...eraseQuotes(state, entryIds), ...messages.map(toTombstone)],
  };
}

/** A deletion that is still unsent also applies to records that arrive after it. */
function mergeRecord(vault, storedRecord, receivedRecord) {
  const record = { ...storedRecord, ...receivedRecord };
  const isDeleted =
    record.deleted ||
    storedRecord?.deleted ||
    (record.startedAt && getRow(vault.relationships, record.relationshipId)?.deleted) ||
    getRow(vault.sessions, record.sessionId)?.deleted;
  if (isDeleted) return toTombstone(record);
  return blankQuoteSegments(record, (entryId) => {
    const entry = getRow(vault.entries, entryId);
    return entry?.deleted && entry.isUnsent;
  });
}

/**
 * Returns the changes that store `records`, leaving out the rows that are already current. A deleted
 * row in `records.relationships` erases its diary's drafts.
 */
export function mergeRecords(state, records) {
  const { vault } = state;
  const deletedIds = (records.relationships ?? []).filter((row) => row.deleted).map(({ id }) => id);
  const changes = { drafts: eraseDiaryDrafts(state, deletedIds) };
  for (const name of SERVER_TABLE_NAMES) {
    changes[name] = (records[name] ?? []).flatMap((receivedRecord) => {
      const storedRecord = getRow(vault[name], receivedRecord.id);
      const record = mergeRecord(vault, storedRecord, receivedRecord);
      return isSameRow(storedRecord, record) ? [] : [record];
    });
  }
  return changes;
}

/**
 * Stores arrays of `sessions`, `messages`, `shares` and `responses` from an API response, ahead of
 * the next pull. The given fields are merged into the stored row with the same id.
 */
export function receiveRecords(records) {
  return async (_dispatch, _getState, { account }) => {
    await account.requireOpen().vault.runTransaction((state) => mergeRecords(state, records));
  };
}
