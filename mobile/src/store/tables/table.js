/**
 * An immutable table whose rows stay in fixed chunks, in insertion order. A write copies one chunk
 * and one bucket of the id index, whatever the row count, and the vault stores only that chunk.
 * Rows are never removed: a deleted row stays as a tombstone.
 */

export const ROWS_PER_CHUNK = 64;
const BUCKET_COUNT = 4096;

/** Ids are random UUIDs, so their last three digits spread them evenly over the buckets. */
const getBucketIndex = (id) => parseInt(id.slice(-3), 16) || 0;

/**
 * A bucket is an immutable array `[id, position, id, position, ...]`. Objects keyed by id take four
 * times as long to build, because the engine interns every key.
 */
function findPosition(buckets, id) {
  const bucket = buckets[getBucketIndex(id)];
  const index = bucket.indexOf(id);
  return index === -1 ? undefined : bucket[index + 1];
}

const readPosition = (chunks, position) =>
  chunks[Math.floor(position / ROWS_PER_CHUNK)][position % ROWS_PER_CHUNK];

/**
 * Builds a table from stored chunks. An interrupted rollback can leave an id in two chunks, and the
 * first copy wins. `cacheKey` is shared by all later versions of the table, for `createRowIndex`.
 */
export function createTable(storedChunks = []) {
  const buckets = new Array(BUCKET_COUNT).fill([]);
  const chunks = storedChunks.map((storedChunk, chunkIndex) => {
    const chunk = [];
    for (const row of storedChunk) {
      const index = getBucketIndex(row.id);
      if (buckets[index].includes(row.id)) continue;
      buckets[index] = buckets[index].concat(row.id, chunkIndex * ROWS_PER_CHUNK + chunk.length);
      chunk.push(row);
    }
    return chunk.length === storedChunk.length ? storedChunk : chunk;
  });
  return { chunks, buckets, cacheKey: {} };
}

export function getRow(table, id) {
  const position = id ? findPosition(table.buckets, id) : undefined;
  return position === undefined ? undefined : readPosition(table.chunks, position);
}

export function listRows(table) {
  return table.chunks.flat();
}

/** Returns a table in which `rows` replace the rows with their ids, or are appended. */
export function putRows(table, rows) {
  if (rows.length === 0) return table;
  // On Hermes, `concat` copies several times faster than `slice`.
  const chunks = table.chunks.concat();
  const buckets = table.buckets.concat();

  function allocatePosition(id) {
    if (chunks.length === 0 || chunks.at(-1).length === ROWS_PER_CHUNK) chunks.push([]);
    const position = (chunks.length - 1) * ROWS_PER_CHUNK + chunks.at(-1).length;
    const index = getBucketIndex(id);
    buckets[index] = buckets[index].concat(id, position);
    return position;
  }

  for (const row of rows) {
    const position = findPosition(buckets, row.id) ?? allocatePosition(row.id);
    const index = Math.floor(position / ROWS_PER_CHUNK);
    if (chunks[index] === table.chunks[index]) chunks[index] = chunks[index].slice();
    chunks[index][position % ROWS_PER_CHUNK] = row;
  }
  return { ...table, chunks, buckets };
}

/** Lists the rows that only `previous` holds, and those that only `next` holds, by identity. */
export function diffTables(previous, next) {
  const removedRows = [];
  const addedRows = [];
  const chunkCount = Math.max(previous.chunks.length, next.chunks.length);
  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex += 1) {
    if (previous.chunks[chunkIndex] === next.chunks[chunkIndex]) continue;
    const previousChunk = previous.chunks[chunkIndex];
    const nextChunk = next.chunks[chunkIndex];
    if (!previousChunk || !nextChunk) {
      removedRows.push(...(previousChunk ?? []));
      addedRows.push(...(nextChunk ?? []));
      continue;
    }
    for (let index = 0; index < ROWS_PER_CHUNK; index += 1) {
      if (previousChunk[index] === nextChunk[index]) continue;
      if (previousChunk[index]) removedRows.push(previousChunk[index]);
      if (nextChunk[index]) addedRows.push(nextChunk[index]);
    }
  }
  return { removedRows, addedRows };
}

/** Compares by value. A row that the server sends again keeps its identity if this holds. */
export function isSameRow(storedRow, row) {
  if (!storedRow) return false;
  return Object.keys({ ...storedRow, ...row }).every(
    (name) =>
      storedRow[name] === row[name] ||
      JSON.stringify(storedRow[name]) === JSON.stringify(row[name]),
  );
}
