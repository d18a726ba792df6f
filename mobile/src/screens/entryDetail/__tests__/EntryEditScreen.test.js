import { screen } from '@testing-library/react-native';

import dispatchOnSecondPhone from '../../../../../dev/testing/dispatchOnSecondPhone';
import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';
import { deleteEntry, editEntry } from '../../../store/entries';
import { deleteRelationship } from '../../../store/relationships';

const EDITED_TEXT = 'Forgot my second interview';

async function startEditing() {
  const diaries = [{ name: 'Daniel', entries: [{ text: 'Forgot my interview' }] }];
  const services = await renderSignedInApp({ diaries });
  await press(/^Daniel/);
  await press(/Forgot my interview/);
  await press('Edit entry');
  await typeInto('What happened?', EDITED_TEXT);
  return services;
}

test('text that another device saves meanwhile is shown before it is replaced', async () => {
  const services = await startEditing();

  await dispatchOnSecondPhone(services, ({ entry }) => editEntry(entry.id, { text: 'Forgot it' }));

  expect(await screen.findByText(/replace its version: “Forgot it”/)).toBeOnTheScreen();
});

test('an edit of an entry that was deleted meanwhile opens as a new entry', async () => {
  const services = await startEditing();
  await dispatchOnSecondPhone(services, ({ entry }) => deleteEntry(entry.id));
  await screen.findByText(/Saving keeps your words as a new entry/);

  await press('Save');

  expect(await screen.findByText('How it’s sorted')).toBeOnTheScreen();
  expect(screen.getByText(EDITED_TEXT)).toBeOnTheScreen();
});

test('an edit saved after its diary was deleted says so, and offers a new diary', async () => {
  const services = await startEditing();
  await dispatchOnSecondPhone(services, ({ diary }) => deleteRelationship(diary.id));
  await screen.findByText(/Saving keeps your words as a new entry/);

  await press('Save');

  expect(await screen.findByText(/its diary was deleted on another device/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Add a person/ })).toBeOnTheScreen();
});
