import { getAuthorizationHeader } from './createApiClient';

/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SignupRequest']} body
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export async function postSignup(api, body) {
  return (await api.post('/auth/signup', body)).data;
}

/**
 * @param {Schemas['LoginRequest']} body
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export async function postLogin(api, body) {
  return (await api.post('/auth/login', body)).data;
}

/** Revokes `token`, which the phone has already discarded. */
export async function postLogout(api, token) {
  await api.post('/auth/logout', undefined, { headers: getAuthorizationHeader(token) });
}
