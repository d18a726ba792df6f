/** @jest-environment ./dev/faults/timeZoneEnvironment.js */
import createTestServices from '../../../../dev/fakes/createTestServices';
import { startSecondPhone, startSignedUpPhone } from '../../../../dev/testing/testPhone';
import { getLocalDate, getToday } from '../../utils/localDate';
import { editEntry, selectDiaryEntries } from '../entries';
import { summarizeWindow } from '../patterns';

const { setTimeZone } = globalThis;
const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

const listDates = (phone, diaryId) =>
  phone.select(selectDiaryEntries, diaryId).map((entry) => getLocalDate(entry.occurredAt));

test('changing time zone moves no entry to another day', async () => {
  setTimeZone('America/Los_Angeles');
  jest.setSystemTime(Date.parse('2026-06-01T23:30:00-07:00'));
  const phone = await startSignedUpPhone();
  const id = await phone.addEntry(phone.diaryId, 'Late at night');

  setTimeZone('Pacific/Auckland');
  const restartedPhone = await phone.restart();
  await restartedPhone.dispatch(editEntry(id, { text: 'Edited abroad' }));

  expect(getToday()).toBe('2026-06-02');
  expect(listDates(restartedPhone, phone.diaryId)).toEqual(['2026-06-01']);
  expect(listDates(await startSecondPhone(phone), phone.diaryId)).toEqual(['2026-06-01']);
});

test('a time zone that the server refuses does not bar signing up', async () => {
  const { server, httpAdapter } = createTestServices();
  const response = { status: 422, data: { code: 'invalid_request', detail: 'timeZone: Unknown' } };
  const phone = await startSignedUpPhone({
    server,
    getTimeZone: () => 'GMT+05:30',
    httpAdapter: (config) =>
      config.data?.includes('GMT+05:30') ? Promise.reject({ response }) : httpAdapter(config),
  });
  expect(phone.getStatus()).toBe('signedIn');
});

test.each([
  ['Europe/London', '2026-10-25T00:00:00+01:00', 25],
  ['America/New_York', '2026-03-08T00:00:00-05:00', 23],
  ['America/Santiago', '2026-04-04T00:00:00-03:00', 25],
])('the daylight-saving day in %s appears once', async (timeZone, midnight, hourCount) => {
  setTimeZone(timeZone);
  const phone = await startSignedUpPhone();
  for (let hour = 0; hour < hourCount; hour += 1) {
    jest.setSystemTime(Date.parse(midnight) + hour * HOUR_MS);
    await phone.addEntry(phone.diaryId, `Hour ${hour}`, { feeling: 5 });
  }

  const summary = summarizeWindow(phone.select(selectDiaryEntries, phone.diaryId), getToday(), 30);
  expect(listDates(phone, phone.diaryId)).toEqual(Array(hourCount).fill(getLocalDate(midnight)));
  expect(summary).toMatchObject({ entryCount: hourCount, dayCounts: { good: 1 } });
});
