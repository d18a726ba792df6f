/** Pure transitions of an entry row. */
import { editRow } from '../localChanges';

export const LABEL_FIELDS = ['dimension', 'lifeArea', 'kind'];

export const NO_CLASSIFICATION = {
  dimension: null,
  lifeArea: null,
  kind: null,
  runnerUpLabels: null,
  isCrisis: false,
};

export function createEntryRow({ id, relationshipId, text, occurredAt, feeling }) {
  return editRow(null, {
    id,
    relationshipId,
    text,
    occurredAt,
    feeling,
    ...NO_CLASSIFICATION,
    classStatus: 'pending',
    conflictTexts: [],
    deleted: false,
    baseUpdatedAt: null,
  });
}

/** Consecutive unsent edits share one `baseUpdatedAt`. New text needs new automatic labels. */
export function editEntryRow(entry, fields) {
  const isTextChanged = fields.text !== undefined && fields.text !== entry.text;
  const needsClassification = isTextChanged && entry.classStatus !== 'userSet';
  return editRow(entry, {
    ...(needsClassification && { ...NO_CLASSIFICATION, classStatus: 'pending', failureCount: 0 }),
    ...fields,
    baseUpdatedAt: entry.isUnsent ? entry.baseUpdatedAt : entry.updatedAt,
  });
}

export const ERASED_ENTRY_FIELDS = {
  ...NO_CLASSIFICATION,
  text: '',
  feeling: null,
  conflictTexts: [],
  baseConflictTexts: undefined,
  deleted: true,
};
