/** Crisis entries that only the server recognised, for which the support card is still due. */
import { weakMapMemoize } from '@reduxjs/toolkit';

import { detectCrisis } from '../../utils/crisis';
import { selectPreference, setPreference } from '../preferences';
import createRowIndex from '../tables/createRowIndex';

const START_TIME_KEY = 'supportNoticeStartTime';
const SHOWN_IDS_KEY = 'supportShownEntryIds';
const GROUP_KEY = 'crisis';
const RECENT_DURATION_MS = 7 * 24 * 60 * 60 * 1000;

const getFlaggedEntries = createRowIndex({
  getGroupKey: (entry) => (entry.isCrisis && !entry.deleted ? GROUP_KEY : null),
  getSortKey: (entry) => Date.parse(entry.updatedAt),
});

/** Cached by row, because the selector runs on every action. */
const isPhraseMatch = weakMapMemoize((entry) => detectCrisis(entry.text) !== null);

const selectShownIds = (state) => selectPreference(state, SHOWN_IDS_KEY) ?? [];

/** An entry is due if it changed since this phone signed in, or happened in the week before. */
export function selectSupportDueEntryIds(state) {
  const startTime = selectPreference(state, START_TIME_KEY);
  if (!startTime) return [];
  const shownIds = selectShownIds(state);
  const isRecent = ({ updatedAt, occurredAt }) =>
    Date.parse(updatedAt) > startTime || Date.parse(occurredAt) > startTime - RECENT_DURATION_MS;
  return getFlaggedEntries(state.vault.entries, GROUP_KEY)
    .filter((entry) => !shownIds.includes(entry.id) && isRecent(entry) && !isPhraseMatch(entry))
    .map((entry) => entry.id);
}

export function startSupportNotices() {
  return (dispatch, getState) => {
    if (selectPreference(getState(), START_TIME_KEY)) return;
    dispatch(setPreference({ key: START_TIME_KEY, value: Date.now() }));
  };
}

export function markSupportShown(entryIds) {
  return (dispatch, getState) => {
    const value = [...new Set([...selectShownIds(getState()), ...entryIds])];
    dispatch(setPreference({ key: SHOWN_IDS_KEY, value }));
  };
}
