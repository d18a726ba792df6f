/** Changes to the account. Each needs the server, and rejects with an ApiError. */
import * as requests from '../../api/account';
import { eraseLocalAccount, receiveUser, selectUser } from '../session';

const createRequestThunk =
  (sendRequest) =>
  (argument) =>
  (_dispatch, _getState, { api }) =>
    sendRequest(api, argument);

export const changePassword = createRequestThunk(requests.postPassword);
export const requestEmailCode = createRequestThunk(requests.postEmailCode);
export const requestResetCode = createRequestThunk(requests.postResetCode);
export const resetPassword = createRequestThunk(requests.postResetPassword);
export const fetchSignIns = createRequestThunk(requests.getSignIns);
export const revokeOtherSignIns = createRequestThunk(requests.deleteOtherSignIns);

/** A sign-in that has ended meanwhile counts as revoked. */
export const revokeSignIn = createRequestThunk((api, signInId) =>
  requests.deleteSignIn(api, signInId).catch((error) => {
    if (error.status !== 404) throw error;
  }),
);

export function confirmEmail(code) {
  return async (dispatch, _getState, { api }) => {
    dispatch(receiveUser(await requests.postEmail(api, code)));
  };
}

/**
 * Sends the phone's time zone if the account has another. The server derives the current date from
 * it, for the companion, share counts and the free-session month. Never call it after a pull: two
 * phones in different zones would trigger each other without end.
 */
export function updateTimeZone() {
  return async (_dispatch, getState, { services, api, account }) => {
    if (!account.credentials) return;
    const timeZone = services.getTimeZone();
    if (timeZone === selectUser(getState()).timeZone) return;
    await requests.patchAccount(api, { timeZone });
  };
}

/** The vault and its key are erased only after the server has deleted the account. */
export function deleteAccount(password) {
  return async (dispatch, _getState, { api }) => {
    await requests.deleteServerAccount(api, password);
    await dispatch(eraseLocalAccount());
  };
}
