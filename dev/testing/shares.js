/** Shares and responses on the in-memory server, for tests. */
import { selectDiaryEntries } from '@tuckleaf/mobile/src/store/entries';
import { selectRelationships } from '@tuckleaf/mobile/src/store/relationships';
import { createShare, previewShare } from '@tuckleaf/mobile/src/store/shares';
import { v4 as createUuid } from 'uuid';

/** The only account of `server`. */
const getAccount = (server) => [...server.database.accountsByEmail.values()][0];

export const listServerRows = (server, tableName) =>
  server.database.listLiveRows(getAccount(server), tableName);

export const putServerRow = (server, tableName, row) =>
  server.database.putRow(getAccount(server), tableName, row);

/** Shares every entry of the first diary. `fields` replace the request's defaults. */
export async function addShare(store, fields) {
  const [{ id: relationshipId }] = selectRelationships(store.getState());
  const entryIds = selectDiaryEntries(store.getState(), relationshipId).map(({ id }) => id);
  const request = { type: 'circle', relationshipId, entryIds, ...fields };
  const { previewDigest } = await store.dispatch(previewShare(request));
  return store.dispatch(createShare({ ...request, id: createUuid(), previewDigest }));
}

/** Answers the first share as a friend. */
export function addResponse(server, fields) {
  putServerRow(server, 'responses', {
    id: createUuid(),
    shareId: listServerRows(server, 'shares')[0].id,
    nickname: 'Jo',
    read: 'mixed',
    standsOut: '',
    wantYouToKnow: '',
    deleted: false,
    createdAt: new Date().toISOString(),
    ...fields,
  });
}
