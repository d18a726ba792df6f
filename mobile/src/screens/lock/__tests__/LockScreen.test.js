import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Keyboard, Share } from 'react-native';

import {
  createSignedInServices,
  CREDENTIALS,
  press,
  renderApp,
  typeInto,
} from '../../../../../dev/testing/renderApp';
import sharing from '../../../services/sharing';
import { enableDeviceLock, setPin } from '../../../store/lock';

const PIN = '482915';
const findHome = () => screen.findByRole('heading', { name: 'Diaries' });
const queryHome = () => screen.queryByRole('heading', { name: 'Diaries' });

const createLockedServices = (enableLock) =>
  createSignedInServices({
    diaries: [{ name: 'Daniel' }],
    prepare: (store) => store.dispatch(enableLock),
  });

async function enterPin(digits) {
  await screen.findByLabelText('0 of 6 digits entered');
  const keys = [...digits].map((digit) => screen.getByText(digit));
  await act(async () => keys.forEach((key) => fireEvent.press(key)));
}

async function renderUnlockedApp() {
  const services = renderApp(await createLockedServices(setPin(PIN)));
  await enterPin(PIN);
  await findHome();
  return services;
}

const setAppStates = ({ appState }, ...states) =>
  act(async () => states.forEach(appState.setCurrent));

afterEach(() => jest.restoreAllMocks());

test('the phone’s check starts by itself, and the diary waits until it passes', async () => {
  const services = await createLockedServices(enableDeviceLock());
  services.biometrics.isRecognized = false;
  renderApp(services);
  await waitFor(() => expect(services.biometrics.promptCount).toBe(1));
  expect(queryHome()).toBeNull();

  services.biometrics.isRecognized = true;
  await press('Unlock');

  expect(await findHome()).toBeOnTheScreen();
});

test('a phone whose passcode was removed stays locked until the password is given', async () => {
  const services = await createLockedServices(enableDeviceLock());
  services.biometrics.hasPasscode = false;
  renderApp(services);
  await screen.findByText(/This phone has no passcode now/);

  await press('Use account password');
  await typeInto('Account password', CREDENTIALS.password);
  await press('Unlock');

  expect(await findHome()).toBeOnTheScreen();
});

test('with a PIN, the phone’s own check is never offered', async () => {
  const services = await renderUnlockedApp();

  expect(services.biometrics.promptCount).toBe(0);
});

test('five wrong PINs disable the keypad and name the delay', async () => {
  renderApp(await createLockedServices(setPin(PIN)));

  for (let index = 0; index < 5; index += 1) await enterPin('000000');

  expect(await screen.findByText(/Try again in \d+ seconds/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: '1' })).toBeDisabled();
});

test('a wrong password leaves the app locked', async () => {
  renderApp(await createLockedServices(setPin(PIN)));
  await press('Forgot your PIN?');

  await typeInto('Account password', 'a guess');
  await press('Unlock');

  expect(await screen.findByRole('alert')).toHaveTextContent(/password/);
  expect(queryHome()).toBeNull();
});

test('the password leads to a new PIN, which opens the app from then on', async () => {
  const services = renderApp(await createLockedServices(setPin(PIN)));
  await press('Forgot your PIN?');
  await typeInto('Account password', CREDENTIALS.password);
  await press('Unlock');
  await enterPin('730164');
  await enterPin('730164');
  await findHome();

  await setAppStates(services, 'background', 'active');
  await enterPin('730164');

  expect(await findHome()).toBeOnTheScreen();
});

test('a predictable new PIN is refused', async () => {
  await renderUnlockedApp();
  await press('Settings', 'tab');
  await press(/^Separate PIN/);
  await press('Change PIN');
  await enterPin(PIN);
  await screen.findByText('Choose a 6-digit PIN');

  await enterPin('123456');

  expect(await screen.findByRole('alert')).toHaveTextContent(/easy to guess/);
  expect(screen.queryByText('Enter it once more')).toBeNull();
});

test('locking hides an open sheet and the keyboard, and keeps the typed text', async () => {
  const services = await renderUnlockedApp();
  await press('Log a moment');
  await typeInto('What happened?', 'Half a thought');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await setAppStates(services, 'background', 'active');

  expect(screen.queryByDisplayValue('Half a thought')).toBeNull();
  expect(dismissKeyboard).toHaveBeenCalled();
  await enterPin(PIN);
  expect(await screen.findByDisplayValue('Half a thought')).toBeVisible();
});

test('locking removes an export that a share sheet still offers', async () => {
  const services = await renderUnlockedApp();
  const removeFiles = jest.spyOn(services.fileSharing, 'removeFiles');

  await setAppStates(services, 'inactive', 'background');

  expect(removeFiles).toHaveBeenCalled();
});

test('the back button leaves the app instead of the lock screen', async () => {
  const services = await renderUnlockedApp();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation(() => {});
  await setAppStates(services, 'background', 'active');

  const isHandled = addListener.mock.lastCall[1]();

  expect(isHandled).toBe(true);
  expect(exitApp).toHaveBeenCalled();
  expect(queryHome()).toBeNull();
});

test('the app switcher shows no diary with the lock off', async () => {
  const services = renderApp(await createSignedInServices());
  const heading = await findHome();

  await setAppStates(services, 'inactive');

  expect(heading).not.toBeVisible();
  expect(services.screenPrivacy.enable).toHaveBeenCalled();
});

test('a share sheet that appears after its call has resolved does not lock', async () => {
  const services = await renderUnlockedApp();
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await sharing.shareLink('https://api.tuckleaf.invalid/s/token');
  await setAppStates(services, 'background', 'active');

  expect(queryHome()).toBeOnTheScreen();
});
