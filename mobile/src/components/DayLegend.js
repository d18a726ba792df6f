import { View } from 'react-native';

import { strings } from '../i18n';
import { RATINGS } from '../store/patterns';
import { createStyleHook, radii, spacing } from '../theme';
import { DayMark, STRIP_DAY_COUNT } from './DayStrip';
import Row from './Row';
import Typography from './Typography';

/** A day mark at text size with its `label`. A null `rating` draws a ring, as Timeline does. */
export function LegendItem({ rating, label, color = 'caption' }) {
  const styles = useStyles();
  return (
    <Row gap="xs">
      <View style={styles.mark}>
        {rating ? <DayMark rating={rating} /> : <View style={styles.ring} />}
      </View>
      <Typography variant="caption" color={color}>
        {label}
      </Typography>
    </Row>
  );
}

/** The legend of the strips on the diary cards. A screen reader gets each strip's own label instead. */
export default function DayLegend() {
  const styles = useStyles();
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

const useStyles = createStyleHook((colors) => ({
  legend: { justifyContent: 'center', rowGap: spacing.xs },
  mark: { width: spacing.md - 2, height: spacing.md - 2, justifyContent: 'center' },
  ring: { height: '100%', borderRadius: radii.pill, borderWidth: 1, borderColor: colors.caption },
}));
