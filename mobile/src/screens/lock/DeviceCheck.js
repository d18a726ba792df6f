import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import Button from '../../components/Button';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { strings } from '../../i18n';
import { selectIsInForeground } from '../../store/lock';

const text = strings.lock;

/** Biometrics or the phone's passcode. With `shouldPrompt` it asks once, when the app is in front. */
export default function DeviceCheck({ shouldPrompt, onPassed }) {
  const { biometrics } = useServices();
  const isInForeground = useSelector(selectIsInForeground);
  const hasPrompted = useRef(false);
  const [isAvailable, setIsAvailable] = useState(true);

  async function authenticateUser() {
    if (await biometrics.authenticate(text.prompt)) onPassed();
    else setIsAvailable(await biometrics.isAvailable());
  }

  const promptOnce = useEffectEvent(() => {
    if (!hasPrompted.current) authenticateUser();
    hasPrompted.current = true;
  });
  useEffect(() => {
    if (shouldPrompt && isInForeground) promptOnce();
  }, [shouldPrompt, isInForeground]);

  if (!isAvailable) return <Notice message={text.noPasscode} />;
  return <Button icon="finger-print" label={text.unlock} onPress={authenticateUser} />;
}
