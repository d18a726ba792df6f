/**
 * A route is `{method, path, status?, isPublic?, handle}`. `handle` receives
 * `{params, query, body, token, account, signInId, database, server}`, and returns the response
 * body or throws an HttpError.
 */
import account from './account';
import auth from './auth';
import entries from './entries';
import reflections from './reflections';
import shares from './shares';
import subscription from './subscription';
import sync from './sync';

export default [
  ...account,
  ...auth,
  ...entries,
  ...reflections,
  ...shares,
  ...subscription,
  ...sync,
];
