/**
 * The app store's billing. This build has no store adapter, so every method reports the store as
 * unavailable. docs/subscription.md describes the interface that an adapter implements.
 */

/** `code` is 'store_unavailable' or 'purchase_failed'. */
export class BillingError extends Error {
  constructor(code) {
    super(`Billing failed with code "${code}".`);
    this.name = 'BillingError';
    this.code = code;
  }
}

async function rejectAsUnavailable() {
  throw new BillingError('store_unavailable');
}

export default {
  getStatus: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
};
