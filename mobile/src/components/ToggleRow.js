import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStyleHook, motion, radii } from '../theme';
import ListRow from './ListRow';

const TRACK = { width: 48, height: 28, padding: 3 };
const THUMB_SIZE = TRACK.height - 2 * TRACK.padding;

/** A ListRow that is a switch as a whole, so that its title is the label and the target. */
export default function ToggleRow({ isOn, onChange, ...rowProps }) {
  const styles = useStyles();
  const offset = isOn ? TRACK.width - TRACK.height : 0;
  const thumbPosition = useAnimatedStyle(
    () => ({ transform: [{ translateX: withTiming(offset, { duration: motion.durationMs }) }] }),
    [offset],
  );
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.trackOn]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
      {...rowProps}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  track: { ...TRACK, borderRadius: radii.pill, backgroundColor: colors.outline },
  trackOn: { backgroundColor: colors.primary },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.onPrimary,
  },
}));
