/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ClassificationResponse']>} */
export async function postClassify(api, entryId) {
  return (await api.post(`/entries/${entryId}/classify`)).data;
}
