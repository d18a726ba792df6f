import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { createStyleHook, spacing } from '../theme';

/** Layout heights are rounded to pixels, so equal heights can differ by less than this. */
const HEIGHT_TOLERANCE = 1;

/** A sheet's scrolling children and fixed `footer`. A rule and the scroll bar signal an overflow. */
export default function SheetBody({ footer, children }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = contentHeight - viewportHeight > HEIGHT_TOLERANCE;

  useEffect(() => {
    if (isOverflowing) scrollRef.current.flashScrollIndicators();
  }, [isOverflowing]);

  return (
    <>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[styles.content, footer && styles.aboveFooter]}
      >
        {children}
      </ScrollView>
      {footer && <View style={[styles.footer, isOverflowing && styles.divided]}>{footer}</View>}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  aboveFooter: { paddingBottom: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  divided: { borderTopColor: colors.controlBorder },
}));
