import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectRelationshipById } from '../../store/relationships';
import { selectShareDraft, updateShareDraft } from '../../store/shares';

/** Returns the draft that the builder's steps share. `relationship` is undefined once deleted. */
export default function useShareDraft() {
  const dispatch = useDispatch();
  const draft = useSelector(selectShareDraft);
  const relationship = useSelector((state) => selectRelationshipById(state, draft.relationshipId));
  const updateDraft = useCallback((fields) => dispatch(updateShareDraft(fields)), [dispatch]);
  return { draft, relationship, updateDraft };
}
