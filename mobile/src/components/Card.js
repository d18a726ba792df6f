import { View } from 'react-native';

import { createStyleHook, radii, spacing } from '../theme';
import Touchable from './Touchable';

/** A surface, tappable when it has `onPress`. `variant` is 'plain', 'accent' or 'support'. */
export default function Card({ variant = 'plain', style, ...viewProps }) {
  const styles = useStyles();
  const Container = viewProps.onPress ? Touchable : View;
  return <Container style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const useStyles = createStyleHook((colors) => ({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radii.card, borderWidth: 1 },
  plain: { backgroundColor: colors.card, borderColor: colors.border },
  accent: { backgroundColor: colors.accentTint, borderColor: colors.accentBorder },
  support: { backgroundColor: colors.kindTint, borderColor: colors.kindBorder },
}));
