/** Sorted groups of a table's rows, updated from the changed chunks instead of rebuilt. */
import { diffTables } from './table';

const NO_ROWS = Object.freeze([]);

/** Above this many changes in a group, one sort is faster than a splice per row. */
const MAX_SPLICE_COUNT = 200;

function compareItems(first, second) {
  return second.sortKey - first.sortKey || (first.row.id < second.row.id ? -1 : 1);
}

/** Returns the index of `item.row` in `rows`, or the index at which it belongs. */
function findSortedIndex(rows, item, toItem) {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (compareItems(toItem(rows[middle]), item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Sorts only the part of `rows` that `addedRows` overlap, so a pull's pages sort each row once. */
function mergeRows(rows, addedRows, toItem) {
  if (addedRows.length === 0) return rows;
  let items = addedRows.map(toItem).sort(compareItems);
  const start = findSortedIndex(rows, items[0], toItem);
  const end = findSortedIndex(rows, items.at(-1), toItem);
  if (start < end) items = items.concat(rows.slice(start, end).map(toItem)).sort(compareItems);
  // A new entry goes first, and on Hermes `concat` copies several times faster than `slice`.
  const laterRows = end === 0 ? rows : rows.slice(end);
  return rows.slice(0, start).concat(
    items.map((item) => item.row),
    laterRows,
  );
}

function updateGroup(rows, { removedRows, addedRows }, toItem) {
  const changeCount = removedRows.length + addedRows.length;
  if (changeCount === 1 || changeCount > MAX_SPLICE_COUNT) {
    const removedSet = new Set(removedRows);
    const keptRows = removedSet.size > 0 ? rows.filter((row) => !removedSet.has(row)) : rows;
    return mergeRows(keptRows, addedRows, toItem);
  }
  const nextRows = rows.slice();
  const findIndex = (row) => findSortedIndex(nextRows, toItem(row), toItem);
  for (const row of removedRows) nextRows.splice(findIndex(row), 1);
  for (const row of addedRows) nextRows.splice(findIndex(row), 0, row);
  return nextRows;
}

function groupChanges(changes, getGroupKey) {
  const changesByGroup = new Map();
  for (const [changeType, rows] of Object.entries(changes)) {
    for (const row of rows) {
      const key = getGroupKey(row);
      if (key === null) continue;
      let group = changesByGroup.get(key);
      if (!group) {
        group = { removedRows: [], addedRows: [] };
        changesByGroup.set(key, group);
      }
      group[changeType].push(row);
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
