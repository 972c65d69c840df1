import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['RouteInput']} input
 * @returns {Promise<Schemas['Route']>}
 */
export async function computeRoute(input) {
  const { data } = await apiClient.post('/routes', input);
  return data;
}

/** @returns {Promise<Schemas['ClueDraft'][]>} */
export async function draftClues(barIds) {
  const { data } = await apiClient.post('/clue-drafts', { barIds });
  return data.items;
}
