import { StyleSheet, View } from 'react-native';

import ConfirmSheet from '../../components/ConfirmSheet';
import Gradient from '../../components/Gradient';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import Typography from '../../components/Typography';
import { useOpenSheet } from '../../context/SheetContext';
import useFreeSessionsLeft from '../../hooks/useFreeSessionsLeft';
import useOpenStoreSubscriptions from '../../hooks/useOpenStoreSubscriptions';
import { strings } from '../../i18n';
import { FREE_SESSION_COUNT } from '../../store/reflections';
import { radii, spacing } from '../../theme';
import PaywallSheet from './PaywallSheet';

const text = strings.subscription;

const MANAGE_PROMPT = {
  title: text.productName,
  message: text.manageMessage,
  confirmLabel: text.manage,
  cancelLabel: strings.common.done,
};

/** The current plan. It opens the paywall, or for a subscriber a link to the store. */
export default function PlanCard() {
  const openSheet = useOpenSheet();
  const openStoreSubscriptions = useOpenStoreSubscriptions();
  const freeSessionsLeft = useFreeSessionsLeft();
  const isSubscribed = freeSessionsLeft === null;

  async function openPlan() {
    if (!isSubscribed) await openSheet(PaywallSheet);
    else if (await openSheet(ConfirmSheet, MANAGE_PROMPT)) await openStoreSubscriptions();
  }

  return (
    <Touchable onPress={openPlan}>
      <Gradient style={styles.card}>
        <Icon name="sparkles" size={26} color="onPrimary" />
        <View style={styles.titles}>
          <Typography variant="cardTitle" color="onPrimary">
            {isSubscribed ? text.productName : text.freePlan}
          </Typography>
          <Typography variant="caption" color="onPrimary">
            {isSubscribed ? text.unlimited : text.allowance(freeSessionsLeft, FREE_SESSION_COUNT)}
          </Typography>
        </View>
        <Icon name="chevron-forward" size={18} color="onPrimary" />
      </Gradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
  },
  titles: { flex: 1 },
});
