import * as fc from 'fast-check';

import { searchEntries } from '../search';

const ENTRIES = [
  { text: 'He didn’t call', occurredAt: '2026-03-10T00:10:00+13:00', kind: 'withheld' },
  {
    text: 'Café, he paid',
    occurredAt: '2026-03-09T23:50:00-08:00',
    kind: 'did',
    lifeArea: 'money',
  },
  { text: 'Called me silly 😞', occurredAt: '2026-03-01T12:00:00Z', dimension: 'respect' },
];

test.each([
  [{ query: "DIDN'T" }, [0]],
  [{ query: 'paid cafe' }, [1]],
  [{ query: '😞' }, [2]],
  [{ query: 'l' }, [0, 2]],
  [{ query: 'callcafe' }, []],
  [{ query: 'call paid' }, []],
  [{ kinds: ['did', 'withheld'] }, [0, 1]],
  [{ lifeAreas: ['money'], kinds: [] }, [1]],
  [{ query: 'call', dimensions: ['respect'] }, [2]],
  [{ fromDate: '2026-03-09', toDate: '2026-03-09' }, [1]],
])('the filter %j finds the entries at %j', (filter, expectedIndexes) => {
  expect(searchEntries(ENTRIES, filter)).toEqual(expectedIndexes.map((index) => ENTRIES[index]));
});

test('an empty filter returns the same array', () => {
  expect(searchEntries(ENTRIES, { query: ' ' })).toBe(ENTRIES);
});

test('a search does not depend on the queries before it', () => {
  const generateText = (maxLength) =>
    fc.string({ unit: fc.constantFrom('a', 'b', 'É', ' '), maxLength });
  const property = fc.property(
    fc.array(generateText(8)),
    fc.array(generateText(4)),
    (texts, queries) => {
      const diary = texts.map((entryText) => ({ text: entryText }));
      for (const query of queries) {
        expect(searchEntries(diary, { query })).toEqual(searchEntries([...diary], { query }));
      }
    },
  );
  fc.assert(property, { seed: 1 });
});
