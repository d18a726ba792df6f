import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import ConfirmSheet from '../components/ConfirmSheet';
import { useOpenSheet } from '../context/SheetContext';
import { strings } from '../i18n';

const DISCARD_PROMPT = {
  title: strings.common.discardTitle,
  message: strings.common.discardMessage,
  confirmLabel: strings.common.discard,
  cancelLabel: strings.common.keepEditing,
  isDestructive: true,
};

/**
 * Asks before the back button or a swipe leaves a screen while `hasUnsavedChanges` is true.
 * Returns `disableGuard()`, to call before navigating away after a save.
 */
export default function useDiscardGuard(hasUnsavedChanges) {
  const navigation = useNavigation();
  const openSheet = useOpenSheet();
  const isDisabled = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isDisabled.current || (await openSheet(ConfirmSheet, DISCARD_PROMPT))) {
      navigation.dispatch(data.action);
    }
  });

  return function disableGuard() {
    isDisabled.current = true;
  };
}
