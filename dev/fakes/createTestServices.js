import createHttpAdapter from '../server/createHttpAdapter';
import createMemoryServer from '../server/createMemoryServer';
import createMemoryStorage from './createMemoryStorage';
import { createFakeAppState, createFakeNetwork } from './deviceSignals';
import nodeCipher from './nodeCipher';

/**
 * Returns the `services` of one fake phone, plus its in-memory `server`. Pass the same result to a
 * new store to restart the app, or pass `{server}` to add a second phone. Any other option replaces
 * or adds a service.
 */
export default function createTestServices({
  server = createMemoryServer(),
  network = createFakeNetwork(),
  ...overrides
} = {}) {
  return {
    server,
    apiBaseUrl: 'https://api.tuckleaf.invalid',
    deviceName: 'Test phone',
    getTimeZone: () => 'Europe/London',
    secureStorage: createMemoryStorage(),
    keyValueStorage: createMemoryStorage(),
    cipher: nodeCipher,
    network,
    appState: createFakeAppState(),
    httpAdapter: createHttpAdapter(server, network),
    createWebSocket: server.createWebSocket,
    ...overrides,
  };
}
