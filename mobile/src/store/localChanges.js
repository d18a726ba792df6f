/** What every local edit of a relationship or an entry has in common. */

/** Returns the current time, or 1 ms after `row.updatedAt` if the phone's clock is behind it. */
function getNextUpdatedAt(row) {
  const earliestTime = row ? Date.parse(row.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), earliestTime)).toISOString();
}

/** Returns a new version of `row`, queued for the next push. */
export function editRow(row, fields) {
  return { ...row, ...fields, updatedAt: getNextUpdatedAt(row), isUnsent: true, rejection: null };
}

/** Picks the `names` of `fields` that are given and differ from those of `row`. */
export function pickChangedFields(row, fields, names) {
  const changedNames = names.filter(
    (name) => fields[name] !== undefined && fields[name] !== row[name],
  );
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}

/** Returns `row`, or throws an error with the code 'not_found' if it is missing or deleted. */
export function requireLiveRow(row, id) {
  if (row && !row.deleted) return row;
  throw Object.assign(new Error(`Row ${id} is missing or deleted.`), { code: 'not_found' });
}

/** Stores the changes that `getChanges(state)` returns, then starts a sync. */
export function saveChanges(getChanges) {
  return async (_dispatch, _getState, { account }) => {
    const { vault, syncEngine } = account.requireOpen();
    await vault.runTransaction(getChanges);
    syncEngine.requestSync();
  };
}
