import { StatusBar } from 'expo-status-bar';
import { useDispatch, useSelector } from 'react-redux';

import ToastHost from '../components/ToastHost';
import { useAppearance } from '../context/AppearanceContext';
import { strings } from '../i18n';
import FailureScreen from '../screens/startup/FailureScreen';
import LoadingScreen from '../screens/startup/LoadingScreen';
import { retryLoad, selectSessionStatus } from '../store/session';
import AppNavigation from './AppNavigation';

/** Chooses what fills the app from the session's status. */
export default function SessionGate() {
  const dispatch = useDispatch();
  const status = useSelector(selectSessionStatus);
  const { mode } = useAppearance();
  return (
    <>
      <StatusBar style={mode === 'dark' ? 'light' : 'dark'} />
      {status === 'loading' && <LoadingScreen />}
      {status === 'loadFailed' && (
        <FailureScreen
          title={strings.auth.loadFailedTitle}
          message={strings.auth.loadFailedMessage}
          onRetry={() => dispatch(retryLoad())}
        />
      )}
      {status === 'signedOut' && <AppNavigation isSignedIn={false} />}
      {status === 'signedIn' && <AppNavigation isSignedIn />}
      <ToastHost />
    </>
  );
}
