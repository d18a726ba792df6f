/**
 * One account's lock on this phone, in secure storage. It is apart from the vault and from the
 * synced user, so that neither a sign-out nor a pull can turn it off.
 */

/** `pin` is `{salt, hash}`. `isMirrored` is whether the server has been told `isEnabled`. */
export const DEFAULT_RECORD = {
  version: 1,
  isEnabled: false,
  isMirrored: true,
  pin: null,
  failureCount: 0,
  retryAt: 0,
};

const getRecordKey = (userId) => `appLock.${userId}`;

export async function readLockRecord({ secureStorage }, userId) {
  const storedValue = await secureStorage.getItem(getRecordKey(userId));
  return storedValue ? JSON.parse(storedValue) : DEFAULT_RECORD;
}

export function writeLockRecord({ secureStorage }, userId, record) {
  return secureStorage.setItem(getRecordKey(userId), JSON.stringify(record));
}

export function removeLockRecord({ secureStorage }, userId) {
  return secureStorage.removeItem(getRecordKey(userId));
}
