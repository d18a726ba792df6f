/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['SharePreviewRequest']} body
 * @returns {Promise<Schemas['SharePreview']>}
 */
export async function postSharePreview(api, body) {
  return (await api.post('/shares/preview', body)).data;
}

/**
 * @param {Schemas['ShareCreateRequest']} body
 * @returns {Promise<Schemas['ShareRow']>}
 */
export async function postShare(api, body) {
  return (await api.post('/shares', body)).data;
}

/** @returns {Promise<Schemas['ShareRow']>} */
export async function postShareRevocation(api, shareId) {
  return (await api.post(`/shares/${shareId}/revoke`)).data;
}

export async function deleteShareRecord(api, shareId) {
  await api.delete(`/shares/${shareId}`);
}

export async function deleteResponseRecord(api, shareId, responseId) {
  await api.delete(`/shares/${shareId}/responses/${responseId}`);
}
