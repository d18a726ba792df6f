/** Where an account's vault and its encryption key are stored. */
import { listStorageKeys } from './createEncryptedStorage';

export const getVaultPrefix = (userId) => `vault/${userId}/`;
const getKeyName = (userId) => `vaultKey.${userId}`;

async function removeVaultValues({ keyValueStorage }, userId) {
  const keys = await listStorageKeys(keyValueStorage, getVaultPrefix(userId));
  if (keys.length > 0) await keyValueStorage.multiRemove(keys);
}

/** Values whose key is missing, as after a move to a new phone, are unreadable and are removed. */
export async function loadOrCreateVaultKey(services, userId) {
  const { secureStorage, cipher } = services;
  let encodedKey = await secureStorage.getItem(getKeyName(userId));
  if (!encodedKey) {
    await removeVaultValues(services, userId);
    encodedKey = await cipher.generateKey();
    await secureStorage.setItem(getKeyName(userId), encodedKey);
  }
  return cipher.importKey(encodedKey);
}

/** The key goes first, so that an interrupted erase leaves nothing readable. */
export async function eraseVault(services, userId) {
  await services.secureStorage.removeItem(getKeyName(userId));
  await removeVaultValues(services, userId);
}
