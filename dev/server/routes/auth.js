import HttpError from '../HttpError';

const normalizeEmail = (email) => email.trim().toLowerCase();

const createSignIn = (database, account) => ({
  token: database.createToken(account),
  user: account.user,
});

function signUp({ body, database }) {
  const email = normalizeEmail(body.email);
  if (database.accountsByEmail.has(email)) throw new HttpError(409, 'email_taken');
  return createSignIn(database, database.createAccount({ ...body, email }));
}

function logIn({ body, database }) {
  const account = database.accountsByEmail.get(normalizeEmail(body.email));
  if (account?.password !== body.password) throw new HttpError(401, 'invalid_credentials');
  return createSignIn(database, account);
}

function logOut({ token, database }) {
  database.signInsByToken.delete(token);
}

export default [
  { method: 'POST', path: '/auth/signup', isPublic: true, handle: signUp },
  { method: 'POST', path: '/auth/login', isPublic: true, handle: logIn },
  { method: 'POST', path: '/auth/logout', status: 204, handle: logOut },
];
