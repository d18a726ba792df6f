/** Native protection of the app switcher's preview, which does not wait for JavaScript. */
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

const MAX_BLUR_INTENSITY = 1;

export default Platform.select({
  ios: {
    enable: () => ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY),
    disable: () => ScreenCapture.disableAppSwitcherProtectionAsync(),
  },
  // FLAG_SECURE blanks the preview, and also blocks screenshots and screen recording.
  android: {
    enable: () => ScreenCapture.preventScreenCaptureAsync(),
    disable: () => ScreenCapture.allowScreenCaptureAsync(),
  },
});
