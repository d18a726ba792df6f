import { describeDimensionTrend, describeOverallTrend } from '../describeTrend';

test.each([
  ['improving', 2.2, 3.9, 'Felt better lately · from low to nice'],
  ['declining', 4.6, 1.4, 'Felt harder lately · from good to hard'],
  ['declining', 3.4, 2.6, 'A little harder lately · still mixed'],
  ['steady', 3.3, 3.2, 'Steady · around mixed'],
  ['steady', 2.4, 2.6, 'Steady · around mixed'],
])('a dimension %s from %d to %d reads "%s"', (direction, earlierMean, laterMean, expected) => {
  expect(describeDimensionTrend({ direction, earlierMean, laterMean })).toBe(expected);
});

test.each([
  ['declining', 3.9, 2.7, 'On average, the last 30 days felt mixed. The 30 before felt nice.'],
  ['improving', 2.5, 3.4, /^It’s a small shift.* still felt mixed/],
  ['steady', 2.4, 2.6, 'On average, the last 30 days felt mixed, much like the 30 before.'],
])('a diary %s from %d to %d reads %s', (direction, earlierMean, laterMean, expected) => {
  expect(describeOverallTrend({ direction, earlierMean, laterMean }, 30)).toMatch(expected);
});
