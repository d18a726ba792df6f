/** The app's real store, against the real API on a PostgreSQL cluster of this file's own. */
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';

import { create as createClient } from 'axios';
import { v4 as createUuid } from 'uuid';

import createAppStore from '../../../mobile/src/store/createAppStore';
import {
  correctLabels,
  createEntry,
  deleteEntry,
  editEntry,
  selectDiaryEntries,
  selectEntryById,
} from '../../../mobile/src/store/entries';
import {
  deleteRelationship,
  saveRelationship,
  selectRelationships,
} from '../../../mobile/src/store/relationships';
import { selectSharesById } from '../../../mobile/src/store/serverRecords';
import { selectSessionStatus, signIn, signUp } from '../../../mobile/src/store/session';
import { selectSyncStatus, syncNow } from '../../../mobile/src/store/sync';
import createTestServices from '../../fakes/createTestServices';
import createCluster from '../createCluster';
import {
  findFreePort,
  PROCESS_TIMEOUT_MS,
  runPythonModule,
  sendHttpRequest,
  startApi,
  waitUntil,
} from '../processes';

jest.setTimeout(2 * PROCESS_TIMEOUT_MS);

const environment = {
  SECRET_KEY: 's'.repeat(32),
  ENCRYPTION_KEYS: Buffer.alloc(32, 'k').toString('base64'),
  PUBLIC_BASE_URL: 'https://tuckleaf.example',
  SMTP_URL: 'smtp://smtp.invalid',
  MAIL_FROM: 'Tuckleaf <hello@example.com>',
  REDIS_URL: 'redis://redis.invalid',
};
const runningPhones = [];
let cluster;
let port;
let api;

async function launchApi() {
  api = await startApi('dev.serve', port, environment);
}

beforeAll(async () => {
  cluster = await createCluster();
  port = await findFreePort();
  environment.DATABASE_URL = cluster.getUrl('tuckleaf');
  await launchApi();
});
afterEach(() => Promise.all(runningPhones.splice(0).map((phone) => phone.stop())));
afterAll(async () => {
  await api?.stop('SIGKILL');
  await cluster?.remove();
});

const createLogin = () => ({ email: `${createUuid()}@example.com`, password: 'correct horse' });

async function startPhone(authenticate, login) {
  const services = createTestServices({
    apiBaseUrl: api.baseUrl,
    httpAdapter: sendHttpRequest,
    createWebSocket: () => ({ close() {} }),
  });
  const { store, stop } = createAppStore(services);
  const phone = { ...store, stop, setOnline: services.network.setOnline };
  runningPhones.push(phone);
  await phone.dispatch(authenticate(login));
  await phone.dispatch(syncNow());
  return phone;
}

const addDiary = (phone, name) => phone.dispatch(saveRelationship({ name, role: 'friend' }));
const addEntry = (phone, relationshipId, text) =>
  phone.dispatch(createEntry({ relationshipId, text }));

/** Returns each diary's sorted texts, by its name. */
function readDiaries(state) {
  const getTexts = (id) => selectDiaryEntries(state, id).map((entry) => entry.text);
  return Object.fromEntries(
    selectRelationships(state).map(({ id, name }) => [name, getTexts(id).sort()]),
  );
}

const postRequest = (phone, path, body) =>
  phone.dispatch(async (_dispatch, _getState, extra) => (await extra.api.post(path, body)).data);

async function createShare(phone, relationshipId, entryId) {
  const request = { type: 'circle', relationshipId, entryIds: [entryId] };
  const { previewDigest } = await postRequest(phone, '/shares/preview', request);
  return postRequest(phone, '/shares', { ...request, id: createUuid(), previewDigest });
}

async function getLinkStatus({ url }) {
  const client = createClient({ adapter: sendHttpRequest, validateStatus: null });
  return (await client.get(api.baseUrl + new URL(url).pathname)).status;
}

async function killAndRestartApi() {
  await api.stop('SIGKILL');
  await launchApi();
}

test.each([
  ['the API is killed', killAndRestartApi],
  ['PostgreSQL crashes', () => cluster.crashAndRestart()],
])('nothing is lost or duplicated when %s in mid-push', async (_name, injectFault) => {
  const login = createLogin();
  const phone = await startPhone(signUp, login);
  phone.setOnline(false);
  const syncedId = await addEntry(phone, await addDiary(phone, 'Daniel'), 'Synced');
  // A pending entry's classification would wait for the lock ahead of the push.
  await phone.dispatch(correctLabels(syncedId, { kind: 'said' }));
  phone.setOnline(true);
  await phone.dispatch(syncNow());
  phone.setOnline(false);
  await addEntry(phone, await addDiary(phone, 'Priya'), 'In flight');

  // The push writes its relationship, then waits for the lock with its transaction open.
  const releaseLock = await cluster.lockTable(environment.DATABASE_URL, 'entries');
  phone.setOnline(true);
  const blockedPushQuery = `SELECT 1 FROM pg_stat_activity
    WHERE wait_event_type = 'Lock' AND query LIKE 'INSERT INTO entries%'`;
  try {
    await waitUntil(() => cluster.query(environment.DATABASE_URL, blockedPushQuery));
    await injectFault();
    await waitUntil(() => selectSyncStatus(phone.getState()).hasFailed);
  } finally {
    releaseLock();
  }
  await phone.dispatch(syncNow());

  const expectedDiaries = { Daniel: ['Synced'], Priya: ['In flight'] };
  expect(readDiaries(phone.getState())).toEqual(expectedDiaries);
  expect(readDiaries((await startPhone(signIn, login)).getState())).toEqual(expectedDiaries);
});

describe('after an older backup is restored', () => {
  let shares;
  let correctedId;
  let states;
  let lateAccountState;

  async function restoreBackup(dumpPath) {
    await api.stop();
    await cluster.query(environment.DATABASE_URL, 'CREATE DATABASE restored');
    environment.DATABASE_URL = cluster.getUrl('restored');
    const databaseOption = `--dbname=${environment.DATABASE_URL}`;
    await cluster.runClient('pg_restore', ['--no-owner', databaseOption, dumpPath]);
    await runPythonModule(['tuckleaf.commands', 'reset-epoch'], environment);
    await launchApi();
  }

  async function signInAgain(phone, login) {
    phone.setOnline(true);
    await waitUntil(() => selectSessionStatus(phone.getState()) === 'signedOut');
    await phone.dispatch(signIn(login));
    await phone.dispatch(syncNow());
  }

  beforeAll(async () => {
    const login = createLogin();
    const phone = await startPhone(signUp, login);
    const [keptId, formerId] = [await addDiary(phone, 'Daniel'), await addDiary(phone, 'Former')];
    const editedId = await addEntry(phone, keptId, 'Before the edit');
    // Automatic labels could arrive between a share's preview and its creation, which gives 409.
    await phone.dispatch(correctLabels(editedId, { kind: 'said' }));
    const deletedId = await addEntry(phone, keptId, 'Deleted');
    const movedId = await addEntry(phone, formerId, 'Moved');
    await phone.dispatch(syncNow());
    const revokedShare = await createShare(phone, keptId, editedId);
    expect(await getLinkStatus(revokedShare)).toBe(200);
    const stalePhone = await startPhone(signIn, login);
    stalePhone.setOnline(false);

    const dumpDirectory = await mkdtemp(`${tmpdir()}/tuckleaf-dump-`);
    const dumpPath = `${dumpDirectory}/tuckleaf.dump`;
    await cluster.runClient('pg_dump', ['-Fc', `--file=${dumpPath}`, environment.DATABASE_URL]);

    await postRequest(phone, `/shares/${revokedShare.id}/revoke`);
    shares = [revokedShare, await createShare(phone, keptId, editedId)];
    await phone.dispatch(editEntry(editedId, { text: 'Edited' }));
    await phone.dispatch(editEntry(movedId, { relationshipId: keptId }));
    await phone.dispatch(deleteEntry(deletedId));
    correctedId = await addEntry(phone, await addDiary(phone, 'Priya'), 'After the backup');
    await phone.dispatch(correctLabels(correctedId, { kind: 'withheld' }));
    await phone.dispatch(syncNow());
    phone.setOnline(false);
    await addEntry(phone, keptId, 'Unsent');
    await phone.dispatch(deleteRelationship(formerId));

    const lateLogin = createLogin();
    const latePhone = await startPhone(signUp, lateLogin);
    await addEntry(latePhone, await addDiary(latePhone, 'Sam'), 'In a new account');
    await latePhone.dispatch(syncNow());
    latePhone.setOnline(false);

    await restoreBackup(dumpPath);
    await rm(dumpDirectory, { recursive: true });

    await signInAgain(phone, login);
    await signInAgain(stalePhone, login);
    await signInAgain(latePhone, lateLogin);
    lateAccountState = (await startPhone(signIn, lateLogin)).getState();
    await phone.dispatch(syncNow());
    const allPhones = [phone, stalePhone, await startPhone(signIn, login)];
    // Stopping a phone clears its store.
    states = allPhones.map((anyPhone) => anyPhone.getState());
  });

  test('every phone holds every relationship and entry, and nothing deleted', () => {
    const expectedDiaries = { Daniel: ['Edited', 'Moved', 'Unsent'], Priya: ['After the backup'] };
    expect(states.map(readDiaries)).toEqual(Array(3).fill(expectedDiaries));
  });

  test('an account that was created after the backup returns with its diary', () => {
    expect(readDiaries(lateAccountState)).toEqual({ Sam: ['In a new account'] });
  });

  test('corrected labels reach a new phone', () => {
    expect(selectEntryById(states[2], correctedId)).toMatchObject({
      kind: 'withheld',
      classStatus: 'userSet',
    });
  });

  test('no link opens, and the phone shows each as revoked', async () => {
    expect(await Promise.all(shares.map(getLinkStatus))).toEqual([404, 404]);
    const statuses = shares.map(({ id }) => selectSharesById(states[0])[id].status);
    expect(statuses).toEqual(['revoked', 'revoked']);
  });
});
