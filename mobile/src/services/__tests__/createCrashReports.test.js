import * as Sentry from '@sentry/react-native';

import createCrashReports from '../createCrashReports';

// Importing the SDK starts an interval, which would keep Jest from exiting.
jest.mock('@sentry/react-native', () => {
  jest.useFakeTimers();
  const sdk = jest.requireActual('@sentry/react-native');
  jest.useRealTimers();
  return sdk;
});

const PRIVATE_VALUES = ['He cancelled again', 'Daniel', 'maya@example.com', 'secret-token-42'];
const [entryText, name, email, token] = PRIVATE_VALUES;
const SETTINGS = {
  dsn: 'https://key@sentry.invalid/1',
  release: 'tuckleaf@1.0.0',
  tags: { model: 'Test phone' },
};

// The real SDK runs, and only its HTTP request is replaced.
const sendRequest = jest.fn(async () => ({ status: 200, headers: { get: () => null } }));

async function readSentBodies() {
  await Sentry.getClient()?.flush(2000);
  return sendRequest.mock.calls.map(([, { body }]) => body);
}

beforeEach(() => {
  globalThis.fetch = sendRequest;
  sendRequest.mockClear();
});

// `Sentry.init` starts intervals too.
const startInterval = jest.spyOn(globalThis, 'setInterval');
afterAll(() => startInterval.mock.results.forEach(({ value }) => clearInterval(value)));

test('without a DSN the SDK is not started', async () => {
  createCrashReports({ ...SETTINGS, dsn: undefined }).reportError(new Error('Failure'));

  expect(Sentry.getClient()).toBeUndefined();
  expect(await readSentBodies()).toEqual([]);
});

test('a report says where the code failed, and holds no private value or app state', async () => {
  const crashReports = createCrashReports(SETTINGS);
  Sentry.setUser({ email });
  Sentry.setTag('diary', name);
  Sentry.setExtra('token', token);
  Sentry.setContext('state', { vault: { entries: [entryText] } });
  Sentry.addBreadcrumb({ category: 'touch', message: name });
  Sentry.addBreadcrumb({ type: 'http', data: { url: `https://api.tuckleaf.invalid/s/${token}` } });
  const message = `${entryText}\n${email}\n at ${name} (https://api.tuckleaf.invalid/s/${token})`;

  crashReports.reportError(new TypeError(message, { cause: new Error(entryText) }));

  const [body, ...otherBodies] = await readSentBodies();
  const event = JSON.parse(body.split('\n').at(-1));
  expect(otherBodies).toEqual([]);
  expect(PRIVATE_VALUES.filter((value) => body.includes(value))).toEqual([]);
  expect(Object.keys(event).sort()).toEqual([
    'debug_meta',
    'environment',
    'event_id',
    'exception',
    'level',
    'platform',
    'release',
    'sdk',
    'tags',
    'timestamp',
  ]);
  expect(event.exception.values.map(({ type }) => type)).toEqual(['TypeError', 'Error']);
  expect(event.exception.values[0].stacktrace.frames.at(-1).lineno).toBeGreaterThan(0);
});

test('a thrown object or string is reported without its content', async () => {
  const crashReports = createCrashReports(SETTINGS);

  crashReports.reportError({ [name]: entryText, message: email });
  crashReports.reportError(token);

  const bodies = await readSentBodies();
  expect(bodies).toHaveLength(2);
  expect(PRIVATE_VALUES.filter((value) => bodies.join().includes(value))).toEqual([]);
});
