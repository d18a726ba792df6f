import { View } from 'react-native';

import CompanionMark from '../../components/CompanionMark';
import Typography from '../../components/Typography';
import useIsNarrow from '../../hooks/useIsNarrow';
import { strings } from '../../i18n';
import { createStyleHook, radii, spacing } from '../../theme';

const MARK_SIZE = 28;

export function UserBubble({ text }) {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.user]}>
      <Typography selectable aria-label={strings.reflection.youSaid(text)} color="onPrimary">
        {text}
      </Typography>
    </View>
  );
}

/** On a narrow screen the mark is dropped, so that quotes keep a readable line length. */
export function CompanionBubble({ children }) {
  const isNarrow = useIsNarrow();
  const styles = useStyles();
  return (
    <View style={styles.companionRow}>
      {!isNarrow && <CompanionMark size={MARK_SIZE} />}
      <View style={[styles.bubble, styles.companion]}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  bubble: {
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.bubble,
  },
  user: {
    alignSelf: 'flex-end',
    maxWidth: '84%',
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.primary,
  },
  companionRow: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    paddingRight: spacing.md,
  },
  companion: {
    flexShrink: 1,
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.card,
  },
}));
