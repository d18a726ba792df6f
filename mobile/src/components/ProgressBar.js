import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '../theme';
import Gradient from './Gradient';

/** A decorative bar filled to `fraction`, from 0 to 1. The text beside it states the value. */
export default function ProgressBar({ fraction, style }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <Gradient style={[styles.fill, { width: `${fraction * 100}%` }]} />
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { height: spacing.sm, borderRadius: radii.pill, backgroundColor: colors.track },
  fill: { height: '100%', borderRadius: radii.pill },
}));
