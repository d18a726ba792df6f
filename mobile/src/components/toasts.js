/** Toasts outlive screens, so a `message` holds no name or diary text. ToastHost draws them. */
import Toast from 'react-native-toast-message';

import { describeError } from '../i18n';

export function showToast(message) {
  Toast.show({ type: 'success', text1: message });
}

export function showInfoToast(message) {
  Toast.show({ type: 'info', text1: message });
}

export function showErrorToast(error) {
  Toast.show({ type: 'error', text1: describeError(error) });
}

export function hideToast() {
  Toast.hide();
}
