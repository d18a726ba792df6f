import { Platform } from 'react-native';

import useOpenUrl from './useOpenUrl';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

/** Returns a function that opens the store's page for changing or cancelling a subscription. */
export default function useOpenStoreSubscriptions() {
  const openUrl = useOpenUrl();
  return () => openUrl(SUBSCRIPTIONS_URL);
}
