import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';

import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useAppearance } from '../../../context/AppearanceContext';
import { strings } from '../../../i18n';
import { sizes, spacing, textStyles } from '../../../theme';
import { formatShortDate } from '../../../utils/formatDate';
import { formatRange } from '../formatRange';
import MeasuredSvg from './MeasuredSvg';

const MAX_BAR_HEIGHT = 56;
const AXIS_GAP = 2;
const LABEL_HEIGHT = textStyles.chip.lineHeight + AXIS_GAP;
const BAR_WIDTH_RATIO = 0.68;
/** Keeps a single day from filling the chart. */
const MIN_SCALE_DAYS = 3;

/** Good bars grow up from the axis, and hard bars down. */
const SIGNS_BY_RATING = { good: 1, hard: -1 };
const BAR_RATINGS = Object.keys(SIGNS_BY_RATING);

/** Both sides of the axis share one `dayHeight`, and each is as tall as its tallest bar needs. */
function computeLayout(weeks) {
  const findMaxDays = (rating) => Math.max(...weeks.map(({ dayCounts }) => dayCounts[rating]));
  const dayHeight = MAX_BAR_HEIGHT / Math.max(MIN_SCALE_DAYS, ...BAR_RATINGS.map(findMaxDays));
  const measureSide = (rating) =>
    Math.max(sizes.touchTarget, AXIS_GAP + findMaxDays(rating) * dayHeight + LABEL_HEIGHT);
  const sideHeights = { good: measureSide('good'), hard: measureSide('hard') };
  return { dayHeight, sideHeights, height: sideHeights.good + sideHeights.hard };
}

function Bars({ weeks, rating, layout: { dayHeight, sideHeights, height }, width }) {
  // An import would evaluate every Victory package at start-up.
  const { VictoryBar } = require('victory-native');
  const { colors } = useAppearance();
  const sign = SIGNS_BY_RATING[rating];
  const limit = (sideHeights[rating] - AXIS_GAP) / dayHeight;
  return (
    <VictoryBar
      standalone={false}
      width={width}
      height={height}
      padding={
        sign > 0 ? { bottom: sideHeights.hard + AXIS_GAP } : { top: sideHeights.good + AXIS_GAP }
      }
      domain={{ x: [-0.5, weeks.length - 0.5], y: sign > 0 ? [0, limit] : [-limit, 0] }}
      data={weeks
        .map(({ dayCounts }, index) => ({ x: index, y: sign * dayCounts[rating] }))
        .filter(({ y }) => y !== 0)}
      barWidth={(BAR_WIDTH_RATIO * width) / weeks.length}
      cornerRadius={{ top: spacing.xs }}
      style={{ data: { fill: colors[rating] } }}
    />
  );
}

/** The tap target and count of one bar. It covers the bar's side of the week's column. */
function BarButton({ week, rating, layout, onOpenEntries }) {
  const dayCount = week.dayCounts[rating];
  const height = layout.sideHeights[rating];
  if (dayCount === 0) return <View style={{ height }} />;
  return (
    <Touchable
      aria-label={`${formatRange(week.range)}: ${strings.patterns.ratedDays(dayCount, rating)}`}
      onPress={() => onOpenEntries({ ...week.range, dayRating: rating })}
      style={[styles[rating], { height }]}
    >
      <View style={{ height: dayCount * layout.dayHeight + 2 * AXIS_GAP }} />
      <Typography variant="chip" color="caption" isCentered allowFontScaling={false}>
        {dayCount}
      </Typography>
    </Touchable>
  );
}

export default function WeekChart({ weeks, onOpenEntries }) {
  const { colors } = useAppearance();
  const layout = computeLayout(weeks);
  const axisY = layout.sideHeights.good;
  return (
    <View style={styles.chart}>
      <MeasuredSvg height={layout.height}>
        {(width) => (
          <>
            <Line x2={width} y1={axisY} y2={axisY} stroke={colors.outline} />
            {BAR_RATINGS.map((rating) => (
              <Bars key={rating} weeks={weeks} rating={rating} layout={layout} width={width} />
            ))}
          </>
        )}
      </MeasuredSvg>
      <View style={styles.columns}>
        {weeks.map((week) => (
          <View key={week.range.fromDate} style={styles.column}>
            {BAR_RATINGS.map((rating) => (
              <BarButton
                key={rating}
                week={week}
                rating={rating}
                layout={layout}
                onOpenEntries={onOpenEntries}
              />
            ))}
          </View>
        ))}
      </View>
      <Row aria-hidden style={styles.dates}>
        {[formatShortDate(weeks[0].range.fromDate), strings.patterns.thisWeek].map((label) => (
          <Typography key={label} variant="caption" color="caption">
            {label}
          </Typography>
        ))}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginTop: spacing.xs },
  columns: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1 },
  good: { flexDirection: 'column-reverse' },
  hard: { flexDirection: 'column' },
  dates: { justifyContent: 'space-between', marginTop: spacing.xs },
});
