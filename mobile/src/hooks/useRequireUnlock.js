import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { requireUnlock } from '../store/lock';

/** Returns a function that resolves to whether a new unlock passed, or to true with the lock off. */
export default function useRequireUnlock() {
  const store = useStore();
  return useCallback(() => requireUnlock(store), [store]);
}
