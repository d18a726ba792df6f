import { findMatchRanges, foldText } from '../searchText';

const findMatches = (text, query) =>
  findMatchRanges(text, query).map(([start, end]) => text.slice(start, end));

test.each([
  ['CAFÉ', 'cafe'],
  ['didn’t', "didn't"],
  ['“fine”', '"fine"'],
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['❤️', '❤'],
])('%s folds to %s', (text, expected) => expect(foldText(text)).toBe(expected));

test.each([
  ['At the Café again', 'cafe', ['Café']],
  ['cafe\u0301 closed', 'CAFÉ', ['cafe\u0301']],
  ['💔 he didn’t call', "didn't", ['didn’t']],
  ['he sent 👍🏽 only', '👍', ['👍🏽']],
  ['wait… Straße', 'strasse', ['Straße']],
  ['late, late again', 'late', ['late', 'late']],
  ['dinner was late', 'late dinner', ['dinner', 'late']],
  ['he said the thing', ' he  said ', ['he said']],
  ['costs $5 (a.k.a. nothing)', '(a.k', ['(a.k']],
  ['anything', '  ', []],
])('in %j the query %j highlights %j', (text, query, expected) => {
  expect(findMatches(text, query)).toEqual(expected);
});
