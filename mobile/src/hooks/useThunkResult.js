import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

/**
 * Dispatches `createThunk()` on mount and on `reload()`. Returns its result as `value` or its
 * rejection as `error`; both are undefined while it runs.
 */
export default function useThunkResult(createThunk) {
  const dispatch = useDispatch();
  const [result, setResult] = useState({});
  const [attemptCount, setAttemptCount] = useState(1);

  useEffect(() => {
    let isCurrent = true;
    dispatch(createThunk()).then(
      (value) => isCurrent && setResult({ value }),
      (error) => isCurrent && setResult({ error }),
    );
    return () => {
      isCurrent = false;
    };
  }, [attemptCount, createThunk, dispatch]);

  function reload() {
    setResult({});
    setAttemptCount((count) => count + 1);
  }

  return { ...result, reload };
}
