import { v4 as createUuid } from 'uuid';

import createMemoryStorage from '../../../../../dev/fakes/createMemoryStorage';
import createTestServices from '../../../../../dev/fakes/createTestServices';
import { createFakeNetwork } from '../../../../../dev/fakes/deviceSignals';
import {
  advanceTime,
  startSignedUpPhone,
  startTestPhone,
  TEST_LOGIN,
} from '../../../../../dev/testing/testPhone';
import { clearDraft, selectDraft, setDraft } from '../../drafts';
import { createEntryRow } from '../../entries/entryRows';
import { saveChanges } from '../../localChanges';
import { receiveRecords, selectSharesById } from '../../serverRecords';
import { retryLoad, selectUser, signIn } from '../../session';

let phone;
let storage;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone();
  storage = phone.services.keyValueStorage;
});
afterEach(() => jest.clearAllTimers());

const getKey = (name) => `vault/${phone.select(selectUser).id}/${name}`;
const countEntries = (anyPhone) => anyPhone.getTexts(phone.diaryId).length;

function throwStorageError() {
  throw new Error('Storage failure.');
}

function addEntries(count, text = 'Entry') {
  const entries = Array.from({ length: count }, (_, index) =>
    createEntryRow({
      id: createUuid(),
      relationshipId: phone.diaryId,
      text: `${text} ${index}`,
      occurredAt: '2026-01-01T10:00:00.000+01:00',
      feeling: null,
    }),
  );
  return phone.dispatch(saveChanges(() => ({ entries })));
}

async function corruptValue(name) {
  const key = getKey(name);
  await phone.stop();
  storage.values.set(key, storage.values.get(key).slice(0, -20));
}

/** Runs `action(services)` with a storage that stops writing after `writeCount` writes. */
async function interruptWrites(services, writeCount, action) {
  const keyValueStorage = createMemoryStorage(services.keyValueStorage.values);
  let remainingCount = writeCount;
  keyValueStorage.beforeWrite = () => (remainingCount-- > 0 ? null : new Promise(() => {}));
  action({ ...services, keyValueStorage });
  await advanceTime(100);
}

test('stored values hold no entry text, name, email address or draft', async () => {
  await phone.addEntry(phone.diaryId, 'He shouted');
  await phone.dispatch(setDraft({ key: 'quickLog', value: 'Half typed' }));
  const values = [...storage.values].flat();
  const decodedValues = values.map((value) => Buffer.from(value.slice(2), 'base64').toString());
  expect([...values, ...decodedValues].join()).not.toMatch(/He shouted|Daniel|maya@|Half typed/);
});

test('a draft survives a restart until it is cleared', async () => {
  await phone.dispatch(setDraft({ key: 'quickLog', value: { text: 'He sa' } }));
  const restartedPhone = await startTestPhone(phone.services);
  expect(restartedPhone.select(selectDraft, 'quickLog')).toEqual({ text: 'He sa' });
  await restartedPhone.dispatch(clearDraft('quickLog'));
  expect((await restartedPhone.restart()).select(selectDraft, 'quickLog')).toBeUndefined();
});

test('at 20,000 entries a save writes one chunk, and the vault loads again', async () => {
  await phone.setOnline(false);
  await phone.addEntry(phone.diaryId, 'First');
  await addEntries(19_999);
  const expectedKey = getKey('entries.312');
  storage.beforeWrite = jest.fn();
  await phone.addEntry(phone.diaryId, 'One more');
  expect(storage.beforeWrite.mock.calls.map(([key]) => key)).toEqual([expectedKey]);
  expect(countEntries(await phone.restart())).toBe(20_001);
});

test("a diary of more than Android's 2 MB read limit opens offline at the next start", async () => {
  await phone.setOnline(false);
  await addEntries(300, '🍃'.repeat(1990));
  expect(storage.getUsedLength()).toBeGreaterThan(3e6);
  expect(countEntries(await phone.restart())).toBe(300);
});

test('a transient failure of the cipher loses no unsent entry', async () => {
  await phone.setOnline(false);
  await phone.addEntry(phone.diaryId, 'Unsent');
  await phone.stop();
  const { cipher } = phone.services;
  const decrypt = jest.fn(cipher.decrypt);
  storage.values.forEach((_value, key) => {
    if (key.startsWith('vault/')) decrypt.mockRejectedValueOnce(new Error('Out of memory.'));
  });
  const services = { ...phone.services, cipher: { ...cipher, decrypt } };
  expect(countEntries(await startTestPhone(services))).toBe(1);
});

test('a record of several megabytes is stored in values under 1 MB', async () => {
  const share = { id: createUuid(), snapshot: '語'.repeat(1_000_000) };
  await phone.dispatch(receiveRecords({ shares: [share] }));
  expect(Math.max(...[...storage.values.values()].map(({ length }) => length))).toBeLessThan(1e6);
  expect((await phone.restart()).select(selectSharesById)[share.id]).toEqual(share);
});

test('the parts of a large value are removed once it shrinks', async () => {
  await phone.dispatch(setDraft({ key: 'paste', value: 'x'.repeat(2_000_000) }));
  await phone.dispatch(clearDraft('paste'));
  expect(storage.getUsedLength()).toBeLessThan(10_000);
});

test('a save on a full disk rejects, and saving again leaves exactly one entry', async () => {
  storage.capacity = storage.getUsedLength();
  await expect(phone.addEntry(phone.diaryId, 'He left')).rejects.toThrow('disk is full');
  expect(countEntries(phone)).toBe(0);
  storage.capacity = Infinity;
  await phone.addEntry(phone.diaryId, 'He left');
  expect((await phone.restart()).getTexts(phone.diaryId)).toEqual(['He left']);
});

test('a save that fails after its first write is undone in storage', async () => {
  storage.beforeWrite = (key) => key.endsWith('preferences') && throwStorageError();
  await expect(phone.addEntry(phone.diaryId, 'He left')).rejects.toThrow();
  storage.beforeWrite = null;
  expect(countEntries(await startTestPhone(phone.services))).toBe(0);
});

test.each(['keyValueStorage', 'secureStorage'])(
  'a failed read of %s writes nothing, and a retry opens the vault',
  async (serviceName) => {
    await phone.setOnline(false);
    await phone.addEntry(phone.diaryId, 'Unsent');
    await phone.stop();
    const storedValues = new Map(storage.values);
    const beforeRead = jest.fn(throwStorageError).mockImplementationOnce(() => {});
    phone.services[serviceName].beforeRead = beforeRead;
    const restartedPhone = await startTestPhone(phone.services);
    expect([restartedPhone.getStatus(), storage.values]).toEqual(['loadFailed', storedValues]);
    phone.services[serviceName].beforeRead = null;
    await restartedPhone.dispatch(retryLoad());
    expect(countEntries(restartedPhone)).toBe(1);
  },
);

test('a slow read is awaited, not replaced by an empty vault', async () => {
  await phone.setOnline(false);
  await phone.addEntry(phone.diaryId, 'Unsent');
  storage.beforeRead = () => new Promise((resolve) => setTimeout(resolve, 20_000));
  const restartedPhone = await phone.restart();
  await advanceTime(45_000);
  expect(restartedPhone.getStatus()).toBe('loading');
  await advanceTime(45_000);
  expect(countEntries(restartedPhone)).toBe(1);
});

test('a vault of a later format version is left as it is', async () => {
  const key = getKey('relationships.0');
  await phone.stop();
  storage.values.set(key, '2:later');
  expect((await startTestPhone(phone.services)).getStatus()).toBe('loadFailed');
  expect(storage.values.get(key)).toBe('2:later');
});

test('the chunks beside a corrupt one load', async () => {
  await addEntries(150);
  await phone.setOnline(false);
  await corruptValue('entries.1');
  expect(countEntries(await startTestPhone(phone.services))).toBe(150 - 64);
});

test('a corrupt chunk is pulled again', async () => {
  await addEntries(150);
  await corruptValue('entries.1');
  expect(countEntries(await startTestPhone(phone.services))).toBe(150);
});

test.each([0, 1, 2, 3])('the repair of a chunk resumes after %i writes', async (writeCount) => {
  await addEntries(150);
  await corruptValue('entries.1');
  await interruptWrites(phone.services, writeCount, startTestPhone);
  expect(countEntries(await startTestPhone(phone.services))).toBe(150);
});

test.each([1, 2, 3, 4, 5, 6, 7])('a first pull resumes after %i writes', async (writeCount) => {
  await addEntries(150);
  phone.server.pullPageSize = 100;
  const services = createTestServices({ server: phone.server, network: createFakeNetwork() });
  await interruptWrites(services, writeCount, async (interruptedServices) => {
    (await startTestPhone(interruptedServices)).store.dispatch(signIn(TEST_LOGIN));
  });
  expect(countEntries(await startTestPhone(services))).toBe(150);
});

test('a vault whose key is missing is restored from the server', async () => {
  await phone.addEntry(phone.diaryId, 'Synced');
  await phone.stop();
  const newPhone = await startTestPhone({
    ...phone.services,
    secureStorage: createMemoryStorage(),
  });
  await newPhone.dispatch(signIn(TEST_LOGIN));
  expect((await newPhone.restart()).getTexts(phone.diaryId)).toEqual(['Synced']);
});
