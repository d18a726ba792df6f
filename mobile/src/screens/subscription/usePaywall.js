import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import useThunkResult from '../../hooks/useThunkResult';
import {
  purchaseSubscription,
  refreshSubscription,
  restoreSubscription,
} from '../../store/subscription';

/** The store's product, and the `outcome` or `error` of the latest purchase or restore. */
export default function usePaywall() {
  const dispatch = useDispatch();
  const { value: product, error: productError, reload } = useThunkResult(refreshSubscription);
  const [attempt, setAttempt] = useState({});
  const [hasPaid, setHasPaid] = useState(false);
  const isRunning = useRef(false);

  async function runAttempt(thunk) {
    if (isRunning.current) return;
    isRunning.current = true;
    setAttempt({ isBusy: true });
    try {
      const outcome = await dispatch(thunk);
      if (outcome === 'unconfirmed') setHasPaid(true);
      setAttempt({ outcome });
    } catch (error) {
      setAttempt({ error });
    }
    isRunning.current = false;
  }

  return {
    ...attempt,
    product,
    productError,
    hasPaid,
    reloadProduct: reload,
    purchase: () => runAttempt(purchaseSubscription()),
    restore: () => runAttempt(restoreSubscription()),
  };
}
