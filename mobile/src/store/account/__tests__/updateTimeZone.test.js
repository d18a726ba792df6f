import {
  advanceTime,
  startSecondPhone,
  startSignedUpPhone,
  TEST_LOGIN,
} from '../../../../../dev/testing/testPhone';
import { syncNow } from '../../sync';

let phone;

const getServerTimeZone = () =>
  phone.server.database.accountsByEmail.get(TEST_LOGIN.email).user.timeZone;

const countUpdates = () =>
  phone.server.exchanges.filter(({ routeName }) => routeName === 'PATCH /account').length;

async function enterForeground() {
  phone.services.appState.setCurrent('active');
  await advanceTime();
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone();
});

afterEach(() => jest.clearAllTimers());

test.each([
  ['a start', () => phone.restart()],
  ['a return to the foreground', enterForeground],
  ['a reconnect', () => phone.setOnline(true)],
])('%s sends a changed time zone', async (_name, triggerUpdate) => {
  phone.services.getTimeZone = () => 'Asia/Tokyo';
  await triggerUpdate();
  expect(getServerTimeZone()).toBe('Asia/Tokyo');
});

test('an unchanged time zone is not sent', async () => {
  await enterForeground();
  expect(countUpdates()).toBe(0);
});

test("pulling another phone's time zone sends no update", async () => {
  const secondPhone = await startSecondPhone(phone);
  phone.services.getTimeZone = () => 'Asia/Tokyo';
  await enterForeground();
  await secondPhone.dispatch(syncNow());
  expect(countUpdates()).toBe(1);
});
