import { Easing } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import { FixedAppearance } from '../context/AppearanceContext';
import { useToastClearance } from '../context/ToastClearanceContext';
import useAnnouncement from '../hooks/useAnnouncement';
import { createStyleHook, motion, radii, shadows, spacing } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

const VISIBILITY_TIME_MS = 4000;
const EASED_ANIMATION = {
  type: 'timing',
  duration: motion.durationMs,
  easing: Easing.out(Easing.cubic),
};
const NO_ANIMATION = { type: 'timing', duration: 0 };
const ICONS_BY_TYPE = {
  success: { name: 'checkmark-circle', color: 'good' },
  info: { name: 'information-circle', color: 'accent' },
  error: { name: 'alert-circle', color: 'error' },
};

function ToastBody({ type, text1: message, isVisible }) {
  const styles = useStyles();
  // The library reads `bottomOffset` once per toast, but the footer can change while it is visible.
  const marginBottom = useToastClearance();
  useAnnouncement(isVisible && message);
  if (!message) return null;
  return (
    <Row aria-hidden={!isVisible} pointerEvents="none" style={[styles.toast, { marginBottom }]}>
      <Icon {...ICONS_BY_TYPE[type]} />
      <Typography variant="captionStrong" style={styles.message}>
        {message}
      </Typography>
    </Row>
  );
}

/** Toasts are dark in both modes, so that they stand apart from the controls beneath. */
const renderToast = (toastProps) => (
  <FixedAppearance mode="dark">
    <ToastBody {...toastProps} />
  </FixedAppearance>
);
const TOAST_CONFIG = { success: renderToast, info: renderToast, error: renderToast };

/** Draws toasts above the keyboard and any reserved clearance. Touches pass through them. */
export default function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  // The library's own `avoidKeyboard` works on iOS only.
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return (
    <Toast
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboardHeight) + spacing.sm}
      animationConfig={useReducedMotion() ? NO_ANIMATION : EASED_ANIMATION}
      visibilityTime={VISIBILITY_TIME_MS}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    ...shadows.floating,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.toast,
  },
  message: { flexShrink: 1 },
}));
