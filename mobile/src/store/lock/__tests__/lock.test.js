import createLockServices from '../../../../../dev/fakes/createLockServices';
import { advanceTime, startSignedUpPhone, TEST_LOGIN } from '../../../../../dev/testing/testPhone';
import { eraseLocalAccount, selectUser, signIn, signOut, signUp } from '../../session';
import { syncNow } from '../../sync';
import {
  cancelChallenge,
  loadLock,
  MAX_FAILURE_COUNT,
  passChallenge,
  requireUnlock,
  selectChallenge,
  selectHasPin,
  selectIsLockEnabled,
  selectLockRecord,
  selectLockStatus,
  setPin,
  verifyPassword,
  verifyPin,
} from '..';
import { SYSTEM_UI_TIMEOUT_MS } from '../watchAppState';

const PIN = '482915';
const DAY_MS = 86_400_000;
let phone;

const isLocked = () => phone.select(selectChallenge) !== null;
const getServerUser = () => phone.server.database.accountsByEmail.get(TEST_LOGIN.email).user;
const listLockKeys = () =>
  [...phone.services.secureStorage.values.keys()].filter((key) => key.startsWith('appLock.'));
const setAppStates = (...states) => states.forEach(phone.services.appState.setCurrent);

async function enterWrongPins(count) {
  for (let index = 0; index < count; index += 1) await phone.dispatch(verifyPin('000000'));
}

/** Runs `action` while a system prompt that the app opened is showing. */
const runDuringPrompt = (action) => phone.services.systemUi.track(action);

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone(createLockServices());
  await phone.dispatch(setPin(PIN));
});

afterEach(async () => {
  await phone.stop();
  jest.useRealTimers();
});

describe('locking', () => {
  test('the app starts locked', async () => {
    phone = await phone.restart();

    expect(isLocked()).toBe(true);
  });

  test.each([
    ['the background on Android', ['background'], true],
    ['the background on iOS', ['inactive', 'background'], true],
    ['an iOS prompt', ['inactive', 'active'], false],
  ])('%s: states %j give locked = %s', (_name, states, expected) => {
    setAppStates(...states);

    expect(isLocked()).toBe(expected);
  });

  test.each([
    ['within the timeout', SYSTEM_UI_TIMEOUT_MS, false],
    ['after the timeout', SYSTEM_UI_TIMEOUT_MS + 1, true],
    ['with the clock set back', -1, true],
  ])(
    'returning from an Android prompt %s (%i ms) gives locked = %s',
    async (_name, elapsedMs, expected) => {
      await runDuringPrompt(() => setAppStates('background'));
      jest.setSystemTime(Date.now() + elapsedMs);

      setAppStates('active');

      expect(isLocked()).toBe(expected);
    },
  );

  test('setting the clock back to the time of an Android prompt does not avoid the lock', async () => {
    await runDuringPrompt(() => setAppStates('background'));
    const promptTime = Date.now();
    await advanceTime(SYSTEM_UI_TIMEOUT_MS + 1);
    jest.setSystemTime(promptTime);

    setAppStates('active');

    expect(isLocked()).toBe(true);
  });

  test('leaving an iOS prompt for the background locks at once', async () => {
    await runDuringPrompt(() => setAppStates('inactive', 'background'));

    expect(isLocked()).toBe(true);
  });

  test('leaving after a prompt has closed locks at once', async () => {
    await runDuringPrompt(() => {});

    setAppStates('background');

    expect(isLocked()).toBe(true);
  });

  test('a check that passes after the app was left does not unlock', async () => {
    phone = await phone.restart();
    const { id } = phone.select(selectChallenge);
    setAppStates('background');

    await phone.dispatch(passChallenge(id));

    expect(isLocked()).toBe(true);
  });

  test('the lock screen cannot be cancelled', async () => {
    setAppStates('background', 'active');

    await phone.dispatch(cancelChallenge());

    expect(isLocked()).toBe(true);
  });

  test('a pending confirmation is refused when the app is left', async () => {
    const confirmation = requireUnlock(phone.store);

    setAppStates('background');

    expect(await confirmation).toBe(false);
  });

  test('an unreadable record is a failure, not an absent lock', async () => {
    phone.services.secureStorage.beforeRead = () => Promise.reject(new Error('Keystore error'));

    await phone.dispatch(loadLock());

    expect(phone.select(selectLockStatus)).toBe('loadFailed');
  });
});

describe('the PIN', () => {
  test('the same PIN is stored as a different hash each time', async () => {
    const { hash } = phone.select(selectLockRecord).pin;

    await phone.dispatch(setPin(PIN));

    expect(phone.select(selectLockRecord).pin.hash).not.toBe(hash);
    expect([...phone.services.secureStorage.values.values()].join()).not.toContain(`"${PIN}"`);
  });

  test('the delays grow from the fifth failed attempt', async () => {
    const delaysSeconds = [];
    for (let index = 1; index < MAX_FAILURE_COUNT; index += 1) {
      await enterWrongPins(1);
      const delayMs = Math.max(0, phone.select(selectLockRecord).retryAt - Date.now());
      delaysSeconds.push(Math.ceil(delayMs / 1000));
      jest.setSystemTime(Date.now() + delayMs);
    }

    expect(delaysSeconds).toEqual([0, 0, 0, 0, 30, 60, 300, 900, 3600]);
  });

  test('a delay refuses the correct PIN across a restart, until it ends', async () => {
    await enterWrongPins(5);
    phone = await phone.restart();

    expect(await phone.dispatch(verifyPin(PIN))).toBe(false);
    await advanceTime(30_000);
    expect(await phone.dispatch(verifyPin(PIN))).toBe(true);
  });

  test('after ten failed attempts only the password unlocks, however far the clock moves', async () => {
    for (let index = 0; index < MAX_FAILURE_COUNT; index += 1) {
      await enterWrongPins(1);
      jest.setSystemTime(Date.now() + DAY_MS);
    }

    expect(await phone.dispatch(verifyPin(PIN))).toBe(false);
    await phone.dispatch(verifyPassword(TEST_LOGIN.password));
    expect(await phone.dispatch(verifyPin(PIN))).toBe(true);
  });

  test('an attempt that cannot be counted is not compared', async () => {
    phone.services.secureStorage.beforeWrite = () => Promise.reject(new Error('Disk full'));

    await expect(phone.dispatch(verifyPin(PIN))).rejects.toThrow('Disk full');
  });
});

describe('the account', () => {
  test('a change made offline is mirrored after the next sync', async () => {
    getServerUser().appLock = false;
    await phone.setOnline(false);
    await phone.dispatch(setPin(PIN));
    expect(getServerUser().appLock).toBe(false);

    await phone.setOnline(true);

    expect(getServerUser().appLock).toBe(true);
  });

  test('a synced appLock of false leaves the lock on', async () => {
    getServerUser().appLock = false;

    await phone.dispatch(syncNow());

    expect(phone.select(selectUser).appLock).toBe(false);
    expect(phone.select(selectIsLockEnabled)).toBe(true);
  });

  test('the PIN survives a 401', async () => {
    phone.server.database.signInsByToken.clear();
    await phone.dispatch(syncNow()).catch(() => advanceTime());
    expect(phone.getStatus()).toBe('signedOut');

    await phone.dispatch(signIn(TEST_LOGIN));

    expect(phone.select(selectHasPin)).toBe(true);
  });

  test('another account neither inherits nor removes the PIN', async () => {
    await phone.dispatch(signOut());
    await phone.dispatch(signUp({ ...TEST_LOGIN, email: 'other@example.com' }));
    expect(phone.select(selectIsLockEnabled)).toBe(false);

    await phone.dispatch(signOut());
    await phone.dispatch(signIn(TEST_LOGIN));

    expect(phone.select(selectHasPin)).toBe(true);
  });

  test.each([
    ['active', false],
    ['background', true],
  ])('a sign-in that ends in the state %s gives locked = %s', async (state, expected) => {
    await phone.dispatch(signOut());
    setAppStates(state);

    await phone.dispatch(signIn(TEST_LOGIN));

    expect(isLocked()).toBe(expected);
  });

  test('deleting the account removes its record', async () => {
    expect(listLockKeys()).toHaveLength(1);

    await phone.dispatch(eraseLocalAccount());

    expect(listLockKeys()).toEqual([]);
  });
});
