import { createSelector } from '@reduxjs/toolkit';

import { selectEntryById } from '../entries';
import { selectPreference } from '../preferences';
import { selectResponsesById, selectSharesById } from '../serverRecords';

export const READ_RESPONSES_KEY = 'readResponseIds';
const NO_RESPONSES = [];

const sortNewestFirst = (rowsById) =>
  Object.values(rowsById).sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );

/** A share's row can still say 'active' after its expiry, until the server marks it. */
export function getShareStatus({ status, expiresAt }) {
  return status === 'active' && Date.parse(expiresAt) <= Date.now() ? 'expired' : status;
}

export const selectShares = createSelector([selectSharesById], sortNewestFirst);

export const selectShareById = (state, shareId) => selectSharesById(state)[shareId];

const selectResponses = createSelector(
  [selectResponsesById, selectSharesById],
  (responses, shares) => sortNewestFirst(responses).filter(({ shareId }) => shareId in shares),
);

const selectResponsesByShareId = createSelector([selectResponses], (responses) => {
  const groups = {};
  for (const response of responses) (groups[response.shareId] ??= []).push(response);
  return groups;
});

/** Newest first. */
export const selectShareResponses = (state, shareId) =>
  selectResponsesByShareId(state)[shareId] ?? NO_RESPONSES;

/** The responses that have not been opened on this phone, newest first. */
export const selectUnreadResponses = createSelector(
  [selectResponses, (state) => selectPreference(state, READ_RESPONSES_KEY)],
  (responses, readIds) => {
    const readIdSet = new Set(readIds);
    return responses.filter(({ id }) => !readIdSet.has(id));
  },
);

const listActiveShareIds = (state, isAffected) =>
  selectShares(state)
    .filter((share) => getShareStatus(share) === 'active' && isAffected(share))
    .map(({ id }) => id);

export const selectActiveShareIdsByEntry = (state, entryId) =>
  listActiveShareIds(state, ({ entryIds }) => entryIds.includes(entryId));

/** Includes shares of another diary that hold an entry which was later moved into this one. */
export function selectActiveShareIdsByDiary(state, relationshipId) {
  const isInDiary = (entryId) => selectEntryById(state, entryId)?.relationshipId === relationshipId;
  return listActiveShareIds(
    state,
    (share) => share.relationshipId === relationshipId || share.entryIds.some(isInDiary),
  );
}
