import {
  countDaysBetween,
  formatOccurredAt,
  getLocalDate,
  getToday,
  shiftDate,
} from '../localDate';

test('formatOccurredAt keeps the instant and the local wall time', () => {
  const date = new Date(2026, 2, 8, 23, 30);
  const occurredAt = formatOccurredAt(date);
  expect(occurredAt).toMatch(/^2026-03-08T23:30:00\.000[+-]\d\d:\d\d$/);
  expect(Date.parse(occurredAt)).toBe(date.getTime());
});

test.each(['2026-03-08T23:30:00-08:00', '2026-03-08T00:30:00+13:00'])(
  'the day of %s is the date at its own offset',
  (occurredAt) => expect(getLocalDate(occurredAt)).toBe('2026-03-08'),
);

test('getToday is the local date', () => {
  jest.useFakeTimers({ now: new Date(2026, 11, 31, 23, 59) });
  expect(getToday()).toBe('2026-12-31');
  jest.useRealTimers();
});

test('stepping through a leap year visits each day once, daylight-saving days included', () => {
  const dates = Array.from({ length: 366 }, (_, index) => shiftDate('2028-01-01', index));
  expect(new Set(dates).size).toBe(366);
  expect(dates.at(-1)).toBe('2028-12-31');
});

test('countDaysBetween is negative for an earlier end date', () => {
  expect(countDaysBetween('2026-03-30', '2026-03-28')).toBe(-2);
});
