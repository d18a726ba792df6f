import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import {
  markSupportShown,
  selectSupportDueEntryIds,
  startSupportNotices,
} from '../../store/reflections';
import SupportCard from './SupportCard';

/**
 * The support card for entries that only the server recognised, until it is dismissed or the
 * screen blurs. It names no entry, since anyone who holds the phone sees the home screen.
 */
export default function PendingSupportNotice() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const entryIds = useSelector(selectSupportDueEntryIds, shallowEqual);

  useEffect(() => {
    dispatch(startSupportNotices());
  }, [dispatch]);

  useEffect(() => {
    if (entryIds.length === 0) return undefined;
    return navigation.addListener('blur', () => dispatch(markSupportShown(entryIds)));
  }, [dispatch, navigation, entryIds]);

  if (entryIds.length === 0) return null;
  return <SupportCard onDismiss={() => dispatch(markSupportShown(entryIds))} />;
}
