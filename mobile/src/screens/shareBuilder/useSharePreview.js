import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';
import { v4 as createUuid } from 'uuid';

import useIsOnline from '../../hooks/useIsOnline';
import { previewShare } from '../../store/shares';

/**
 * Loads the server's preview of `draft`, again whenever the draft changes or the connection
 * returns. The last `preview` stays on the screen meanwhile, but `createRequest` is set only while
 * that preview belongs to the current draft.
 */
export default function useSharePreview(draft) {
  const dispatch = useDispatch();
  const isOnline = useIsOnline();
  const [reloadCount, setReloadCount] = useState(0);
  const [result, setResult] = useState({});
  // `draft` is a new object after any change to the diary, so it is compared by value.
  const requestJson = JSON.stringify({ ...draft, question: draft.question.trim() });

  useEffect(() => {
    if (!isOnline) return undefined;
    let isSuperseded = false;
    const storeResult = ({ preview, error }) => {
      if (isSuperseded) return;
      const newShareId = createUuid();
      setResult((previous) => {
        // An unchanged preview keeps its id, so that a retry cannot create a second link.
        const isSameShare = !preview || preview.previewDigest === previous.preview?.previewDigest;
        const shareId = isSameShare ? previous.shareId : newShareId;
        return { requestJson, reloadCount, shareId, preview: preview ?? previous.preview, error };
      });
    };
    dispatch(previewShare(JSON.parse(requestJson))).then(
      (preview) => storeResult({ preview }),
      (error) => storeResult({ error }),
    );
    return () => {
      isSuperseded = true;
    };
  }, [dispatch, isOnline, requestJson, reloadCount]);

  const isSettled = result.requestJson === requestJson && result.reloadCount === reloadCount;
  const { preview, shareId, error } = result;
  return {
    preview,
    error: isSettled && isOnline ? error : undefined,
    isLoading: isOnline && !isSettled,
    createRequest:
      isSettled && !error
        ? { ...JSON.parse(requestJson), id: shareId, previewDigest: preview.previewDigest }
        : null,
    reloadPreview: () => setReloadCount((count) => count + 1),
  };
}
