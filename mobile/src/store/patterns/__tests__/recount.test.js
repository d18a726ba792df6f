/** Compares the summary with a recount that scans every entry for every number. */
import * as fc from 'fast-check';

import { buildDiaryEntries, TODAY } from '../../../../../dev/testing/buildDiaryEntries';
import { AXES, FEELINGS, LABELS_BY_AXIS } from '../../../utils/labels';
import {
  filterEntries,
  listMonthRanges,
  RATINGS,
  summarizeRange,
  summarizeWindow,
  WINDOW_DAYS,
} from '..';

const generateOptional = (values) => fc.constantFrom(null, ...values);
const generatedRows = fc.array(
  fc.record({
    daysAgo: fc.integer({ min: -1, max: 95 }),
    feeling: generateOptional(FEELINGS),
    ...Object.fromEntries(AXES.map((axis) => [axis, generateOptional(LABELS_BY_AXIS[axis])])),
  }),
  { maxLength: 250, size: 'max' },
);

const sumValues = (values) => values.reduce((sum, value) => sum + value, 0);
const averageValues = (values) => sumValues(values) / values.length;

function assertProperty(verify) {
  const property = fc.property(
    generatedRows,
    fc.constantFrom(...WINDOW_DAYS),
    (rows, windowDays) => {
      const entries = buildDiaryEntries(rows);
      const windowRows = rows.filter(({ daysAgo }) => daysAgo >= 0 && daysAgo < windowDays);
      verify({ entries, windowRows, summary: summarizeWindow(entries, TODAY, windowDays) });
    },
  );
  fc.assert(property, { seed: 20_260_415, numRuns: 100 });
}

function recountDayMeans(rows) {
  const ratedRows = rows.filter(({ feeling }) => feeling !== null);
  return [...new Set(ratedRows.map(({ daysAgo }) => daysAgo))].map((daysAgo) =>
    averageValues(ratedRows.filter((row) => row.daysAgo === daysAgo).map((row) => row.feeling)),
  );
}

function recountDirection(rows, windowDays) {
  const later = recountDayMeans(rows.filter(({ daysAgo }) => daysAgo < windowDays / 2));
  const earlier = recountDayMeans(rows.filter(({ daysAgo }) => daysAgo >= windowDays / 2));
  if (later.length < 3 || earlier.length < 3) return 'insufficient';
  const difference = Number((averageValues(later) - averageValues(earlier)).toFixed(8));
  if (difference >= 0.5) return 'improving';
  return difference <= -0.5 ? 'declining' : 'steady';
}

test('day counts agree with the recount, and the weeks add up to them', () => {
  assertProperty(({ windowRows, summary }) => {
    const means = recountDayMeans(windowRows);
    expect(summary.dayCounts).toEqual({
      good: means.filter((mean) => mean >= 4).length,
      mixed: means.filter((mean) => mean > 2 && mean < 4).length,
      hard: means.filter((mean) => mean <= 2).length,
    });
    for (const rating of RATINGS) {
      const weekCounts = summary.weeks.map(({ dayCounts }) => dayCounts[rating]);
      expect(sumValues(weekCounts)).toBe(summary.dayCounts[rating]);
    }
  });
});

test('label counts agree with the recount', () => {
  assertProperty(({ windowRows, summary }) => {
    for (const axis of AXES) {
      const labels = summary.groupsByAxis[axis].flatMap(({ label, entries }) =>
        entries.map(() => label),
      );
      const expectedLabels = windowRows.map((row) => row[axis]).filter(Boolean);
      expect(labels.sort()).toEqual(expectedLabels.sort());
    }
  });
});

test('pattern cards agree with the recount', () => {
  assertProperty(({ windowRows, summary }) => {
    const expectedCards = LABELS_BY_AXIS.dimension.flatMap((dimension) =>
      LABELS_BY_AXIS.kind.flatMap((kind) => {
        const rows = windowRows.filter((row) => row.dimension === dimension && row.kind === kind);
        return rows.length >= 3 ? [[dimension, kind, rows.length]] : [];
      }),
    );
    const cards = summary.patterns.map((card) => [card.dimension, card.kind, card.entries.length]);
    expect(cards.sort()).toEqual(expectedCards.sort());
  });
});

test('directions agree with the recount', () => {
  assertProperty(({ windowRows, summary: { trend, dimensionTrends, windowDays } }) => {
    expect(trend.direction).toBe(recountDirection(windowRows, windowDays));
    for (const { dimension, direction } of dimensionTrends) {
      const rows = windowRows.filter((row) => row.dimension === dimension);
      expect(direction).toBe(recountDirection(rows, windowDays));
    }
  });
});

test('every count of entries equals the entries that its filter lists', () => {
  assertProperty(({ entries, summary: { range, patterns, groupsByAxis } }) => {
    for (const { dimension, kind, entries: cardEntries } of patterns) {
      expect(filterEntries(entries, { ...range, dimension, kind })).toEqual(cardEntries);
    }
    for (const axis of AXES) {
      for (const group of groupsByAxis[axis]) {
        expect(filterEntries(entries, { ...range, [axis]: group.label })).toEqual(group.entries);
      }
    }
  });
});

test('every count of days equals the days that its filter lists', () => {
  assertProperty(({ entries, summary }) => {
    for (const { range, dayCounts } of [summary, ...summary.weeks]) {
      for (const dayRating of RATINGS) {
        const matches = filterEntries(entries, { ...range, dayRating });
        const dates = new Set(matches.map(({ occurredAt }) => occurredAt.slice(0, 10)));
        expect(dates.size).toBe(dayCounts[dayRating]);
      }
    }
  });
});

test('the months hold every entry once', () => {
  assertProperty(({ entries }) => {
    const months = listMonthRanges(entries).map((range) => summarizeRange(entries, range));
    expect(sumValues(months.map(({ entryCount }) => entryCount))).toBe(entries.length);
  });
});
