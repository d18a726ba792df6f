import { useSelector } from 'react-redux';

import { selectSyncStatus } from '../store/sync';

export default function useIsOnline() {
  return useSelector((state) => selectSyncStatus(state).isOnline);
}
