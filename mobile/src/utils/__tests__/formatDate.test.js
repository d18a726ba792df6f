import { formatDayHeading, formatTime } from '../formatDate';

const TODAY = '2027-01-10';

test.each([
  ['2027-01-10', 'Today'],
  ['2027-01-09', 'Yesterday'],
  ['2026-12-29', 'Tuesday 29 December'],
  ['2026-01-10', 'Saturday 10 January 2026'],
  ['2027-01-11', 'Monday 11 January'],
])('the heading of %s is "%s"', (localDate, expected) => {
  expect(formatDayHeading(localDate, TODAY)).toBe(expected);
});

test.each([
  ['2027-01-10T00:05:00+13:00', '12:05 am'],
  ['2027-01-10T12:00:00-11:00', '12:00 pm'],
  ['2027-01-10T18:40:00Z', '6:40 pm'],
])('%s keeps the clock time at which it was written', (occurredAt, expected) => {
  expect(formatTime(occurredAt)).toBe(expected);
});
