import * as fc from 'fast-check';

import createRowIndex from '../createRowIndex';
import { createTable, getRow, listRows, putRows } from '../table';

const rowArbitrary = fc.record({
  id: fc.nat(600).map((number) => `id-${number.toString(16).padStart(4, '0')}`),
  group: fc.constantFrom('a', 'b', null),
  rank: fc.nat(20),
});
// The index takes a different path for one change, for a few and for many.
const batchArbitrary = fc
  .constantFrom(1, 20, 700)
  .chain((length) => fc.array(rowArbitrary, { minLength: length, maxLength: length }));
const batchesArbitrary = fc.array(batchArbitrary, { maxLength: 8 });
const OPTIONS = { seed: 1, numRuns: 20 };

test('a table holds the last row put under each id', () => {
  const property = fc.property(batchesArbitrary, (batches) => {
    const table = batches.reduce(putRows, createTable());
    const expectedRows = [...new Map(batches.flat().map((row) => [row.id, row])).values()];
    expect(listRows(table)).toEqual(expectedRows);
    expect(expectedRows.map((row) => getRow(table, row.id))).toEqual(expectedRows);
  });
  fc.assert(property, OPTIONS);
});

test('an index equals a full sort for every version of a table, in any order of access', () => {
  const getGroup = createRowIndex({
    getGroupKey: (row) => row.group,
    getSortKey: (row) => row.rank,
  });
  const property = fc.property(batchesArbitrary, (batches) => {
    const tables = [createTable()];
    for (const batch of batches) tables.push(putRows(tables.at(-1), batch));
    for (const table of [...tables, ...tables.toReversed()]) {
      const expectedRows = listRows(table)
        .filter((row) => row.group === 'a')
        .sort((first, second) => second.rank - first.rank || (first.id < second.id ? -1 : 1));
      expect(getGroup(table, 'a')).toEqual(expectedRows);
    }
  });
  fc.assert(property, OPTIONS);
});

test('an id that two stored chunks hold is loaded once', () => {
  const table = createTable([[{ id: 'a1' }], [{ id: 'a1' }, { id: 'b2' }]]);
  expect(listRows(table)).toEqual([{ id: 'a1' }, { id: 'b2' }]);
  expect(getRow(table, 'b2')).toEqual({ id: 'b2' });
});
