import { beginChallenge, selectChallenge, selectIsLockEnabled, selectLockStatus } from './slice';

/**
 * Asks her to unlock again, and resolves to whether she did: to true at once with the lock off, and
 * to false if she cancels or the app locks meanwhile.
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
