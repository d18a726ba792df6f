import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast, showToast } from '../components/toasts';

/**
 * Returns `runAction(thunk, successMessage?)`, for actions that have no form to show an error in.
 * It reports the outcome in a toast and resolves to whether the thunk succeeded.
 */
export default function useRunAction() {
  const dispatch = useDispatch();
  return useCallback(
    async (thunk, successMessage) => {
      try {
        await dispatch(thunk);
      } catch (error) {
        showErrorToast(error);
        return false;
      }
      if (successMessage) showToast(successMessage);
      return true;
    },
    [dispatch],
  );
}
