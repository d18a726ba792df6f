import { buildDiaryEntries, TODAY } from '../../../../../dev/testing/buildDiaryEntries';
import { listMonthRanges, listRecentRatings, summarizeWindow } from '..';

const summarizeEntries = (entries) => summarizeWindow(buildDiaryEntries(entries), TODAY, 30);

/** One entry a day on each side of the midpoint of a 30-day window. */
const buildHalves = (earlierFeelings, laterFeelings, dimension = 'respect') => [
  ...earlierFeelings.map((feeling, index) => ({ daysAgo: 15 + index, feeling, dimension })),
  ...laterFeelings.map((feeling, index) => ({ daysAgo: 14 - index, feeling, dimension })),
];

describe('the trend', () => {
  test.each([
    ['improving', 'a rise of exactly 0.5', [3, 3, 3], [3, 4, 3, 4]],
    ['declining', 'a fall of exactly 0.5', [3, 4, 3, 4], [3, 3, 3]],
    ['improving', 'a rise of 0.5 that rounds down in binary', [2, 2, 2, 2, 2, 1], [2, 2, 3]],
    ['improving', 'a rise from 3.6 to 4.1', [4, 4, 4, 3, 3], [4, 4, 4, 4, 4, 4, 4, 4, 4, 5]],
    ['steady', 'a rise of 0.4', [3, 3, 3], [3, 3, 3, 4, 4]],
    ['insufficient', 'two rated days in the earlier half', [1, 1, null], [5, 5, 5]],
    ['insufficient', 'two rated days in the later half', [1, 1, 1], [5, 5]],
  ])('is %s for %s', (direction, _description, earlierFeelings, laterFeelings) => {
    expect(summarizeEntries(buildHalves(earlierFeelings, laterFeelings)).trend.direction).toBe(
      direction,
    );
  });

  test('weighs a day with many entries as one day', () => {
    const repeatedEntries = Array(10).fill({ daysAgo: 14, feeling: 2 });
    const { trend } = summarizeEntries([...buildHalves([3, 3, 3], [2, 3, 4]), ...repeatedEntries]);
    expect(trend).toEqual({ direction: 'steady', earlierMean: 3, laterMean: 3 });
  });

  test('is computed for each dimension from its own entries', () => {
    const { trend, dimensionTrends } = summarizeEntries([
      ...buildHalves([5, 5, 5], [1, 1, 1], 'respect'),
      ...buildHalves([1, 1, 1], [5, 5, 5], 'support'),
    ]);
    expect(trend.direction).toBe('steady');
    expect(dimensionTrends).toMatchObject([
      { dimension: 'respect', direction: 'declining' },
      { dimension: 'support', direction: 'improving' },
    ]);
  });

  test.each([{ isCrisis: true }, { text: 'He hit me', classStatus: 'pending' }])(
    'is never an improvement while the window holds %j',
    (crisisFields) => {
      const summary = summarizeEntries([
        ...buildHalves([1, 1, 1], [5, 5, 5]),
        { daysAgo: 29, ...crisisFields },
      ]);
      expect(summary.trend).toEqual({ direction: 'suppressed' });
      expect(summary.dimensionTrends).toEqual([{ dimension: 'respect', direction: 'suppressed' }]);
    },
  );

  test('still names a decline beside a crisis entry', () => {
    const { trend } = summarizeEntries([...buildHalves([5, 5, 5], [1, 1, 1]), { isCrisis: true }]);
    expect(trend.direction).toBe('declining');
  });

  test('ignores a crisis entry from before the window', () => {
    const crisisEntry = { daysAgo: 30, isCrisis: true };
    const { trend } = summarizeEntries([...buildHalves([1, 1, 1], [5, 5, 5]), crisisEntry]);
    expect(trend.direction).toBe('improving');
  });
});

test('weeks start on Monday and are clipped to the window', () => {
  expect(summarizeEntries([]).weeks.map(({ range }) => [range.fromDate, range.toDate])).toEqual([
    ['2026-03-17', '2026-03-22'],
    ['2026-03-23', '2026-03-29'],
    ['2026-03-30', '2026-04-05'],
    ['2026-04-06', '2026-04-12'],
    ['2026-04-13', '2026-04-15'],
  ]);
});

test('a pattern splits its entries by feeling', () => {
  const entries = [5, 4, 1, null].map((feeling) => ({ feeling, dimension: 'trust', kind: 'said' }));
  expect(summarizeEntries(entries).patterns[0].ratingCounts).toEqual({
    good: 2,
    mixed: 0,
    hard: 1,
  });
});

test('pending and failed entries count as unclassified', () => {
  const entries = ['pending', 'failed', 'done', 'userSet'].map((classStatus) => ({ classStatus }));
  expect(summarizeEntries(entries).unclassifiedCount).toBe(2);
});

test('months without entries are left out of the history', () => {
  const entries = ['2024-02-29', '2024-02-01', '2023-12-31'].map((date) => ({
    occurredAt: `${date}T23:00:00-08:00`,
  }));
  expect(listMonthRanges(entries)).toEqual([
    { fromDate: '2024-02-01', toDate: '2024-02-29' },
    { fromDate: '2023-12-01', toDate: '2023-12-31' },
  ]);
});

test('recent ratings run from the oldest day to today, with null for an unrated day', () => {
  const entries = buildDiaryEntries([
    { daysAgo: 0, feeling: 5 },
    { daysAgo: 1 },
    { daysAgo: 3, feeling: 1 },
    { daysAgo: 4, feeling: 3 },
  ]);
  expect(listRecentRatings(entries, TODAY, 4)).toEqual(['hard', null, null, 'good']);
});
