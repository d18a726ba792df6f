/** The signed-in account's resources that are not Redux state: credentials, vault and sync engine. */
import createSerialQueue from '../persistence/createSerialQueue';
import openVault from '../persistence/openVault';
import createSyncEngine from '../sync/createSyncEngine';
import { resetSyncStatus } from '../sync/slice';
import { receiveUser, selectUser } from './slice';

export default function createAccount({ store, services, api }) {
  const account = {
    credentials: null,
    vault: null,
    syncEngine: null,
    /** Runs one change of session at a time. */
    enqueue: createSerialQueue(),

    /** Loads the vault. The caller starts `syncEngine`. */
    async open(credentials) {
      const vault = await openVault(store, services, credentials.user.id);
      if (!selectUser(store.getState())) store.dispatch(receiveUser(credentials.user));
      const getToken = () => account.credentials.token;
      const syncEngine = createSyncEngine({ store, services, api, vault, getToken });
      Object.assign(account, { credentials, vault, syncEngine });
    },

    async close() {
      const { vault, syncEngine } = account;
      Object.assign(account, { credentials: null, vault: null, syncEngine: null });
      syncEngine?.stop();
      await vault?.close();
      store.dispatch(resetSyncStatus());
    },

    requireOpen() {
      if (!account.vault) throw new Error('No account is signed in.');
      return account;
    },
  };
  return account;
}
