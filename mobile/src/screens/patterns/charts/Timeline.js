import { StyleSheet, View } from 'react-native';
import { G, Line, Path } from 'react-native-svg';

import Row from '../../../components/Row';
import Typography from '../../../components/Typography';
import { useAppearance } from '../../../context/AppearanceContext';
import { rateFeeling, RATINGS } from '../../../store/patterns';
import { formatRecentDate, formatShortDate } from '../../../utils/formatDate';
import { countDaysBetween, getLocalDate } from '../../../utils/localDate';
import MeasuredSvg from './MeasuredSvg';

const LANE_HEIGHT = 16;
const MARK_SIZE = 8;

/** The shapes of DayMark, which the legend uses: a circle, a dash and a rounded square. */
const CIRCLE = { height: MARK_SIZE, radius: MARK_SIZE / 2 };
const SHAPES_BY_RATING = {
  good: CIRCLE,
  mixed: { height: MARK_SIZE / 2, radius: MARK_SIZE / 4 },
  hard: { height: MARK_SIZE, radius: MARK_SIZE / 4 },
};

/** Each rating has its own lane, in the legend's order, so that no mark hides another colour. */
const LANE_RATINGS = [...RATINGS, null];

/** Returns each date that has an entry of this `rating`, once. */
function listDates(entries, rating) {
  const ratedEntries = entries.filter(({ feeling }) => rateFeeling(feeling) === rating);
  return [...new Set(ratedEntries.map(({ occurredAt }) => getLocalDate(occurredAt)))];
}

/** A rounded rectangle of width MARK_SIZE, with its left edge at `x` and its centre at `y`. */
function buildMarkPath(x, y, { height, radius }) {
  const [sideWidth, sideHeight] = [MARK_SIZE - 2 * radius, height - 2 * radius];
  const arc = `a${radius} ${radius} 0 0 1`;
  return [
    `M${x + radius} ${y - height / 2}`,
    `h${sideWidth}${arc} ${radius} ${radius}`,
    `v${sideHeight}${arc} ${-radius} ${radius}`,
    `h${-sideWidth}${arc} ${-radius} ${-radius}`,
    `v${-sideHeight}${arc} ${radius} ${-radius}z`,
  ].join('');
}

/** One path with a mark for each of `dates`. An inset of 1 keeps the outer strokes unclipped. */
function buildLanePath({ dates, rating, y }, range, width) {
  const dayWidth = (width - MARK_SIZE - 2) / countDaysBetween(range.fromDate, range.toDate);
  const shape = SHAPES_BY_RATING[rating] ?? CIRCLE;
  return dates
    .map((date) => buildMarkPath(1 + countDaysBetween(range.fromDate, date) * dayWidth, y, shape))
    .join('');
}

/** Draws `entries` by date over `range`, one mark per day and rating. An unrated mark is a ring. */
export default function Timeline({ entries, range }) {
  const { colors } = useAppearance();
  const lanes = LANE_RATINGS.map((rating) => ({ rating, dates: listDates(entries, rating) }))
    .filter(({ dates }) => dates.length > 0)
    .map((lane, index) => ({ ...lane, y: (index + 0.5) * LANE_HEIGHT }));
  return (
    <View>
      <MeasuredSvg height={lanes.length * LANE_HEIGHT}>
        {(width) =>
          lanes.map((lane) => (
            <G key={lane.y}>
              <Line x2={width} y1={lane.y} y2={lane.y} stroke={colors.accentBorder} />
              <Path
                d={buildLanePath(lane, range, width)}
                fill={lane.rating ? colors[lane.rating] : colors.sheet}
                stroke={lane.rating ? 'none' : colors.caption}
              />
            </G>
          ))
        }
      </MeasuredSvg>
      <Row style={styles.axis}>
        <Typography variant="caption" color="caption">
          {formatShortDate(range.fromDate)}
        </Typography>
        <Typography variant="caption" color="caption">
          {formatRecentDate(range.toDate)}
        </Typography>
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  axis: { justifyContent: 'space-between' },
});
