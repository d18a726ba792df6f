/** A request with a `password` rejects with the code 'wrong_password' or 'rate_limited'. */
import { getAuthorizationHeader } from './createApiClient';

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/**
 * Sends `token` instead of the current sign-in's. A token that is no longer valid is enough.
 * A failed request gives false.
 */
export function getIsAccountDeleted(api, token) {
  return api.get('/account', { headers: getAuthorizationHeader(token) }).then(
    () => false,
    ({ status, code }) => status === 401 && code === 'account_deleted',
  );
}

/** @param {Schemas['AccountUpdate']} body */
export async function patchAccount(api, body) {
  await api.patch('/account', body);
}

export async function postVerifyPassword(api, password) {
  await api.post('/account/verify-password', { password });
}

/** @param {Schemas['PasswordChange']} body */
export async function postPassword(api, body) {
  await api.post('/account/password', body);
}

/** @param {Schemas['EmailCodeRequest']} body */
export async function postEmailCode(api, body) {
  await api.post('/account/email-code', body);
}

/** @returns {Promise<Schemas['Account']>} */
export async function postEmail(api, code) {
  return (await api.post('/account/email', { code })).data;
}

/** @returns {Promise<Schemas['SignInSummary'][]>} */
export async function getSignIns(api) {
  return (await api.get('/account/sign-ins')).data.signIns;
}

export async function deleteSignIn(api, signInId) {
  await api.delete(`/account/sign-ins/${signInId}`);
}

export async function deleteOtherSignIns(api) {
  await api.delete('/account/sign-ins');
}

export async function deleteServerAccount(api, password) {
  await api.delete('/account', { data: { password } });
}

export async function postResetCode(api, email) {
  await api.post('/auth/reset-code', { email });
}

/** @param {Schemas['PasswordReset']} body */
export async function postResetPassword(api, body) {
  await api.post('/auth/reset-password', body);
}
