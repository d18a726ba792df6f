import { startSignedUpPhone } from '../../../../dev/testing/testPhone';
import { correctLabels, deleteEntry, editEntry, selectDiaryEntries } from '../entries';
import { selectPreference } from '../preferences';
import { deleteRelationship, saveRelationship, selectRelationships } from '../relationships';
import { receiveRecords, selectMessagesById, selectSessionsById } from '../serverRecords';

let phone;
let entryId;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone();
  entryId = await phone.addEntry(phone.diaryId, 'He forgot');
  await phone.setOnline(false);
});
afterEach(() => jest.clearAllTimers());

function receiveReflection() {
  const segments = [
    { type: 'quote', text: '“He forgot”', entryId },
    { type: 'text', text: ' What then?' },
  ];
  return phone.dispatch(
    receiveRecords({
      sessions: [{ id: 'a1', relationshipId: phone.diaryId, startedAt: '2026-01-01T10:00:00Z' }],
      messages: [{ id: 'b2', sessionId: 'a1', text: '“He forgot” What then?', segments }],
    }),
  );
}

test('a diary is ordered by local day, then by instant', async () => {
  const diaryId = await phone.addDiary('Priya');
  await phone.addEntry(diaryId, 'Los Angeles', { occurredAt: '2026-03-09T22:00:00-08:00' });
  await phone.addEntry(diaryId, 'Auckland', { occurredAt: '2026-03-10T08:00:00+13:00' });
  await phone.addEntry(diaryId, 'London', { occurredAt: '2026-03-09T23:00:00+00:00' });
  expect(phone.getTexts(diaryId)).toEqual(['Auckland', 'Los Angeles', 'London']);
});

test('a save in one diary keeps the identity of the others', async () => {
  const entries = phone.select(selectDiaryEntries, phone.diaryId);
  await phone.addEntry(await phone.addDiary('Priya'), 'She called');
  expect(phone.select(selectDiaryEntries, phone.diaryId)).toBe(entries);
});

test('creating an entry remembers its diary', () => {
  expect(phone.select(selectPreference, 'lastRelationshipId')).toBe(phone.diaryId);
});

test('editing the text resets a classified entry to pending', async () => {
  await phone.dispatch(editEntry(entryId, { text: 'He remembered' }));
  expect(phone.getEntry(entryId)).toMatchObject({ classStatus: 'pending', kind: null });
});

test('editing the feeling keeps the labels', async () => {
  await phone.dispatch(editEntry(entryId, { text: 'He forgot', feeling: 2 }));
  expect(phone.getEntry(entryId)).toMatchObject({ classStatus: 'done', kind: 'did', feeling: 2 });
});

test('corrected labels survive a later edit of the text', async () => {
  await phone.dispatch(correctLabels(entryId, { kind: 'withheld' }));
  await phone.dispatch(editEntry(entryId, { text: 'He forgot again' }));
  await phone.setOnline(true);
  expect(phone.getEntry(entryId)).toMatchObject({ classStatus: 'userSet', kind: 'withheld' });
});

test('moving an entry takes it out of its diary', async () => {
  const diaryId = await phone.addDiary('Priya');
  await phone.dispatch(editEntry(entryId, { relationshipId: diaryId }));
  expect([phone.getTexts(phone.diaryId), phone.getTexts(diaryId)]).toEqual([[], ['He forgot']]);
});

test('editing a deleted entry rejects with the code not_found', async () => {
  await phone.dispatch(deleteEntry(entryId));
  const attempt = phone.dispatch(editEntry(entryId, { text: 'Back' }));
  await expect(attempt).rejects.toMatchObject({ code: 'not_found' });
});

test('deleting an entry offline erases its text and its quotes', async () => {
  await receiveReflection();
  await phone.dispatch(deleteEntry(entryId));
  expect(phone.select(selectMessagesById).b2.text).toBe(' What then?');
  expect(JSON.stringify(phone.store.getState())).not.toContain('He forgot');
});

test('a quote that arrives after an unsent deletion is blank', async () => {
  await phone.dispatch(deleteEntry(entryId));
  await receiveReflection();
  expect(JSON.stringify(phone.store.getState())).not.toContain('He forgot');
});

test('deleting a relationship offline erases its name, entries and reflections', async () => {
  await receiveReflection();
  await phone.dispatch(deleteRelationship(phone.diaryId));
  expect(phone.select(selectSessionsById)).toEqual({});
  expect(JSON.stringify(phone.store.getState())).not.toMatch(/He forgot|Daniel|What then/);
});

test('archiving a relationship keeps its other fields', async () => {
  await phone.dispatch(saveRelationship({ id: phone.diaryId, archived: true }));
  expect(phone.select(selectRelationships)).toMatchObject([{ name: 'Daniel', archived: true }]);
});
