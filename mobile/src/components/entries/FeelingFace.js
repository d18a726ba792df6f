import Svg, { Circle, Path } from 'react-native-svg';

import { useAppearance } from '../../context/AppearanceContext';

const MOUTH_PATHS = {
  1: 'M7.5 17Q12 11 16.5 17Z',
  2: 'M8 16.3Q12 12.8 16 16.3',
  3: 'M8.3 15.3H15.7',
  4: 'M8 14.3Q12 17.8 16 14.3',
  5: 'M7.3 13.6Q12 20.4 16.7 13.6Z',
};

/** Returns the palette role of a feeling from 1 to 5. */
export function getFeelingColor(feeling) {
  if (feeling >= 4) return 'good';
  return feeling <= 2 ? 'hard' : 'caption';
}

/** A decorative face. Ionicons has two faces, and the scale needs five. */
export default function FeelingFace({ feeling, size = 22, color = getFeelingColor(feeling) }) {
  const stroke = useAppearance().colors[color];
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Circle cx={12} cy={12} r={10.5} fill="none" stroke={stroke} strokeWidth={1.6} />
      <Circle cx={8.7} cy={9.5} r={1.2} fill={stroke} />
      <Circle cx={15.3} cy={9.5} r={1.2} fill={stroke} />
      <Path
        d={MOUTH_PATHS[feeling]}
        fill="none"
        stroke={stroke}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
