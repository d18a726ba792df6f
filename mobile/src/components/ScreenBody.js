import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import useBottomClearance from '../hooks/useBottomClearance';
import { sizes, spacing } from '../theme';

/** A screen's scrolling content. It keeps the focused field and the next control above the keyboard. */
export default function ScreenBody({ contentStyle, ...scrollViewProps }) {
  const paddingBottom = useBottomClearance();
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.control + spacing.xxl}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.xs,
  },
});
