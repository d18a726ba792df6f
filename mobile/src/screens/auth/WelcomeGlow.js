import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';

const CENTERS = [
  { cx: '20%', cy: '12%' },
  { cx: '105%', cy: '40%' },
];

/** Two radial gradients, in the colours of the primary gradient, behind the Welcome screen. */
export default function WelcomeGlow() {
  const { primaryGradient, glowOpacity } = useAppearance().colors;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          {primaryGradient.map((color, index) => (
            <RadialGradient key={color} id={`glow${index}`} r="42%" {...CENTERS[index]}>
              <Stop offset={0} stopColor={color} stopOpacity={glowOpacity} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {primaryGradient.map((color, index) => (
          <Rect key={color} width="100%" height="100%" fill={`url(#glow${index})`} />
        ))}
      </Svg>
    </View>
  );
}
