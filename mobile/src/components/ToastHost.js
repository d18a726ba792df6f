import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';

import useAnnouncement from '../hooks/useAnnouncement';
import { createStyleHook, radii, shadows, spacing } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

function ToastBody({ type, text1: message, isVisible }) {
  const styles = useStyles();
  const isError = type === 'error';
  useAnnouncement(isVisible && message);
  if (!message) return null;
  return (
    <Row aria-hidden={!isVisible} style={styles.toast}>
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        color={isError ? 'error' : 'good'}
      />
      <Typography variant="captionStrong" style={styles.message}>
        {message}
      </Typography>
    </Row>
  );
}

const renderToast = (toastProps) => <ToastBody {...toastProps} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export default function ToastHost() {
  const { top } = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={top + spacing.md} visibilityTime={3000} />;
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    ...shadows.floating,
    marginHorizontal: spacing.gutter,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.field,
  },
  message: { flexShrink: 1 },
}));
