import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getToday } from '../utils/localDate';

const POLL_INTERVAL_MS = 60_000;

function subscribeToClock(listener) {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Today's 'YYYY-MM-DD' date. It changes at midnight and with the time zone. */
export default function useToday() {
  return useSyncExternalStore(subscribeToClock, getToday);
}
