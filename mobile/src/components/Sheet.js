import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  FadeIn,
  FadeOut,
  SlideInDown,
  SlideOutDown,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useAnnouncement from '../hooks/useAnnouncement';
import useBackButton from '../hooks/useBackButton';
import { strings } from '../i18n';
import { createStyleHook, MAX_HEADER_FONT_SCALE, motion, radii, sizes, spacing } from '../theme';
import Row from './Row';
import SheetBody from './SheetBody';
import Typography from './Typography';

const DISMISS_DISTANCE = 80;
const SLIDE_IN = SlideInDown.duration(motion.durationMs).easing(Easing.out(Easing.cubic));
const SLIDE_OUT = SlideOutDown.duration(motion.durationMs);

/**
 * The frame of every bottom sheet; open one with `useOpenSheet`. The children scroll, and `footer`
 * stays above the keyboard. `leading` and `trailing` sit beside the title. The scrim, a drag and
 * the back button all call `onClose`.
 */
export default function Sheet({ title, subtitle, leading, trailing, footer, onClose, children }) {
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragOffset.get() }] }));
  const dismissSheet = () => onClose();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.sm)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) dismissSheet();
      dragOffset.set(withTiming(0, { duration: motion.durationMs }));
    });
  useBackButton(dismissSheet);
  useAnnouncement(title);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={dismissSheet}
      style={styles.root}
    >
      <Animated.View entering={FadeIn} exiting={FadeOut} style={styles.scrim}>
        <Pressable
          role="button"
          aria-label={strings.common.close}
          onPress={dismissSheet}
          style={styles.root}
        />
      </Animated.View>
      {/* A slide targets the position at mount, so it runs on a view that the keyboard never moves. */}
      <Animated.View
        entering={SLIDE_IN}
        exiting={SLIDE_OUT}
        pointerEvents="box-none"
        style={styles.root}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          pointerEvents="box-none"
          style={[styles.positioner, { paddingTop: top + spacing.lg }]}
        >
          <Animated.View style={[styles.panel, { paddingBottom: bottom + spacing.lg }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} style={styles.header}>
                <View style={styles.handle} />
                <Row gap="md" style={styles.titleRow}>
                  {leading}
                  <View style={[styles.titles, !trailing && styles.shrinking]}>
                    <Typography
                      role="heading"
                      variant="heading"
                      maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                    >
                      {title}
                    </Typography>
                    {subtitle && (
                      <Typography
                        variant="caption"
                        color="caption"
                        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                      >
                        {subtitle}
                      </Typography>
                    )}
                  </View>
                  {trailing}
                </Row>
              </View>
            </GestureDetector>
            <SheetBody footer={footer}>{children}</SheetBody>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  root: { flex: 1, overflow: 'hidden' },
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  positioner: { flex: 1, justifyContent: 'flex-end' },
  shrinking: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.sheet,
  },
  header: { gap: spacing.md, padding: spacing.gutter, paddingVertical: spacing.md - 2 },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  titleRow: { minHeight: sizes.touchTarget },
  titles: { flexGrow: 1 },
}));
