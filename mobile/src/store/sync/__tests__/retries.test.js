import { advanceTime, startSignedUpPhone } from '../../../../../dev/testing/testPhone';
import { createEntry, editEntry, retryClassification } from '../../entries';
import { syncNow } from '../index';

const PUSH = 'POST /sync/push';
const CLASSIFY = 'POST /entries/{id}/classify';
const HOUR_MS = 3_600_000;

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone();
});
afterEach(() => jest.clearAllTimers());

/** Returns an array that collects the seconds between consecutive requests to `routeName`. */
function recordIntervals(routeName) {
  const intervals = [];
  let previousTime = null;
  phone.server.beforeResponse = (exchange) => {
    if (exchange.routeName !== routeName) return;
    if (previousTime !== null) intervals.push(Math.round((Date.now() - previousTime) / 1000));
    previousTime = Date.now();
  };
  return intervals;
}

test('an entry logged offline stays pending, and is classified on reconnect', async () => {
  await phone.setOnline(false);
  const id = await phone.addEntry(phone.diaryId, 'He cancelled again without texting');
  await advanceTime(48 * HOUR_MS);
  expect(phone.getEntry(id)).toMatchObject({ classStatus: 'pending', isUnsent: true });
  expect(phone.getSyncStatus()).toMatchObject({ isOnline: false, hasFailed: false });
  await phone.setOnline(true);
  expect(phone.getEntry(id)).toMatchObject({ ...phone.server.labels, classStatus: 'done' });
});

test('a failed push is retried after 5 s, 30 s, 5 min, then hourly', async () => {
  const intervals = recordIntervals(PUSH);
  phone.server.setFault(PUSH, 'serverError');
  await phone.addEntry(phone.diaryId, 'He left');
  await advanceTime(2.5 * HOUR_MS);
  expect(intervals).toEqual([5, 30, 300, 3600, 3600]);
  expect(phone.getSyncStatus()).toMatchObject({ hasFailed: true, unsentCount: 1 });
});

test.each(['serverError', 'timeout'])('classification stops at the fifth %s', async (fault) => {
  const intervals = recordIntervals(CLASSIFY);
  phone.server.setFault(CLASSIFY, fault);
  const id = await phone.addEntry(phone.diaryId, 'He left');
  await advanceTime(5 * HOUR_MS);
  expect(intervals).toEqual([5, 30, 300, 3600]);
  expect(phone.getEntry(id).classStatus).toBe('failed');
});

test('an entry that failed in five syncs is classified on request', async () => {
  phone.server.setFault(PUSH, 'unreachable', 5);
  const id = await phone.addEntry(phone.diaryId, 'He left');
  await advanceTime(3 * HOUR_MS);
  expect(phone.getEntry(id)).toMatchObject({ classStatus: 'failed', isUnsent: false });
  await phone.dispatch(retryClassification(id));
  expect(phone.getEntry(id).classStatus).toBe('done');
});

test('a failed entry is pushed as pending, so that another phone can classify it', async () => {
  phone.server.setFault(PUSH, 'unreachable', 5);
  await phone.addEntry(phone.diaryId, 'He left');
  await advanceTime(3 * HOUR_MS);

  const { body } = phone.server.exchanges.findLast(({ routeName }) => routeName === PUSH);
  expect(body.entries).toMatchObject([{ classStatus: 'pending' }]);
});

test('an entry that is waiting for a retry delays no other', async () => {
  phone.server.setFault(CLASSIFY, 'serverError', 1);
  const waitingId = await phone.addEntry(phone.diaryId, 'First');
  const newId = await phone.addEntry(phone.diaryId, 'Second');
  const statuses = [waitingId, newId].map((id) => phone.getEntry(id).classStatus);
  expect(statuses).toEqual(['pending', 'done']);
});

test('coming to the foreground retries at once', async () => {
  phone.server.setFault(PUSH, 'timeout', 1);
  const id = await phone.addEntry(phone.diaryId, 'He left');
  phone.services.appState.setCurrent('background');
  phone.services.appState.setCurrent('active');
  await advanceTime();
  expect(phone.getEntry(id).classStatus).toBe('done');
});

test('a classification of an earlier text is dropped', async () => {
  phone.server.beforeResponse = async ({ routeName }) => {
    if (routeName !== CLASSIFY) return;
    phone.services.network.setOnline(false);
    await phone.store.dispatch(editEntry(id, { text: 'Changed' }));
  };
  const entry = { relationshipId: phone.diaryId, text: 'Original' };
  const id = await phone.store.dispatch(createEntry(entry));
  await advanceTime();
  expect(phone.getEntry(id)).toMatchObject({ text: 'Changed', classStatus: 'pending' });
});

test('notices caused by a push whose responses are lost do not bypass the schedule', async () => {
  const intervals = recordIntervals(PUSH);
  phone.server.setFault(PUSH, 'lostResponse', 10);
  await phone.addEntry(phone.diaryId, 'He left');
  await advanceTime(60_000);
  expect(intervals).toEqual([0, 30]);
});

test('syncNow rejects while offline', async () => {
  await phone.setOnline(false);
  await expect(phone.dispatch(syncNow())).rejects.toMatchObject({ code: 'unreachable' });
});

test('stop leaves no timer running', async () => {
  phone.server.setFault(PUSH, 'serverError');
  await phone.addEntry(phone.diaryId, 'He left');
  await phone.stop();
  await advanceTime();
  expect(jest.getTimerCount()).toBe(0);
});
