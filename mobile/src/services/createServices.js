import * as Device from 'expo-device';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking } from 'react-native';

import appState from './appState';
import billing from './billing';
import cipher from './cipher';
import haptics from './haptics';
import keyValueStorage from './keyValueStorage';
import network from './network';
import secureStorage from './secureStorage';
import sharing from './sharing';

/** Everything that the app needs from the phone. Screens and thunks reach devices only through it. */
export default function createServices() {
  return {
    apiBaseUrl: process.env.EXPO_PUBLIC_API_URL,
    deviceName: Device.modelName,
    getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    getRegionCode: () => getLocales()[0].regionCode,
    createWebSocket: (url) => new WebSocket(url),
    openUrl: (url) => Linking.openURL(url),
    appState,
    billing,
    cipher,
    haptics,
    keyValueStorage,
    network,
    secureStorage,
    sharing,
  };
}
