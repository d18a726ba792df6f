/** Returns "2,000". */
export const formatCount = (count) => String(count).replace(/\B(?=(\d{3})+$)/g, ',');

/** Returns "1 entry" or "2,000 entries". */
export function pluralize(count, singular, plural = `${singular}s`) {
  return `${formatCount(count)} ${count === 1 ? singular : plural}`;
}
