/** The guarantees that must hold once every device has synced. */
import { isDeepStrictEqual } from 'node:util';

import { getRow, listRows } from '../../mobile/src/store/tables/table';

function getLiveRows({ vault }) {
  const rows = [...listRows(vault.relationships), ...listRows(vault.entries)];
  return new Map(rows.filter((row) => !row.deleted).map((row) => [row.id, row]));
}

function findDisagreements([firstState, ...otherStates]) {
  const expectedRows = getLiveRows(firstState);
  return otherStates.map(getLiveRows).flatMap((rows) =>
    [...new Set([...expectedRows.keys(), ...rows.keys()])]
      .map((id) => [expectedRows.get(id), rows.get(id)])
      .filter((pair) => !isDeepStrictEqual(...pair))
      .map((pair) => `Devices disagree: ${JSON.stringify(pair)}`),
  );
}

function findLostTexts({ vault }, history) {
  const { possiblyDeletedIds, memberships } = history;
  const isDeletedByUser = (id) =>
    possiblyDeletedIds.has(id) ||
    memberships.some(([entryId, diaryId]) => entryId === id && possiblyDeletedIds.has(diaryId));
  const isAccountedFor = (text) => {
    const entry = getRow(vault.entries, history.entryIdsByText.get(text));
    if (entry?.deleted) return isDeletedByUser(entry.id);
    return entry && [entry.text, ...entry.conflictTexts].includes(text);
  };
  return [...history.savedTexts]
    .filter((text) => !history.discardedTexts.has(text) && !isAccountedFor(text))
    .map((text) => `Saved text was lost: ${text}`);
}

function findLostDiaries(rows, { savedDiaryIds, possiblyDeletedIds }) {
  return [...savedDiaryIds]
    .filter((id) => !rows.has(id) && !possiblyDeletedIds.has(id))
    .map((id) => `Saved diary ${id} was lost.`);
}

function findReturnedRows(rows, { deletedIds }) {
  return [...rows.values()]
    .filter((row) => deletedIds.has(row.id) || deletedIds.has(row.relationshipId))
    .map(({ id }) => `Deleted row ${id} returned.`);
}

function findUnerasedTexts({ vault }) {
  return [...listRows(vault.relationships), ...listRows(vault.entries)]
    .filter((row) => row.deleted && (row.name || row.text || row.conflictTexts?.length))
    .map(({ id }) => `Deleted row ${id} still holds text.`);
}

function findChangedLabels(rows, { corrections }) {
  const hasCorrectedKind = (entry) =>
    entry.classStatus === 'userSet' &&
    corrections.some(({ id, kind }) => id === entry.id && kind === entry.kind);
  return corrections
    .filter(({ id, isSaved }) => isSaved && rows.has(id) && !hasCorrectedKind(rows.get(id)))
    .map(({ id }) => `A corrected label changed: ${JSON.stringify(rows.get(id))}`);
}

/** Returns one message per broken guarantee, given each device's final state. */
export default function findViolations(states, history) {
  const rows = getLiveRows(states[0]);
  return [
    ...findDisagreements(states),
    ...findLostTexts(states[0], history),
    ...findChangedLabels(rows, history),
    ...findLostDiaries(rows, history),
    ...findReturnedRows(rows, history),
    ...states.flatMap(findUnerasedTexts),
    ...[...rows.values()].filter((row) => row.isUnsent).map(({ id }) => `Row ${id} is unsent.`),
  ];
}
