import { screen, waitFor } from '@testing-library/react-native';

import { press, renderSignedInApp } from '../../../../../dev/testing/renderApp';
import { enableDeviceLock } from '../../../store/lock';

const WITH_LOCK = { prepare: (store) => store.dispatch(enableDeviceLock()) };

async function openSettings(options) {
  const services = await renderSignedInApp(options);
  await press('Settings', 'tab');
  return services;
}

async function pressDigits(digits) {
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of digits) await press(digit);
}

const findLockSwitch = (checked) => screen.findByRole('switch', { name: 'App lock', checked });

test('the lock turns on after the phone’s check, with a word about the passcode', async () => {
  await openSettings();

  await press('App lock', 'switch');

  expect(await findLockSwitch(true)).toBeOnTheScreen();
  expect(screen.getByText(/Anyone who knows this phone’s passcode/)).toBeOnTheScreen();
});

test('a phone without a passcode gets a PIN instead', async () => {
  const { biometrics } = await openSettings();
  biometrics.hasPasscode = false;

  await press('App lock', 'switch');
  await pressDigits('482915');
  await pressDigits('482915');

  expect(await findLockSwitch(true)).toBeOnTheScreen();
});

test('two different PINs start again', async () => {
  await openSettings();
  await press(/^Separate PIN/);

  await pressDigits('482915');
  await pressDigits('482916');

  expect(await screen.findByText('Those didn’t match. Start again.')).toBeOnTheScreen();
});

test('the lock turns off after a new unlock', async () => {
  const { biometrics } = await openSettings(WITH_LOCK);

  await press('App lock', 'switch');

  expect(await findLockSwitch(false)).toBeOnTheScreen();
  expect(biometrics.promptCount).toBe(2);
});

test('the lock stays on when the check is cancelled', async () => {
  const { biometrics } = await openSettings(WITH_LOCK);
  biometrics.isRecognized = false;

  await press('App lock', 'switch');
  await press('Cancel');

  expect(await findLockSwitch(true)).toBeOnTheScreen();
});

test('an export waits for a new unlock', async () => {
  const { biometrics, fileSharing } = await openSettings(WITH_LOCK);
  biometrics.isRecognized = false;
  await press(/^Export everything/);
  await press('Choose where it goes');
  await screen.findByText('Confirm it’s you');
  expect(fileSharing.sharedFiles).toEqual([]);

  biometrics.isRecognized = true;
  await press('Unlock');

  await waitFor(() => expect(fileSharing.sharedFiles).toHaveLength(1));
});

test('a failed export says so', async () => {
  const { fileSharing } = await openSettings();
  fileSharing.shareJson = () => Promise.reject(new Error('Disk full'));
  await press(/^Export everything/);

  await press('Choose where it goes');

  expect(await screen.findByText(/The file couldn’t be made/)).toBeOnTheScreen();
});

test('the reminder is scheduled at the chosen time, until it is turned off', async () => {
  const { reminders } = await openSettings();
  expect(reminders.scheduledTime).toBeNull();
  await press(/^Daily reminder/);
  await press(/hour later/i);
  await press('Turn on reminder');
  await waitFor(() => expect(reminders.scheduledTime).toEqual({ hour: 21, minute: 0 }));

  await press(/^Daily reminder/);
  await press('Turn off');

  await waitFor(() => expect(reminders.scheduledTime).toBeNull());
});

test('refused notifications lead to the phone’s settings, and schedule nothing', async () => {
  const { openSettings: openPhoneSettings, reminders } = await openSettings();
  reminders.isAllowed = false;
  await press(/^Daily reminder/);

  await press('Turn on reminder');
  await press('Open settings');

  expect(openPhoneSettings).toHaveBeenCalled();
  expect(reminders.scheduledTime).toBeNull();
});

test('the chosen appearance is stored', async () => {
  const { keyValueStorage } = await openSettings();
  await press(/^Appearance/);

  await press('Light');

  await waitFor(() => expect(keyValueStorage.values.get('appearance')).toBe('light'));
});

test('the privacy page opens at the API’s address', async () => {
  const { openUrl } = await openSettings();

  await press('How your data is kept', 'link');

  expect(openUrl).toHaveBeenCalledWith('https://api.tuckleaf.invalid/privacy');
});

test('a page that the phone cannot open is reported', async () => {
  await renderSignedInApp({ openUrl: () => Promise.reject(new Error('No handler for the URL.')) });
  await press('Settings', 'tab');

  await press('How your data is kept', 'link');

  expect(await screen.findByText('This phone couldn’t open that page.')).toBeOnTheScreen();
});
