/** An account's signed-in devices. */

export function createSignIn(database, account, deviceName = null) {
  const token = database.createToken(account);
  const createdAt = new Date().toISOString();
  Object.assign(database.signInsByToken.get(token), { deviceName, createdAt });
  return { token, restoreTicket: `ticket-${account.user.id}`, user: account.user };
}

/** Revokes each sign-in of `account` for whose id `isRevoked` returns true. */
export function revokeSignIns(database, account, isRevoked = () => true) {
  for (const [token, signIn] of database.signInsByToken) {
    if (signIn.account === account && isRevoked(signIn.id)) database.signInsByToken.delete(token);
  }
}
