import { useEffect, useMemo } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { AppearanceProvider } from './src/context/AppearanceContext';
import { ServicesContext } from './src/context/ServicesContext';
import { ToastClearanceProvider } from './src/context/ToastClearanceContext';
import SessionGate from './src/navigation/SessionGate';
import ErrorBoundary from './src/screens/startup/ErrorBoundary';
import useDevicePrivacy from './src/screens/startup/useDevicePrivacy';
import createAppStore from './src/store/createAppStore';

/** `services` holds the device adapters: see src/services/createServices.js. */
export default function App({ services }) {
  const { store, stop } = useMemo(() => createAppStore(services), [services]);
  useEffect(
    () => () => {
      stop();
    },
    [stop],
  );
  useDevicePrivacy(services);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <AppearanceProvider>
                <ErrorBoundary>
                  <ToastClearanceProvider>
                    <SessionGate />
                  </ToastClearanceProvider>
                </ErrorBoundary>
              </AppearanceProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
