import vectors from '../../../../backend/tests/fixtures/crisis_vectors.json';
import { detectCrisis, isCrisisEntry } from '../crisis';

test.each(vectors)('detectCrisis returns $expected for "$text"', ({ text, expected }) => {
  expect(detectCrisis(text)).toBe(expected);
});

test('an entry that the server flagged is a crisis whatever its text', () => {
  expect(isCrisisEntry({ text: 'We cooked together', isCrisis: true })).toBe(true);
});

test('an entry that the server has not flagged is matched against the phrase list', () => {
  expect(isCrisisEntry({ text: 'He hit me', isCrisis: false })).toBe(true);
});

test('the cached result is discarded when the text changes', () => {
  const entry = { text: 'He hit me' };
  isCrisisEntry(entry);

  entry.text = 'We cooked together';

  expect(isCrisisEntry(entry)).toBe(false);
});
