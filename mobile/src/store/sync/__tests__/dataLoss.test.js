import { v4 as createUuid } from 'uuid';

import createTestServices from '../../../../../dev/fakes/createTestServices';
import {
  startSecondPhone,
  startSignedUpPhone,
  startTestPhone,
  TEST_LOGIN,
} from '../../../../../dev/testing/testPhone';
import { editEntry } from '../../entries';
import { deleteRelationship } from '../../relationships';
import { receiveRecords, selectSharesById } from '../../serverRecords';
import { signIn, signUp } from '../../session';
import { syncNow } from '../index';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

async function restoreAndSignIn(phone, backup) {
  phone.server.database.restoreBackup(backup);
  await phone.setOnline(true);
  await expect(phone.dispatch(syncNow())).rejects.toThrow();
  await phone.dispatch(signIn(TEST_LOGIN));
}

test('entries written offline are kept when sync starts and brings others', async () => {
  const phone = await startSignedUpPhone();
  const otherPhone = await startSecondPhone(phone);
  await phone.setOnline(false);
  await phone.addEntry(phone.diaryId, 'Offline');
  await otherPhone.addEntry(phone.diaryId, 'Online');
  const restartedPhone = await phone.restart();
  await restartedPhone.setOnline(true);
  expect(restartedPhone.getTexts(phone.diaryId)).toEqual(['Online', 'Offline']);
  expect(otherPhone.getTexts(phone.diaryId)).toEqual(['Online', 'Offline']);
});

test('a stale copy keeps the newer text as a conflict', async () => {
  const phone = await startSignedUpPhone();
  const id = await phone.addEntry(phone.diaryId, 'He left');
  const stalePhone = await startSecondPhone(phone);
  await stalePhone.setOnline(false);
  await phone.dispatch(editEntry(id, { text: 'He left, and took the car keys' }));
  await stalePhone.dispatch(editEntry(id, { feeling: 1 }));
  await stalePhone.setOnline(true);
  expect(phone.getEntry(id).conflictTexts).toEqual(['He left, and took the car keys']);
  expect(stalePhone.getEntry(id)).toEqual(phone.getEntry(id));
});

describe('after a restored backup', () => {
  test('deleting a diary keeps the entries moved out of it since the backup', async () => {
    const phone = await startSignedUpPhone();
    const id = await phone.addEntry(phone.diaryId, 'Moved');
    const relationshipId = await phone.addDiary('Priya');
    const backup = phone.server.database.createBackup();
    await phone.dispatch(editEntry(id, { relationshipId }));
    await phone.setOnline(false);
    await phone.dispatch(deleteRelationship(phone.diaryId));
    await restoreAndSignIn(phone, backup);
    expect((await startSecondPhone(phone)).getTexts(relationshipId)).toEqual(['Moved']);
  });

  test('entries written before the first successful pull reach the server', async () => {
    const phone = await startTestPhone(createTestServices());
    phone.server.setFault('GET /sync/pull', 'serverError');
    await phone.dispatch(signUp(TEST_LOGIN));
    const backup = phone.server.database.createBackup();
    const diaryId = await phone.addDiary();
    await phone.addEntry(diaryId, 'First entry');
    phone.server.clearFaults();
    await restoreAndSignIn(phone, backup);
    expect((await startSecondPhone(phone)).getTexts(diaryId)).toEqual(['First entry']);
  });

  test('a link that the server has no record of shows as revoked', async () => {
    const phone = await startSignedUpPhone();
    const share = { id: createUuid(), status: 'active' };
    await phone.dispatch(receiveRecords({ shares: [share] }));
    await restoreAndSignIn(phone, phone.server.database.createBackup());
    expect(phone.select(selectSharesById)[share.id].status).toBe('revoked');
  });
});
