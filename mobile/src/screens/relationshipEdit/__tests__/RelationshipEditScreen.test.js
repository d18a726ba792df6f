import { screen } from '@testing-library/react-native';

import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';

async function openEditScreen() {
  await renderSignedInApp({ diaries: [{ name: 'Zoë', entries: [{ text: 'Made tea' }] }] });
  await press(/^Zoë/);
  await press('Edit, archive or delete');
}

test('adding a person opens their diary', async () => {
  await renderSignedInApp();
  await press('Add a person');

  await typeInto('Name', '  Priya ');
  await press('Coworker', 'radio');
  await press('Start diary');

  expect(await screen.findByLabelText('Coworker · No entries yet')).toBeOnTheScreen();
});

test.each([
  ['a blank name', '  ', 'Enter a name or a nickname.'],
  ['41 characters', 'a'.repeat(41), 'That’s 1 over the limit of 40 characters.'],
])('%s is refused', async (_name, name, expectedMessage) => {
  await openEditScreen();

  await typeInto('Name', name);
  await press('Save');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an archived diary can be reached and restored', async () => {
  await openEditScreen();
  await press(/^Archive diary/);
  await press(/^Archived/);
  await press(/^Zoë/);

  await press('Restore');

  expect(await screen.findByText('Diary restored')).toBeOnTheScreen();
  expect(screen.queryByText('This diary is archived.')).toBeNull();
});

test('deleting is disabled until the name is typed', async () => {
  await openEditScreen();
  await press(/^Delete diary/);

  await typeInto('Their name', 'Zo');

  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
});

test('Cancel keeps the diary, even with its name typed', async () => {
  await openEditScreen();
  await press(/^Delete diary/);
  await typeInto('Their name', 'Zoë');

  await press('Cancel');

  expect(screen.queryByText('Delete this diary?')).toBeNull();
  expect(screen.getByRole('button', { name: /^Delete diary/ })).toBeOnTheScreen();
});

test('the name in any case, without its accent, deletes the diary', async () => {
  await openEditScreen();
  await press(/^Delete diary/);

  await typeInto('Their name', 'zoe ');
  await press('Delete forever');

  expect(await screen.findByText('Add the first person you want to track.')).toBeOnTheScreen();
});
