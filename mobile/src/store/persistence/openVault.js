/**
 * Connects one account's vault to the store. It uses redux-persist's persistoid directly, because
 * `persistReducer` overwrites the stored state after a slow or failed read.
 */
import { createPersistoid, getStoredState } from 'redux-persist';

import { applyVaultChanges, createVaultState, replaceVaultValues } from '../vaultState';
import createChunkedEngine from './createChunkedEngine';
import createEncryptedStorage from './createEncryptedStorage';
import createSerialQueue from './createSerialQueue';
import { getVaultPrefix, loadOrCreateVaultKey } from './vaultKeys';

/** Loads the vault of `userId` into `store`. If the load fails, it rejects and writes nothing. */
export default async function openVault(store, services, userId) {
  const cipherKey = await loadOrCreateVaultKey(services, userId);
  const engine = createChunkedEngine(
    createEncryptedStorage(services, getVaultPrefix(userId), cipherKey),
  );
  const config = { key: userId, storage: engine, serialize: false, deserialize: false };
  store.dispatch(replaceVaultValues(await getStoredState(config)));

  const persistoid = createPersistoid(config);
  const enqueue = createSerialQueue();
  let isOpen = true;
  let persistedState = store.getState().vault;
  const unsubscribe = store.subscribe(() => {
    const { vault } = store.getState();
    if (vault === persistedState) return;
    persistedState = vault;
    persistoid.update(vault);
  });

  function flush() {
    persistoid.flush();
    return engine.flush();
  }

  /** Calls `select(state)` between transactions, so that it sees only rows that are stored. */
  function read(select) {
    return enqueue(() => {
      if (!isOpen) throw new Error('The vault is closed.');
      return select(store.getState());
    });
  }

  /**
   * Applies the changes that `getChanges(state)` returns (see `applyVaultChanges`), and resolves
   * once they are stored. If they cannot be stored, it rolls them back and rejects.
   */
  function runTransaction(getChanges) {
    return read(async (state) => {
      const changes = getChanges(state);
      store.dispatch(applyVaultChanges(changes));
      try {
        await flush();
      } catch (error) {
        const previousValues = Object.keys(changes).map((name) => [name, state.vault[name]]);
        store.dispatch(replaceVaultValues(Object.fromEntries(previousValues)));
        await persistoid.flush();
        throw error;
      }
    });
  }

  /** Finishes the queued writes, then clears the vault's state from the store. */
  function close() {
    return enqueue(async () => {
      isOpen = false;
      unsubscribe();
      await flush().catch(() => {});
      store.dispatch(replaceVaultValues(createVaultState()));
    });
  }

  return { read, runTransaction, flush, close };
}
