import { describeError } from '..';

test.each([
  ['a deleted record', { code: 'not_found' }, /was deleted/],
  ['a failed write', new Error('SQLITE_FULL'), /Free up some space/],
  ['an unknown server error', { code: 'unknown', status: 500 }, /on our side/],
  ['an unknown refusal', { code: 'unknown', status: 400 }, /didn’t go through/],
])('%s has its own message', (_name, error, expectedMessage) => {
  expect(describeError(error)).toMatch(expectedMessage);
});
