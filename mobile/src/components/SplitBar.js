import { StyleSheet, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { radii, spacing } from '../theme';

/** A decorative bar divided in proportion to `segments` of `{ color, count }`. */
export default function SplitBar({ segments }) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={styles.bar}>
      {segments
        .filter(({ count }) => count > 0)
        .map(({ color, count }) => (
          <View
            key={color}
            style={[styles.segment, { flexGrow: count, backgroundColor: colors[color] }]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: spacing.sm, flexDirection: 'row', gap: 2 },
  segment: { minWidth: spacing.xs, borderRadius: radii.pill },
});
