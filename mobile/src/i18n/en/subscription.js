import { preventWrapping } from '../preventWrapping';

export default {
  productName: 'Tuckleaf Plus',
  freePlan: 'Free plan',
  allowance: (count, total) => `${count} of ${total} reflections left this month`,
  unlimited: 'Unlimited reflections',
  staysFree: 'Diaries, patterns and shares stay free',

  paywallTitle: 'Keep reflecting with Wren',
  allowanceReturns: (total, date) =>
    `Your ${total} free reflections return on ${preventWrapping(date)}`,
  allowanceResets: (count, total, date) =>
    `${count} free left. Back to ${total} on ${preventWrapping(date)}`,
  loadingPrice: 'Asking the store for the price',
  renews: { month: 'Renews monthly', year: 'Renews yearly' },
  renewalTerms: ({ price, period }) =>
    `${price} a ${period} until you cancel in the store, at least 24 hours before it renews.`,
  receiptNote: 'Anyone who shares your store account or card may see the charge.',
  subscribe: 'Subscribe',
  decline: 'Not now',
  purchasing: 'Waiting for the store',
  restore: 'Restore purchase',
  terms: 'Terms',
  privacy: 'Privacy',
  supportQuestion: 'Not feeling safe?',
  supportLink: 'Support is always free.',
  offline: 'Subscribing needs a connection.',
  subscribedToast: 'Tuckleaf Plus is on',
  confirmPurchase: 'Confirm my purchase',
  outcomes: {
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    pending: 'The store is still approving your payment. Plus starts when it’s done.',
    unconfirmed: 'Your purchase went through, but we couldn’t confirm it yet. You won’t pay twice.',
    nothingToRestore: 'This store account has no active subscription to restore.',
  },

  manageMessage:
    'Your subscription renews until you cancel it in the store. If it ends, you keep everything you’ve written.',
  manage: 'Manage in the store',

  errors: {
    store_unavailable: 'The store isn’t available right now. Your plan hasn’t changed.',
    purchase_failed: 'The store couldn’t complete the purchase. Check your payment method.',
    invalid_receipt: 'We couldn’t confirm that purchase with the store.',
    receipt_in_use: 'That subscription belongs to another Tuckleaf account.',
  },
};
