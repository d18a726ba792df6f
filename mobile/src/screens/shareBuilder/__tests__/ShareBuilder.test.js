import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';
import { listServerRows, putServerRow } from '../../../../../dev/testing/shares';
import { strings } from '../../../i18n';

const LABELS = { dimension: 'trust', lifeArea: 'social', kind: 'said' };
const diaries = [
  {
    name: 'Daniel',
    entries: [
      { text: 'Daniel lied about Leeds', ...LABELS },
      { text: 'Brought soup', daysAgo: 1, ...LABELS },
    ],
  },
];

async function openEntriesStep(typeName = /^Inner circle/) {
  const services = await renderSignedInApp({ diaries });
  await press('Shares', 'tab');
  await press('Choose what to share');
  await press(typeName);
  return services;
}

async function openDetailsStep(typeName) {
  const services = await openEntriesStep(typeName);
  await press(/Daniel lied/, 'checkbox');
  await press('Next');
  return services;
}

async function openPreview(typeName) {
  const services = await openDetailsStep(typeName);
  await press('Preview');
  await screen.findByText('[Partner] lied about Leeds');
  return services;
}

async function pressCreateLink() {
  await waitFor(() => expect(screen.getByRole('button', { name: 'Create link' })).toBeEnabled());
  await press('Create link');
}

test('a link holds the selected entry without name or date, and opens the share sheet', async () => {
  const { server, sharing } = await openPreview();
  expect(screen.getByText(/Daniel’s name is hidden in 1 place/)).toBeOnTheScreen();
  await pressCreateLink();

  await screen.findByLabelText('Active · expires in 14 days · 0 of 12');
  const [{ url, snapshot }] = listServerRows(server, 'shares');
  expect(sharing.shareLink).toHaveBeenCalledWith(url);
  expect(snapshot.entries).toEqual([{ text: '[Partner] lied about Leeds', date: null, ...LABELS }]);
});

test('the question, the switches and the expiry reach the server', async () => {
  const { server } = await openDetailsStep();
  await typeInto('Your question (optional)', ' Is it me? ');
  await press(/Show the name/, 'switch');
  await press(/Show dates/, 'switch');
  await press('One day less');
  await press('Preview');
  await screen.findByText('About Daniel');

  expect(server.exchanges.find(({ path }) => path === '/shares/preview').body).toMatchObject({
    question: 'Is it me?',
    includeName: true,
    includeDates: true,
    expiresInDays: 13,
  });
});

test('a question over 500 characters blocks the preview', async () => {
  await openDetailsStep();
  await typeInto('Your question (optional)', 'x'.repeat(501));
  expect(screen.getByRole('button', { name: 'Preview' })).toBeDisabled();
});

test('the matches of a search are selected together', async () => {
  await openEntriesStep();
  await typeInto('Search this diary', 'soup');
  await press('Choose matches');
  expect(await screen.findByText('1 chosen')).toBeOnTheScreen();
});

test('a tapped word is hidden, and can be shown again', async () => {
  await openPreview();
  fireEvent.press(screen.getByText('Leeds'));
  await screen.findByText('[Partner] lied about [hidden]');

  await press('Hidden words (1)');
  await press('Show “Leeds” again');
  await press('Done');
  expect(await screen.findByText('[Partner] lied about Leeds')).toBeOnTheScreen();
});

test('a typed word is hidden when the sheet closes', async () => {
  await openPreview();
  await press('Hide a word');
  await typeInto('Word to hide', 'Leeds');
  await press('Done');
  expect(await screen.findByText('[Partner] lied about [hidden]')).toBeOnTheScreen();
});

test('a typed word is hidden when the back button closes the sheet', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openPreview();
  await press('Hide a word');
  await typeInto('Word to hide', 'Leeds');
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await act(async () => handleBackPress());
  expect(await screen.findByText('[Partner] lied about [hidden]')).toBeOnTheScreen();
});

test('each of several typed words is hidden', async () => {
  await openPreview();
  await press('Hide a word');
  await typeInto('Word to hide', 'Leeds station, lied');
  await press('Done');
  expect(await screen.findByText('[Partner] [hidden] about [hidden]')).toBeOnTheScreen();
});

test('two words that are tapped before a render are both hidden', async () => {
  await openPreview();
  const words = [screen.getByText('Leeds'), screen.getByText('lied')];
  act(() => words.forEach((word) => fireEvent.press(word)));
  expect(await screen.findByText('[Partner] [hidden] about [hidden]')).toBeOnTheScreen();
});

test('a selection that was abandoned for a therapist is not offered to friends', async () => {
  await openDetailsStep(/^Therapist/);
  for (let stepCount = 3; stepCount > 0; stepCount -= 1) await press('Back');
  await press('Choose what to share');
  await press(/^Inner circle/);
  expect(await screen.findByText('None chosen yet')).toBeOnTheScreen();
});

test('changing the type within the builder keeps the selection', async () => {
  await openDetailsStep(/^Therapist/);
  await press('Back');
  await press('Back');
  await press(/^Inner circle/);
  expect(await screen.findByText('1 chosen')).toBeOnTheScreen();
});

test.each([
  ['entries', 'Those entries are gone'],
  ['relationships', strings.diary.missingTitle],
])('the preview closes when another device deletes its %s', async (tableName, expectedTitle) => {
  const { server } = await openPreview();
  await act(async () => {
    for (const row of listServerRows(server, tableName)) {
      putServerRow(server, tableName, { ...row, deleted: true });
    }
  });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.queryByText('[Partner] lied about Leeds')).toBeNull();
});

test('the preview points out a name that the server left in lower case', async () => {
  await openDetailsStep();
  await typeInto('Your question (optional)', 'Is daniel lying?');
  await press('Preview');
  expect(await screen.findByText(/“daniel” still shows/)).toBeOnTheScreen();
});

test('the preview says so when it hid no name', async () => {
  await openEntriesStep();
  await press(/Brought soup/, 'checkbox');
  await press('Next');
  await press('Preview');
  expect(await screen.findByText(/We didn’t find “Daniel” here/)).toBeOnTheScreen();
});

test('no link can be created while the preview lacks a hidden word', async () => {
  const { server } = await openPreview();
  server.setFault('POST /shares/preview', 'serverError');
  fireEvent.press(screen.getByText('Leeds'));

  await screen.findByRole('alert');
  expect(screen.getByRole('button', { name: 'Create link' })).toBeDisabled();
});

test('a therapist preview shows the pattern counts', async () => {
  await openPreview(/^Therapist/);
  expect(
    screen.getByRole('row', { name: 'Trust · said: 1 in 90 days, 1 in all' }),
  ).toBeOnTheScreen();
});

test('offline, the selection is kept and previewed on reconnection', async () => {
  const { network } = await openDetailsStep();
  act(() => network.setOnline(false));
  await press('Preview');
  await screen.findByText(/Sharing needs a connection/);

  act(() => network.setOnline(true));
  expect(await screen.findByText('[Partner] lied about Leeds')).toBeOnTheScreen();
});

test('an entry that changed after the preview is previewed again, not shared', async () => {
  const { server } = await openPreview();
  const entry = listServerRows(server, 'entries').find(({ text }) => text.includes('Leeds'));
  await act(async () => putServerRow(server, 'entries', { ...entry, text: 'Edited elsewhere' }));
  await pressCreateLink();

  await screen.findByText(/Something changed since your preview/);
  expect(await screen.findByText('Edited elsewhere')).toBeOnTheScreen();
  expect(listServerRows(server, 'shares')).toEqual([]);
});

test('a retry after a lost response creates one link', async () => {
  const { server } = await openPreview();
  server.setFault('POST /shares', 'lostResponse', 1);
  await pressCreateLink();
  await screen.findByRole('alert');
  await pressCreateLink();

  await screen.findByRole('heading', { name: 'Responses' });
  expect(listServerRows(server, 'shares')).toHaveLength(1);
});

test('an empty diary can get its first entry from the builder', async () => {
  await renderSignedInApp({ diaries: [{ name: 'Daniel' }] });
  await press('Shares', 'tab');
  await press('Choose what to share');

  await press('Log a moment');
  await typeInto('What happened?', 'Hung up');
  await press('Save');
  await press('Done');

  expect(await screen.findByText('Who is it for?')).toBeOnTheScreen();
});
