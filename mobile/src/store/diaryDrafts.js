/** The drafts that belong to one diary, and so are erased with it. */
import { selectDraft } from './drafts';
import { getReflectionDraftKey } from './reflections/drafts';
import { SHARE_DRAFT_KEY } from './shares/draft';

/** Returns the change to `drafts` that erases those of `relationshipIds`. */
export function eraseDiaryDrafts(state, relationshipIds) {
  const keys = relationshipIds.map(getReflectionDraftKey);
  if (relationshipIds.includes(selectDraft(state, SHARE_DRAFT_KEY)?.relationshipId)) {
    keys.push(SHARE_DRAFT_KEY);
  }
  return Object.fromEntries(keys.map((key) => [key, undefined]));
}
