/**
 * A diary's draft is `{text, outgoing}`: the composer's text, and the submitted message that has no
 * reply yet, as `{messageId, newSessionId, text, entryId, seededShareId}`.
 */
import { selectDraft, setDraft } from '../drafts';
import { getRow } from '../tables/table';

const EMPTY_DRAFT = { text: '', outgoing: null };

export const getReflectionDraftKey = (relationshipId) => `reflection:${relationshipId}`;

export const selectReflectionDraft = (state, relationshipId) =>
  selectDraft(state, getReflectionDraftKey(relationshipId)) ?? EMPTY_DRAFT;

/** A pull can deliver the outgoing message before its response, or after a lost one. */
export function selectIsOutgoingDelivered(state, relationshipId) {
  const { outgoing } = selectReflectionDraft(state, relationshipId);
  return Boolean(getRow(state.vault.messages, outgoing?.messageId));
}

export const joinTexts = (...texts) => texts.filter(Boolean).join('\n\n');

export function updateReflectionDraft(relationshipId, fields) {
  return (dispatch, getState) => {
    const draft = { ...selectReflectionDraft(getState(), relationshipId), ...fields };
    const value = draft.text || draft.outgoing ? draft : undefined;
    dispatch(setDraft({ key: getReflectionDraftKey(relationshipId), value }));
  };
}

/** Moves the outgoing message back into the composer, ahead of any text typed since. */
export function restoreOutgoing(relationshipId) {
  return (dispatch, getState) => {
    const { text, outgoing } = selectReflectionDraft(getState(), relationshipId);
    const fields = { text: joinTexts(outgoing?.text, text), outgoing: null };
    dispatch(updateReflectionDraft(relationshipId, fields));
  };
}
