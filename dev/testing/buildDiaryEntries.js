/** Entry rows for tests of the pure counting and suggestion rules. */
import { shiftDate } from '../../mobile/src/utils/localDate';

/** A Wednesday. */
export const TODAY = '2026-04-15';

/** Takes partial entries with `daysAgo`, and returns rows in diary order: newest first. */
export function buildDiaryEntries(partialEntries) {
  return partialEntries
    .map(({ daysAgo = 0, ...fields }, index) => ({
      id: `entry-${index}`,
      text: 'A',
      occurredAt: `${shiftDate(TODAY, -daysAgo)}T12:00:00+00:00`,
      feeling: null,
      dimension: null,
      lifeArea: null,
      kind: null,
      classStatus: 'done',
      ...fields,
    }))
    .sort((first, second) => second.occurredAt.localeCompare(first.occurredAt));
}
