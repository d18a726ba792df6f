import { describeDimensionTrend, describeOverallTrend } from '../describeTrend';

test.each([
  ['improving', 2.2, 3.9, 'Felt better lately · from “low” to “nice”'],
  ['declining', 4.6, 1.4, 'Felt harder lately · from “good” to “hard”'],
  ['declining', 3.4, 2.6, 'A little harder lately · still “mixed”'],
  ['steady', 3.3, 3.2, 'About the same lately · “mixed” on average'],
  ['steady', 2.4, 2.6, 'About the same lately · “mixed” on average'],
])('a dimension %s from %d to %d reads "%s"', (direction, earlierMean, laterMean, expected) => {
  expect(describeDimensionTrend({ direction, earlierMean, laterMean })).toBe(expected);
});

test.each([
  [
    'declining',
    3.9,
    2.7,
    'Your average feeling was “mixed” in the last 30 days, and “nice” in the 30 days before.',
  ],
  ['improving', 2.5, 3.4, /^It’s a small shift.* still “mixed”/],
  [
    'steady',
    2.4,
    2.6,
    'Your average feeling was “mixed” in the last 30 days, much as in the 30 days before.',
  ],
])('a diary %s from %d to %d reads %s', (direction, earlierMean, laterMean, expected) => {
  expect(describeOverallTrend({ direction, earlierMean, laterMean }, 30)).toMatch(expected);
});
