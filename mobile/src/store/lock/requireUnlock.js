import { beginChallenge, selectChallenge, selectIsLockEnabled, selectLockStatus } from './slice';

/**
 * Starts a cancelable challenge, and resolves to whether it passed: to true at once with the lock
 * off, and to false if the user cancels or the app locks meanwhile.
 */
export default async function requireUnlock(store) {
  const state = store.getState();
  if (selectLockStatus(state) !== 'ready' || selectChallenge(state)) return false;
  if (!selectIsLockEnabled(state)) return true;
  const { id } = store.dispatch(beginChallenge({ isCancelable: true })).payload;
  return new Promise((resolve) => {
    const unsubscribe = store.subscribe(() => {
      const { challenge, passedChallengeId } = store.getState().lock;
      if (challenge?.id === id) return;
      unsubscribe();
      resolve(passedChallengeId === id);
    });
  });
}
