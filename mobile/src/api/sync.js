/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['PushRequest']} body
 * @returns {Promise<Schemas['PushResponse']>}
 */
export async function postPush(api, body) {
  return (await api.post('/sync/push', body)).data;
}

/** @returns {Promise<Schemas['PullResponse']>} */
export async function getPull(api, cursor) {
  return (await api.get('/sync/pull', { params: { since: cursor } })).data;
}
