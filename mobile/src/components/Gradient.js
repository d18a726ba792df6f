import { LinearGradient } from 'expo-linear-gradient';

import { useAppearance } from '../context/AppearanceContext';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };

/** A diagonal gradient, the primary one unless `stops` is given. */
export default function Gradient({ stops, ...viewProps }) {
  const { colors } = useAppearance();
  return (
    <LinearGradient
      colors={stops ?? colors.primaryGradient}
      start={TOP_LEFT}
      end={BOTTOM_RIGHT}
      {...viewProps}
    />
  );
}
