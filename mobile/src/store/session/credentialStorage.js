/** The token, its user, the restore ticket and the tokens of retained vaults, in secure storage. */

const CREDENTIALS_KEY = 'credentials';
const RESTORE_TICKET_KEY = 'restoreTicket';
const RETAINED_VAULTS_KEY = 'retainedVaults';
const INSTALLATION_KEY = 'hasSignedIn';

/**
 * The iOS keychain outlives an uninstall. Credentials count only beside this installation's own
 * marker, so that reinstalling the app never opens a diary without its password.
 */
export async function readCredentials({ keyValueStorage, secureStorage }) {
  const isReturningUser = (await keyValueStorage.getItem(INSTALLATION_KEY)) !== null;
  const storedValue = isReturningUser ? await secureStorage.getItem(CREDENTIALS_KEY) : null;
  return { isReturningUser, credentials: storedValue ? JSON.parse(storedValue) : null };
}

export async function writeCredentials({ keyValueStorage, secureStorage }, credentials) {
  await secureStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
  await keyValueStorage.setItem(INSTALLATION_KEY, 'true');
}

export function removeCredentials({ secureStorage }) {
  return secureStorage.removeItem(CREDENTIALS_KEY);
}

/** The ticket outlives a 401, like the vault: it restores an account that a backup lacks. */
export const readRestoreTicket = ({ secureStorage }) => secureStorage.getItem(RESTORE_TICKET_KEY);

export const writeRestoreTicket = ({ secureStorage }, restoreTicket) =>
  secureStorage.setItem(RESTORE_TICKET_KEY, restoreTicket);

export const removeRestoreTicket = ({ secureStorage }) =>
  secureStorage.removeItem(RESTORE_TICKET_KEY);

/** Lists `{userId, token}` for each vault that was retained after a 401, oldest first. */
export async function readRetainedVaults({ secureStorage }) {
  return JSON.parse((await secureStorage.getItem(RETAINED_VAULTS_KEY)) ?? '[]');
}

async function listOtherRetainedVaults(services, userId) {
  return (await readRetainedVaults(services)).filter((vault) => vault.userId !== userId);
}

export async function addRetainedVault(services, vault) {
  const vaults = [...(await listOtherRetainedVaults(services, vault.userId)), vault];
  await services.secureStorage.setItem(RETAINED_VAULTS_KEY, JSON.stringify(vaults));
}

export async function removeRetainedVault(services, userId) {
  const vaults = await listOtherRetainedVaults(services, userId);
  if (vaults.length === 0) await services.secureStorage.removeItem(RETAINED_VAULTS_KEY);
  else await services.secureStorage.setItem(RETAINED_VAULTS_KEY, JSON.stringify(vaults));
}
