const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/**
 * A failed request. `code` is the server's, or 'timeout' or 'unreachable' with a null `status`.
 * It keeps no reference to the request, which holds the token and diary text.
 */
export default class ApiError extends Error {
  constructor({ status = null, code, detail = null }) {
    super(`Request failed with code "${code}" and status ${status}.`);
    this.name = 'ApiError';
    this.status = status;
    this.code = code;
    this.detail = detail;
  }
}

/** @param {import('axios').AxiosError} error */
export function toApiError({ response, code }) {
  if (!response) {
    return new ApiError({ code: TIMEOUT_CODES.includes(code) ? 'timeout' : 'unreachable' });
  }
  const { status, data } = response;
  return new ApiError({ status, code: data?.code ?? 'server_error', detail: data?.detail });
}
