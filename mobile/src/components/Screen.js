import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAppearance } from '../context/AppearanceContext';

/** The page background, clear of the status bar. Its scrolling body clears the bottom edge. */
export default function Screen({ children }) {
  const { colors } = useAppearance();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <LinearGradient
      colors={colors.pageGradient}
      style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
});
