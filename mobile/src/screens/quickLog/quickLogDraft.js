import { clearDraft, selectDraft } from '../../store/drafts';

/** The draft is `{ fields, relationshipId }`. */
export const QUICK_LOG_DRAFT_KEY = 'quickLog';

/** Returns a thunk that erases the draft if it was written for the diary `relationshipId`. */
export function eraseQuickLogDraft(relationshipId) {
  return (dispatch, getState) => {
    if (selectDraft(getState(), QUICK_LOG_DRAFT_KEY)?.relationshipId !== relationshipId) return;
    dispatch(clearDraft(QUICK_LOG_DRAFT_KEY));
  };
}
