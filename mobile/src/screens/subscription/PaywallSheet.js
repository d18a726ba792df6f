import { useEffect, useEffectEvent } from 'react';
import { useWindowDimensions } from 'react-native';

import ActionRow from '../../components/ActionRow';
import CompanionMark from '../../components/CompanionMark';
import ErrorNotice from '../../components/ErrorNotice';
import Notice from '../../components/Notice';
import Sheet from '../../components/Sheet';
import { showToast } from '../../components/toasts';
import useAnnouncement from '../../hooks/useAnnouncement';
import useFreeSessionsLeft from '../../hooks/useFreeSessionsLeft';
import useIsLargeText from '../../hooks/useIsLargeText';
import useIsNarrow from '../../hooks/useIsNarrow';
import useIsOnline from '../../hooks/useIsOnline';
import useToday from '../../hooks/useToday';
import { strings } from '../../i18n';
import { FREE_SESSION_COUNT, getNextMonthStart } from '../../store/reflections';
import { sizes } from '../../theme';
import { formatLongDate } from '../../utils/formatDate';
import PaywallLinks from './PaywallLinks';
import ProductOffer from './ProductOffer';
import usePaywall from './usePaywall';

const text = strings.subscription;

/** In a shorter window, or with large text, a fixed footer would hide the price and the terms. */
const MIN_FIXED_FOOTER_WINDOW_HEIGHT = 640;

function describeAllowance(freeSessionsLeft, today) {
  const date = formatLongDate(getNextMonthStart(today));
  if (freeSessionsLeft === FREE_SESSION_COUNT) {
    return text.allowance(freeSessionsLeft, FREE_SESSION_COUNT);
  }
  if (freeSessionsLeft) return text.allowanceResets(freeSessionsLeft, FREE_SESSION_COUNT, date);
  return text.allowanceReturns(FREE_SESSION_COUNT, date);
}

function getMainButton(paywall) {
  if (paywall.isBusy) return { label: text.purchasing, isBusy: true };
  // Once the store has charged the user, the button must not start a second purchase.
  if (paywall.hasPaid) return { label: text.confirmPurchase, onPress: paywall.restore };
  if (paywall.productError) {
    return { label: strings.common.retry, variant: 'secondary', onPress: paywall.reloadProduct };
  }
  return { label: text.subscribe, disabled: !paywall.product, onPress: paywall.purchase };
}

/** Closes with true once the server has set the paid tier: by a purchase, a restore or a renewal. */
export default function PaywallSheet({ onClose }) {
  const today = useToday();
  const isOnline = useIsOnline();
  const freeSessionsLeft = useFreeSessionsLeft();
  const paywall = usePaywall();
  const isNarrow = useIsNarrow();
  const isLargeText = useIsLargeText();
  const { height } = useWindowDimensions();
  const isFooterFixed = !isLargeText && height >= MIN_FIXED_FOOTER_WINDOW_HEIGHT;
  const isSubscribed = freeSessionsLeft === null;
  const outcomeMessage = text.outcomes[paywall.outcome];
  useAnnouncement(outcomeMessage);

  const handleSubscribed = useEffectEvent(() => {
    showToast(text.subscribedToast);
    onClose(true);
  });
  useEffect(() => {
    if (isSubscribed) handleSubscribed();
  }, [isSubscribed]);

  const actions = (
    <>
      {outcomeMessage && <Notice message={outcomeMessage} />}
      {isOnline && <ErrorNotice error={paywall.error ?? paywall.productError} />}
      {!isOnline && <Notice variant="offline" message={text.offline} />}
      <ActionRow
        action={isOnline && getMainButton(paywall)}
        cancelLabel={text.decline}
        onCancel={onClose}
      />
      <PaywallLinks
        canRestore={isOnline && !paywall.isBusy}
        isInFooter={isFooterFixed}
        onRestore={paywall.restore}
      />
    </>
  );

  return (
    <Sheet
      title={text.paywallTitle}
      subtitle={describeAllowance(freeSessionsLeft, today)}
      leading={!isNarrow && <CompanionMark size={sizes.avatar} />}
      onClose={onClose}
      footer={isFooterFixed && actions}
    >
      <ProductOffer product={paywall.product} isLoading={!paywall.productError} />
      {!isFooterFixed && actions}
    </Sheet>
  );
}
