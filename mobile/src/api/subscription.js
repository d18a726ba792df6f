/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['StoreReceipt']} storeReceipt
 * @returns {Promise<Schemas['Account']>}
 */
export async function postReceipt(api, storeReceipt) {
  return (await api.post('/subscription/receipts', storeReceipt)).data;
}
