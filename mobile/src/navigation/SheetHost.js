import { useCallback, useEffect, useRef, useState } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

import { SheetContext } from '../context/SheetContext';

/**
 * Keeps the stack of open sheets. They are ordinary views rather than native modals, so that the
 * lock screen and toasts can cover them. Navigating to another screen dismisses them all.
 */
export default function SheetHost({ navigationRef, children }) {
  const [sheets, setSheets] = useState([]);
  const nextSheetId = useRef(0);

  const openSheet = useCallback((Component, props) => {
    Keyboard.dismiss();
    const id = nextSheetId.current++;
    return new Promise((resolve) => {
      const close = (result) => {
        setSheets((current) => current.filter((sheet) => sheet.id !== id));
        resolve(result);
      };
      setSheets((current) => [...current, { id, Component, props, close }]);
    });
  }, []);

  useEffect(() => {
    if (sheets.length === 0) return undefined;
    const backSubscription = BackHandler.addEventListener('hardwareBackPress', () => {
      sheets.at(-1).close();
      return true;
    });
    const routeKey = navigationRef.getCurrentRoute()?.key;
    const removeStateListener = navigationRef.addListener('state', () => {
      if (navigationRef.getCurrentRoute()?.key === routeKey) return;
      sheets.forEach((sheet) => sheet.close());
    });
    return () => {
      backSubscription.remove();
      removeStateListener();
    };
  }, [navigationRef, sheets]);

  return (
    <SheetContext value={openSheet}>
      <View style={styles.content} aria-hidden={sheets.length > 0}>
        {children}
      </View>
      {sheets.map(({ id, Component, props, close }, index) => (
        <View key={id} style={StyleSheet.absoluteFill} aria-hidden={index < sheets.length - 1}>
          <Component {...props} onClose={close} />
        </View>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
