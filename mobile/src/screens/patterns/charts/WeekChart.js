import { StyleSheet, View } from 'react-native';
import { Line } from 'react-native-svg';
import { VictoryBar } from 'victory-native';

import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import Typography from '../../../components/Typography';
import { useAppearance } from '../../../context/AppearanceContext';
import { strings } from '../../../i18n';
import { spacing, textStyles } from '../../../theme';
import { formatShortDate } from '../../../utils/formatDate';
import { formatRange } from '../formatRange';
import MeasuredSvg from './MeasuredSvg';

const MAX_BAR_HEIGHT = 52;
const AXIS_GAP = 2;
const LABEL_HEIGHT = textStyles.chip.lineHeight + AXIS_GAP;
const HALF_HEIGHT = LABEL_HEIGHT + MAX_BAR_HEIGHT + AXIS_GAP;
const CHART_HEIGHT = 2 * HALF_HEIGHT;
const BAR_WIDTH_RATIO = 0.68;
/** Keeps a single day from filling the chart. */
const MIN_SCALE_DAYS = 3;

/** Good bars grow up from the axis, and hard bars down. */
const SERIES = [
  { rating: 'good', sign: 1, padding: { top: LABEL_HEIGHT, bottom: HALF_HEIGHT + AXIS_GAP } },
  { rating: 'hard', sign: -1, padding: { top: HALF_HEIGHT + AXIS_GAP, bottom: LABEL_HEIGHT } },
];

function Bars({ weeks, scaleDays, width }) {
  const { colors } = useAppearance();
  return SERIES.map(({ rating, sign, padding }) => (
    <VictoryBar
      key={rating}
      standalone={false}
      width={width}
      height={CHART_HEIGHT}
      padding={padding}
      domain={{ x: [-0.5, weeks.length - 0.5], y: sign > 0 ? [0, scaleDays] : [-scaleDays, 0] }}
      data={weeks
        .map(({ dayCounts }, index) => ({ x: index, y: sign * dayCounts[rating] }))
        .filter(({ y }) => y !== 0)}
      barWidth={(BAR_WIDTH_RATIO * width) / weeks.length}
      cornerRadius={{ top: spacing.xs }}
      style={{ data: { fill: colors[rating] } }}
    />
  ));
}

/** The tap target and count of one bar. It covers the bar's half of the week's column. */
function BarButton({ week, rating, scaleDays, onOpenEntries }) {
  const dayCount = week.dayCounts[rating];
  if (dayCount === 0) return <View style={styles.half} />;
  return (
    <Touchable
      aria-label={`${formatRange(week.range)}: ${strings.patterns.ratedDays(dayCount, rating)}`}
      onPress={() => onOpenEntries({ ...week.range, dayRating: rating })}
      style={[styles.half, styles[rating]]}
    >
      <View style={{ height: (MAX_BAR_HEIGHT * dayCount) / scaleDays + AXIS_GAP }} />
      <Typography variant="chip" color="caption" isCentered allowFontScaling={false}>
        {dayCount}
      </Typography>
    </Touchable>
  );
}

export default function WeekChart({ weeks, onOpenEntries }) {
  const { colors } = useAppearance();
  const scaleDays = Math.max(
    MIN_SCALE_DAYS,
    ...weeks.flatMap(({ dayCounts }) => [dayCounts.good, dayCounts.hard]),
  );
  return (
    <View>
      <MeasuredSvg height={CHART_HEIGHT}>
        {(width) => (
          <>
            <Line x2={width} y1={HALF_HEIGHT} y2={HALF_HEIGHT} stroke={colors.outline} />
            <Bars weeks={weeks} scaleDays={scaleDays} width={width} />
          </>
        )}
      </MeasuredSvg>
      <View style={styles.columns}>
        {weeks.map((week) => (
          <View key={week.range.fromDate} style={styles.column}>
            {SERIES.map(({ rating }) => (
              <BarButton
                key={rating}
                week={week}
                rating={rating}
                scaleDays={scaleDays}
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
  columns: { ...StyleSheet.absoluteFill, height: CHART_HEIGHT, flexDirection: 'row' },
  column: { flex: 1 },
  half: { height: HALF_HEIGHT, gap: AXIS_GAP },
  good: { flexDirection: 'column-reverse' },
  hard: { flexDirection: 'column' },
  dates: { justifyContent: 'space-between', marginTop: spacing.xs },
});
