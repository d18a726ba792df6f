/** Returns "1 entry" or "2,000 entries". */
export function pluralize(count, singular, plural = `${singular}s`) {
  const digits = String(count).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${digits} ${count === 1 ? singular : plural}`;
}
