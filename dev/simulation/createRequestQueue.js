/** Holds a device's requests and responses until the simulation delivers, repeats or drops them. */
import { AxiosError } from 'axios';

const FAULT_RESPONSES = {
  serverError: { status: 500, data: '{"code":"internal_error"}', headers: {} },
  unauthorized: { status: 401, data: '{"code":"unauthorized"}', headers: {} },
};

/** `sendRequest` is the axios adapter that reaches the server. */
export default function createRequestQueue(sendRequest) {
  const exchanges = [];
  const delayedRequests = [];
  let isHolding = true;

  function httpAdapter(config) {
    if (!isHolding || config.url.startsWith('/auth/')) return sendRequest(config);
    return new Promise((resolve) => exchanges.push({ config, resolve }));
  }

  async function sendWithFault(config, fault) {
    if (fault === 'delayedRequest') delayedRequests.push(config);
    if (fault === 'repeatedRequest' || fault === 'lostResponse') await sendRequest(config);
    if (fault === 'none' || fault === 'repeatedRequest') return sendRequest(config);
    throw new AxiosError(fault, AxiosError.ERR_NETWORK, config, null, FAULT_RESPONSES[fault]);
  }

  /** Sends the oldest request with `fault`, or hands over its response if it was sent before. */
  async function advance(fault) {
    const exchange = exchanges.shift();
    if (exchange?.response) {
      exchange.resolve(exchange.response);
    } else if (exchange) {
      const response = sendWithFault(exchange.config, fault);
      await Promise.allSettled([response]);
      exchanges.push({ ...exchange, response });
    }
  }

  /** Lets the server receive a request that has already failed on the device. */
  async function deliverDelayedRequest() {
    if (delayedRequests.length > 0)
      await Promise.allSettled([sendRequest(delayedRequests.shift())]);
  }

  /** Delivers everything that is held, and holds nothing from then on. */
  async function release() {
    isHolding = false;
    while (exchanges.length > 0) await advance('none');
  }

  return { httpAdapter, advance, deliverDelayedRequest, release };
}
