import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderSignedInApp, typeInto } from '../../../../../dev/testing/renderApp';

const WITHHELD = { dimension: 'communication', lifeArea: 'social', kind: 'withheld' };

/** Takes `[daysAgo, feeling, text?]` for each entry. */
const buildDiary = (...rows) => ({
  name: 'Daniel',
  entries: rows.map(([daysAgo, feeling, text = `Moment ${daysAgo}`]) => ({
    ...WITHHELD,
    text,
    daysAgo,
    feeling,
  })),
});

const IMPROVING_ROWS = [
  [50, 1],
  [45, 2],
  [40, 3],
  [3, 5],
  [2, 5],
  [1, 5],
];

async function openPatterns(...diaries) {
  const services = await renderSignedInApp({ diaries });
  await press('Patterns', 'tab');
  return services;
}

const expectText = async (text) => expect(await screen.findByText(text)).toBeOnTheScreen();
const countListedEntries = () => screen.getAllByText(/^Moment/).length;

describe('what is missing', () => {
  test('without a diary, it offers to add a person', async () => {
    await openPatterns();
    await expectText('Patterns start with a diary');
  });

  test('below three entries, it says how many more it takes', async () => {
    await openPatterns(buildDiary([0, 1], [1, 1]));
    await expectText('1 more entry to go');
  });

  test('an empty window still shows the months', async () => {
    await openPatterns(buildDiary([70, 1], [70, 1], [70, 1]));
    await expectText('Nothing in the last 60 days');
    await press(/3 entries\. 1 hard day$/);
    expect(countListedEntries()).toBe(3);
  });

  test('without feelings, it shows the cards and no days', async () => {
    await openPatterns(buildDiary([0], [1], [2]));
    await expectText('No feelings added yet');
    await expectText('3 times in 60 days');
    expect(screen.queryByText('Good days')).toBeNull();
  });

  test('unclassified entries are counted and can be listed', async () => {
    const services = await openPatterns(buildDiary([0, 1], [1, 1], [2, 1]));
    act(() => services.network.setOnline(false));
    await press('Log a moment');
    await typeInto('What happened?', 'Moment offline');
    await press('Save');
    await press('Done');
    await expectText(/^1 entry isn’t sorted yet/);
    await press('View');
    expect(countListedEntries()).toBe(1);
  });
});

test('the window selector recounts the cards', async () => {
  await openPatterns(buildDiary([0], [10], [29], [59], [89]));
  await expectText('4 times in 60 days');
  await press('30 days', 'radio');
  await expectText('3 times in 30 days');
  await press('90 days', 'radio');
  await expectText('5 times in 90 days');
});

test('a card tells a screen reader its split by feeling', async () => {
  await openPatterns(buildDiary([0, 5], [1, 1], [2, 2], [3]));
  const name = 'Communication · withheld · 4 times in 60 days: 1 good, 2 hard, 1 not rated';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test.each([
  ['a pattern card', /^Communication · withheld/, 4],
  ['a day tile', '2 hard days', 2],
  ['a week bar', /: 1 good day$/, 2],
  ['a dimension bar', 'Communication: 4 entries', 4],
  ['a life area bar', 'Social: 4 entries', 4],
  ['a kind tile', 'Withheld: 4 entries', 4],
])('%s opens the entries behind it', async (_description, name, entryCount) => {
  await openPatterns(buildDiary([0, 5], [0, 3], [10, 1], [59, 2], [60, 1]));
  fireEvent.press(await screen.findByLabelText(name));
  expect(await screen.findByLabelText(new RegExp(`^${entryCount} entries · `))).toBeOnTheScreen();
  expect(countListedEntries()).toBe(entryCount);
});

test.each([
  ['Trust came up most', ['trust', 'trust', 'respect']],
  ['Respect and Trust came up most', ['trust', 'trust', 'respect', 'respect', 'support']],
  ['Most often, a feeling or a note', ['other', 'other', 'trust']],
  ['These came up equally often', ['trust', 'respect', 'support']],
])('the dimension card reads "%s"', async (title, dimensions) => {
  const entries = dimensions.map((dimension) => ({ ...WITHHELD, text: 'Moment', dimension }));
  await openPatterns({ name: 'Daniel', entries });
  await expectText(title);
});

test('the weeks can be read as a list', async () => {
  await openPatterns(buildDiary([0, 5], [14, 1], [70, 1]));
  await press('Show as a list');
  expect(screen.getAllByRole('button', { name: /^\d.*: 1 entry\. 1 \w+ day$/ })).toHaveLength(2);
});

test('an improvement is named with both feelings', async () => {
  await openPatterns(buildDiary(...IMPROVING_ROWS));
  await expectText('Your days have felt better lately');
  expect(screen.getByLabelText('Felt better lately · from “low” to “good”')).toBeOnTheScreen();
});

test('the dimensions without a trend are listed without Other', async () => {
  const diary = buildDiary(...IMPROVING_ROWS);
  for (const dimension of ['trust', 'other'])
    diary.entries.push({ ...WITHHELD, text: 'Moment', dimension });
  await openPatterns(diary);
  await expectText('Too early to tell for trust.');
});

test('nothing is called better beside a crisis entry', async () => {
  await openPatterns(buildDiary(...IMPROVING_ROWS, [55, null, 'He hit me']));
  await expectText('An average can’t speak for these days');
  expect(screen.queryByText(/better|More good days/)).toBeNull();
});

test('the whole history opens month by month', async () => {
  await openPatterns(buildDiary([0, 5], [40, 5], [80, 5], [120, 5], [400, 1]));
  await press('See all 5 months');
  expect(await screen.findAllByRole('button', { name: /: 1 entry\./ })).toHaveLength(5);
});

test('a diary opens its own patterns', async () => {
  await renderSignedInApp({
    diaries: [buildDiary([0], [1], [2], [3]), { ...buildDiary([0], [1], [2]), name: 'Mum' }],
  });
  await press(/Daniel/);
  await press('Patterns');
  await expectText('4 times in 60 days');
});

test('a diary card describes its last 14 days', async () => {
  await renderSignedInApp({ diaries: [buildDiary([0, 5], [5], [13, 1], [14, 1])] });
  expect(screen.getByLabelText('Last 14 days: 1 good day, 1 hard day')).toBeOnTheScreen();
});
