/** Each thunk resolves once its change is in the vault, and otherwise rejects and changes nothing. */
import { v4 as createUuid } from 'uuid';

import { formatOccurredAt } from '../../utils/localDate';
import { pickChangedFields, requireLiveRow, saveChanges } from '../localChanges';
import { eraseQuotes } from '../serverRecords';
import { createEntryRow, editEntryRow, ERASED_ENTRY_FIELDS, LABEL_FIELDS } from './entryRows';
import { selectEntryById } from './selectors';

const EDITABLE_FIELDS = ['text', 'occurredAt', 'feeling', 'relationshipId'];

/** Saves the row that `update(entry)` returns. */
function updateEntry(id, update) {
  return saveChanges((state) => {
    const entry = requireLiveRow(selectEntryById(state, id), id);
    const nextEntry = update(entry);
    return nextEntry === entry ? {} : { entries: [nextEntry] };
  });
}

/** Resolves to the new entry's id. `occurredAt` comes from `formatOccurredAt`, and defaults to now. */
export function createEntry({ relationshipId, text, occurredAt, feeling }) {
  return async (dispatch) => {
    const entry = createEntryRow({
      id: createUuid(),
      relationshipId,
      text,
      occurredAt: occurredAt ?? formatOccurredAt(new Date()),
      feeling: feeling ?? null,
    });
    const changes = { entries: [entry], preferences: { lastRelationshipId: relationshipId } };
    await dispatch(saveChanges(() => changes));
    return entry.id;
  };
}

export function editEntry(id, fields) {
  return updateEntry(id, (entry) => {
    const changedFields = pickChangedFields(entry, fields, EDITABLE_FIELDS);
    return Object.keys(changedFields).length > 0 ? editEntryRow(entry, changedFields) : entry;
  });
}

export function correctLabels(id, labels) {
  return updateEntry(id, (entry) =>
    editEntryRow(entry, {
      ...pickChangedFields(entry, labels, LABEL_FIELDS),
      classStatus: 'userSet',
    }),
  );
}

/** Keeps `text` and discards the entry's other versions. */
export function resolveConflict(id, text) {
  return updateEntry(id, (entry) =>
    editEntryRow(entry, {
      text,
      conflictTexts: [],
      // The server removes only these, so a version that this phone has not pulled is kept.
      baseConflictTexts: [...(entry.baseConflictTexts ?? []), ...entry.conflictTexts],
    }),
  );
}

export function retryClassification(id) {
  return updateEntry(id, (entry) =>
    entry.classStatus === 'failed' ? { ...entry, classStatus: 'pending', failureCount: 0 } : entry,
  );
}

export function deleteEntry(id) {
  return saveChanges((state) => {
    const entry = selectEntryById(state, id);
    if (!entry) return {};
    return {
      entries: [editEntryRow(entry, ERASED_ENTRY_FIELDS)],
      messages: eraseQuotes(state, new Set([id])),
    };
  });
}
