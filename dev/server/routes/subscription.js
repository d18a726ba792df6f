import HttpError from '../HttpError';

/** Accepts the receipts of fakes/createFakeBilling.js. */
function submitReceipt({ account, body }) {
  if (body.store !== 'fake') throw new HttpError(422, 'invalid_receipt');
  if (JSON.parse(body.receipt).userId !== account.user.id) {
    throw new HttpError(409, 'receipt_in_use');
  }
  account.user = { ...account.user, tier: 'paid' };
  return account.user;
}

export default [{ method: 'POST', path: '/subscription/receipts', handle: submitReceipt }];
