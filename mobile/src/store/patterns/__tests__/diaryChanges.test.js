import { subDays } from 'date-fns';

import { startSignedUpPhone } from '../../../../../dev/testing/testPhone';
import { formatOccurredAt, getToday } from '../../../utils/localDate';
import { correctLabels, deleteEntry, editEntry, selectDiaryEntries } from '../../entries';
import { summarizeWindow } from '..';

let phone;
let entryId;

const formatDaysAgo = (dayCount) => formatOccurredAt(subDays(new Date(), dayCount));
const summarizeDiary = () =>
  summarizeWindow(phone.select(selectDiaryEntries, phone.diaryId), getToday(), 30);
const listCardCounts = () => summarizeDiary().patterns.map(({ entries }) => entries.length);
const addEntry = (daysAgo) =>
  phone.addEntry(phone.diaryId, 'He forgot', { occurredAt: formatDaysAgo(daysAgo), feeling: 1 });

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone();
  for (const daysAgo of [0, 1, 2]) entryId = await addEntry(daysAgo);
});
afterEach(() => jest.clearAllTimers());

test.each([
  [29, 4],
  [30, 3],
])('an entry backdated by %i days makes the count %i', async (daysAgo, expectedCount) => {
  await addEntry(daysAgo);
  expect(listCardCounts()).toEqual([expectedCount]);
});

test('an edited feeling rates its day again', async () => {
  await phone.dispatch(editEntry(entryId, { feeling: 5 }));
  expect(summarizeDiary().dayCounts).toEqual({ good: 1, mixed: 0, hard: 2 });
});

test('an entry moved before the window leaves it', async () => {
  await phone.dispatch(editEntry(entryId, { occurredAt: formatDaysAgo(45) }));
  expect(summarizeDiary().entryCount).toBe(2);
});

test('a corrected label moves the entry out of its card', async () => {
  await phone.dispatch(correctLabels(entryId, { kind: 'said' }));
  expect(listCardCounts()).toEqual([]);
});

test('edited text is unclassified until its new labels arrive', async () => {
  await phone.setOnline(false);
  await phone.dispatch(editEntry(entryId, { text: 'He remembered' }));
  expect(summarizeDiary()).toMatchObject({ unclassifiedCount: 1, patterns: [] });
});

test('a deleted entry counts nowhere', async () => {
  await phone.dispatch(deleteEntry(entryId));
  expect(summarizeDiary()).toMatchObject({ entryCount: 2, dayCounts: { hard: 2 }, patterns: [] });
});

test('entries from both sides of the date line group by their own date', async () => {
  const diaryId = await phone.addDiary('Priya');
  for (const [occurredAt, feeling] of [
    ['2026-03-10T09:00:00+13:00', 1],
    ['2026-03-09T22:00:00-10:00', 2],
    ['2026-03-10T09:00:00-10:00', 5],
  ]) {
    await phone.addEntry(diaryId, 'In transit', { occurredAt, feeling });
  }
  const summary = summarizeWindow(phone.select(selectDiaryEntries, diaryId), '2026-03-10', 30);
  expect(summary.dayCounts).toEqual({ good: 0, mixed: 1, hard: 1 });
});

test('a crisis entry counts both before and after its classification', async () => {
  await phone.setOnline(false);
  const crisisId = await phone.addEntry(phone.diaryId, 'He hit me');
  expect(summarizeDiary().hasCrisis).toBe(true);
  await phone.setOnline(true);
  expect(phone.getEntry(crisisId).classStatus).toBe('done');
  expect(summarizeDiary().hasCrisis).toBe(true);
});
