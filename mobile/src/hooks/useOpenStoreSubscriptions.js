import { Platform } from 'react-native';

import { useServices } from '../context/ServicesContext';

const SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

/** Returns a function that opens the store's page for changing or cancelling a subscription. */
export default function useOpenStoreSubscriptions() {
  const { openUrl } = useServices();
  return () => openUrl(SUBSCRIPTIONS_URL);
}
