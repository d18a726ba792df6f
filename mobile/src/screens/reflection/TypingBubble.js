import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import Row from '../../components/Row';
import Typography from '../../components/Typography';
import useAnnouncement from '../../hooks/useAnnouncement';
import { strings } from '../../i18n';
import { createStyleHook, motion, radii, spacing } from '../../theme';
import { CompanionBubble } from './Bubbles';

const DOT_INDEXES = [0, 1, 2];

/** Reanimated skips the animation under reduced motion. */
function PulsingDot({ index }) {
  const styles = useStyles();
  const opacity = useSharedValue(0.3);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const pulse = withRepeat(withTiming(1, { duration: 2 * motion.durationMs }), -1, true);
    opacity.set(withDelay((index * motion.durationMs) / 2, pulse));
  }, [index, opacity]);

  return <Animated.View style={[styles.dot, pulseStyle]} />;
}

export default function TypingBubble() {
  const styles = useStyles();
  useAnnouncement(strings.reflection.typing);
  return (
    <CompanionBubble>
      <Row gap="xs">
        {DOT_INDEXES.map((index) => (
          <PulsingDot key={index} index={index} />
        ))}
        <Typography variant="caption" color="caption" style={styles.label}>
          {strings.reflection.typing}
        </Typography>
      </Row>
    </CompanionBubble>
  );
}

const useStyles = createStyleHook((colors) => ({
  dot: {
    width: spacing.sm - 1,
    height: spacing.sm - 1,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  label: { flexShrink: 1, marginLeft: spacing.xs },
}));
