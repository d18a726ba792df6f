import { addMonths } from 'date-fns';
import { v4 as createUuid } from 'uuid';

import { BillingError } from '../../mobile/src/services/billing';

const PRODUCT = { price: '$4.99', period: 'month' };

/**
 * A store that charges nothing, and whose receipts only the development server accepts.
 * `controls.fakeStoreBehavior` can be set to 'unreachable', 'failed', 'cancelled' or 'pending'. The
 * default `controls` is the global object, which a debugger console or an end-to-end test reaches.
 */
export default function createFakeBilling(controls = globalThis) {
  let subscription = null;

  function requireStore() {
    if (controls.fakeStoreBehavior === 'unreachable') throw new BillingError('store_unavailable');
  }

  /** The subscription is never cancelled, so each receipt runs for a month from now. */
  function getReceipt() {
    if (!subscription) return null;
    const expiresAt = addMonths(new Date(), 1).toISOString();
    return { store: 'fake', receipt: JSON.stringify({ ...subscription, expiresAt }) };
  }

  return {
    async getStatus() {
      requireStore();
      return { product: PRODUCT, storeReceipt: getReceipt() };
    },

    async purchase({ userId }) {
      requireStore();
      if (controls.fakeStoreBehavior === 'failed') throw new BillingError('purchase_failed');
      if (controls.fakeStoreBehavior) return { outcome: controls.fakeStoreBehavior };
      subscription = { subscriptionId: createUuid(), userId };
      return { outcome: 'purchased', storeReceipt: getReceipt() };
    },

    async restore() {
      requireStore();
      return getReceipt();
    },
  };
}
