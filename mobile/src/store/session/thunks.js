import { postLogin, postLogout, postSignup } from '../../api/auth';
import { eraseVault } from '../persistence/vaultKeys';
import { applyVaultChanges } from '../vaultState';
import {
  addRetainedVault,
  readCredentials,
  readRestoreTicket,
  removeCredentials,
  removeRestoreTicket,
  removeRetainedVault,
  writeCredentials,
  writeRestoreTicket,
} from './credentialStorage';
import { receiveUser, selectSessionStatus, updateSession } from './slice';

/** Runs `change({dispatch, getState, services, api, account})` after any earlier change of session. */
function changeSession(change) {
  return (dispatch, getState, extra) =>
    extra.account.enqueue(() => change({ dispatch, getState, ...extra }));
}

function enterSignedInState({ dispatch, account }) {
  account.syncEngine.start();
  dispatch(updateSession({ status: 'signedIn', isReturningUser: true, signOutReason: null }));
}

/** Opens the stored account without the network. A failure gives the status 'loadFailed'. */
export function startApp() {
  return changeSession(async ({ dispatch, services, account }) => {
    if (account.vault) return;
    dispatch(updateSession({ status: 'loading' }));
    try {
      const { isReturningUser, credentials } = await readCredentials(services);
      if (!credentials) {
        dispatch(updateSession({ status: 'signedOut', isReturningUser }));
        return;
      }
      await account.open(credentials);
      enterSignedInState({ dispatch, account });
    } catch {
      dispatch(updateSession({ status: 'loadFailed' }));
    }
  });
}

/** Like `startApp`, it reports a failure through the status, and never rejects. */
export const retryLoad = startApp;

/** A phone can name a time zone that the server's database lacks, which must not bar sign-in. */
async function sendCredentials(postCredentials, api, body) {
  try {
    return await postCredentials(api, body);
  } catch (error) {
    if (error.status !== 422 || !error.detail?.startsWith('timeZone:')) throw error;
    return postCredentials(api, { ...body, timeZone: null });
  }
}

function authenticate(postCredentials, { email, password }, getCheckpoint) {
  return changeSession(async ({ dispatch, getState, services, api, account }) => {
    if (selectSessionStatus(getState()) === 'signedIn') return;
    const body = {
      email: email.trim(),
      password,
      timeZone: services.getTimeZone(),
      deviceName: services.deviceName,
      restoreTicket: await readRestoreTicket(services),
    };
    const { token, restoreTicket, user } = await sendCredentials(postCredentials, api, body);
    await writeRestoreTicket(services, restoreTicket);
    await writeCredentials(services, { token, user });
    try {
      await account.open({ token, user });
    } catch (error) {
      dispatch(updateSession({ status: 'loadFailed' }));
      throw error;
    }
    dispatch(receiveUser(user));
    dispatch(applyVaultChanges({ checkpoint: getCheckpoint() }));
    enterSignedInState({ dispatch, account });
  });
}

/** A new account has nothing to restore, so it counts as synced. */
export const signUp = (form) =>
  authenticate(postSignup, form, () => ({ lastSyncedAt: new Date().toISOString() }));

export const signIn = (form) => authenticate(postLogin, form, () => ({}));

async function endSession({ dispatch, services, account }, { signOutReason, shouldErase }) {
  const { token, user } = account.credentials;
  // Signed-in screens unmount before their data is cleared.
  dispatch(updateSession({ status: 'loading' }));
  await account.close();
  try {
    if (shouldErase) {
      await eraseVault(services, user.id);
      await removeRestoreTicket(services);
      await removeRetainedVault(services, user.id);
    } else {
      await addRetainedVault(services, { userId: user.id, token });
    }
    await removeCredentials(services);
  } catch (error) {
    dispatch(updateSession({ status: 'loadFailed' }));
    throw error;
  }
  dispatch(updateSession({ status: 'signedOut', signOutReason }));
}

/** Erases the vault and its key. The token is revoked in the background, if the server answers. */
export function signOut() {
  return changeSession(async (context) => {
    const { credentials } = context.account;
    if (!credentials) return;
    await endSession(context, { signOutReason: null, shouldErase: true });
    postLogout(context.api, credentials.token).catch(() => {});
  });
}

/** Erases the vault and its key after the server has deleted the account. */
export function eraseLocalAccount() {
  return changeSession(async (context) => {
    if (!context.account.credentials) return;
    await endSession(context, { signOutReason: 'accountDeleted', shouldErase: true });
  });
}

/** Handles a 401. The vault is kept for the next sign-in, unless the account was deleted. */
export function handleUnauthorized({ code }) {
  if (code === 'account_deleted') return eraseLocalAccount();
  return changeSession(async (context) => {
    if (!context.account.credentials) return;
    await endSession(context, { signOutReason: 'expired', shouldErase: false });
  });
}

export function renewToken(token) {
  return (dispatch, _getState, { account }) => {
    const credentials = { ...account.credentials, token };
    account.credentials = credentials;
    return dispatch(
      changeSession(async ({ services }) => {
        if (account.credentials === credentials) await writeCredentials(services, credentials);
      }),
    );
  };
}
