import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['RollCall']>} */
export async function getRollCall(crawlId) {
  const { data } = await apiClient.get(`/crawls/${crawlId}/roll-call`);
  return data;
}

/** @returns {Promise<Schemas['RollCall']>} */
export async function updateRollCall(crawlId, status) {
  const { data } = await apiClient.put(`/crawls/${crawlId}/roll-call`, { status });
  return data;
}
