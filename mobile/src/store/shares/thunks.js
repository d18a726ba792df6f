/** Shares change on the server first: the app never shows a link as off while it still opens. */
import {
  deleteResponseRecord,
  deleteShareRecord,
  postShare,
  postSharePreview,
  postShareRevocation,
} from '../../api/shares';
import { selectPreference, setPreference } from '../preferences';
import { receiveRecords, toTombstone } from '../serverRecords';
import { syncNow } from '../sync';
import { READ_RESPONSES_KEY, selectShareResponses } from './selectors';

/** Sends unsent entries first, since the server builds the snapshot from its own copies. */
export function previewShare(request) {
  return async (dispatch, _getState, { api }) => {
    await dispatch(syncNow());
    return postSharePreview(api, request);
  };
}

/** `request` is the previewed one, with an `id` and the `previewDigest`. Resolves to the share. */
export function createShare(request) {
  return async (dispatch, _getState, { api }) => {
    const share = await postShare(api, request);
    await dispatch(receiveRecords({ shares: [share] }));
    return share;
  };
}

export function revokeShares(shareIds) {
  return async (dispatch, _getState, { api }) => {
    for (const shareId of shareIds) {
      await dispatch(receiveRecords({ shares: [await postShareRevocation(api, shareId)] }));
    }
  };
}

/** The pull that follows brings the companion's replies without the erased responses. */
export function deleteShare(shareId) {
  return async (dispatch, getState, { api, account }) => {
    await deleteShareRecord(api, shareId);
    const responses = selectShareResponses(getState(), shareId).map(toTombstone);
    await dispatch(receiveRecords({ shares: [toTombstone({ id: shareId })], responses }));
    account.syncEngine?.requestSync();
  };
}

export function deleteResponse(response) {
  return async (dispatch, _getState, { api, account }) => {
    await deleteResponseRecord(api, response.shareId, response.id);
    await dispatch(receiveRecords({ responses: [toTombstone(response)] }));
    account.syncEngine?.requestSync();
  };
}

export function markResponsesRead(responses) {
  return (dispatch, getState) => {
    const readIds = selectPreference(getState(), READ_RESPONSES_KEY) ?? [];
    const value = [...new Set([...readIds, ...responses.map(({ id }) => id)])];
    dispatch(setPreference({ key: READ_RESPONSES_KEY, value }));
  };
}
