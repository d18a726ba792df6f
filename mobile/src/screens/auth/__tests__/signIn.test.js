import { screen } from '@testing-library/react-native';

import createScreenServices from '../../../../../dev/testing/createScreenServices';
import {
  createSignedInServices,
  CREDENTIALS,
  press,
  renderApp,
  typeInto,
} from '../../../../../dev/testing/renderApp';
import { signOut } from '../../../store/session';

const EMPTY_STATE = 'Add the first person you want to track.';

async function submitCredentials(buttonName, { email, password } = CREDENTIALS) {
  await typeInto('Email', email);
  await typeInto('Password', password);
  await press(buttonName);
}

const createSignedOutServices = (options) =>
  createSignedInServices({ ...options, prepare: (store) => store.dispatch(signOut()) });

test('signing up opens an empty list of diaries', async () => {
  renderApp();
  await press('Create my diary');

  await submitCredentials('Create account');

  expect(await screen.findByText(EMPTY_STATE)).toBeOnTheScreen();
});

test('a short password is refused beside its field', async () => {
  renderApp();
  await press('Create my diary');

  await submitCredentials('Create account', { ...CREDENTIALS, password: 'short' });

  expect(await screen.findByText('Use at least 8 characters.')).toBeOnTheScreen();
});

test('an empty new password is asked to be chosen, not entered', async () => {
  renderApp();
  await press('Create my diary');

  await submitCredentials('Create account', { ...CREDENTIALS, password: '' });

  expect(await screen.findByText('Choose a password of at least 8 characters.')).toBeOnTheScreen();
});

test('a timed-out sign-up is retried without retyping', async () => {
  const services = createScreenServices();
  services.server.setFault('POST /auth/signup', 'timeout', 1);
  renderApp(services);
  await press('Create my diary');
  await submitCredentials('Create account');

  await press('Try again');

  expect(await screen.findByText(EMPTY_STATE)).toBeOnTheScreen();
});

test('a refused sign-in offers a password reset before a new diary', async () => {
  renderApp();
  await press('Already have one? Sign in');

  await submitCredentials('Sign in');

  await screen.findByText('Start a new diary with this email');
  expect(screen.getAllByRole('button', { name: /^(Forgot|Start a new)/ })[0]).toHaveTextContent(
    'Forgot your password?',
  );
});

test('a refused sign-in starts a new diary in one tap', async () => {
  renderApp();
  await press('Already have one? Sign in');
  await submitCredentials('Sign in');

  await press('Start a new diary with this email');

  expect(await screen.findByText(EMPTY_STATE)).toBeOnTheScreen();
});

test('signing in again brings the diaries back', async () => {
  renderApp(await createSignedOutServices({ diaries: [{ name: 'Daniel' }] }));
  await press('Sign in');

  await submitCredentials('Sign in');

  expect(await screen.findByText('Daniel')).toBeOnTheScreen();
});

test('a returning launch does not say what the app is for', async () => {
  renderApp(await createSignedOutServices());

  await screen.findByText('Tuckleaf');

  expect(screen.queryByText(/diary|pattern|moment/i, { includeHiddenElements: true })).toBeNull();
});

test('a 401 returns to Welcome and says that nothing is lost', async () => {
  const services = await createSignedInServices();
  services.server.database.signInsByToken.clear();

  renderApp(services);

  expect(await screen.findByText(/Everything on this phone is safe/)).toBeOnTheScreen();
});

test('a failed load offers a retry that opens the vault', async () => {
  const services = await createSignedInServices({ diaries: [{ name: 'Daniel' }] });
  jest.spyOn(services.secureStorage, 'getItem').mockRejectedValue(new Error('Keychain locked'));
  renderApp(services);
  await screen.findByText('Tuckleaf couldn’t open');
  services.secureStorage.getItem.mockRestore();

  await press('Try again');

  expect(await screen.findByText('Daniel')).toBeOnTheScreen();
});
