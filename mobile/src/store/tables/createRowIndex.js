/** Sorted groups of a table's rows, updated from the changed chunks instead of rebuilt. */
import { diffTables } from './table';

export const NO_ROWS = Object.freeze([]);

/** Above this many changes in a group, one sort is faster than a splice per row. */
const MAX_SPLICE_COUNT = 200;

function compareItems(first, second) {
  return second.sortKey - first.sortKey || (first.row.id < second.row.id ? -1 : 1);
}

/** Returns the index of `row` in `rows`, or the index at which it belongs. */
function findSortedIndex(rows, row, toItem) {
  const item = toItem(row);
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareItems(toItem(rows[middle]), item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

function updateGroup(rows, { removedRows, addedRows }, toItem) {
  if (removedRows.length + addedRows.length > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removedRows);
    const items = rows
      .filter((row) => !removedSet.has(row))
      .concat(addedRows)
      .map(toItem);
    return items.sort(compareItems).map((item) => item.row);
  }
  const nextRows = rows.slice();
  for (const row of removedRows) nextRows.splice(findSortedIndex(nextRows, row, toItem), 1);
  for (const row of addedRows) nextRows.splice(findSortedIndex(nextRows, row, toItem), 0, row);
  return nextRows;
}

function groupChanges(changes, getGroupKey) {
  const changesByGroup = new Map();
  for (const [changeType, rows] of Object.entries(changes)) {
    for (const row of rows) {
      const key = getGroupKey(row);
      if (key === null) continue;
      if (!changesByGroup.has(key)) changesByGroup.set(key, { removedRows: [], addedRows: [] });
      changesByGroup.get(key)[changeType].push(row);
    }
  }
  return changesByGroup;
}

/**
 * Returns `getGroup(table, groupKey)`, which lists a group's rows by descending `getSortKey(row)`.
 * `getGroupKey(row)` returns null to leave a row out. An unchanged group keeps its identity.
 */
export default function createRowIndex({ getGroupKey, getSortKey }) {
  const caches = new WeakMap();
  const toItem = (row) => ({ row, sortKey: getSortKey(row) });

  return function getGroup(table, groupKey) {
    if (!caches.has(table.cacheKey)) {
      caches.set(table.cacheKey, { table: { chunks: [] }, groups: new Map() });
    }
    const cache = caches.get(table.cacheKey);
    if (cache.table !== table) {
      for (const [key, changes] of groupChanges(diffTables(cache.table, table), getGroupKey)) {
        cache.groups.set(key, updateGroup(cache.groups.get(key) ?? NO_ROWS, changes, toItem));
      }
      cache.table = table;
    }
    return cache.groups.get(groupKey) ?? NO_ROWS;
  };
}
