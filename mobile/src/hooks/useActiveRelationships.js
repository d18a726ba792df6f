import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectPreference } from '../store/preferences';
import { selectRelationships } from '../store/relationships';

/** Returns the diaries that are not archived, and the one among them last written in. */
export default function useActiveRelationships() {
  const allRelationships = useSelector(selectRelationships);
  const lastUsedId = useSelector((state) => selectPreference(state, 'lastRelationshipId'));
  const relationships = useMemo(
    () => allRelationships.filter(({ archived }) => !archived),
    [allRelationships],
  );
  const lastUsed = relationships.find(({ id }) => id === lastUsedId) ?? relationships[0];
  return { relationships, lastUsed };
}
