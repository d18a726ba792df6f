import { ActivityIndicator, View } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { createStyleHook, radii, shadows, sizes, spacing } from '../theme';
import Gradient from './Gradient';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'text',
  danger: 'onPrimary',
  link: 'accent',
  quietLink: 'caption',
  dangerLink: 'error',
};
const LINK_TEXT_VARIANTS = {
  link: 'bodyStrong',
  quietLink: 'captionStrong',
  dangerLink: 'bodyStrong',
};

/** `variant` is 'primary', 'secondary', 'danger', 'link', 'quietLink' or 'dangerLink'. */
export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  onPress,
  style,
}) {
  const styles = useStyles();
  const { colors } = useAppearance();
  const color = LABEL_COLORS[variant];
  const isLink = variant in LINK_TEXT_VARIANTS;
  const Surface = variant === 'primary' ? Gradient : View;
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, variant === 'primary' && shadows.primary, style]}
    >
      <Surface style={[styles.surface, isLink ? styles.link : styles[variant]]}>
        {isBusy && <ActivityIndicator color={colors[color]} />}
        {icon && !isBusy && <Icon name={icon} size={18} color={color} />}
        <Typography
          variant={LINK_TEXT_VARIANTS[variant] ?? 'cardTitle'}
          color={color}
          isCentered
          style={styles.label}
        >
          {label}
        </Typography>
      </Surface>
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { borderRadius: radii.control },
  surface: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
  secondary: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.controlBorder },
  danger: { backgroundColor: colors.dangerFill },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  label: { flexShrink: 1 },
}));
