import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { v4 as createUuid } from 'uuid';

import openApi from '../../../backend/openapi.json';
import { postVerifyPassword } from '../../../mobile/src/api/account';
import * as account from '../../../mobile/src/store/account';
import { correctLabels, deleteEntry, resolveConflict } from '../../../mobile/src/store/entries';
import { deleteReflection } from '../../../mobile/src/store/reflections';
import { deleteRelationship } from '../../../mobile/src/store/relationships';
import { signIn, signOut, signUp } from '../../../mobile/src/store/session';
import {
  createShare,
  deleteResponse,
  deleteShare,
  revokeShares,
} from '../../../mobile/src/store/shares';
import { addResponse, addShare, listServerRows } from '../../testing/shares';
import { startSecondPhone, startSignedUpPhone, TEST_LOGIN } from '../../testing/testPhone';

const ajv = addFormats(new Ajv({ strict: false }));
const { components } = openApi;

const getOperation = (routeName) => {
  const [method, path] = routeName.split(' ');
  return openApi.paths[path]?.[method.toLowerCase()];
};

const validatorsBySchema = new Map();

function compileSchema(schema) {
  if (!validatorsBySchema.has(schema)) {
    validatorsBySchema.set(schema, ajv.compile({ ...schema, components }));
  }
  return validatorsBySchema.get(schema);
}

/** `description` is an OpenAPI request body or response. */
function listSchemaErrors(description, value) {
  if (!description) return value === undefined ? [] : ['is not documented'];
  const schema = description.content?.['application/json'].schema;
  if (!schema) return value === undefined ? [] : ['must be empty'];
  const validate = compileSchema(schema);
  return validate(JSON.parse(JSON.stringify(value))) ? [] : [ajv.errorsText(validate.errors)];
}

const callApi = (phone, sendRequest) =>
  phone.dispatch((_dispatch, _getState, { api }) => sendRequest(api));
const sendRequest = (phone, config) => callApi(phone, (api) => api(config));

/** Resolves to the companion's reply. */
async function exerciseReflections(phone) {
  const sessionId = createUuid();
  const data = { messageId: createUuid(), relationshipId: phone.diaryId, text: 'Should I leave?' };
  const url = `/reflections/${sessionId}/messages`;
  const response = await sendRequest(phone, { method: 'POST', url, data });
  await phone.dispatch(deleteReflection(sessionId));
  return response.data;
}

async function exerciseShares(phone) {
  const share = await addShare(phone.store, { question: 'Is it me?', hiddenWords: ['called'] });
  await addShare(phone.store, { type: 'therapist', includeName: true, includeDates: true });
  const { type, relationshipId, entryIds } = share;
  const staleRequest = { id: createUuid(), type, relationshipId, entryIds, previewDigest: '0' };
  await expect(phone.dispatch(createShare(staleRequest))).rejects.toThrow();
  addResponse(phone.server);
  await sendRequest(phone, { url: `/shares/${share.id}/responses` });
  await phone.dispatch(deleteResponse(listServerRows(phone.server, 'responses')[0]));
  await phone.dispatch(revokeShares([share.id]));
  await phone.dispatch(deleteShare(share.id));
}

async function exerciseAccount(phone) {
  const { email, password } = TEST_LOGIN;
  const serverAccount = phone.server.database.accountsByEmail.get(email);
  const receipt = JSON.stringify({ userId: serverAccount.user.id });
  const data = { store: 'fake', receipt };
  await sendRequest(phone, { method: 'POST', url: '/subscription/receipts', data });
  await sendRequest(phone, { method: 'PATCH', url: '/account', data: { appLock: true } });
  await sendRequest(phone, { url: '/account' });
  await expect(callApi(phone, (api) => postVerifyPassword(api, 'wrong'))).rejects.toThrow();
  await phone.dispatch(account.changePassword({ password, newPassword: password }));
  await phone.dispatch(account.requestEmailCode({ email, password }));
  await phone.dispatch(account.confirmEmail(serverAccount.emailCode.code));
  await (await startSecondPhone(phone)).stop();
  const signIns = await phone.dispatch(account.fetchSignIns());
  await phone.dispatch(account.revokeSignIn(signIns.at(-1).id));
  await phone.dispatch(account.revokeOtherSignIns());
  await phone.dispatch(signOut());
  await phone.dispatch(account.requestResetCode(email));
  await phone.dispatch(
    account.resetPassword({ ...TEST_LOGIN, code: serverAccount.emailCode.code }),
  );
  await expect(phone.dispatch(signUp(TEST_LOGIN))).rejects.toThrow();
  await expect(phone.dispatch(signIn({ email, password: 'wrong' }))).rejects.toThrow();
  await expect(sendRequest(phone, { url: '/account' })).rejects.toThrow();
  await phone.dispatch(signIn(TEST_LOGIN));
  await phone.dispatch(account.deleteAccount(password));
}

let exchanges;
let reply;

beforeAll(async () => {
  jest.useFakeTimers();
  const phone = await startSignedUpPhone();
  const entryId = await phone.addEntry(phone.diaryId, 'He cancelled', { feeling: 2 });
  await phone.addEntry(phone.diaryId, 'He called');
  await phone.dispatch(correctLabels(entryId, { kind: 'said' }));
  await phone.dispatch(resolveConflict(entryId, 'He cancelled'));
  reply = await exerciseReflections(phone);
  await exerciseShares(phone);
  await phone.dispatch(deleteEntry(entryId));
  await phone.dispatch(deleteRelationship(phone.diaryId));
  await exerciseAccount(phone);
  await phone.stop();
  ({ exchanges } = phone.server);
});

function listErrors(getErrors) {
  return exchanges.flatMap((exchange) =>
    getErrors(getOperation(exchange.routeName), exchange).map(
      (error) => `${exchange.routeName}: ${error}`,
    ),
  );
}

test('the checked exchanges cover every route of openapi.json, and no other', () => {
  const documentedNames = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  const checkedNames = new Set(['GET /health', ...exchanges.map(({ routeName }) => routeName)]);
  expect(checkedNames).toEqual(new Set(documentedNames));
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
