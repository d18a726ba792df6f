import { useNavigation } from '@react-navigation/native';

import { useServices } from '../../context/ServicesContext';
import useRunAction from '../../hooks/useRunAction';
import { strings } from '../../i18n';
import { enableDeviceLock } from '../../store/lock';

/**
 * Returns a function that turns the lock on once the phone's own check has passed, which shows that
 * the user can unlock it. A phone without a passcode opens PIN setup instead. The optional
 * `successMessage` is shown as a toast.
 */
export default function useEnableLock(successMessage) {
  const navigation = useNavigation();
  const { biometrics } = useServices();
  const runAction = useRunAction();
  return async () => {
    if (!(await biometrics.isAvailable())) navigation.navigate('PinSetup');
    else if (await biometrics.authenticate(strings.lock.confirmTitle)) {
      await runAction(enableDeviceLock(), successMessage);
    }
  };
}
