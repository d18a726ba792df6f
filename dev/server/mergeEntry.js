/** The server's conflict rules for an entry. */
import { NO_CLASSIFICATION } from '../../mobile/src/store/entries/entryRows';

const getTime = (row) => Date.parse(row.updatedAt);

function mergeLabels(stored, pushed, hasPushedWon) {
  const { dimension, lifeArea, kind, classStatus } = pushed;
  const labels = { dimension, lifeArea, kind, classStatus };
  const isStoredUserSet = stored.classStatus === 'userSet';
  if (classStatus === 'userSet') return hasPushedWon || !isStoredUserSet ? labels : {};
  if (isStoredUserSet || !hasPushedWon || pushed.text === stored.text) return {};
  return classStatus === 'done' && !stored.text
    ? labels
    : { ...NO_CLASSIFICATION, classStatus: 'pending' };
}

function mergeConflictTexts(stored, { conflictTexts = [], baseConflictTexts = [] }) {
  const isUnseen = (text) => !baseConflictTexts.includes(text);
  return [...stored.conflictTexts, ...conflictTexts].filter(isUnseen);
}

/** Returns `{row, hasPushedWon}`. `isSameWriter` means that one sign-in wrote both versions. */
export default function mergeEntry(storedRow, pushed, isSameWriter) {
  const stored = storedRow ?? { ...NO_CLASSIFICATION, text: '', conflictTexts: [], deleted: false };
  const isLater = getTime(pushed) > getTime(stored);
  const isConflict =
    Boolean(storedRow) && pushed.baseUpdatedAt !== stored.updatedAt && !(isSameWriter && isLater);
  const hasPushedWon = !isConflict || isLater;
  const { id, relationshipId, text, occurredAt, feeling, updatedAt } = pushed;
  const row = {
    ...stored,
    ...(hasPushedWon && { id, relationshipId, text, occurredAt, feeling, updatedAt }),
    ...mergeLabels(stored, pushed, hasPushedWon),
  };
  const texts = [...mergeConflictTexts(stored, pushed), ...(isConflict ? [stored.text, text] : [])];
  row.conflictTexts = [...new Set(texts)].filter((conflictText) => conflictText !== row.text);
  // Two texts must not share an `updatedAt`, or an edit of one would pass for an edit of the other.
  if (isConflict && updatedAt === stored.updatedAt && text !== stored.text) {
    row.updatedAt = new Date(getTime(stored) + 1).toISOString();
  }
  return { row, hasPushedWon };
}
