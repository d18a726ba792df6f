import { createStyleHook, radii, sizes, spacing } from '../theme';
import Icon from './Icon';
import Touchable from './Touchable';
import Typography from './Typography';

/**
 * A rounded control for one choice or shortcut. `hasMenu` adds a chevron, and `isSupport` applies
 * the support card's colours.
 */
export default function Pill({
  label,
  icon,
  leading,
  isSelected = false,
  isSupport = false,
  hasMenu = false,
  maxFontScale = 2,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const selectionColor = isSelected ? 'accent' : 'secondary';
  const color = isSupport ? 'kind' : selectionColor;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.pill,
        leading && styles.withLeading,
        isSelected && styles.selected,
        isSupport && styles.support,
        style,
      ]}
      {...pressableProps}
    >
      {icon ? <Icon name={icon} size={16} color={color} /> : leading}
      <Typography
        variant="captionStrong"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Typography>
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  pill: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.lg - 2,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  withLeading: { paddingLeft: spacing.sm },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentTint },
  support: { borderColor: colors.kind, backgroundColor: colors.kindTint },
  label: { flexShrink: 1 },
}));
