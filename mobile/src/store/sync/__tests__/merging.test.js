import createTestServices from '../../../../../dev/fakes/createTestServices';
import {
  advanceTime,
  startSecondPhone,
  startSignedUpPhone,
  startTestPhone,
  TEST_LOGIN,
} from '../../../../../dev/testing/testPhone';
import {
  correctLabels,
  deleteEntry,
  editEntry,
  resolveConflict,
  selectOrphanedEntries,
} from '../../entries';
import { deleteRelationship, saveRelationship, selectRelationships } from '../../relationships';
import { signIn } from '../../session';
import { syncNow } from '../index';

let first;
let second;
let id;

beforeEach(async () => {
  jest.useFakeTimers();
  first = await startSignedUpPhone();
  id = await first.addEntry(first.diaryId, 'Original');
  second = await startSecondPhone(first);
});
afterEach(() => jest.clearAllTimers());

/** The second phone acts first but offline, and so reaches the server last. */
async function dispatchConcurrently(earlierAction, laterAction) {
  await second.setOnline(false);
  await second.dispatch(earlierAction);
  await first.dispatch(laterAction);
  await second.setOnline(true);
}

function expectOnBothPhones(fields) {
  expect(first.getEntry(id)).toMatchObject(fields);
  expect(second.getEntry(id)).toEqual(first.getEntry(id));
}

test('a change reaches another phone through the live connection', async () => {
  await first.dispatch(editEntry(id, { text: 'Edited' }));
  expectOnBothPhones({ text: 'Edited', classStatus: 'done', conflictTexts: [] });
});

test('of two concurrent edits the later wins, and the other text is kept', async () => {
  await dispatchConcurrently(editEntry(id, { text: 'Earlier' }), editEntry(id, { text: 'Later' }));
  expectOnBothPhones({ text: 'Later', conflictTexts: ['Earlier'] });
});

test('picking a text ends the conflict on both phones', async () => {
  await dispatchConcurrently(editEntry(id, { text: 'Earlier' }), editEntry(id, { text: 'Later' }));
  await first.dispatch(resolveConflict(id, 'Earlier'));
  expectOnBothPhones({ text: 'Earlier', conflictTexts: [] });
});

test('corrected labels beat the automatic labels of a later edit', async () => {
  await dispatchConcurrently(correctLabels(id, { kind: 'said' }), editEntry(id, { text: 'Later' }));
  expectOnBothPhones({ text: 'Later', kind: 'said', classStatus: 'userSet' });
});

test('a deletion beats a later edit', async () => {
  await dispatchConcurrently(deleteEntry(id), editEntry(id, { text: 'Later' }));
  expect([first.getEntry(id), second.getEntry(id)]).toEqual([undefined, undefined]);
});

test('the later of two renames wins', async () => {
  const rename = (name) => saveRelationship({ id: first.diaryId, name });
  await dispatchConcurrently(rename('Dan'), rename('Danny'));
  expect(second.select(selectRelationships)).toMatchObject([{ name: 'Danny' }]);
});

test('an edit from a phone whose clock is a day behind applies', async () => {
  jest.setSystemTime(Date.now() - 86_400_000);
  await second.dispatch(editEntry(id, { text: 'Edited' }));
  expectOnBothPhones({ text: 'Edited', conflictTexts: [] });
});

test('an edit after a lost response is no conflict', async () => {
  first.server.setFault('POST /sync/push', 'lostResponse');
  await first.dispatch(editEntry(id, { text: 'Once' }));
  first.server.clearFaults();
  await first.dispatch(editEntry(id, { text: 'Twice' }));
  expectOnBothPhones({ text: 'Twice', conflictTexts: [] });
});

test.each(['POST /sync/push', 'GET /sync/pull'])('an edit during %s is kept', async (routeName) => {
  await second.setOnline(false);
  first.server.beforeResponse = async (exchange) => {
    if (exchange.routeName !== routeName) return;
    first.server.beforeResponse = null;
    await first.store.dispatch(editEntry(id, { text: 'Twice' }));
  };
  await first.dispatch(editEntry(id, { text: 'Once' }));
  await second.setOnline(true);
  expectOnBothPhones({ text: 'Twice', conflictTexts: [] });
});

test('an unsent entry of a diary deleted elsewhere stays, and syncs once moved', async () => {
  await second.setOnline(false);
  const orphanId = await second.addEntry(first.diaryId, 'Unsent');
  await first.dispatch(deleteRelationship(first.diaryId));
  await second.setOnline(true);
  expect(second.select(selectOrphanedEntries)).toMatchObject([{ id: orphanId, text: 'Unsent' }]);
  const relationshipId = await second.addDiary('Priya');
  await second.dispatch(editEntry(orphanId, { relationshipId }));
  expect(second.select(selectOrphanedEntries)).toEqual([]);
  expect(first.getTexts(relationshipId)).toEqual(['Unsent']);
});

test('a row that the server refuses is marked, and the rest of the queue goes on', async () => {
  await first.setOnline(false);
  await first.addEntry(first.diaryId, 'Before');
  const refusedId = await first.addEntry(first.diaryId, 'NUL \u0000');
  await first.addEntry(first.diaryId, 'After');
  await first.setOnline(true);
  expect(first.getEntry(refusedId).rejection).toEqual({
    code: expect.any(String),
    detail: expect.any(String),
  });
  expect(second.getTexts(first.diaryId)).toEqual(['After', 'Before', 'Original']);
});

test('a queue of more than 500 rows is pushed in batches', async () => {
  await Promise.all([first.setOnline(false), second.setOnline(false)]);
  for (let index = 0; index < 501; index += 1) await first.addDiary(`Person ${index}`);
  first.server.exchanges.length = 0;
  await first.setOnline(true);
  const pushes = first.server.exchanges.filter(({ path }) => path === '/sync/push');
  expect(pushes.map(({ body }) => body.relationships.length)).toEqual([500, 1]);
});

test('a sync with nothing new keeps the identity of the entry table', async () => {
  const { entries } = first.store.getState().vault;
  await first.dispatch(syncNow());
  expect(first.store.getState().vault.entries).toBe(entries);
});

test('after a restored backup the phone pushes back what the server lost', async () => {
  const backup = first.server.database.createBackup();
  await first.addEntry(first.diaryId, 'After the backup');
  await first.dispatch(deleteEntry(id));
  first.server.database.restoreBackup(backup);
  await expect(first.dispatch(syncNow())).rejects.toMatchObject({ status: 401 });
  await first.dispatch(signIn(TEST_LOGIN));
  expect((await startSecondPhone(first)).getTexts(first.diaryId)).toEqual(['After the backup']);
});

test('a first sign-in reports rising progress until the pull ends', async () => {
  for (const text of ['Two', 'Three']) await first.addEntry(first.diaryId, text);
  first.server.pullPageSize = 1;
  const phone = await startTestPhone(createTestServices({ server: first.server }));
  const values = new Set();
  phone.store.subscribe(() => {
    if (phone.getStatus() === 'signedIn') values.add(phone.getSyncStatus().restoreProgress);
  });
  await phone.dispatch(signIn(TEST_LOGIN));
  await advanceTime();
  expect([...values]).toEqual([0, 0.25, 0.5, 0.75, null]);
});
