/** Sends store receipts to the server, which alone decides the tier. */
import { postReceipt } from '../../api/subscription';
import { receiveUser, selectUser } from '../session';

export const selectIsSubscribed = (state) => selectUser(state)?.tier === 'paid';

/** Resolves to whether the account is now on the paid tier. */
function submitReceipt(storeReceipt) {
  return async (dispatch, getState, { api }) => {
    const user = await postReceipt(api, storeReceipt);
    if (selectUser(getState())?.id === user.id) dispatch(receiveUser(user));
    return user.tier === 'paid';
  };
}

/**
 * Sends the store's current receipt, which is how a renewal reaches the server, and resolves to the
 * product on sale. It rejects if the store is unavailable. On any failure the known tier holds.
 */
export function refreshSubscription() {
  return async (dispatch, _getState, { services }) => {
    const { product, storeReceipt } = await services.billing.getStatus();
    // The receipt may be another account's, and the next refresh repeats a failed request.
    if (storeReceipt) await dispatch(submitReceipt(storeReceipt)).catch(() => {});
    return product;
  };
}

/**
 * Resolves to 'subscribed', 'cancelled', 'pending', or 'unconfirmed' when the store has charged the
 * user and the server has not set the tier.
 */
export function purchaseSubscription() {
  return async (dispatch, getState, { services: { billing, systemUi } }) => {
    const userId = selectUser(getState()).id;
    const { outcome, storeReceipt } = await systemUi.track(() => billing.purchase({ userId }));
    if (outcome !== 'purchased') return outcome;
    const isSubscribed = await dispatch(submitReceipt(storeReceipt)).catch(() => false);
    return isSubscribed ? 'subscribed' : 'unconfirmed';
  };
}

/** Resolves to 'subscribed' or 'nothingToRestore'. */
export function restoreSubscription() {
  return async (dispatch, _getState, { services: { billing, systemUi } }) => {
    const storeReceipt = await systemUi.track(() => billing.restore());
    const isSubscribed = storeReceipt && (await dispatch(submitReceipt(storeReceipt)));
    return isSubscribed ? 'subscribed' : 'nothingToRestore';
  };
}
