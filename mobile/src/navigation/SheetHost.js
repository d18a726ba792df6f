import { useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { hideToast } from '../components/toasts';
import { SheetContext } from '../context/SheetContext';
import { useReserveToastClearance } from '../context/ToastClearanceContext';
import { sizes, spacing } from '../theme';

/** A sheet's main button and the padding around it. */
const SHEET_FOOTER_HEIGHT = sizes.control + spacing.xl;

/**
 * Keeps the stack of open sheets. They are ordinary views rather than native modals, so that the
 * lock screen and toasts can cover them. Navigating to another screen dismisses them all.
 *
 * Without `collapsable={false}`, each change of `aria-hidden` would flatten or unflatten a wrapper,
 * which detaches and reattaches the native views under it, the screen stack included.
 */
export default function SheetHost({ navigationRef, children }) {
  const [sheets, setSheets] = useState([]);
  const nextSheetId = useRef(0);
  useReserveToastClearance(SHEET_FOOTER_HEIGHT, sheets.length > 0);

  const openSheet = useCallback((Component, props) => {
    Keyboard.dismiss();
    // An earlier toast would cover the sheet's buttons.
    hideToast();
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
    const routeKey = navigationRef.getCurrentRoute()?.key;
    return navigationRef.addListener('state', () => {
      if (navigationRef.getCurrentRoute()?.key === routeKey) return;
      sheets.forEach((sheet) => sheet.close());
    });
  }, [navigationRef, sheets]);

  return (
    <SheetContext value={openSheet}>
      <View collapsable={false} style={styles.content} aria-hidden={sheets.length > 0}>
        {children}
      </View>
      {sheets.map(({ id, Component, props, close }, index) => (
        <View
          key={id}
          collapsable={false}
          style={StyleSheet.absoluteFill}
          aria-hidden={index < sheets.length - 1}
        >
          <Component {...props} onClose={close} />
        </View>
      ))}
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
