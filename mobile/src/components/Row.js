import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Lays its children out side by side. `gap` names a spacing step. */
export default function Row({ gap = 'sm', isWrapping = false, style, ...viewProps }) {
  return (
    <View
      style={[styles.row, { gap: spacing[gap] }, isWrapping && styles.wrapping, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrapping: { flexWrap: 'wrap' },
});
