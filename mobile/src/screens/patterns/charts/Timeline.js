import { Line, Path } from 'react-native-svg';

import { useAppearance } from '../../../context/AppearanceContext';
import { rateFeeling } from '../../../store/patterns';
import { countDaysBetween, getLocalDate } from '../../../utils/localDate';
import MeasuredSvg from './MeasuredSvg';

const HEIGHT = 40;
const AXIS_Y = HEIGHT / 2;
const DOT_RADIUS = 5;
const MAX_DOT_RADIUS = 7.5;
const MIN_DOT_RADIUS = 1.5;

/** Position repeats what colour says: good above the axis, hard below, the rest on it. */
const LANES = [
  { rating: null, y: AXIS_Y },
  { rating: 'mixed', y: AXIS_Y },
  { rating: 'good', y: AXIS_Y - 11 },
  { rating: 'hard', y: AXIS_Y + 11 },
];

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

/** One path of circles. A day's entries share one larger dot, and a crowded lane has smaller dots. */
function buildLanePath({ days, y, range, width }) {
  const dayWidth = (width - 2 * MAX_DOT_RADIUS) / countDaysBetween(range.fromDate, range.toDate);
  const radiusLimit = Math.max(MIN_DOT_RADIUS, Math.min(MAX_DOT_RADIUS, width / days.length / 3));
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
  const lanes = LANES.map((lane) => ({ ...lane, days: countEntriesByDate(entries, lane.rating) }));
  return (
    <MeasuredSvg height={HEIGHT}>
      {(width) => (
        <>
          <Line x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.accentBorder} />
          {lanes
            .filter(({ days }) => days.length > 0)
            .map(({ rating, y, days }) => (
              <Path
                key={rating ?? 'unrated'}
                d={buildLanePath({ days, y, range, width })}
                fill={rating ? colors[rating] : colors.sheet}
                stroke={rating ? 'none' : colors.caption}
              />
            ))}
        </>
      )}
    </MeasuredSvg>
  );
}
