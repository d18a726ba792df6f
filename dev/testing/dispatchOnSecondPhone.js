import createAppStore from '@tuckleaf/mobile/src/store/createAppStore';
import { selectDiaryEntries } from '@tuckleaf/mobile/src/store/entries';
import { selectRelationships } from '@tuckleaf/mobile/src/store/relationships';
import { signIn } from '@tuckleaf/mobile/src/store/session';
import { syncNow } from '@tuckleaf/mobile/src/store/sync';

import createScreenServices from './createScreenServices';
import { CREDENTIALS } from './renderApp';

/**
 * Signs a second phone in to the rendered app's account, and syncs the change that
 * `createAction({ diary, entry })` returns for the first diary and its newest entry.
 */
export default async function dispatchOnSecondPhone({ server }, createAction) {
  const { store, stop } = createAppStore(createScreenServices({ server }));
  await store.dispatch(signIn(CREDENTIALS));
  await store.dispatch(syncNow());
  const [diary] = selectRelationships(store.getState());
  const [entry] = selectDiaryEntries(store.getState(), diary.id);
  await store.dispatch(createAction({ diary, entry }));
  await store.dispatch(syncNow());
  await stop();
}
