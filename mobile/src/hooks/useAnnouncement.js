import { use, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { CoveredContext } from '../context/CoveredContext';

/** Has the screen reader speak `message` whenever it changes, but never behind the lock. */
export default function useAnnouncement(message) {
  const isCovered = use(CoveredContext);
  useEffect(() => {
    if (message && !isCovered) AccessibilityInfo.announceForAccessibility(message);
  }, [message, isCovered]);
}
