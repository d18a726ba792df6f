import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import useAnnouncement from '../hooks/useAnnouncement';
import { radii, sizes, spacing } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

/** With less room than this beside it, the action wraps below the message. */
const MIN_MESSAGE_WIDTH = 150;

const VARIANTS = {
  info: { color: 'accent', icon: 'information-circle' },
  offline: { color: 'caption', icon: 'cloud-offline-outline' },
  error: { color: 'error', icon: 'alert-circle' },
};

/** An inline message with an optional action. `variant` is 'info', 'offline' or 'error'. */
export default function Notice({ variant = 'info', icon, message, actionLabel, onAction }) {
  const { colors } = useAppearance();
  const { fontScale } = useWindowDimensions();
  const { color, icon: defaultIcon } = VARIANTS[variant];
  useAnnouncement(variant === 'info' ? null : message);
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors[`${color}Tint`] }]}>
      <Icon name={icon ?? defaultIcon} color={color} />
      <Row isWrapping style={styles.content}>
        <Typography
          role={variant === 'error' ? 'alert' : undefined}
          variant="caption"
          color="secondary"
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </Typography>
        {actionLabel && (
          <Button variant="link" label={actionLabel} onPress={onAction} style={styles.action} />
        )}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.control,
  },
  content: { flex: 1, paddingVertical: spacing.md },
  message: { flexGrow: 1, flexShrink: 1 },
  action: { marginHorizontal: -spacing.sm, marginVertical: -spacing.md },
});
