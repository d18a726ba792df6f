import { StatusBar } from 'expo-status-bar';
import { useDispatch, useSelector } from 'react-redux';

import ToastHost from '../components/ToastHost';
import { useAppearance } from '../context/AppearanceContext';
import { strings } from '../i18n';
import LockGate from '../screens/lock/LockGate';
import useReminderSchedule from '../screens/settings/useReminderSchedule';
import FailureScreen from '../screens/startup/FailureScreen';
import LoadingScreen from '../screens/startup/LoadingScreen';
import { loadLock, selectLockStatus } from '../store/lock';
import { retryLoad, selectSessionStatus } from '../store/session';
import AppNavigation from './AppNavigation';

/** Chooses what fills the app. A signed-in account is drawn only once its lock has loaded. */
export default function SessionGate() {
  const dispatch = useDispatch();
  const sessionStatus = useSelector(selectSessionStatus);
  const lockStatus = useSelector(selectLockStatus);
  const { mode } = useAppearance();
  useReminderSchedule();

  const isSignedIn = sessionStatus === 'signedIn';
  const status = isSignedIn ? lockStatus : sessionStatus;
  return (
    <LockGate>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      {status === 'loading' && <LoadingScreen />}
      {status === 'loadFailed' && (
        <FailureScreen
          title={strings.auth.loadFailedTitle}
          message={strings.auth.loadFailedMessage}
          onRetry={() => dispatch(isSignedIn ? loadLock() : retryLoad())}
        />
      )}
      {status === 'signedOut' && <AppNavigation isSignedIn={false} />}
      {status === 'ready' && <AppNavigation isSignedIn />}
      <ToastHost />
    </LockGate>
  );
}
