/** Steps that the screen tests of reflections share. */
import { screen } from '@testing-library/react-native';
import { syncNow } from '@tuckleaf/mobile/src/store/sync';

import { press, renderSignedInApp, typeInto } from './renderApp';

export const ENTRY_TEXT = 'Forgot my interview';
export const MESSAGE_ROUTE = 'POST /reflections/{sessionId}/messages';
export const REPLY_QUESTION = 'What was that like for you?';

export const getServerAccount = ({ server }) => [...server.database.accountsByEmail.values()][0];

export const listServerRows = (services, tableName) =>
  services.server.database.listLiveRows(getServerAccount(services), tableName);

/** Opens a diary with one entry. `user` overrides fields of the account on the server. */
export async function openDiary({ user, entryText = ENTRY_TEXT } = {}) {
  const services = await renderSignedInApp({
    diaries: [{ name: 'Daniel', entries: [{ text: entryText }] }],
    prepare: async (store, preparedServices) => {
      Object.assign(getServerAccount(preparedServices).user, user);
      await store.dispatch(syncNow());
    },
  });
  await press(/^Daniel/);
  return services;
}

export async function openReflection(options) {
  const services = await openDiary(options);
  await press('Reflect');
  return services;
}

export async function writeToWren(text) {
  await typeInto('Write to Wren', text);
  await screen.findByDisplayValue(text);
  await press('Send');
}

export async function askWren(text) {
  await writeToWren(text);
  await screen.findByText(REPLY_QUESTION);
}
