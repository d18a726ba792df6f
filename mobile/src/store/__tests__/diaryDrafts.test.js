import {
  advanceTime,
  startSecondPhone,
  startSignedUpPhone,
} from '../../../../dev/testing/testPhone';
import { updateReflectionDraft } from '../reflections';
import { deleteRelationship } from '../relationships';
import { updateShareDraft } from '../shares';

let phone;

const listDraftKeys = () => Object.keys(phone.store.getState().vault.drafts);

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone();
  await phone.dispatch(updateReflectionDraft(phone.diaryId, { text: 'Half a thought' }));
  await phone.dispatch(updateShareDraft({ relationshipId: phone.diaryId, question: 'Is it me?' }));
});

afterEach(() => phone.stop());

test('deleting a diary offline erases its drafts', async () => {
  await phone.setOnline(false);

  await phone.dispatch(deleteRelationship(phone.diaryId));

  expect(listDraftKeys()).toEqual([]);
});

test('a diary that another phone deletes loses its drafts', async () => {
  const secondPhone = await startSecondPhone(phone);

  await secondPhone.dispatch(deleteRelationship(phone.diaryId));
  await advanceTime();
  await secondPhone.stop();

  expect(listDraftKeys()).toEqual([]);
});

test('deleting another diary keeps the drafts', async () => {
  await phone.dispatch(deleteRelationship(await phone.addDiary('Sam')));

  expect(listDraftKeys()).toHaveLength(2);
});
