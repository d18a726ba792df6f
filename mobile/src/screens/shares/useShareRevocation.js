import { useEffect, useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { revokeShares } from '../../store/shares';

/**
 * The offer to revoke `shareIds` before a deletion. `confirmDeletion()` calls `onConfirmed` only
 * after the server has revoked them, if `shouldRevoke` is set, and not once the sheet has closed.
 */
export default function useShareRevocation(shareIds, onConfirmed) {
  const dispatch = useDispatch();
  const [shouldRevoke, setShouldRevoke] = useState(false);
  const [status, setStatus] = useState('idle');
  const isMounted = useRef(false);

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const confirmDeletion = async () => {
    if (shouldRevoke && shareIds.length > 0) {
      setStatus('revoking');
      try {
        await dispatch(revokeShares(shareIds));
      } catch {
        setStatus('failed');
        return;
      }
    }
    if (isMounted.current) onConfirmed();
  };

  return {
    shareCount: shareIds.length,
    shouldRevoke,
    setShouldRevoke,
    isRevoking: status === 'revoking',
    hasFailed: status === 'failed',
    confirmDeletion,
  };
}
