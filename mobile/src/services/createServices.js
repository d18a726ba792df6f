import Constants from 'expo-constants';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import * as Device from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import appState from './appState';
import billing from './billing';
import biometrics from './biometrics';
import cipher from './cipher';
import createCrashReports from './createCrashReports';
import fileSharing from './fileSharing';
import haptics from './haptics';
import keyValueStorage from './keyValueStorage';
import network from './network';
import reminders from './reminders';
import screenPrivacy from './screenPrivacy';
import secureStorage from './secureStorage';
import sharing from './sharing';
import systemUi from './systemUi';

/** Everything that the app needs from the phone. Screens and thunks reach devices only through it. */
export default function createServices() {
  const { slug, version } = Constants.expoConfig;
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    appVersion: version,
    deviceName: Device.modelName,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getRegionCode: () => getLocales()[0].regionCode,
    createWebSocket: (url) => new WebSocket(url),
    openUrl: (url) => Linking.openURL(url),
    openSettings: () => Linking.openSettings(),
    computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    crashReports: createCrashReports({
      dsn: process.env.EXPO_PUBLIC_SENTRY_DSN,
      release: `${slug}@${version}`,
      tags: { model: Device.modelName, osVersion: Device.osVersion },
    }),
    appState,
    billing,
    biometrics,
    cipher,
    fileSharing,
    haptics,
    keyValueStorage,
    network,
    reminders,
    screenPrivacy,
    secureStorage,
    sharing,
    systemUi,
  };
}
