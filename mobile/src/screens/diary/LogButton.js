import { useIsFocused } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useReserveToastClearance } from '../../context/ToastClearanceContext';
import { strings } from '../../i18n';
import { radii, shadows, sizes, spacing } from '../../theme';

/** The diary's floating button. */
export default function LogButton({ onPress }) {
  const { bottom } = useSafeAreaInsets();
  useReserveToastClearance(spacing.lg + sizes.logButton, useIsFocused());
  return (
    <Touchable
      aria-label={strings.common.logMoment}
      onPress={onPress}
      style={[styles.button, { bottom: bottom + spacing.lg }]}
    >
      <Gradient style={styles.surface}>
        <Icon name="pencil" color="onPrimary" />
        <Typography variant="cardTitle" color="onPrimary">
          {strings.diary.log}
        </Typography>
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    ...shadows.primary,
    position: 'absolute',
    right: spacing.gutter,
    borderRadius: radii.pill,
  },
  surface: {
    minHeight: sizes.logButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
  },
});
