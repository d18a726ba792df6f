import HttpError from '../HttpError';

function updateAccount({ account, body }) {
  account.user = { ...account.user, ...body };
  return account.user;
}

function verifyPassword({ account, body }) {
  if (body.password !== account.password) throw new HttpError(403, 'wrong_password');
}

function deleteAccount({ account, body, database }) {
  if (body.password !== account.password) throw new HttpError(403, 'wrong_password');
  account.isDeleted = true;
  database.accountsByEmail.delete(account.user.email);
}

export default [
  { method: 'GET', path: '/account', handle: ({ account }) => account.user },
  { method: 'PATCH', path: '/account', handle: updateAccount },
  { method: 'DELETE', path: '/account', status: 204, handle: deleteAccount },
  { method: 'POST', path: '/account/verify-password', status: 204, handle: verifyPassword },
];
