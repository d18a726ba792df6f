import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { v4 as createUuid } from 'uuid';

import openApi from '../../../backend/openapi.json';
import { correctLabels, deleteEntry, resolveConflict } from '../../../mobile/src/store/entries';
import { deleteRelationship } from '../../../mobile/src/store/relationships';
import { signIn, signOut, signUp } from '../../../mobile/src/store/session';
import { startSignedUpPhone, TEST_LOGIN } from '../../testing/testPhone';

const ajv = addFormats(new Ajv({ strict: false }));
const { components } = openApi;

const getOperation = (routeName) => {
  const [method, path] = routeName.split(' ');
  return openApi.paths[path]?.[method.toLowerCase()];
};

/** `description` is an OpenAPI request body or response. */
function listSchemaErrors(description, value) {
  if (!description) return value === undefined ? [] : ['is not documented'];
  const schema = description.content?.['application/json'].schema;
  if (!schema) return value === undefined ? [] : ['must be empty'];
  const validate = ajv.compile({ ...schema, components });
  return validate(JSON.parse(JSON.stringify(value))) ? [] : [ajv.errorsText(validate.errors)];
}

let exchanges;
let reply;

beforeAll(async () => {
  jest.useFakeTimers();
  const phone = await startSignedUpPhone();
  const request = (config) => phone.dispatch((_dispatch, _getState, { api }) => api(config));
  const id = await phone.addEntry(phone.diaryId, 'He cancelled', { feeling: 2 });
  await phone.addEntry(phone.diaryId, 'He called');
  await phone.dispatch(correctLabels(id, { kind: 'said' }));
  await phone.dispatch(resolveConflict(id, 'He cancelled'));
  const data = { messageId: createUuid(), relationshipId: phone.diaryId, text: 'Should I leave?' };
  const url = `/reflections/${createUuid()}/messages`;
  reply = (await request({ method: 'POST', url, data })).data;
  await request({ method: 'PATCH', url: '/account', data: { appLock: true } });
  await request({ url: '/account' });
  await phone.dispatch(deleteEntry(id));
  await phone.dispatch(deleteRelationship(phone.diaryId));
  await phone.dispatch(signOut());
  await expect(phone.dispatch(signUp(TEST_LOGIN))).rejects.toThrow();
  await expect(phone.dispatch(signIn({ ...TEST_LOGIN, password: 'wrong' }))).rejects.toThrow();
  await expect(request({ url: '/account' })).rejects.toThrow();
  await phone.dispatch(signIn(TEST_LOGIN));
  await phone.stop();
  exchanges = phone.server.exchanges.filter(({ routeName }) => getOperation(routeName));
});

function listErrors(getErrors) {
  return exchanges.flatMap((exchange) =>
    getErrors(getOperation(exchange.routeName), exchange).map(
      (error) => `${exchange.routeName}: ${error}`,
    ),
  );
}

test('the checked exchanges cover accounts, sync and classification', () => {
  expect(exchanges.map(({ routeName }) => routeName)).toEqual(
    expect.arrayContaining([
      'POST /auth/signup',
      'POST /auth/login',
      'POST /auth/logout',
      'GET /account',
      'PATCH /account',
      'POST /sync/push',
      'GET /sync/pull',
      'POST /entries/{id}/classify',
    ]),
  );
});

test("the in-memory server's responses match openapi.json", () => {
  const errors = listErrors((operation, { response }) =>
    listSchemaErrors(operation.responses[response.status], response.data),
  );
  expect(errors).toEqual([]);
});

test("the app's requests match openapi.json", () => {
  const errors = listErrors((operation, { body }) => listSchemaErrors(operation.requestBody, body));
  expect(errors).toEqual([]);
});

test('the fake companion quotes the first entry and ends with a question', () => {
  expect(reply.text).toMatch(/“He cancelled”.*\?$/);
});
