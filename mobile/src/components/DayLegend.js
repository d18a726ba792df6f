import { StyleSheet, View } from 'react-native';

import { strings } from '../i18n';
import { RATINGS } from '../store/patterns';
import { spacing } from '../theme';
import { DayMark, STRIP_DAY_COUNT } from './DayStrip';
import Row from './Row';
import Typography from './Typography';

/** A day mark at text size with its `label`. A null `rating` draws the unrated mark. */
export function LegendItem({ rating, label, color = 'caption' }) {
  return (
    <Row gap="xs">
      <View style={styles.mark}>
        <DayMark rating={rating} />
      </View>
      <Typography variant="caption" color={color}>
        {label}
      </Typography>
    </Row>
  );
}

/** The legend of the strips on the diary cards. A screen reader gets each strip's own label instead. */
export default function DayLegend() {
  return (
    <Row aria-hidden isWrapping gap="md" style={styles.legend}>
      <Typography variant="caption" color="caption">
        {strings.patterns.lastDays(STRIP_DAY_COUNT)}
      </Typography>
      {RATINGS.map((rating) => (
        <LegendItem key={rating} rating={rating} label={strings.patterns.ratings[rating]} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { justifyContent: 'center', rowGap: spacing.xs },
  mark: { width: spacing.md - 2, height: spacing.md - 2, justifyContent: 'center' },
});
