import vectors from '../../../../../backend/tests/fixtures/pattern_vectors.json';
import { filterEntries, MIN_PATTERN_COUNT, summarizeWindow } from '..';

describe.each(vectors)('$name', ({ entries: rows, today, windowDays, expected }) => {
  const entries = rows.map((row, id) => ({ ...row, id, text: 'A moment' }));
  const { range, dayCounts, patterns } = summarizeWindow(entries, today, windowDays);
  const expectedCounts = Object.entries(expected.patternCounts);

  test('the window holds the expected entries', () => {
    expect(filterEntries(entries, range).map(({ id }) => id)).toEqual(expected.windowIndexes);
  });

  test('days have the expected ratings', () => {
    expect(dayCounts).toEqual(expected.dayCounts);
  });

  test('each dimension and kind has the expected count', () => {
    const counts = expectedCounts.map(([name]) => {
      const [dimension, kind] = name.split('/');
      return [name, filterEntries(entries, { ...range, dimension, kind }).length];
    });
    expect(counts).toEqual(expectedCounts);
  });

  test('only counts from 3 become cards', () => {
    expect(patterns.map((card) => [`${card.dimension}/${card.kind}`, card.entries.length])).toEqual(
      expectedCounts.filter(([, count]) => count >= MIN_PATTERN_COUNT),
    );
  });
});
