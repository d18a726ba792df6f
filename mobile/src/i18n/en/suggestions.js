function formatOrdinal(count) {
  const isTeen = Math.floor((count % 100) / 10) === 1;
  const suffix = isTeen ? undefined : { 1: 'st', 2: 'nd', 3: 'rd' }[count % 10];
  return `${count}${suffix ?? 'th'}`;
}

export default {
  nthTime: (count, windowDays) => `${formatOrdinal(count)} time in ${windowDays} days`,
  feeling: 'How did it feel?',
  feelingAdded: 'Feeling added',
  similar: 'You’ve written something like this',
  similarDetail: (date, excerpt) => `${date} · “${excerpt}”`,
  patternsReady: 'Your first patterns are ready',
  patternsReadyDetail: 'Three entries are enough to start',
  reflection: 'Ask Wren about this',
  circle: 'Ask your circle',
  circleDetail: 'An honest read from friends, on entries you choose',
};
