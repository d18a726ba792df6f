import { useState } from 'react';
import { useSelector } from 'react-redux';

import { strings } from '../../i18n';
import { selectEntryById } from '../../store/entries';

/**
 * What she came from, out of the route's `params`: an `entry`, a share or an `opener`. The opener
 * lasts until `dropOpener()` and the rest until `clear()`. New params bring a new origin.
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
    dropOpener: () => setEditedParams(params),
    clear: () => setClearedParams(params),
  };
}
