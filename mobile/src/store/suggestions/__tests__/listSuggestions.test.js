import { buildDiaryEntries, TODAY } from '../../../../../dev/testing/buildDiaryEntries';
import { strings } from '../../../i18n';
import { listSuggestions } from '..';

const LABELS = { dimension: 'communication', kind: 'withheld' };

/** The first of `partialEntries` is the one that was just saved. */
function buildSuggestions(partialEntries, overrides) {
  const diaryEntries = buildDiaryEntries(partialEntries);
  return listSuggestions({
    entry: diaryEntries.find(({ id }) => id === 'entry-0'),
    relationship: { id: 'diary', name: 'Daniel' },
    diaryEntries,
    shares: [],
    today: TODAY,
    wasFeelingSkipped: false,
    ...overrides,
  });
}

const listTypes = (...parameters) => buildSuggestions(...parameters).map(({ type }) => type);
const buildRepeats = (...dayOffsets) => dayOffsets.map((daysAgo) => ({ daysAgo, ...LABELS }));

test('a first entry offers only the reflection', () => {
  expect(listTypes(buildRepeats(0))).toEqual(['reflection']);
});

test('a skipped feeling is offered', () => {
  expect(listTypes([{}], { wasFeelingSkipped: true })).toEqual(['feeling', 'reflection']);
});

test.each([
  [2, false],
  [3, true],
  [4, false],
])('at %i entries, announcing the first patterns is %s', (entryCount, isExpected) => {
  expect(listTypes(Array(entryCount).fill({})).includes('patternsReady')).toBe(isExpected);
});

test('there are never more than three', () => {
  expect(listTypes(buildRepeats(0, 1, 2), { wasFeelingSkipped: true })).toHaveLength(3);
});

test('the last two keep their positions when labels arrive', () => {
  const options = { wasFeelingSkipped: true };
  const typesBefore = listTypes([{}, ...buildRepeats(1, 2)], options);
  const typesAfter = listTypes(buildRepeats(0, 1, 2), options);
  expect(typesBefore).toEqual(['patternsReady', 'feeling', 'reflection']);
  expect(typesAfter).toEqual(['recurrence', 'feeling', 'reflection']);
});

test('a crisis entry drops all but the reflection', () => {
  const entries = [{ ...LABELS, text: 'He hit me' }, ...buildRepeats(1, 2)];
  expect(listTypes(entries, { wasFeelingSkipped: true })).toEqual(['reflection']);
});

describe('a recurrence', () => {
  test('counts the same dimension and kind within 30 days', () => {
    const [suggestion] = buildSuggestions([
      ...buildRepeats(0, 5, 29, 30),
      { ...LABELS, kind: 'said' },
    ]);
    expect(suggestion).toMatchObject({ type: 'recurrence', count: 3, isLatest: true });
  });

  test('starts at the second time', () => {
    expect(buildSuggestions(buildRepeats(0, 5))[0]).toMatchObject({ type: 'recurrence', count: 2 });
  });

  test('is listed once', () => {
    expect(listTypes(buildRepeats(0, 1, 2, 3))).toEqual(['recurrence', 'reflection']);
  });

  test('marks a backdated entry as not the latest', () => {
    expect(buildSuggestions(buildRepeats(10, 1, 2, 20))[0]).toMatchObject({
      count: 4,
      isLatest: false,
    });
  });

  test('is absent for an entry backdated to before the window', () => {
    expect(listTypes(buildRepeats(30, 1, 2, 3))).toEqual(['reflection']);
  });

  test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '13th', '21st', '22nd', '111th'])(
    'reads "%s time"',
    (ordinal) => {
      expect(strings.suggestions.nthTime(parseInt(ordinal, 10), 30)).toBe(
        `${ordinal} time in 30 days`,
      );
    },
  );
});

describe('a similar entry', () => {
  const findSimilarText = (text, ...earlierTexts) =>
    buildSuggestions([
      { text },
      ...earlierTexts.map((other) => ({ text: other, daysAgo: 40 })),
    ]).find(({ type }) => type === 'similar')?.similarEntry.text;

  test('is the closest in wording, whatever its case, accents and word endings', () => {
    const closestText = 'CANCELLING our café plan';
    expect(
      findSimilarText('Cancelled the cafe plans', 'Cancelled plans with Tom', closestText),
    ).toBe(closestText);
  });

  test.each([
    ['common words', 'He said that he didn’t want it', 'He said that he didn’t want to go'],
    ['the person’s name', 'Daniel cooked', 'Daniel’s mum cooked'],
    ['a crisis entry', 'Argued in the kitchen', 'Argued in the kitchen and he hit me'],
  ])('is not found through %s', (_description, text, earlierText) => {
    expect(findSimilarText(text, earlierText)).toBeUndefined();
  });

  test('is never later than a backdated entry', () => {
    const text = 'Cancelled dinner plans';
    expect(listTypes([{ text, daysAgo: 5 }, { text }])).toEqual(['reflection']);
  });
});

describe('the circle suggestion', () => {
  const isOffered = (entryCount, shares = []) =>
    listTypes(Array(entryCount).fill({}), { shares }).includes('circle');

  test('is offered at every tenth entry', () => {
    expect([5, 9, 10, 11, 20].filter((entryCount) => isOffered(entryCount))).toEqual([10, 20]);
  });

  test.each([
    [false, 'diary', '2026-03-17T12:00:00Z'],
    [true, 'diary', '2026-03-16T12:00:00Z'],
    [true, 'another diary', '2026-04-14T12:00:00Z'],
  ])('is %s after a share of %s at %s', (isExpected, relationshipId, createdAt) => {
    expect(isOffered(10, [{ relationshipId, createdAt }])).toBe(isExpected);
  });
});
