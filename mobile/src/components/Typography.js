import { Text } from 'react-native';

import { useAppearance } from '../context/AppearanceContext';
import { textStyles } from '../theme';

/** `variant` names a text style and `color` a palette role. */
export default function Typography({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors } = useAppearance();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...textProps}
    />
  );
}
