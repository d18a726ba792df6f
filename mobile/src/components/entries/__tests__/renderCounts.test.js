import { act, screen } from '@testing-library/react-native';

import dispatchOnSecondPhone from '../../../../../dev/testing/dispatchOnSecondPhone';
import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';
import { createEntry, editEntry } from '../../../store/entries';
import HighlightedText from '../HighlightedText';

// Every render of a row renders its text once.
jest.mock('../HighlightedText', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../HighlightedText').default),
}));

const LABELS = { dimension: 'respect', lifeArea: 'social', kind: 'did' };
const ENTRIES = [
  { text: 'Left me at the station', daysAgo: 2, ...LABELS },
  { text: 'Cooked me dinner', daysAgo: 1, ...LABELS },
  { text: 'Forgot my interview', ...LABELS },
];

const listRenderedTexts = () => [...new Set(HighlightedText.mock.calls.map(([{ text }]) => text))];

async function openDiary(entries = ENTRIES) {
  const services = await renderSignedInApp({ diaries: [{ name: 'Daniel', entries }] });
  await press(/^Daniel/);
  await screen.findByText('Forgot my interview');
  return services;
}

beforeEach(() => HighlightedText.mockClear());

test('a long diary renders only the rows near the viewport', async () => {
  const olderEntries = Array.from({ length: 100 }, (_, index) => ({
    text: `Entry ${index}`,
    daysAgo: 3 + index,
  }));

  await openDiary([...olderEntries, ...ENTRIES]);

  expect(listRenderedTexts().length).toBeLessThan(30);
});

test('a keystroke in a new entry renders no row', async () => {
  await openDiary();
  await press('Log a moment');
  await typeInto('What happened?', 'H');
  HighlightedText.mockClear();

  await typeInto('What happened?', 'He');

  expect(listRenderedTexts()).toEqual([]);
});

test('a search keystroke renders only the rows whose highlight changes', async () => {
  await openDiary();
  HighlightedText.mockClear();

  await typeInto('Search this diary', 'k');

  expect(listRenderedTexts()).toEqual(['Cooked me dinner']);
});

test('a search keystroke that changes no term renders no row', async () => {
  await openDiary();
  await typeInto('Search this diary', 'me');
  HighlightedText.mockClear();

  await typeInto('Search this diary', 'me ');

  expect(listRenderedTexts()).toEqual([]);
});

test.each([
  ['edits', ({ entry }) => editEntry(entry.id, { text: 'Said sorry' })],
  ['adds', ({ diary }) => createEntry({ relationshipId: diary.id, text: 'Said sorry' })],
])('a sync that %s an entry renders only that row', async (_change, createAction) => {
  const services = await openDiary();
  HighlightedText.mockClear();

  await act(() => dispatchOnSecondPhone(services, createAction));
  await screen.findByText('Said sorry');

  expect(listRenderedTexts()).toEqual(['Said sorry']);
});
