import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '../theme';

export const STRIP_DAY_COUNT = 14;

/**
 * One square per day, oldest first. Each of `ratings` is 'good', 'mixed', 'hard' or null. Shape
 * tells them apart as well as colour: round, flat, square and outlined.
 */
export default function DayStrip({ ratings, label }) {
  const styles = useStyles();
  return (
    <View collapsable={false} role="img" aria-label={label} style={styles.strip}>
      {ratings.map((rating, index) => (
        <View key={index} style={styles.cell}>
          <DayMark rating={rating} />
        </View>
      ))}
    </View>
  );
}

/** The mark of one day. It fills a square parent. */
export function DayMark({ rating }) {
  const styles = useStyles();
  return <View style={[styles.mark, styles[rating ?? 'unrated']]} />;
}

const useStyles = createStyleHook((colors) => ({
  strip: { flexDirection: 'row', gap: spacing.xs + 1 },
  cell: { flex: 1, aspectRatio: 1, justifyContent: 'center' },
  mark: { height: '100%', borderRadius: '28%' },
  good: { backgroundColor: colors.good, borderRadius: radii.pill },
  mixed: { backgroundColor: colors.mixed, height: '50%', borderRadius: spacing.xs },
  hard: { backgroundColor: colors.hard },
  unrated: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline, opacity: 0.6 },
}));
