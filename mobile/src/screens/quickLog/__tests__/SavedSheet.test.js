import { act, screen } from '@testing-library/react-native';

import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';

/** The fake classifier's answer. */
const LABELS = { dimension: 'communication', lifeArea: 'social', kind: 'did' };

const buildEntries = (...dayOffsets) =>
  dayOffsets.map((daysAgo) => ({ ...LABELS, text: 'Went quiet', feeling: 1, daysAgo }));

/** Saves `text` without a feeling while offline, and leaves the saved sheet open. */
async function saveEntry(text, entries = []) {
  const services = await renderSignedInApp({ diaries: [{ name: 'Daniel', entries }] });
  act(() => services.network.setOnline(false));
  await press('Log a moment');
  await typeInto('What happened?', text);
  await press('Save');
  await screen.findByRole('button', { name: /Ask Wren about this/ });
  return services;
}

test('the count appears when the chips arrive, and opens its entries', async () => {
  const services = await saveEntry('Hung up', buildEntries(3, 10, 40));
  expect(screen.queryByText(/time in 30 days/)).toBeNull();

  act(() => services.network.setOnline(true));

  expect(await screen.findByLabelText('Communication · did')).toBeOnTheScreen();
  await press(/3rd time in 30 days/);
  expect(await screen.findByLabelText(/^3 entries · /)).toBeOnTheScreen();
});

test('one tap adds a skipped feeling', async () => {
  await saveEntry('Hung up');
  await press('Low', 'radio');
  await screen.findByText('Feeling added');
  await press('Done');
  expect(await screen.findByLabelText('Last 14 days: 1 hard day')).toBeOnTheScreen();
});

test('the third entry opens the first patterns', async () => {
  await saveEntry('Hung up', buildEntries(3, 10));
  await press(/Your first patterns are ready/);
  expect(await screen.findByText('More hard days than good ones')).toBeOnTheScreen();
});

test('a similar earlier entry can be opened', async () => {
  const text = 'Cancelled our dinner plans';
  await saveEntry('Cancelled dinner again', [{ ...LABELS, text, daysAgo: 50 }]);
  await press(/You’ve written something like this/);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a crisis entry leaves Wren as the only suggestion', async () => {
  await saveEntry('He hit me', buildEntries(3, 10));
  expect(screen.queryByText(/How did it feel|first patterns/)).toBeNull();
});

test('a crisis entry is not repeated above the helplines', async () => {
  await saveEntry('He hit me');
  expect(screen.queryByText('He hit me')).toBeNull();
});

test('the next entry can start without answering a suggestion', async () => {
  await saveEntry('Hung up');
  await press('Log another');
  expect(await screen.findByPlaceholderText('One line is enough')).toHaveDisplayValue('');
});
