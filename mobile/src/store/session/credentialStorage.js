/** The token, its user and the restore ticket, in secure storage. */

const CREDENTIALS_KEY = 'credentials';
const RESTORE_TICKET_KEY = 'restoreTicket';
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
