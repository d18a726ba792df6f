import { StyleSheet } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { radii, spacing } from '../theme';
import Icon from './Icon';
import Row from './Row';
import Typography from './Typography';

/** A small read-only tag. `color` is a palette role that has a `<color>Tint`. */
export default function Chip({ label, icon, color = 'caption', maxFontScale = 2 }) {
  const { colors } = useAppearance();
  return (
    <Row gap="xs" style={[styles.chip, { backgroundColor: colors[`${color}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Typography
        variant="chip"
        color={color}
        maxFontSizeMultiplier={maxFontScale}
        style={styles.label}
      >
        {label}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
