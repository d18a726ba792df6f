import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useFooterClearance from '../hooks/useFooterClearance';
import { createStyleHook, spacing } from '../theme';

/**
 * Holds a screen's main button at the bottom edge. With the keyboard open it moves up over the
 * content, so it is opaque.
 */
export default function ScreenFooter({ children }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const measureFooter = useFooterClearance();
  return (
    <KeyboardStickyView
      onLayout={measureFooter}
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom + spacing.lg }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
}));
