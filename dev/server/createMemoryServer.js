/** The API in memory, for tests of the app. Each resource's routes are in `routes/`. */
import createDatabase from './createDatabase';
import createLiveChannel from './createLiveChannel';
import HttpError from './HttpError';
import routes from './routes';

/** Returns the values of the `{name}` segments of `route.path`, or null if it does not match. */
function matchRoute(route, { method, path }) {
  const pattern = new RegExp(`^${route.path.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`);
  const match = route.method === method && pattern.exec(path);
  return match ? { ...match.groups } : null;
}

export default function createMemoryServer() {
  const liveChannel = createLiveChannel((token) => database.signInsByToken.get(token)?.account);
  const database = createDatabase(liveChannel.notifyAccount);
  const faultsByRoute = new Map();

  function authenticate(token) {
    if (database.accountsByToken.get(token)?.isDeleted) throw new HttpError(401, 'account_deleted');
    const signIn = database.signInsByToken.get(token);
    if (!signIn) throw new HttpError(401, 'unauthorized');
    return { account: signIn.account, signInId: signIn.id };
  }

  function runRoute(route, request) {
    try {
      if (!route) throw new HttpError(404, 'not_found');
      const caller = route.isPublic ? {} : authenticate(request.token);
      const params = matchRoute(route, request);
      const data = route.handle({ ...request, ...caller, params, database, server });
      return { status: route.status ?? 200, data };
    } catch (error) {
      if (!(error instanceof HttpError)) throw error;
      return { status: error.status, data: { code: error.code, detail: error.message } };
    }
  }

  function takeFault(routeName) {
    const fault = faultsByRoute.get(routeName) ?? faultsByRoute.get('*');
    if (!fault || fault.remainingCount === 0) return null;
    fault.remainingCount -= 1;
    return fault.type;
  }

  const server = {
    database,
    createWebSocket: liveChannel.createWebSocket,
    /** Every request that arrived, as `{routeName, path, body, fault, response}`. */
    exchanges: [],
    /** The fake classifier's fixed answer. */
    labels: { dimension: 'communication', lifeArea: 'social', kind: 'did' },
    pullPageSize: 1000,
    /** Awaited between a route's work and its response, with the exchange. */
    beforeResponse: null,

    /**
     * Fails the next `count` requests to `routeName`, such as 'POST /entries/{id}/classify' or '*'.
     * `type` is 'timeout', 'unreachable', 'serverError' (500) or 'lostResponse' (applied, then
     * unreachable).
     */
    setFault(routeName, type, count = Infinity) {
      faultsByRoute.set(routeName, { type, remainingCount: count });
    },

    clearFaults: () => faultsByRoute.clear(),

    /** Takes `{method, path, query, body, token}`, and resolves to the exchange. */
    async handleRequest(request) {
      const route = routes.find((candidate) => matchRoute(candidate, request));
      const routeName = `${request.method} ${route?.path ?? request.path}`;
      const fault = takeFault(routeName);
      const exchange = { routeName, path: request.path, body: request.body, fault };
      if (fault === 'serverError') {
        exchange.response = { status: 500, data: { code: 'internal_error', detail: fault } };
      } else if (!fault || fault === 'lostResponse') {
        exchange.response = structuredClone(runRoute(route, request));
      }
      server.exchanges.push(exchange);
      await server.beforeResponse?.(exchange);
      return exchange;
    },
  };
  return server;
}
