/** Drives a real store on fake services, for tests of the data layer. */
import createAppStore from '../../mobile/src/store/createAppStore';
import { createEntry, selectDiaryEntries, selectEntryById } from '../../mobile/src/store/entries';
import { saveRelationship } from '../../mobile/src/store/relationships';
import { selectSessionStatus, signIn, signUp } from '../../mobile/src/store/session';
import { selectSyncStatus } from '../../mobile/src/store/sync';
import createTestServices from '../fakes/createTestServices';

export const TEST_LOGIN = { email: 'maya@example.com', password: 'correct horse battery' };

/** Advances Jest's fake timers, and lets every promise that they start settle. */
export const advanceTime = (durationMs = 10) => jest.advanceTimersByTimeAsync(durationMs);

/** Starts the app. Each action on the returned phone resolves after its background work. */
export async function startTestPhone(services = createTestServices()) {
  const { store, stop } = createAppStore(services);
  await advanceTime();
  const phone = {
    services,
    server: services.server,
    store,
    select: (selector, ...parameters) => selector(store.getState(), ...parameters),
    getStatus: () => phone.select(selectSessionStatus),
    getSyncStatus: () => phone.select(selectSyncStatus),
    getEntry: (id) => phone.select(selectEntryById, id),
    getTexts: (diaryId) => phone.select(selectDiaryEntries, diaryId).map((entry) => entry.text),

    async dispatch(action) {
      const result = await store.dispatch(action);
      await advanceTime();
      return result;
    },

    addDiary: (name = 'Daniel') => phone.dispatch(saveRelationship({ name, role: 'partner' })),
    addEntry: (relationshipId, text, fields) =>
      phone.dispatch(createEntry({ relationshipId, text, ...fields })),

    async setOnline(isOnline) {
      services.network.setOnline(isOnline);
      await advanceTime();
    },

    stop,
    async restart() {
      await stop();
      return startTestPhone(services);
    },
  };
  return phone;
}

/** Returns a phone with a new account and one empty diary, whose id is `phone.diaryId`. */
export async function startSignedUpPhone(options) {
  const phone = await startTestPhone(createTestServices(options));
  await phone.dispatch(signUp(TEST_LOGIN));
  phone.diaryId = await phone.addDiary();
  return phone;
}

/** Returns another phone that is signed in to the account of `firstPhone`. */
export async function startSecondPhone(firstPhone) {
  const phone = await startTestPhone(createTestServices({ server: firstPhone.server }));
  await phone.dispatch(signIn(TEST_LOGIN));
  return phone;
}
