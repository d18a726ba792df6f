import { useState } from 'react';
import { useSelector } from 'react-redux';

import {
  isReflectionOpen,
  selectOpenReflection,
  selectReflectionById,
} from '../../store/reflections';

/**
 * The reflection on screen: `initialSessionId`, or else the diary's open one, or none. One that
 * closes stays on screen until `showCurrent()`, so that no new session is spent unannounced.
 */
export default function useViewedReflection(relationshipId, initialSessionId) {
  const [sessionId, setSessionId] = useState(initialSessionId);
  const openReflection = useSelector((state) => selectOpenReflection(state, relationshipId));
  const reflection =
    useSelector((state) => selectReflectionById(state, sessionId)) ?? openReflection;
  if (reflection && reflection.id !== sessionId) setSessionId(reflection.id);

  return {
    reflection,
    hasEnded: Boolean(reflection) && !isReflectionOpen(reflection),
    hasOpenReflection: Boolean(openReflection),
    showCurrent: () => setSessionId(undefined),
  };
}
