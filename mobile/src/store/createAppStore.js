import { configureStore } from '@reduxjs/toolkit';

import createApiClient from '../api/createApiClient';
import { updateTimeZone } from './account/thunks';
import lockReducer from './lock/slice';
import watchAppState from './lock/watchAppState';
import watchSession from './lock/watchSession';
import createSerialQueue from './persistence/createSerialQueue';
import createAccount from './session/createAccount';
import eraseDeletedAccounts from './session/eraseDeletedAccounts';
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
  // Each of these thunks runs again after a failure, at the next request or the next refresh.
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

  function refreshAccounts() {
    if (!services.network.isOnline()) return;
    dispatchInBackground(eraseDeletedAccounts());
    dispatchInBackground(updateTimeZone());
  }

  const unsubscribers = [
    watchSession(store, extraArgument),
    watchAppState(store, services),
    services.network.subscribe(refreshAccounts),
    services.appState.subscribe((state) => state === 'active' && refreshAccounts()),
  ];

  function stop() {
    for (const unsubscribe of unsubscribers) unsubscribe();
    return account.enqueue(account.close);
  }

  store.dispatch(startApp()).then(refreshAccounts);
  return { store, stop };
}
