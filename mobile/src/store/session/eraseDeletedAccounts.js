/**
 * A vault that is retained after a 401 no longer syncs. The server still answers its last token
 * with 'account_deleted' once the account is deleted, and only that answer erases the vault.
 */
import { getIsAccountDeleted } from '../../api/account';
import { removeLockRecord } from '../lock/lockRecord';
import { eraseVault } from '../persistence/vaultKeys';
import { readRetainedVaults, removeRestoreTicket, removeRetainedVault } from './credentialStorage';
import { selectSessionStatus, selectSignOutReason, updateSession } from './slice';

/** The open account's own requests report its deletion. */
const isOpen = (account, userId) => account.credentials?.user.id === userId;

/** The token is removed last, so that an interrupted erase is repeated. */
function eraseRetainedVault(userId) {
  return (dispatch, getState, { services, account }) =>
    account.enqueue(async () => {
      if (isOpen(account, userId)) return;
      await eraseVault(services, userId);
      await removeLockRecord(services, userId);
      // The restore ticket and the sign-out reason belong to the latest sign-in.
      const isLatest = (await readRetainedVaults(services)).at(-1)?.userId === userId;
      if (isLatest && selectSessionStatus(getState()) === 'signedOut') {
        await removeRestoreTicket(services);
        if (selectSignOutReason(getState()) === 'expired') {
          dispatch(updateSession({ signOutReason: 'accountDeleted' }));
        }
      }
      await removeRetainedVault(services, userId);
    });
}

/** Erases each retained vault whose account the server reports as deleted. */
export default function eraseDeletedAccounts() {
  return async (dispatch, _getState, { services, api, account }) => {
    for (const { userId, token } of await readRetainedVaults(services)) {
      if (isOpen(account, userId)) continue;
      if (await getIsAccountDeleted(api, token)) await dispatch(eraseRetainedVault(userId));
    }
  };
}
