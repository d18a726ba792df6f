import createLockServices from '../../../../../dev/fakes/createLockServices';
import { advanceTime, startSignedUpPhone, TEST_LOGIN } from '../../../../../dev/testing/testPhone';
import { setPin } from '../../lock';
import { selectSignOutReason, selectUser, signIn, signOut, signUp } from '..';

const OTHER_LOGIN = { ...TEST_LOGIN, email: 'other@example.com' };

let phone;
let serverAccount;

const listStoredKeys = () => [
  ...phone.services.keyValueStorage.values.keys(),
  ...phone.services.secureStorage.values.keys(),
];

const hasVault = () => listStoredKeys().some((key) => key.includes(serverAccount.user.id));

async function enterForeground() {
  phone.services.appState.setCurrent('active');
  await advanceTime();
}

async function receiveUnauthorized(diaryId) {
  phone.server.database.signInsByToken.clear();
  await phone.addEntry(diaryId, 'Unsent');
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone(createLockServices());
  serverAccount = phone.server.database.accountsByEmail.get(TEST_LOGIN.email);
  await phone.dispatch(setPin('482915'));
  await receiveUnauthorized(phone.diaryId);
});

afterEach(() => jest.clearAllTimers());

test.each([
  ['a start', () => phone.restart()],
  ['a return to the foreground', enterForeground],
  ['a reconnect', () => phone.setOnline(true)],
])('%s erases all that was retained of a deleted account', async (_name, triggerCheck) => {
  serverAccount.isDeleted = true;
  await triggerCheck();
  expect(listStoredKeys()).toEqual(['hasSignedIn']);
});

test('the sign-out reason changes once the vault is erased', async () => {
  serverAccount.isDeleted = true;
  await enterForeground();
  expect(phone.select(selectSignOutReason)).toBe('accountDeleted');
});

test('the vault of an account that is only missing from the server is kept', async () => {
  phone.server.database.accountsByEmail.clear();
  await enterForeground();
  expect(hasVault()).toBe(true);
});

test.each(['serverError', 'timeout'])('the vault is kept after a %s', async (fault) => {
  serverAccount.isDeleted = true;
  phone.server.setFault('GET /account', fault);
  await enterForeground();
  expect(hasVault()).toBe(true);
});

test('an interrupted erase is repeated', async () => {
  serverAccount.isDeleted = true;
  phone.services.keyValueStorage.beforeWrite = jest.fn().mockRejectedValueOnce(new Error('I/O'));
  await enterForeground();
  await enterForeground();
  expect(listStoredKeys()).toEqual(['hasSignedIn']);
});

test('signing in and out again leaves no token', async () => {
  await phone.dispatch(signIn(TEST_LOGIN));
  await phone.dispatch(signOut());
  expect(listStoredKeys()).not.toContain('retainedVaults');
});

describe('with a second account on the phone', () => {
  let diaryId;

  beforeEach(async () => {
    await phone.dispatch(signUp(OTHER_LOGIN));
    diaryId = await phone.addDiary();
    serverAccount.isDeleted = true;
  });

  test("the deleted account's vault is erased", async () => {
    await enterForeground();
    expect(hasVault()).toBe(false);
  });

  test('the second account stays signed in', async () => {
    await enterForeground();
    expect(phone.select(selectUser).email).toBe(OTHER_LOGIN.email);
  });

  test("the second account's retained vault is kept", async () => {
    await receiveUnauthorized(diaryId);
    await enterForeground();
    await phone.dispatch(signIn(OTHER_LOGIN));
    expect(phone.getTexts(diaryId)).toEqual(['Unsent']);
  });

  test("the second account's restore ticket is kept", async () => {
    await receiveUnauthorized(diaryId);
    await enterForeground();
    expect(listStoredKeys()).toContain('restoreTicket');
  });
});
