/** Classifies pending entries, and marks an entry 'failed' after too many failed attempts. */
import { postClassify } from '../../api/entries';
import {
  selectEntryById,
  selectUnclassifiedEntries,
  selectUnsentEntries,
} from '../entries/selectors';

const MAX_FAILURE_COUNT = 5;

/** Returns the stored version of `entry` if it is still pending with the same text. */
function selectIfStillPending(state, entry) {
  const storedEntry = selectEntryById(state, entry.id);
  const isPending = storedEntry?.classStatus === 'pending' && storedEntry.text === entry.text;
  return isPending ? storedEntry : undefined;
}

function addFailure(entry) {
  const failureCount = (entry.failureCount ?? 0) + 1;
  const classStatus = failureCount >= MAX_FAILURE_COUNT ? 'failed' : 'pending';
  return { ...entry, failureCount, classStatus };
}

/** Counts one failed attempt against each pending entry of `selectEntries(state)`. */
function recordFailure(vault, selectEntries) {
  return vault.runTransaction((state) => ({
    entries: selectEntries(state)
      .flatMap((entry) => selectIfStillPending(state, entry) ?? [])
      .map(addFailure),
  }));
}

/** A failed sync keeps every pending entry from being classified. */
export function recordSyncFailure(vault) {
  return recordFailure(vault, (state) => [
    ...selectUnsentEntries(state),
    ...selectUnclassifiedEntries(state),
  ]);
}

async function classifyEntry({ api, vault }, entry) {
  const { dimension, lifeArea, kind, isCrisis } = await postClassify(api, entry.id);
  await vault.runTransaction((state) => {
    const storedEntry = selectIfStillPending(state, entry);
    if (!storedEntry) return {};
    const { failureCount, ...fields } = storedEntry;
    return { entries: [{ ...fields, dimension, lifeArea, kind, isCrisis, classStatus: 'done' }] };
  });
}

/**
 * Takes the last changed entry first, so that a new entry never waits behind a backlog. An entry
 * that fails is skipped, and its error is thrown after the others had their turn.
 */
export default async function classifyEntries(context, { isFailure, onClassified }) {
  const failedIds = new Set();
  const selectNextEntry = (state) =>
    selectUnclassifiedEntries(state).find((entry) => !failedIds.has(entry.id));
  let lastError = null;
  let hasClassified = false;
  let entry = await context.vault.read(selectNextEntry);
  while (entry) {
    try {
      await classifyEntry(context, entry);
      hasClassified = true;
    } catch (error) {
      if (!isFailure(error)) throw error;
      const failedEntry = entry;
      await recordFailure(context.vault, () => [failedEntry]);
      // Without a response, or over the rate limit, the other entries would fail alike.
      if (error.status === null || error.status === 429) throw error;
      failedIds.add(entry.id);
      lastError = error;
    }
    entry = await context.vault.read(selectNextEntry);
  }
  if (lastError) throw lastError;
  if (hasClassified) onClassified();
}
