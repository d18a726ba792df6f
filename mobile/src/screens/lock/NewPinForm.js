import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { describeError, strings } from '../../i18n';
import { isPredictablePin, setPin } from '../../store/lock';
import PinPad from './PinPad';

const text = strings.lock;

/** Takes a new PIN twice, stores it, and calls `onSaved`. */
export default function NewPinForm({ title, onSaved }) {
  const dispatch = useDispatch();
  const [firstDigits, setFirstDigits] = useState(null);
  const [error, setError] = useState(null);

  async function submitDigits(digits) {
    setError(null);
    if (firstDigits === null) {
      if (isPredictablePin(digits)) setError(text.predictablePin);
      else setFirstDigits(digits);
      return;
    }
    const restartSetup = (message) => {
      setFirstDigits(null);
      setError(message);
    };
    if (digits !== firstDigits) restartSetup(text.pinMismatch);
    else
      await dispatch(setPin(digits)).then(onSaved, (cause) => restartSetup(describeError(cause)));
  }

  return (
    <PinPad
      title={firstDigits ? text.repeatPin : title}
      hint={firstDigits ? text.repeatPinHint : text.choosePinHint}
      error={error}
      onComplete={submitDigits}
    />
  );
}
