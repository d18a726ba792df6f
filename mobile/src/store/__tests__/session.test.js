import createMemoryStorage from '../../../../dev/fakes/createMemoryStorage';
import {
  advanceTime,
  startSignedUpPhone,
  startTestPhone,
  TEST_LOGIN,
} from '../../../../dev/testing/testPhone';
import { selectRelationships } from '../relationships';
import {
  selectIsReturningUser,
  selectSignOutReason,
  selectUser,
  signIn,
  signOut,
  signUp,
} from '../session';
import { syncNow } from '../sync';

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone();
});
afterEach(() => jest.clearAllTimers());

const listStoredKeys = ({ services }) => [
  ...services.keyValueStorage.values.keys(),
  ...services.secureStorage.values.keys(),
];

async function expireToken() {
  phone.server.database.signInsByToken.clear();
  await phone.addEntry(phone.diaryId, 'Unsent');
}

test('a first launch is signed out and not returning', async () => {
  const newPhone = await startTestPhone();
  expect(newPhone.getStatus()).toBe('signedOut');
  expect(newPhone.select(selectIsReturningUser)).toBe(false);
  expect(newPhone.select(selectUser)).toBeNull();
});

test('the app opens into the diary with no connection', async () => {
  await phone.addEntry(phone.diaryId, 'He was late');
  await phone.setOnline(false);
  const restartedPhone = await phone.restart();
  expect(restartedPhone.getStatus()).toBe('signedIn');
  expect(restartedPhone.select(selectUser).email).toBe(TEST_LOGIN.email);
  expect(restartedPhone.getTexts(phone.diaryId)).toEqual(['He was late']);
});

test("a refused sign-in rejects with the server's code and stays signed out", async () => {
  await phone.dispatch(signOut());
  const attempt = phone.dispatch(signIn({ ...TEST_LOGIN, password: 'wrong' }));
  await expect(attempt).rejects.toMatchObject({ code: 'invalid_credentials' });
  expect(phone.getStatus()).toBe('signedOut');
});

test('signing out offline erases the vault, its key and the token', async () => {
  await phone.setOnline(false);
  await phone.dispatch(signOut());
  expect(listStoredKeys(phone)).toEqual(['hasSignedIn']);
  expect(phone.select(selectRelationships)).toEqual([]);
  expect((await phone.restart()).select(selectIsReturningUser)).toBe(true);
});

test('signing out online revokes the token', async () => {
  await phone.dispatch(signOut());
  expect(phone.server.database.signInsByToken.size).toBe(0);
});

test('a pull that returns after signing out stores nothing', async () => {
  phone.server.beforeResponse = () => new Promise((resolve) => setTimeout(resolve, 1000));
  const outcome = phone.store.dispatch(syncNow()).catch((error) => error);
  await phone.dispatch(signOut());
  await advanceTime(2000);
  expect(await outcome).toBeInstanceOf(Error);
  expect(listStoredKeys(phone)).toEqual(['hasSignedIn']);
});

test('a 401 signs out', async () => {
  await expireToken();
  expect([phone.getStatus(), phone.select(selectSignOutReason)]).toEqual(['signedOut', 'expired']);
});

test('the sign-in after a 401 sends the unsent entries', async () => {
  await expireToken();
  await phone.dispatch(signIn(TEST_LOGIN));
  expect(phone.getTexts(phone.diaryId)).toEqual(['Unsent']);
  expect(phone.getSyncStatus().unsentCount).toBe(0);
});

test("another account neither sees nor erases the first account's vault", async () => {
  await expireToken();
  await phone.dispatch(signUp({ ...TEST_LOGIN, email: 'other@example.com' }));
  expect(phone.select(selectRelationships)).toEqual([]);
  await phone.dispatch(signOut());
  await phone.dispatch(signIn(TEST_LOGIN));
  expect(phone.getTexts(phone.diaryId)).toEqual(['Unsent']);
});

test('an account deleted on another device is erased from this one', async () => {
  phone.server.database.accountsByEmail.get(TEST_LOGIN.email).isDeleted = true;
  await phone.addEntry(phone.diaryId, 'Too late');
  expect(phone.select(selectSignOutReason)).toBe('accountDeleted');
  expect(listStoredKeys(phone)).toEqual(['hasSignedIn']);
});

test('a renewed token is used after a restart', async () => {
  const { database } = phone.server;
  const [[oldToken, { account }]] = database.signInsByToken;
  const headers = { 'x-renewed-token': database.createToken(account) };
  phone.server.beforeResponse = ({ response }) => Object.assign(response, { headers });
  await phone.dispatch(syncNow());
  database.signInsByToken.delete(oldToken);
  expect((await phone.restart()).getStatus()).toBe('signedIn');
});

test('a keychain that outlived an uninstall does not sign in', async () => {
  await phone.stop();
  const services = { ...phone.services, keyValueStorage: createMemoryStorage() };
  expect((await startTestPhone(services)).getStatus()).toBe('signedOut');
});
