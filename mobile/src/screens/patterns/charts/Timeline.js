import { G, Line, Path } from 'react-native-svg';

import { useAppearance } from '../../../context/AppearanceContext';
import { rateFeeling, RATINGS } from '../../../store/patterns';
import { countDaysBetween, getLocalDate } from '../../../utils/localDate';
import MeasuredSvg from './MeasuredSvg';

const LANE_HEIGHT = 16;
const DOT_RADIUS = 5;
const MAX_DOT_RADIUS = 7.5;
const MIN_DOT_RADIUS = 1.5;
/** Of the width that each dot has to itself. */
const CROWDED_RADIUS_RATIO = 0.6;

/** Each rating has its own lane, in the legend's order, so that no dot hides another colour. */
const LANE_RATINGS = [...RATINGS, null];

/** Returns `[date, entryCount]` for each day with an entry of this `rating`. */
function countEntriesByDate(entries, rating) {
  const countsByDate = new Map();
  for (const { occurredAt, feeling } of entries) {
    if (rateFeeling(feeling) !== rating) continue;
    const date = getLocalDate(occurredAt);
    countsByDate.set(date, (countsByDate.get(date) ?? 0) + 1);
  }
  return [...countsByDate];
}

/** One path of circles. A day's entries share one larger dot, and all shrink as `dotCount` grows. */
function buildLanePath({ days, y, range, width, dotCount }) {
  const dayWidth = (width - 2 * MAX_DOT_RADIUS) / countDaysBetween(range.fromDate, range.toDate);
  const radiusLimit = Math.max(
    MIN_DOT_RADIUS,
    Math.min(MAX_DOT_RADIUS, (CROWDED_RADIUS_RATIO * width) / dotCount),
  );
  const circles = days.map(([date, entryCount]) => {
    const x = MAX_DOT_RADIUS + countDaysBetween(range.fromDate, date) * dayWidth;
    const radius = Math.min(radiusLimit, DOT_RADIUS * Math.sqrt(entryCount));
    const arc = `a${radius} ${radius} 0 1 0`;
    return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0`;
  });
  return circles.join('');
}

/** Draws `entries` by date over `range`, coloured by feeling. An unrated entry is a ring. */
export default function Timeline({ entries, range }) {
  const { colors } = useAppearance();
  const lanes = LANE_RATINGS.map((rating) => ({
    rating,
    days: countEntriesByDate(entries, rating),
  }))
    .filter(({ days }) => days.length > 0)
    .map((lane, index) => ({ ...lane, y: (index + 0.5) * LANE_HEIGHT }));
  const dotCount = lanes.reduce((sum, { days }) => sum + days.length, 0);
  return (
    <MeasuredSvg height={lanes.length * LANE_HEIGHT}>
      {(width) =>
        lanes.map(({ rating, y, days }) => (
          <G key={y}>
            <Line x2={width} y1={y} y2={y} stroke={colors.accentBorder} />
            <Path
              d={buildLanePath({ days, y, range, width, dotCount })}
              fill={rating ? colors[rating] : colors.sheet}
              stroke={rating ? 'none' : colors.caption}
            />
          </G>
        ))
      }
    </MeasuredSvg>
  );
}
