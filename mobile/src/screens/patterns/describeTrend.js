/** A trend of `computeTrend` in words. Each mean is named after the nearest feeling. */
import { strings } from '../../i18n';

const text = strings.patterns;

const getFeelingName = (mean) => strings.labels.feeling[Math.round(mean)].toLowerCase();

/** A change is 'slight' when both means round to the same feeling. */
function compareMeans({ direction, earlierMean, laterMean }) {
  const feelingNames = [earlierMean, laterMean].map(getFeelingName);
  if (direction === 'steady') return { change: 'steady', feelingNames };
  return { change: feelingNames[0] === feelingNames[1] ? 'slight' : 'changed', feelingNames };
}

/** `halfDays` is the length of each compared half of the window. */
export function describeOverallTrend(trend, halfDays) {
  if (trend.direction in text.trendDetails) return text.trendDetails[trend.direction](halfDays);
  const { change, feelingNames } = compareMeans(trend);
  return text.trendSummaries[change](halfDays, ...feelingNames);
}

export function describeDimensionTrend(trend) {
  const { change, feelingNames } = compareMeans(trend);
  return text.dimensionSummaries[change](trend.direction, ...feelingNames);
}
