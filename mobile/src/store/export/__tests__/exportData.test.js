import { randomUUID } from 'node:crypto';

import { createFakeFileSharing } from '../../../../../dev/fakes/deviceFeatures';
import { startSignedUpPhone, TEST_LOGIN } from '../../../../../dev/testing/testPhone';
import { deleteEntry } from '../../entries';
import { createEntryRow } from '../../entries/entryRows';
import { saveChanges } from '../../localChanges';
import { beginChallenge, enableDeviceLock } from '../../lock';
import { receiveRecords } from '../../serverRecords';
import { exportData } from '..';

const SAMPLE_TEXTS = [
  '“Fine,” he said. It’s "fine".',
  'Zoë 👩‍👩‍👧 مرحبا 你好',
  'two\nlines\tand a \\ </script>',
  'e\u0301 \u2028  two spaces',
];
const TIME = '2026-04-15T12:00:00Z';
let phone;

async function readExport() {
  await phone.dispatch(exportData());
  return JSON.parse(phone.services.fileSharing.sharedFiles.at(-1).json);
}

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startSignedUpPhone({ fileSharing: createFakeFileSharing() });
  await phone.setOnline(false);
});

afterEach(async () => {
  await phone.stop();
  jest.useRealTimers();
});

test('an export of 20,000 stored entries holds every one, as typed, oldest first', async () => {
  const typedEntries = Array.from({ length: 20_000 }, (_, index) => ({
    id: randomUUID(),
    text: `${index} ${SAMPLE_TEXTS[index % SAMPLE_TEXTS.length]}`,
    occurredAt: new Date(Date.UTC(2016, 0, 1, 4 * index)).toISOString().replace('Z', '+05:30'),
    feeling: index % 6 || null,
  }));
  const rows = typedEntries.map((entry) =>
    createEntryRow({ ...entry, relationshipId: phone.diaryId }),
  );
  await phone.dispatch(saveChanges(() => ({ entries: rows.reverse() })));
  phone = await phone.restart();

  const { entries } = await readExport();

  expect(
    entries.map(({ id, text, occurredAt, feeling }) => ({ id, text, occurredAt, feeling })),
  ).toEqual(typedEntries);
});

test('the file names its format, version, account and diaries', async () => {
  expect(await readExport()).toMatchObject({
    format: 'tuckleaf-export',
    version: 1,
    account: { email: TEST_LOGIN.email },
    relationships: [{ id: phone.diaryId, name: 'Daniel', role: 'partner', archived: false }],
  });
});

test('an unsent entry has exactly the documented fields', async () => {
  const id = await phone.addEntry(phone.diaryId, 'On the train', { feeling: 2 });

  expect((await readExport()).entries).toEqual([
    {
      id,
      relationshipId: phone.diaryId,
      text: 'On the train',
      occurredAt: expect.any(String),
      feeling: 2,
      dimension: null,
      lifeArea: null,
      kind: null,
      classStatus: 'pending',
      isCrisis: false,
      conflictTexts: [],
      isUnsent: true,
      updatedAt: expect.any(String),
    },
  ]);
});

test('no share sheet opens if the app locks while the vault is read', async () => {
  await phone.dispatch(enableDeviceLock());

  const result = phone.store.dispatch(exportData());
  await phone.dispatch(beginChallenge());

  expect(await result).toBe(false);
  expect(phone.services.fileSharing.sharedFiles).toEqual([]);
});

test('a deleted entry is left out', async () => {
  await phone.dispatch(deleteEntry(await phone.addEntry(phone.diaryId, 'Gone')));

  expect((await readExport()).entries).toEqual([]);
});

test('reflections, shares and responses are included', async () => {
  const [sessionId, shareId] = [randomUUID(), randomUUID()];
  const records = {
    sessions: [{ id: sessionId, relationshipId: phone.diaryId, startedAt: TIME }],
    messages: [{ id: randomUUID(), sessionId, role: 'user', text: 'Is it me?', createdAt: TIME }],
    shares: [
      { id: shareId, type: 'circle', snapshot: { entries: [{ text: 'A' }] }, createdAt: TIME },
    ],
    responses: [
      {
        id: randomUUID(),
        shareId,
        nickname: 'Jo',
        read: 'mixed',
        standsOut: 'B',
        wantYouToKnow: 'C',
        createdAt: TIME,
      },
    ],
  };
  await phone.dispatch(receiveRecords(records));

  expect(await readExport()).toMatchObject(records);
});
