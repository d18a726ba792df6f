import { useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { markSupportShown } from '../../store/reflections';
import { detectCrisis, isCrisisEntry } from '../../utils/crisis';
import SupportCard from './SupportCard';

/** The support card for a crisis entry, and nothing for any other. */
export default function EntrySupportCard({ entry }) {
  const dispatch = useDispatch();
  const isCrisis = isCrisisEntry(entry);

  useEffect(() => {
    if (isCrisis) dispatch(markSupportShown([entry.id]));
  }, [dispatch, entry.id, isCrisis]);

  return isCrisis ? <SupportCard crisisKind={detectCrisis(entry.text)} /> : null;
}
