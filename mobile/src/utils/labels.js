/** The values of each enum, in display order. */

export const ROLES = ['partner', 'friend', 'family', 'coworker', 'other'];

export const FEELINGS = [1, 2, 3, 4, 5];

export const LABELS_BY_AXIS = {
  dimension: ['respect', 'communication', 'treatment', 'trust', 'support', 'other'],
  lifeArea: ['household', 'social', 'intimacy', 'work', 'family', 'money', 'other'],
  kind: ['said', 'did', 'withheld'],
};

export const AXES = Object.keys(LABELS_BY_AXIS);
