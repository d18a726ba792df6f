/** Each thunk resolves once its change is in the vault, and otherwise rejects and changes nothing. */
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { v4 as createUuid } from 'uuid';

import { eraseDiaryDrafts } from './diaryDrafts';
import { editEntryRow, ERASED_ENTRY_FIELDS } from './entries/entryRows';
import { selectDiaryEntries, selectUnsentEntries } from './entries/selectors';
import { editRow, pickChangedFields, requireLiveRow, saveChanges } from './localChanges';
import { eraseReflections } from './serverRecords';
import { getRow, listRows } from './tables/table';

const EDITABLE_FIELDS = ['name', 'role', 'archived'];

const createRelationshipSelector = (predicate) =>
  createSelector(
    [(state) => state.vault.relationships],
    (table) =>
      listRows(table)
        .filter(predicate)
        .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt)),
    { memoize: lruMemoize },
  );

/** Relationships that are not deleted, archived ones included, oldest first. */
export const selectRelationships = createRelationshipSelector((row) => !row.deleted);

export const selectUnsentRelationships = createRelationshipSelector((row) => row.isUnsent);

/** Returns undefined for a missing or deleted relationship. */
export function selectRelationshipById(state, id) {
  const relationship = getRow(state.vault.relationships, id);
  return relationship?.deleted ? undefined : relationship;
}

/** Entries that were refused because the server lacked their relationship are queued again. */
function requeueEntries(state, relationshipId) {
  return selectUnsentEntries(state)
    .filter((entry) => entry.relationshipId === relationshipId)
    .filter((entry) => entry.rejection?.code === 'relationship_not_found')
    .map((entry) => ({ ...entry, rejection: null }));
}

/** Creates a relationship, or edits the given fields of the one with `id`. Resolves to its id. */
export function saveRelationship({ id, ...fields }) {
  return async (dispatch) => {
    const rowId = id ?? createUuid();
    await dispatch(
      saveChanges((state) => {
        const now = new Date().toISOString();
        const row = id
          ? requireLiveRow(selectRelationshipById(state, id), id)
          : { id: rowId, archived: false, deleted: false, createdAt: now, updatedAt: now };
        const changedFields = pickChangedFields(row, fields, EDITABLE_FIELDS);
        if (Object.keys(changedFields).length === 0) return {};
        return {
          relationships: [editRow(row, changedFields)],
          entries: requeueEntries(state, rowId),
        };
      }),
    );
    return rowId;
  };
}

/**
 * The server deletes the diary's entries itself. Only an unsent entry needs its own tombstone
 * pushed, because the server may still hold it in the diary that it was moved from.
 */
function eraseDiaryEntry(entry) {
  return entry.isUnsent
    ? editEntryRow(entry, ERASED_ENTRY_FIELDS)
    : { ...entry, ...ERASED_ENTRY_FIELDS };
}

export function deleteRelationship(id) {
  return saveChanges((state) => {
    const relationship = selectRelationshipById(state, id);
    if (!relationship) return {};
    const entries = selectDiaryEntries(state, id);
    return {
      relationships: [editRow(relationship, { name: '', deleted: true })],
      entries: entries.map(eraseDiaryEntry),
      drafts: eraseDiaryDrafts(state, [id]),
      ...eraseReflections(state, id, new Set(entries.map((entry) => entry.id))),
    };
  });
}
