import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';

const entries = [
  { text: 'Left me at the Café Rouge', daysAgo: 40, dimension: 'respect', kind: 'did' },
  { text: 'Said it’s fine 🙃', daysAgo: 1, dimension: 'communication', kind: 'said' },
  { text: 'Forgot my interview', dimension: 'support', kind: 'withheld' },
];

async function openDiary(diaryEntries = entries) {
  await renderSignedInApp({ diaries: [{ name: 'Daniel', entries: diaryEntries }] });
  await press(/^Daniel/);
}

const getListedTexts = () =>
  screen.getAllByText(/Left me|Said it|Forgot my/).map(({ children }) => children.join(''));

test('an empty diary invites the first entry', async () => {
  await openDiary([]);

  expect(await screen.findByText('Start with one moment')).toBeOnTheScreen();
});

test('entries are listed newest first', async () => {
  await openDiary();

  await screen.findByText('Yesterday');

  expect(getListedTexts()).toEqual(entries.map(({ text }) => text).reverse());
});

test.each([
  ['CAFE', 'Café'],
  ["it's", 'it’s'],
  ['🙃', '🙃'],
])('searching for %s highlights %s', async (query, expectedMatch) => {
  await openDiary();

  await typeInto('Search this diary', query);

  expect(await screen.findByTestId('search-match')).toHaveTextContent(expectedMatch);
});

test('a chip filter keeps only the entries with that chip', async () => {
  await openDiary();
  await press('Filters');

  await press('Withheld', 'checkbox');
  await press('Show entries');

  expect(getListedTexts()).toEqual(['Forgot my interview']);
});

test('a date filter leaves out older entries', async () => {
  await openDiary();
  await press('Filters');

  await press('Last 7 days', 'radio');
  await press('Show entries');

  expect(getListedTexts()).toEqual(['Forgot my interview', 'Said it’s fine 🙃']);
});

test('a search without matches says so', async () => {
  await openDiary();

  await typeInto('Search this diary', 'holiday');

  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
});

test.each([
  ['query', () => typeInto('Search this diary', 'e')],
  ['filter', () => press('Filters').then(() => press('Withheld', 'checkbox'))],
])('a new %s scrolls the results to the top', async (_name, changeSearch) => {
  await openDiary();
  await screen.findByText('Yesterday');
  const { scrollTo } = ScrollView.prototype;
  scrollTo.mockClear();

  await changeSearch();

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith({ x: 0, y: 0, animated: false }));
});
