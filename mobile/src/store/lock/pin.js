/** PIN hashing, and the delays after failed attempts. */

export const PIN_LENGTH = 6;

/** At this count only the password unlocks, which bounds the attempts that a clock change gains. */
export const MAX_FAILURE_COUNT = 10;

const DELAY_SECONDS_BY_FAILURE_COUNT = { 5: 30, 6: 60, 7: 300, 8: 900, 9: 3600 };

export const NO_FAILURES = { failureCount: 0, retryAt: 0 };

export function addFailure(record) {
  const failureCount = record.failureCount + 1;
  const delaySeconds = DELAY_SECONDS_BY_FAILURE_COUNT[failureCount];
  return { failureCount, retryAt: delaySeconds ? Date.now() + delaySeconds * 1000 : 0 };
}

export const canAttemptPin = ({ failureCount, retryAt }) =>
  failureCount < MAX_FAILURE_COUNT && Date.now() >= retryAt;

const REPEATED_GROUP_PATTERN = /^(\d{1,3})\1+$/;
const DIGIT_SEQUENCES = ['01234567890', '09876543210', '112233', '123321'];

/** Whether `digits` is among the PINs that would be guessed within MAX_FAILURE_COUNT attempts. */
export const isPredictablePin = (digits) =>
  REPEATED_GROUP_PATTERN.test(digits) ||
  DIGIT_SEQUENCES.some((sequence) => sequence.includes(digits));

export async function hashPin(services, digits) {
  const salt = await services.cipher.generateKey();
  return { salt, hash: await services.computeSha256(salt + digits) };
}

export async function isMatchingPin(services, { salt, hash }, digits) {
  return (await services.computeSha256(salt + digits)) === hash;
}
