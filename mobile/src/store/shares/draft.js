/** The Share Builder's choices. They are a vault draft, so they outlast a lost connection. */
import { createSelector } from '@reduxjs/toolkit';

import { clearDraft, selectDraft, setDraft } from '../drafts';
import { selectDiaryEntries } from '../entries/selectors';
import { DEFAULT_EXPIRY_DAYS, MAX_SHARE_ENTRY_COUNT } from './limits';

export const SHARE_DRAFT_KEY = 'share';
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

const selectStoredDraft = (state) => selectDraft(state, SHARE_DRAFT_KEY) ?? DEFAULT_DRAFT;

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
    dispatch(
      setDraft({ key: SHARE_DRAFT_KEY, value: { ...selectStoredDraft(getState()), ...fields } }),
    );
}

/**
 * Resumes an unfinished draft of the same diary, with the name and the dates switched off. The
 * entries and the question of another `type` are dropped, unless `isTypeCorrection` says that they
 * were chosen since the builder opened: a selection for a therapist must not reach friends.
 */
export function startShareDraft({ type, relationshipId, entryIds, isTypeCorrection }) {
  return (dispatch, getState) => {
    const storedDraft = selectStoredDraft(getState());
    const diaryDraft = storedDraft.relationshipId === relationshipId ? storedDraft : DEFAULT_DRAFT;
    const draft = diaryDraft.type === type || isTypeCorrection ? diaryDraft : DEFAULT_DRAFT;
    dispatch(
      updateShareDraft({
        ...draft,
        type,
        relationshipId,
        entryIds: entryIds?.slice(0, MAX_SHARE_ENTRY_COUNT) ?? draft.entryIds,
        hiddenWords: diaryDraft.hiddenWords,
        includeName: false,
        includeDates: false,
      }),
    );
  };
}

export const clearShareDraft = () => clearDraft(SHARE_DRAFT_KEY);
