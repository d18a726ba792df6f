/**
 * Classifies pending entries. Each entry follows the retry schedule on its own, so one that keeps
 * failing delays no other, and becomes 'failed' at its fifth failure.
 */
import { postClassify } from '../../api/entries';
import {
  selectEntryById,
  selectUnclassifiedEntries,
  selectUnsentEntries,
} from '../entries/selectors';
import createRetryingTask, { getRetryDelay } from './createRetryingTask';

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

export default function createClassificationQueue({ api, vault }, engine) {
  const { canRun, isFailure, onClassified } = engine;
  const retryTimersById = new Map();
  const isDue = (entry) => !entry.failureCount || !retryTimersById.has(entry.id);

  function scheduleRetry({ id, failureCount }) {
    clearTimeout(retryTimersById.get(id));
    const retryEntry = () => {
      retryTimersById.delete(id);
      task.request();
    };
    retryTimersById.set(id, setTimeout(retryEntry, getRetryDelay(failureCount)));
  }

  async function recordFailure(selectEntries) {
    let entries;
    await vault.runTransaction((state) => {
      entries = selectEntries(state)
        .flatMap((entry) => selectIfStillPending(state, entry) ?? [])
        .filter(isDue)
        .map(addFailure);
      return { entries };
    });
    if (canRun()) entries.filter((entry) => entry.classStatus === 'pending').forEach(scheduleRetry);
  }

  async function classifyEntry(entry) {
    const classification = await postClassify(api, entry.id);
    await vault.runTransaction((state) => {
      const storedEntry = selectIfStillPending(state, entry);
      if (!storedEntry) return {};
      const { failureCount, ...fields } = storedEntry;
      return { entries: [{ ...fields, ...classification, classStatus: 'done' }] };
    });
  }

  /** The last changed entry goes first, so that a new entry never waits behind a backlog. */
  async function classifyDueEntries() {
    let hasClassified = false;
    while (canRun()) {
      const entry = await vault.read((state) => selectUnclassifiedEntries(state).find(isDue));
      if (!entry) break;
      try {
        await classifyEntry(entry);
        hasClassified = true;
      } catch (error) {
        if (!isFailure(error)) throw error;
        // Without a response, or over the rate limit, the other entries would fail alike.
        const affectsAll = error.status === null || error.status === 429;
        await recordFailure(affectsAll ? selectUnclassifiedEntries : () => [entry]);
      }
    }
    if (hasClassified) onClassified();
  }

  const task = createRetryingTask(classifyDueEntries, canRun);

  return {
    request: task.request,

    /** A failed sync keeps every pending entry from being classified. */
    recordSyncFailure: () =>
      recordFailure((state) => [
        ...selectUnsentEntries(state),
        ...selectUnclassifiedEntries(state),
      ]),

    /** Makes every pending entry due at the next `request`. */
    cancelRetries() {
      retryTimersById.forEach((timer) => clearTimeout(timer));
      retryTimersById.clear();
      task.cancelRetry();
    },
  };
}
