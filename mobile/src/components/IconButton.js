import { createStyleHook, radii, sizes } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';

/** A round icon-only button. `isPlain` drops its surface. */
export default function IconButton({ icon, label, color, isPlain, disabled, onPress, style }) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, !isPlain && styles.surface, style]}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  surface: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.border },
}));
