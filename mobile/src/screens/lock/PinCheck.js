import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { describeError, strings } from '../../i18n';
import { MAX_FAILURE_COUNT, selectLockRecord, verifyPin } from '../../store/lock';
import PinPad from './PinPad';

const text = strings.lock;

/** Returns the whole seconds from now to the timestamp `retryAt`, updated every second. */
function useSecondsUntil(retryAt) {
  const [countdown, setCountdown] = useState({ retryAt: 0, seconds: 0 });
  useEffect(() => {
    let timer;
    function updateCountdown() {
      const seconds = Math.max(0, Math.ceil((retryAt - Date.now()) / 1000));
      setCountdown({ retryAt, seconds });
      if (seconds > 0) timer = setTimeout(updateCountdown, 1000);
    }
    updateCountdown();
    return () => clearTimeout(timer);
  }, [retryAt]);
  return countdown.retryAt === retryAt ? countdown.seconds : 0;
}

export default function PinCheck({ title, onPassed }) {
  const dispatch = useDispatch();
  const { failureCount, retryAt } = useSelector(selectLockRecord);
  const delaySeconds = useSecondsUntil(retryAt);
  const [isChecking, setIsChecking] = useState(false);
  const [error, setError] = useState(null);

  async function checkDigits(digits) {
    setError(null);
    setIsChecking(true);
    try {
      if (await dispatch(verifyPin(digits))) onPassed();
      else setError(text.wrongPin);
    } catch (cause) {
      setError(describeError(cause));
    }
    setIsChecking(false);
  }

  // An attempt counts as a failure until it is compared, which must not show as a delay.
  const isExhausted = !isChecking && failureCount >= MAX_FAILURE_COUNT;
  const isDelayed = !isChecking && delaySeconds > 0;
  return (
    <PinPad
      title={title}
      hint={isDelayed && text.tryAgainIn(delaySeconds)}
      error={isExhausted ? text.tooManyTries : !isDelayed && error}
      disabled={isExhausted || isDelayed}
      onComplete={checkDigits}
    />
  );
}
