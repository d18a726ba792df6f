/** Mailed codes. An account's latest is `account.emailCode`, where tests read it. */
import HttpError from './HttpError';

const CODE_LENGTH = 8;
let issuedCodeCount = 0;

export function issueCode(account, purpose, email) {
  issuedCodeCount += 1;
  account.emailCode = { purpose, email, code: String(issuedCodeCount).padStart(CODE_LENGTH, '0') };
}

/** Returns the address that `code` was mailed to. */
export function redeemCode(account, purpose, code) {
  const emailCode = account?.emailCode;
  if (emailCode?.purpose !== purpose || emailCode.code !== code) {
    throw new HttpError(403, 'invalid_code');
  }
  account.emailCode = null;
  return emailCode.email;
}
