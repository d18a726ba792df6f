import findVisibleNameWord from '../findVisibleNameWord';

const buildSnapshot = (text, fields) => ({
  name: null,
  question: null,
  entries: [{ text }],
  ...fields,
});

test.each([
  ['Mark', 'mark shouted', 'mark'],
  ['mark', 'in mark’s car', 'mark'],
  ['Tom Hill', '[Partner] hill called', 'hill'],
  ['Mark', 'At the market', undefined],
  ['Don', 'I don’t know', undefined],
  ['Tom from work', 'Home from work', undefined],
  ['Partner', '[Partner] called', undefined],
  ['💜', '12', undefined],
])('the name %s in "%s" gives %s', (name, text, expectedWord) => {
  expect(findVisibleNameWord(buildSnapshot(text), name)).toBe(expectedWord);
});

test('a name included on purpose is not reported', () => {
  expect(findVisibleNameWord(buildSnapshot('mark', { name: 'Mark' }), 'Mark')).toBeUndefined();
});
