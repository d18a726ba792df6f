import { countFreeSessionsLeft, getNextMonthStart, isReflectionOpen } from '../limits';

const HOUR_MS = 3_600_000;
const user = { tier: 'free', sessionsThisMonth: 5, monthStart: '2026-12-01' };

const buildReflection = (ageHours, turnCount) => ({
  startedAt: new Date(Date.now() - ageHours * HOUR_MS).toISOString(),
  turns: Array(turnCount).fill({}),
});

test.each([
  ['2026-11-30', 0],
  ['2026-12-31', 0],
  ['2027-01-01', 5],
])('on %s, a full December leaves %i free sessions', (today, expectedCount) => {
  expect(countFreeSessionsLeft(user, today)).toBe(expectedCount);
});

test('a lapsed subscriber who used more than five has none left', () => {
  expect(countFreeSessionsLeft({ ...user, sessionsThisMonth: 9 }, '2026-12-20')).toBe(0);
});

test('the count restarts on the first of the next month', () => {
  expect(getNextMonthStart('2026-12-31')).toBe('2027-01-01');
});

test.each([
  [23.9, 59, true],
  [24, 1, false],
  [1, 60, false],
])('at %d hours and %i turns, isReflectionOpen is %s', (ageHours, turnCount, expected) => {
  expect(isReflectionOpen(buildReflection(ageHours, turnCount))).toBe(expected);
});
