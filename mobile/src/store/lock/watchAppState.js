import { beginChallenge, selectIsLockEnabled, updateLock } from './slice';

/** How long the app may stay behind a system prompt or share sheet without locking. */
export const SYSTEM_UI_TIMEOUT_MS = 60_000;

/** The wall clock can be set in the phone's settings, and the monotonic one stops during sleep. */
const readClocks = () => [Date.now(), performance.now()];

function hasTimedOut(startTimes) {
  return readClocks()
    .map((time, index) => time - startTimes[index])
    .some((elapsedMs) => elapsedMs < 0 || elapsedMs > SYSTEM_UI_TIMEOUT_MS);
}

/**
 * Locks on the way into the background, so that the lock screen is already drawn on return.
 *
 * iOS reports its own prompts as 'inactive', and reaches 'background' only from there, when the app
 * is really left. Android goes straight to 'background' for both, so there a prompt that the app
 * opened defers the decision until the return. Returns a function that unsubscribes.
 */
export default function watchAppState(store, { appState, systemUi }) {
  let previousState = appState.getCurrent();
  let deferredAt = null;

  function handleBackground() {
    if (!selectIsLockEnabled(store.getState())) return;
    if (previousState === 'active' && systemUi.isOpen()) deferredAt = readClocks();
    else store.dispatch(beginChallenge());
  }

  function handleActive() {
    if (deferredAt && hasTimedOut(deferredAt)) store.dispatch(beginChallenge());
    deferredAt = null;
  }

  function publishState(state) {
    store.dispatch(updateLock({ isInForeground: state !== 'background' && state !== 'inactive' }));
  }

  publishState(previousState);
  return appState.subscribe((state) => {
    // In this order, no state is published in which the diary shows or a prompt starts too early.
    if (state === 'active') handleActive();
    publishState(state);
    if (state === 'background') handleBackground();
    previousState = state;
  });
}
