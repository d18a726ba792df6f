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
    ...[...history.deletedIds].filter((id) => rows.has(id)).map((id) => `Deleted ${id} returned.`),
    ...[...rows.values()].filter((row) => row.isUnsent).map(({ id }) => `Row ${id} is unsent.`),
  ];
}
