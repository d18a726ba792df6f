import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Gradient from '../components/Gradient';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import Typography from '../components/Typography';
import { useAppearance } from '../context/AppearanceContext';
import useFooterClearance from '../hooks/useFooterClearance';
import useIsNarrow from '../hooks/useIsNarrow';
import { strings } from '../i18n';
import useOpenQuickLog from '../screens/quickLog/useOpenQuickLog';
import { createStyleHook, radii, shadows, sizes, spacing } from '../theme';

const TAB_ICONS = {
  Diaries: 'book',
  Patterns: 'stats-chart',
  Shares: 'paper-plane',
  Settings: 'settings',
};

/** Content fades out behind the bar, so that no partial row shows below it. */
const FADE_LOCATIONS = [0, 0.6];

/** The tabs, with the Log button raised between their two halves. */
export default function FloatingTabBar({ state, navigation }) {
  const styles = useStyles();
  const { mode, colors } = useAppearance();
  const { bottom } = useSafeAreaInsets();
  const paddingHorizontal = useIsNarrow() ? spacing.sm : spacing.lg;
  const openQuickLog = useOpenQuickLog();
  const measureFooter = useFooterClearance();

  const tabs = state.routes.map(({ key, name }, index) => {
    const isFocused = index === state.index;
    const color = isFocused ? 'accent' : 'caption';
    return (
      <Touchable
        key={key}
        role="tab"
        aria-selected={isFocused}
        aria-label={strings.common.tabs[name]}
        onPress={() => navigation.navigate(name)}
        style={[styles.tab, isFocused && styles.focusedTab]}
      >
        <Icon name={TAB_ICONS[name] + (isFocused ? '' : '-outline')} size={22} color={color} />
        <Typography variant="chip" color={color} numberOfLines={1} maxFontSizeMultiplier={1}>
          {strings.common.tabs[name]}
        </Typography>
      </Touchable>
    );
  });
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <View
      pointerEvents="box-none"
      onLayout={measureFooter}
      style={[styles.container, { paddingBottom: Math.max(bottom, spacing.lg), paddingHorizontal }]}
    >
      <LinearGradient
        pointerEvents="none"
        colors={colors.pageFade}
        locations={FADE_LOCATIONS}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.shadow}>
        <BlurView intensity={60} tint={mode} style={styles.blur}>
          <View collapsable={false} role="tablist" style={styles.bar}>
            {tabs.slice(0, middleIndex)}
            <View style={styles.logButtonGap} />
            {tabs.slice(middleIndex)}
          </View>
        </BlurView>
      </View>
      <Touchable
        aria-label={strings.common.logMoment}
        onPress={() => openQuickLog()}
        style={styles.logButton}
      >
        <Gradient style={styles.logButtonSurface}>
          <Icon name="pencil" size={26} color="onPrimary" />
        </Gradient>
      </Touchable>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.sm,
  },
  shadow: { ...shadows.floating, borderRadius: radii.sheet },
  blur: { borderRadius: radii.sheet, overflow: 'hidden' },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xs + 1,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.accentBorder,
    backgroundColor: colors.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: 22 },
  focusedTab: { backgroundColor: colors.accentTint },
  logButtonGap: { width: sizes.logButton + spacing.xs },
  logButton: {
    ...shadows.primary,
    position: 'absolute',
    top: 0,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
  logButtonSurface: {
    width: sizes.logButton,
    height: sizes.logButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
