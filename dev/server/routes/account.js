import { issueCode, redeemCode } from '../emailCodes';
import HttpError from '../HttpError';
import { revokeSignIns } from '../signIns';
import { normalizeEmail } from './auth';

function updateAccount({ account, body }) {
  account.user = { ...account.user, ...body };
  return account.user;
}

function verifyPassword({ account, body }) {
  if (body.password !== account.password) throw new HttpError(403, 'wrong_password');
}

function deleteAccount({ account, body, database }) {
  verifyPassword({ account, body });
  account.isDeleted = true;
  database.accountsByEmail.delete(account.user.email);
}

function revokeOtherSignIns({ account, database, signInId }) {
  revokeSignIns(database, account, (id) => id !== signInId);
}

function revokeSignIn({ account, database, params }) {
  revokeSignIns(database, account, (id) => id === params.sign_in_id);
}

function changePassword(request) {
  verifyPassword(request);
  request.account.password = request.body.newPassword;
  revokeOtherSignIns(request);
}

function sendConfirmationCode({ account, body, database }) {
  verifyPassword({ account, body });
  const email = normalizeEmail(body.email);
  if ((database.accountsByEmail.get(email) ?? account) !== account) {
    throw new HttpError(409, 'email_taken');
  }
  issueCode(account, 'confirmEmail', email);
}

function confirmEmail({ account, body, database }) {
  const email = redeemCode(account, 'confirmEmail', body.code);
  database.accountsByEmail.delete(account.user.email);
  database.accountsByEmail.set(email, account);
  return updateAccount({ account, body: { email, isEmailConfirmed: true } });
}

function listSignIns({ account, database, signInId }) {
  const signIns = [...database.signInsByToken.values()]
    .filter((signIn) => signIn.account === account)
    .map(({ id, deviceName, createdAt }) => ({
      id,
      deviceName,
      isCurrent: id === signInId,
      createdAt,
      lastUsedAt: createdAt,
    }));
  return { signIns: signIns.sort((first, second) => second.isCurrent - first.isCurrent) };
}

export default [
  { method: 'GET', path: '/account', handle: ({ account }) => account.user },
  { method: 'PATCH', path: '/account', handle: updateAccount },
  { method: 'DELETE', path: '/account', status: 204, handle: deleteAccount },
  { method: 'POST', path: '/account/verify-password', status: 204, handle: verifyPassword },
  { method: 'POST', path: '/account/password', status: 204, handle: changePassword },
  { method: 'POST', path: '/account/email-code', status: 204, handle: sendConfirmationCode },
  { method: 'POST', path: '/account/email', handle: confirmEmail },
  { method: 'GET', path: '/account/sign-ins', handle: listSignIns },
  { method: 'DELETE', path: '/account/sign-ins', status: 204, handle: revokeOtherSignIns },
  { method: 'DELETE', path: '/account/sign-ins/{sign_in_id}', status: 204, handle: revokeSignIn },
];
