import { AxiosError } from 'axios';

/** Returns an axios adapter that sends requests to the in-memory `server` while online. */
export default function createHttpAdapter(server, network) {
  return async function sendRequest(config) {
    const createError = (code, response) => new AxiosError(code, code, config, null, response);
    if (!network.isOnline()) throw createError(AxiosError.ERR_NETWORK);
    const exchange = await server.handleRequest({
      method: config.method.toUpperCase(),
      path: config.url,
      query: config.params ?? {},
      body: config.data ? JSON.parse(config.data) : undefined,
      token: config.headers.get('Authorization')?.replace('Bearer ', ''),
    });
    if (exchange.fault === 'timeout') throw createError(AxiosError.ECONNABORTED);
    if (!exchange.response || exchange.fault === 'lostResponse') {
      throw createError(AxiosError.ERR_NETWORK);
    }
    const { status, data, headers = {} } = exchange.response;
    const response = { status, data: JSON.stringify(data), headers, config };
    if (!config.validateStatus(status)) throw createError(AxiosError.ERR_BAD_RESPONSE, response);
    return response;
  };
}
