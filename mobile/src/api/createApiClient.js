/** The app's one axios instance. */
import { create } from 'axios';

import ApiError, { toApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export const getAuthorizationHeader = (token) => ({ Authorization: `Bearer ${token}` });

/**
 * @param {{apiBaseUrl: string, httpAdapter?: import('axios').AxiosAdapter}} services
 * @param {object} session
 * @param {() => ({token: string, user: {id: string}} | null)} session.getCredentials
 * @param {(token: string) => void} session.onTokenRenewed
 * @param {(error: ApiError) => void} session.onUnauthorized
 */
export default function createApiClient(services, session) {
  const { getCredentials, onTokenRenewed, onUnauthorized } = session;
  const api = create({
    baseURL: services.apiBaseUrl,
    timeout: REQUEST_TIMEOUT_MS,
    adapter: services.httpAdapter,
  });

  function addToken(config) {
    const credentials = getCredentials();
    // A request that carries its own token must not renew or end the current sign-in.
    if (!credentials || config.headers.has('Authorization')) return config;
    config.headers.set(getAuthorizationHeader(credentials.token));
    return { ...config, sender: { token: credentials.token, userId: credentials.user.id } };
  }

  // A late response must not renew or end a newer sign-in.
  const hasCurrentToken = (config) =>
    Boolean(config?.sender) && config.sender.token === getCredentials()?.token;

  function handleResponse(response) {
    const { config, headers } = response;
    const userId = getCredentials()?.user.id;
    if (config.sender && userId && config.sender.userId !== userId) {
      throw new ApiError({ code: 'account_changed' });
    }
    const renewedToken = headers['x-renewed-token'];
    if (renewedToken && hasCurrentToken(config)) onTokenRenewed(renewedToken);
    return response;
  }

  function handleError(error) {
    const apiError = toApiError(error);
    if (apiError.status === 401 && hasCurrentToken(error.config)) onUnauthorized(apiError);
    throw apiError;
  }

  api.interceptors.request.use(addToken, null, { synchronous: true });
  api.interceptors.response.use(handleResponse, handleError);
  return api;
}
