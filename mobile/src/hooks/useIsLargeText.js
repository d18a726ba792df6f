import { useWindowDimensions } from 'react-native';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** True when the system text size leaves no room for two texts side by side. */
export default function useIsLargeText() {
  return useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
}
