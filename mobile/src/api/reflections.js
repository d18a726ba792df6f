/** @typedef {import('./generated/schema').components['schemas']} Schemas */

/**
 * @param {Schemas['MessageRequest']} body
 * @returns {Promise<Schemas['ReplyResponse']>}
 */
export async function postMessage(api, sessionId, body) {
  return (await api.post(`/reflections/${sessionId}/messages`, body)).data;
}

export async function deleteSession(api, sessionId) {
  await api.delete(`/reflections/${sessionId}`);
}
