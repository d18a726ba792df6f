import { screen } from '@testing-library/react-native';

import {
  createSignedInServices,
  CREDENTIALS,
  press,
  renderApp,
  typeInto,
} from '../../../../../dev/testing/renderApp';
import { signOut } from '../../../store/session';

const NEW_PASSWORD = 'a different passphrase';

/** Returns the in-memory server and its account, once a code has been requested. */
async function requestResetCode() {
  const { server } = renderApp(
    await createSignedInServices({
      diaries: [{ name: 'Daniel' }],
      prepare: (store) => store.dispatch(signOut()),
    }),
  );
  const account = server.database.accountsByEmail.get(CREDENTIALS.email);
  account.user.isEmailConfirmed = true;
  await press(/Sign in/);
  await typeInto('Email', CREDENTIALS.email);
  await press('Forgot your password?');
  await press('Send me a code');
  await screen.findByText(/If recovery is set up for maya@example.com/);
  return { server, account };
}

async function submitNewPassword(code) {
  await typeInto('Code', code);
  await typeInto('New password', NEW_PASSWORD);
  await press('Save and sign in');
}

test('a mailed code sets a new password and opens the diaries', async () => {
  const { account } = await requestResetCode();

  await submitNewPassword(account.emailCode.code);

  expect(await screen.findByText('Daniel')).toBeOnTheScreen();
  expect(account.password).toBe(NEW_PASSWORD);
});

test('a wrong code is refused and keeps the new password', async () => {
  await requestResetCode();

  await submitNewPassword('99999999');

  expect(await screen.findByText(/That code is wrong/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New password')).toHaveDisplayValue(NEW_PASSWORD);
});

test('a sign-in that fails after the reset is retried without the used code', async () => {
  const { server, account } = await requestResetCode();
  server.setFault('POST /auth/login', 'timeout', 1);
  await submitNewPassword(account.emailCode.code);

  await press('Try again');

  expect(await screen.findByText('Daniel')).toBeOnTheScreen();
});
