import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../context/ServicesContext';
import useIsOnline from '../../hooks/useIsOnline';
import { refreshSubscription } from '../../store/subscription';

/** Sends the store's receipt on mount, on reconnect and on each return to the foreground. */
export default function useSubscriptionRefresh() {
  const dispatch = useDispatch();
  const { appState } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    // While the store is unavailable, the last known tier holds.
    const refreshTier = () => dispatch(refreshSubscription()).catch(() => {});
    refreshTier();
    return appState.subscribe((state) => state === 'active' && refreshTier());
  }, [appState, dispatch, isOnline]);
}
