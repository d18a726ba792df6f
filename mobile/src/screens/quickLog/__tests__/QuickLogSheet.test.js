import { act, screen, waitFor } from '@testing-library/react-native';

import {
  press,
  renderApp,
  renderSignedInApp,
  typeInto,
} from '../../../../../dev/testing/renderApp';

const FIELD = 'What happened?';
const TEXT = 'He cancelled again without texting';
const diaries = [
  { name: 'Mum', role: 'family' },
  { name: 'Daniel', entries: [{ text: 'Made tea' }] },
];

async function openQuickLog() {
  const services = await renderSignedInApp({ diaries });
  await press('Log a moment');
  return services;
}

async function saveText(text) {
  await typeInto(FIELD, text);
  await press('Save');
}

function findPushedEntry({ server }) {
  const rows = server.exchanges.flatMap(({ body }) => body?.entries ?? []);
  return rows.find(({ text }) => text === TEXT);
}

test('one tap, the text and one tap save to the last-used diary', async () => {
  await openQuickLog();

  await saveText(TEXT);

  expect(await screen.findByText('Saved to Daniel’s diary')).toBeOnTheScreen();
});

test('another person can be chosen', async () => {
  await openQuickLog();
  await press('Daniel. Change diary');
  await press(/^Mum/);

  await saveText(TEXT);

  expect(await screen.findByText('Saved to Mum’s diary')).toBeOnTheScreen();
});

test('the chosen feeling is saved', async () => {
  const services = await openQuickLog();
  await press('Low', 'radio');

  await saveText(TEXT);

  await waitFor(() => expect(findPushedEntry(services)).toMatchObject({ feeling: 2 }));
});

test('the calendar backdates an entry by years', async () => {
  const services = await openQuickLog();
  const year = new Date().getFullYear() - 2;
  await press('When: Now');
  await press('Previous year');
  await press('Previous year');
  await press(new RegExp(`day 15 \\w+ ${year}`));
  await press('Use this time');
  await screen.findByRole('button', { name: /^When: 15/ });

  await saveText(TEXT);

  await waitFor(() =>
    expect(findPushedEntry(services).occurredAt).toMatch(new RegExp(`^${year}-..-15`)),
  );
});

test('a time in the future cannot be chosen', async () => {
  await openQuickLog();
  await press('When: Now');

  await press('An hour later');

  expect(screen.getByRole('alert')).toHaveTextContent(/hasn’t happened yet/);
  expect(screen.getByRole('button', { name: 'Use this time' })).toBeDisabled();
});

test('offline, the entry is saved as pending', async () => {
  const { network } = await openQuickLog();
  act(() => network.setOnline(false));

  await saveText(TEXT);

  expect(await screen.findByText('Saved · sorts when online')).toBeOnTheScreen();
});

test.each([
  ['blank text', '   ', 'Write a few words first.'],
  ['2,001 characters', 'a'.repeat(2001), 'That’s 1 over the limit of 2,000 characters.'],
  ['a NUL', 'one\0two', /broken character/],
  ['a lone surrogate', 'one\uD83Dtwo', /broken character/],
])('%s is refused and stays in the field', async (_name, text, expectedMessage) => {
  await openQuickLog();

  await saveText(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByPlaceholderText('One line is enough').props.value).toBe(text);
});

test('2,000 emoji are within the limit', async () => {
  await openQuickLog();

  await saveText('😔'.repeat(2000));

  expect(await screen.findByText('Saved to Daniel’s diary')).toBeOnTheScreen();
});

test('a full disk shows an error instead of "Saved"', async () => {
  const { keyValueStorage } = await openQuickLog();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('SQLITE_FULL'));

  await saveText(TEXT);

  expect(await screen.findByText(/Free up some space/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(TEXT)).toBeOnTheScreen();
});

test('a half-typed entry survives a restart', async () => {
  const services = await openQuickLog();
  await typeInto(FIELD, 'He said that');
  await screen.unmountAsync();

  renderApp(services);
  await press('Log a moment');

  expect(await screen.findByDisplayValue('He said that')).toBeOnTheScreen();
});

test('"Log another" opens an empty sheet', async () => {
  await openQuickLog();
  await saveText(TEXT);

  await press('Log another');

  expect(await screen.findByPlaceholderText('One line is enough')).toHaveDisplayValue('');
});

test('with no diary, the Log button asks for a person first', async () => {
  await renderSignedInApp();

  await press('Log a moment');

  expect(await screen.findByRole('button', { name: 'Start diary' })).toBeOnTheScreen();
});
