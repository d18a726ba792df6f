import { configureStore } from '@reduxjs/toolkit';

import createApiClient from '../api/createApiClient';
import lockReducer from './lock/slice';
import watchAppState from './lock/watchAppState';
import watchSession from './lock/watchSession';
import createSerialQueue from './persistence/createSerialQueue';
import createAccount from './session/createAccount';
import sessionReducer from './session/slice';
import { handleUnauthorized, renewToken, startApp } from './session/thunks';
import syncReducer from './sync/slice';
import vaultReducer from './vaultState';

/**
 * Creates the store and starts loading the stored account. Thunks receive
 * `{services, api, account, enqueueLockWrite}`. `stop()` ends all timers and subscriptions, and
 * resolves once the pending writes are stored.
 */
export default function createAppStore(services) {
  // If either fails to reach storage, the next request repeats the renewal or the 401.
  const dispatchInBackground = (thunk) => store.dispatch(thunk).catch(() => {});
  const api = createApiClient(services, {
    getCredentials: () => account.credentials,
    onTokenRenewed: (token) => dispatchInBackground(renewToken(token)),
    onUnauthorized: (error) => dispatchInBackground(handleUnauthorized(error)),
  });
  const extraArgument = { services, api, enqueueLockWrite: createSerialQueue() };
  const store = configureStore({
    reducer: { lock: lockReducer, session: sessionReducer, sync: syncReducer, vault: vaultReducer },
    // Both checks walk every row on every action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  const account = createAccount({ store, services, api });
  extraArgument.account = account;

  const unsubscribers = [watchSession(store, extraArgument), watchAppState(store, services)];

  function stop() {
    for (const unsubscribe of unsubscribers) unsubscribe();
    return account.enqueue(account.close);
  }

  store.dispatch(startApp());
  return { store, stop };
}
