/** Every release must open these files. Add a fixture for a new format; edit none. */
import createMemoryStorage from '../../../../dev/fakes/createMemoryStorage';
import createTestServices from '../../../../dev/fakes/createTestServices';
import { createFakeNetwork } from '../../../../dev/fakes/deviceSignals';
import { startTestPhone } from '../../../../dev/testing/testPhone';
import { selectDraft } from '../drafts';
import { exportData } from '../export';
import exportFixture from './fixtures/export-v1.json';
import vaultFixture from './fixtures/vault-v1.json';

const createStorage = (values) => createMemoryStorage(new Map(Object.entries(values)));

let phone;

beforeEach(async () => {
  jest.useFakeTimers();
  phone = await startTestPhone(
    createTestServices({
      network: createFakeNetwork(false),
      secureStorage: createStorage(vaultFixture.secureStorage),
      keyValueStorage: createStorage(vaultFixture.keyValueStorage),
      fileSharing: { shareJson: jest.fn() },
    }),
  );
});
afterEach(() => jest.clearAllTimers());

test('a version 1 vault opens offline, with its unsent entry and its draft', () => {
  expect(phone.getStatus()).toBe('signedIn');
  expect(phone.getSyncStatus().unsentCount).toBe(1);
  expect(phone.select(selectDraft, 'quickLog')).toMatchObject({ fields: { text: 'He sa' } });
});

test('its export holds every row and field of the version 1 export', async () => {
  await phone.dispatch(exportData());
  const [, json] = phone.services.fileSharing.shareJson.mock.calls[0];
  expect(JSON.parse(json)).toMatchObject({ ...exportFixture, exportedAt: expect.any(String) });
});
