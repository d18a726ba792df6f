import { View } from 'react-native';

import { createStyleHook, radii, sizes, spacing } from '../theme';
import Button from './Button';
import Icon from './Icon';
import Typography from './Typography';

/** Fills the free space with what is missing and, through `actionLabel`, what to do next. */
export default function EmptyState({ icon, title, message, actionLabel, onAction, children }) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.halo}>
        <View style={styles.circle}>
          <Icon name={icon} size={42} color="accent" />
        </View>
      </View>
      <Typography role="heading" variant="heading" isCentered>
        {title}
      </Typography>
      <Typography color="caption" isCentered>
        {message}
      </Typography>
      {actionLabel && <Button label={actionLabel} onPress={onAction} style={styles.action} />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  halo: {
    marginBottom: spacing.md,
    padding: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  circle: {
    width: sizes.emptyStateIcon,
    height: sizes.emptyStateIcon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accentTint,
  },
  action: { minWidth: 160, marginTop: spacing.lg },
}));
