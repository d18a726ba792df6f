import { formatCount, pluralize } from '../pluralize';
import labels from './labels';

const RATING_NAMES = { good: 'Good', mixed: 'Mixed', hard: 'Hard' };
const COMPARATIVES = { improving: 'better', declining: 'harder' };

const joinNames = (names) => names.join(', ').replace(/, (?=[^,]*$)/, ' and ');
const describeTimes = (count, windowDays) => `${pluralize(count, 'time')} in ${windowDays} days`;

const describeRatedDays = (count, rating) => pluralize(count, `${rating} day`);

/** Joins the ratings whose count is not 0. */
const describeDayCounts = (counts) =>
  Object.keys(RATING_NAMES)
    .filter((rating) => counts[rating] > 0)
    .map((rating) => describeRatedDays(counts[rating], rating))
    .join(', ') || 'No feelings added';

export default {
  title: 'Patterns',
  window: 'How far back',
  windowOption: (windowDays) => `${windowDays} days`,
  lastDays: (dayCount) => `Last ${dayCount} days`,
  dateRange: (fromDate, toDate) => (fromDate === toDate ? fromDate : `${fromDate} to ${toDate}`),

  ratings: RATING_NAMES,
  ratingTiles: { good: 'Good days', mixed: 'Mixed days', hard: 'Hard days' },
  ratedDays: describeRatedDays,
  ratedEntries: (count, rating) => `${formatCount(count)} ${rating}`,
  unratedEntries: (count) => `${formatCount(count)} not rated`,
  dayCounts: describeDayCounts,
  strip: (dayCount, counts) => `Last ${dayCount} days: ${describeDayCounts(counts)}`,

  balance: {
    good: 'More good days than hard ones',
    hard: 'More hard days than good ones',
    even: 'As many good days as hard ones',
    mixed: 'The days you rated were all mixed',
    neutral: 'Your days, week by week',
  },
  weekChartCaption: 'By week: good above, hard below',
  weekListCaption: 'By week, newest first',
  thisWeek: 'This week',
  showWeekList: 'Show as a list',
  showWeekChart: 'Show as a chart',

  patternsHeading: 'What keeps happening',
  patternName: (dimension, kind) =>
    `${labels.dimension[dimension]} · ${labels.kind[kind].toLowerCase()}`,
  times: describeTimes,
  noPatterns: 'When the same kind of moment comes up three times, it appears here.',
  showMorePatterns: (count) => `Show ${count} more`,
  showFewerPatterns: 'Show fewer',

  trendHeading: 'Which way it’s going',
  trendTitles: {
    improving: 'Your days have felt better lately',
    declining: 'Your days have felt harder lately',
    steady: 'Your days have felt about the same',
    insufficient: 'It’s too early to tell',
    suppressed: 'An average can’t speak for these days',
  },
  trendDetails: {
    insufficient: (halfDays) =>
      `This compares the last ${halfDays} days with the ${halfDays} days before. Each needs at least three days where you added a feeling.`,
    suppressed: () => 'You wrote about safety in this time. Easier days don’t cancel that out.',
  },
  trendSummaries: {
    changed: (halfDays, earlier, later) =>
      `Your average feeling was “${later}” in the last ${halfDays} days, and “${earlier}” in the ${halfDays} days before.`,
    slight: (halfDays, _earlier, later) =>
      `It’s a small shift. Your average feeling was still “${later}” in the last ${halfDays} days, as in the ${halfDays} days before.`,
    steady: (halfDays, _earlier, later) =>
      `Your average feeling was “${later}” in the last ${halfDays} days, much as in the ${halfDays} days before.`,
  },
  dimensionSummaries: {
    changed: (direction, earlier, later) =>
      `Felt ${COMPARATIVES[direction]} lately · from “${earlier}” to “${later}”`,
    slight: (direction, _earlier, later) =>
      `A little ${COMPARATIVES[direction]} lately · still “${later}”`,
    steady: (_direction, _earlier, later) => `About the same lately · “${later}” on average`,
  },
  insufficientDimensions: (names) => `Too early to tell for ${joinNames(names).toLowerCase()}.`,

  countsHeading: 'What you logged',
  mostFrequent: (names) => `${joinNames(names)} came up most`,
  equallyFrequent: 'These came up equally often',
  leaderTitles: {
    dimension: { other: 'Most often, a feeling or a note' },
    lifeArea: { other: 'Most often, no area in particular' },
    kind: {
      said: 'Most often, something they said',
      did: 'Most often, something they did',
      withheld: 'Most often, something withheld',
    },
  },

  monthsHeading: 'Month by month',
  allMonths: (count) => `See all ${count} months`,

  unclassified: (count) =>
    `${pluralize(count, 'entry isn’t', 'entries aren’t')} sorted yet, so some counts may grow.`,
  unclassifiedTitle: 'Not sorted yet',
  view: 'View',
  noFeelingsTitle: 'No feelings added yet',
  noFeelingsMessage: 'Add how a moment felt, and your good and hard days appear here.',
  noFeelingsAction: 'Choose an entry',
  noDiariesTitle: 'Patterns start with a diary',
  noDiariesMessage: 'Add a person and log a few moments. What repeats will show up here.',
  logEntry: 'Write an entry',
  tooFewTitle: (count) => `${pluralize(count, 'more entry', 'more entries')} to go`,
  tooFewMessage: (name) => `Patterns appear once you’ve logged three moments with ${name}.`,
  emptyWindowTitle: (windowDays) => `Nothing in the last ${windowDays} days`,
  emptyWindowMessage: 'Your earlier entries are below, month by month.',

  allEntries: 'All entries',
  noEntriesTitle: 'Nothing here now',
  noEntriesMessage: 'These entries were changed, moved or deleted.',
  askWren: 'Ask Wren',
  share: 'Share these',
  shareNewest: (count) => `Share newest ${count}`,
  patternOpener: (name, count, windowDays) =>
    `I’ve logged “${name}” ${describeTimes(count, windowDays)}. What do you notice?`,
};
