import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useAppearance } from '../context/AppearanceContext';
import Gradient from './Gradient';

/** The leaf of assets/leaf.svg, in a 100 × 100 box. */
const LEAF_PATH =
  'M76 23C47 22 27 36 27 58c0 3 .4 5.6 1.2 8L53 43.5c1.5-1.3 3.4.6 2.1 2.1L33 70.8C36.5 73.5 41 75 46.5 75 67 75 78 54 76 23Z';
const STEM_PATH = 'M31 68 22 78';

/** The app icon. */
export default function BrandMark({ size = 56 }) {
  const { colors } = useAppearance();
  return (
    <Gradient
      aria-hidden
      style={[styles.tile, { width: size, height: size, borderRadius: size * 0.28 }]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={LEAF_PATH} fill={colors.onPrimary} />
        <Path d={STEM_PATH} stroke={colors.onPrimary} strokeWidth={4.5} strokeLinecap="round" />
      </Svg>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  tile: { overflow: 'hidden' },
});
