import { issueCode, redeemCode } from '../emailCodes';
import HttpError from '../HttpError';
import { createSignIn, revokeSignIns } from '../signIns';

export const normalizeEmail = (email) => email.trim().toLowerCase();

const findAccount = ({ body, database }) =>
  database.accountsByEmail.get(normalizeEmail(body.email));

function signUp({ body, database }) {
  if (findAccount({ body, database })) throw new HttpError(409, 'email_taken');
  const account = database.createAccount({ ...body, email: normalizeEmail(body.email) });
  return createSignIn(database, account, body.deviceName);
}

function logIn({ body, database }) {
  const account = findAccount({ body, database });
  if (account?.password !== body.password) throw new HttpError(401, 'invalid_credentials');
  return createSignIn(database, account, body.deviceName);
}

function logOut({ token, database }) {
  database.signInsByToken.delete(token);
}

function sendResetCode(request) {
  const account = findAccount(request);
  if (account?.user.isEmailConfirmed) issueCode(account, 'resetPassword', account.user.email);
}

function resetPassword({ body, database }) {
  const account = findAccount({ body, database });
  redeemCode(account, 'resetPassword', body.code);
  account.password = body.password;
  revokeSignIns(database, account);
}

export default [
  { method: 'POST', path: '/auth/signup', isPublic: true, handle: signUp },
  { method: 'POST', path: '/auth/login', isPublic: true, handle: logIn },
  { method: 'POST', path: '/auth/logout', status: 204, handle: logOut },
  { method: 'POST', path: '/auth/reset-code', isPublic: true, status: 204, handle: sendResetCode },
  {
    method: 'POST',
    path: '/auth/reset-password',
    isPublic: true,
    status: 204,
    handle: resetPassword,
  },
];
