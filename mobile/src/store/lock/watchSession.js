import { selectSessionStatus, selectSignOutReason, selectUser } from '../session/slice';
import { removeLockRecord } from './lockRecord';
import { resetLock } from './slice';
import { loadLock, mirrorLock } from './thunks';

/**
 * Loads the lock of each account that opens. A lock outlives a 401 and a sign-out, and is removed
 * only with its account. Returns a function that unsubscribes.
 */
export default function watchSession(store, { services, enqueueLockWrite }) {
  let status = selectSessionStatus(store.getState());
  let userId = null;
  let lastSyncedAt = null;

  function handleStatusChange(previousStatus, state) {
    if (previousStatus === 'signedIn') store.dispatch(resetLock());
    if (status === 'signedIn') {
      userId = selectUser(state).id;
      store.dispatch(loadLock({ isPasswordVerified: previousStatus === 'signedOut' }));
    }
    if (status === 'signedOut' && selectSignOutReason(state) === 'accountDeleted') {
      const deletedUserId = userId;
      // A record that cannot be removed is never read again, because user ids are not reused.
      enqueueLockWrite(() => removeLockRecord(services, deletedUserId)).catch(() => {});
    }
  }

  return store.subscribe(() => {
    const state = store.getState();
    const previous = { status, lastSyncedAt };
    status = selectSessionStatus(state);
    lastSyncedAt = state.vault.checkpoint.lastSyncedAt;
    if (status !== previous.status) handleStatusChange(previous.status, state);
    else if (lastSyncedAt !== previous.lastSyncedAt) store.dispatch(mirrorLock());
  });
}
