/** The Share Builder's choices. They are a vault draft, so they outlast a lost connection. */
import { createSelector } from '@reduxjs/toolkit';

import { clearDraft, selectDraft, setDraft } from '../drafts';
import { selectDiaryEntries } from '../entries';
import { DEFAULT_EXPIRY_DAYS, MAX_SHARE_ENTRY_COUNT } from './limits';

const DRAFT_KEY = 'share';
const DEFAULT_DRAFT = {
  type: 'circle',
  relationshipId: null,
  entryIds: [],
  question: '',
  includeName: false,
  includeDates: false,
  hiddenWords: [],
  expiresInDays: DEFAULT_EXPIRY_DAYS,
};

const selectStoredDraft = (state) => selectDraft(state, DRAFT_KEY) ?? DEFAULT_DRAFT;

/** The body of a preview request. `entryIds` leaves out entries that were deleted or moved. */
export const selectShareDraft = createSelector(
  [
    selectStoredDraft,
    (state) => selectDiaryEntries(state, selectStoredDraft(state).relationshipId),
  ],
  (draft, diaryEntries) => {
    const selectedIds = new Set(draft.entryIds);
    const entryIds = diaryEntries.filter(({ id }) => selectedIds.has(id)).map(({ id }) => id);
    return { ...draft, entryIds };
  },
);

export function updateShareDraft(fields) {
  return (dispatch, getState) =>
    dispatch(setDraft({ key: DRAFT_KEY, value: { ...selectStoredDraft(getState()), ...fields } }));
}

/** Resumes an unfinished draft of the same diary, with the name and the dates switched off. */
export function startShareDraft({ type, relationshipId, entryIds }) {
  return (dispatch, getState) => {
    const storedDraft = selectStoredDraft(getState());
    const draft = storedDraft.relationshipId === relationshipId ? storedDraft : DEFAULT_DRAFT;
    dispatch(
      updateShareDraft({
        ...draft,
        type,
        relationshipId,
        entryIds: entryIds?.slice(0, MAX_SHARE_ENTRY_COUNT) ?? draft.entryIds,
        includeName: false,
        includeDates: false,
      }),
    );
  };
}

export const clearShareDraft = () => clearDraft(DRAFT_KEY);
