import createServices from '@tuckleaf/mobile/src/services/createServices';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import browserServices from './browser/browserServices';
import createFakeBilling from './fakes/createFakeBilling';

const DEFAULT_API_PORT = process.env.EXPO_PUBLIC_API_PORT ?? 8000;
const isBrowser = Platform.OS === 'web';

/** The API runs on the computer that serves the bundle. In a browser, `?apiPort=` names its port. */
function getApiBaseUrl() {
  if (!isBrowser) return `http://${Constants.expoConfig.hostUri.split(':')[0]}:${DEFAULT_API_PORT}`;
  const port = new URLSearchParams(location.search).get('apiPort') ?? DEFAULT_API_PORT;
  return `http://${location.hostname}:${port}`;
}

export default function createDevServices() {
  return {
    ...createServices(),
    apiBaseUrl: getApiBaseUrl(),
    billing: createFakeBilling(),
    ...(isBrowser && browserServices),
  };
}
