import { use, useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CoveredContext } from '../context/CoveredContext';

/** Has the screen reader speak `message` whenever it changes, but never behind the lock. */
export default function useAnnouncement(message, { isInitialSkipped = false } = {}) {
  const isCovered = use(CoveredContext);
  const previousMessage = useRef(isInitialSkipped ? message : null);
  useEffect(() => {
    if (isCovered || message === previousMessage.current) return;
    previousMessage.current = message;
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isCovered]);
}

/** `useAnnouncement` without the first `message`. It replaces `aria-live`, which iOS ignores. */
export function useChangeAnnouncement(message) {
  useAnnouncement(message, { isInitialSkipped: true });
}
