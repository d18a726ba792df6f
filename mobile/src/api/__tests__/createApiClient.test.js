import { createServer } from 'node:http';

import createApiClient from '../createApiClient';

let server;
let respond;
let credentials;
let session;
let api;

beforeEach(async () => {
  server = createServer((request, response) => respond(request, response));
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve));
  credentials = { token: 'first-token', user: { id: 'first-user' } };
  session = {
    getCredentials: () => credentials,
    onTokenRenewed: jest.fn(),
    onUnauthorized: jest.fn(),
  };
  const apiBaseUrl = `http://127.0.0.1:${server.address().port}`;
  api = createApiClient({ apiBaseUrl, httpAdapter: 'http' }, session);
  api.defaults.proxy = false;
});

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

test('a request carries the bearer token and a 15 s timeout', async () => {
  respond = (request, response) => response.end(request.headers.authorization);
  const { data, config } = await api.get('/account');
  expect([data, config.timeout]).toEqual(['Bearer first-token', 15_000]);
});

test('the X-Renewed-Token header renews the token', async () => {
  respond = (_, response) => response.writeHead(200, { 'X-Renewed-Token': 'renewed' }).end();
  await api.get('/account');
  expect(session.onTokenRenewed).toHaveBeenCalledWith('renewed');
});

test("an error response gives the server's status, code and detail", async () => {
  respond = (_, response) => response.writeHead(409).end('{"code":"taken","detail":"In use."}');
  const expected = { name: 'ApiError', status: 409, code: 'taken', detail: 'In use.' };
  await expect(api.get('/account')).rejects.toMatchObject(expected);
});

test("a proxy's error page gives the code server_error", async () => {
  respond = (_, response) => response.writeHead(502).end('<h1>Bad gateway</h1>');
  await expect(api.get('/account')).rejects.toMatchObject({ status: 502, code: 'server_error' });
});

test('a slow server gives the code timeout', async () => {
  respond = () => {};
  await expect(api.get('/account', { timeout: 20 })).rejects.toMatchObject({ code: 'timeout' });
});

test('a dropped connection gives the code unreachable', async () => {
  respond = (request) => request.socket.destroy();
  await expect(api.get('/account')).rejects.toMatchObject({ status: null, code: 'unreachable' });
});

test('a late 401 for an earlier token does not end the current sign-in', async () => {
  respond = (_, response) => {
    credentials = { ...credentials, token: 'second-token' };
    response.writeHead(401).end();
  };
  await expect(api.get('/account')).rejects.toMatchObject({ status: 401 });
  expect(session.onUnauthorized).not.toHaveBeenCalled();
});

test("a late response for one account never reaches another account's store", async () => {
  respond = (_, response) => {
    credentials = { token: 'second-token', user: { id: 'second-user' } };
    response.end('{}');
  };
  await expect(api.get('/account')).rejects.toMatchObject({ code: 'account_changed' });
});

test('a 401 for a request with its own token does not end the current sign-in', async () => {
  respond = (_, response) => response.writeHead(401).end();
  const request = api.get('/account', { headers: { Authorization: 'Bearer revoked-token' } });
  await expect(request).rejects.toMatchObject({ status: 401 });
  expect(session.onUnauthorized).not.toHaveBeenCalled();
});
