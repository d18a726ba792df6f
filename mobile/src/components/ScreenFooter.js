import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../theme';

/** Holds a screen's main button at the bottom edge, and above the keyboard when it is open. */
export default function ScreenFooter({ children }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
