import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns';

import {
  CREDENTIALS,
  press,
  renderSignedInApp,
  typeInto,
} from '../../../../../dev/testing/renderApp';
import { saveRelationship } from '../../../store/relationships';
import { purchaseSubscription } from '../../../store/subscription';

const DIARIES = [{ name: 'Daniel', entries: [{ text: 'He cancelled again' }] }];
const NEW_PASSWORD = 'a different passphrase';

const getAccount = ({ server }, email = CREDENTIALS.email) =>
  server.database.accountsByEmail.get(email);

const listVaultKeys = async ({ keyValueStorage }) =>
  (await keyValueStorage.getAllKeys()).filter((key) => key.startsWith('vault/'));

async function openSetting(name, options) {
  const services = await renderSignedInApp(options);
  await press('Settings', 'tab');
  await press(name);
  return services;
}

async function requestCode(password = CREDENTIALS.password) {
  await typeInto('Your password', password);
  await press('Send me a code');
}

async function submitCode(code) {
  await typeInto('Code', code);
  await press('Confirm');
}

async function submitMailedCode(services) {
  await screen.findByText(/We’ve sent a code/);
  await submitCode(getAccount(services).emailCode.code.replace(/^(\d{4})/, '$1 '));
}

async function submitDeletion(password = CREDENTIALS.password) {
  await typeInto('Your password', password);
  await press('Delete everything');
}

const signInOtherDevice = (_store, { server }) =>
  server.handleRequest({
    method: 'POST',
    path: '/auth/login',
    body: { ...CREDENTIALS, deviceName: 'Pixel 9' },
  });

describe('recovery', () => {
  test('the home screen offers it in the first week, after the offer of the lock', async () => {
    await renderSignedInApp({
      diaries: DIARIES,
      prepare(_store, services) {
        getAccount(services).user.createdAt = subDays(new Date(), 2).toISOString();
      },
    });
    await press('Don’t lock');

    await press('Set up recovery');

    expect(await screen.findByLabelText('Recovery and sign-in email')).toHaveDisplayValue(
      CREDENTIALS.email,
    );
  });

  test('a mailed code, typed with a space, turns it on', async () => {
    const services = await openSetting(/^Recovery/);
    await requestCode();

    await submitMailedCode(services);

    expect(await screen.findByText('Recovery is on')).toBeOnTheScreen();
  });

  test('a wrong password is refused and sends no code', async () => {
    const services = await openSetting(/^Recovery/);

    await requestCode('wrong');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
    expect(getAccount(services).emailCode).toBeUndefined();
  });

  test('a wrong code is refused, and a new one works', async () => {
    const services = await openSetting(/^Recovery/);
    await requestCode();
    await submitCode('99999999');
    await screen.findByText(/That code is wrong/);

    await press('Send a new code');
    await screen.findByText(/New code requested/);
    await submitMailedCode(services);

    expect(await screen.findByText('Recovery is on')).toBeOnTheScreen();
  });

  test('going back to the address shows no password', async () => {
    await openSetting(/^Recovery/);
    await requestCode();

    await press('Use a different email');

    expect(await screen.findByLabelText('Your password')).toHaveDisplayValue('');
  });
});

test('the email changes once the code from the new inbox is entered', async () => {
  const services = await openSetting('Email and password');
  await press(/^Change email/);
  await typeInto('New email', 'private@example.com');
  await requestCode();

  await submitMailedCode(services);

  expect(await screen.findByText('Email changed')).toBeOnTheScreen();
  expect(getAccount(services, 'private@example.com').user.isEmailConfirmed).toBe(true);
});

test('the password changes', async () => {
  const services = await openSetting('Email and password');
  await press('Change password');
  await typeInto('Current password', CREDENTIALS.password);
  await typeInto('New password', NEW_PASSWORD);

  await press('Save new password');

  expect(await screen.findByText('Password changed')).toBeOnTheScreen();
  expect(getAccount(services).password).toBe(NEW_PASSWORD);
});

describe('signed-in devices', () => {
  test.each(['Sign out Pixel 9', 'Sign out all other devices'])(
    '"%s" leaves only this device',
    async (buttonName) => {
      await openSetting('Signed-in devices', { prepare: signInOtherDevice });

      await press(buttonName);
      await press('Sign out');

      expect(await screen.findByText('No other device is signed in.')).toBeOnTheScreen();
    },
  );

  test('a failed load offers a retry', async () => {
    const prepare = (_store, { server }) => server.setFault('GET /account/sign-ins', 'timeout', 1);
    await openSetting('Signed-in devices', { prepare });

    await press('Try again');

    expect(await screen.findByText('This device')).toBeOnTheScreen();
  });
});

describe('signing out', () => {
  test('it erases the vault', async () => {
    const services = await openSetting('Sign out', { diaries: DIARIES });
    await screen.findByText('Sign out?');

    await press('Sign out');

    await screen.findByRole('button', { name: /Sign in/ });
    expect(await listVaultKeys(services)).toEqual([]);
  });

  test('it warns of unsent changes until they are backed up', async () => {
    const { server } = await openSetting('Sign out', {
      async prepare(store, services) {
        services.server.setFault('POST /sync/push', 'serverError');
        await store.dispatch(saveRelationship({ name: 'Priya', role: 'friend' }));
      },
    });
    await screen.findByText(/1 change on this phone isn’t backed up yet/);

    server.clearFaults();
    await press('Back up now');

    await waitFor(() => expect(screen.queryByText(/backed up yet/)).toBeNull());
  });
});

describe('deleting the account', () => {
  test('it erases the account, the vault and its key', async () => {
    const services = await openSetting('Delete account', { diaries: DIARIES });
    const keyName = `vaultKey.${getAccount(services).user.id}`;
    expect(await services.secureStorage.getItem(keyName)).not.toBeNull();

    await submitDeletion();

    await screen.findByText('That account was deleted, and erased from this phone.');
    expect(getAccount(services)).toBeUndefined();
    expect(await listVaultKeys(services)).toEqual([]);
    expect(await services.secureStorage.getItem(keyName)).toBeNull();
  });

  test('a wrong password deletes nothing', async () => {
    const services = await openSetting('Delete account', { diaries: DIARIES });

    await submitDeletion('wrong');

    expect(await screen.findByText('That password isn’t right.')).toBeOnTheScreen();
    expect(await listVaultKeys(services)).not.toEqual([]);
  });

  test('offline, it is disabled and says that nothing was deleted', async () => {
    const services = await openSetting('Delete account');

    services.network.setOnline(false);

    expect(await screen.findByText(/nothing has been deleted/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  test('a subscriber is told that billing goes on', async () => {
    const prepare = (store) => store.dispatch(purchaseSubscription());

    await openSetting('Delete account', { prepare });

    expect(await screen.findByText(/keeps billing you until you cancel/)).toBeOnTheScreen();
  });
});
