import { useState } from 'react';
import { useSelector } from 'react-redux';

import { strings } from '../../i18n';
import { selectEntryById } from '../../store/entries';

/**
 * The origin in the route's `params`: an `entry`, a share or an `opener`. The opener lasts until
 * `clearOpener()` and the rest until `clearOrigin()`. New `params` start a new origin.
 */
export default function useOrigin(params) {
  const [clearedParams, setClearedParams] = useState(null);
  const [editedParams, setEditedParams] = useState(null);
  const { entryId, seededShareId, opener } = clearedParams === params ? {} : params;
  const entry = useSelector((state) => selectEntryById(state, entryId));
  const { openers } = strings.reflection;

  return {
    entry,
    seededShareId,
    opener: editedParams === params ? undefined : opener,
    suggestions: seededShareId ? openers.share : entry && openers.entry,
    clearOpener: () => setEditedParams(params),
    clearOrigin: () => setClearedParams(params),
  };
}
