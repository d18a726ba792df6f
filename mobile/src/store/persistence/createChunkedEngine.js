/**
 * A redux-persist storage engine that stores each table chunk and each document as its own value,
 * and writes only those whose identity changed.
 */
import { createTable } from '../tables/table';
import { createVaultState, DOCUMENT_NAMES, TABLE_NAMES } from '../vaultState';
import { CORRUPT_VALUE } from './createEncryptedStorage';
import createSerialQueue from './createSerialQueue';

/** Marks a value whose stored content is corrupt or, after a failed write, unknown. */
const UNKNOWN = Symbol('unknown');

const getChunkName = (tableName, index) => `${tableName}.${index}`;

function readChunks(values, tableName) {
  const chunks = [];
  for (const [name, value] of values) {
    const [prefix, index] = name.split('.');
    if (prefix === tableName) chunks[index] = value === CORRUPT_VALUE ? UNKNOWN : value;
  }
  return Array.from(chunks, (chunk) => chunk ?? UNKNOWN);
}

export default function createChunkedEngine(storage) {
  const enqueue = createSerialQueue();
  const storedChunks = {};
  const storedDocuments = {};
  let latestState = null;
  let resetCheckpoint = null;

  async function getItem() {
    const values = await storage.readAll();
    const state = createVaultState();
    let isDamaged = [...values.values()].includes(CORRUPT_VALUE);
    for (const name of TABLE_NAMES) {
      storedChunks[name] = readChunks(values, name);
      isDamaged ||= storedChunks[name].includes(UNKNOWN);
      state[name] = createTable(
        storedChunks[name].map((chunk) => (chunk === UNKNOWN ? [] : chunk)),
      );
    }
    // Without its cursor the phone pulls everything again. The cursor must go before a damaged
    // chunk is overwritten, because the next load could no longer detect the damage.
    if (isDamaged && values.has('checkpoint')) {
      const checkpoint = values.get('checkpoint');
      const epoch = checkpoint === CORRUPT_VALUE ? null : checkpoint.epoch;
      resetCheckpoint = { ...state.checkpoint, epoch };
      values.set('checkpoint', resetCheckpoint);
    }
    for (const name of DOCUMENT_NAMES) {
      const value = values.get(name);
      if (value !== undefined && value !== CORRUPT_VALUE) state[name] = value;
      storedDocuments[name] = value === CORRUPT_VALUE ? UNKNOWN : state[name];
    }
    return state;
  }

  async function writeTable(name, chunks) {
    const stored = storedChunks[name];
    for (let index = 0; index < chunks.length; index += 1) {
      if (stored[index] === chunks[index]) continue;
      stored[index] = UNKNOWN;
      await storage.write(getChunkName(name, index), chunks[index]);
      stored[index] = chunks[index];
    }
    while (stored.length > chunks.length) {
      stored[stored.length - 1] = UNKNOWN;
      await storage.remove(getChunkName(name, stored.length - 1));
      stored.pop();
    }
  }

  async function writeDocument(name, value) {
    storedDocuments[name] = UNKNOWN;
    await storage.write(name, value);
    storedDocuments[name] = value;
  }

  async function writeChanges() {
    const state = latestState;
    if (!state) return;
    if (resetCheckpoint) {
      await writeDocument('checkpoint', resetCheckpoint);
      resetCheckpoint = null;
    }
    for (const name of TABLE_NAMES) await writeTable(name, state[name].chunks);
    for (const name of DOCUMENT_NAMES) {
      if (storedDocuments[name] !== state[name]) await writeDocument(name, state[name]);
    }
  }

  /** Resolves once the latest state is stored, and rejects if it could not be. */
  const flush = () => enqueue(writeChanges);

  /** redux-persist hides write errors, so they are left for `flush` to retry and report. */
  function setItem(_key, state) {
    // redux-persist mutates and reuses `state`.
    latestState = { ...state };
    return flush().catch(() => {});
  }

  return { getItem, setItem, flush };
}
