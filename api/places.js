import { apiClient } from './client';

/**
 * @param {import('./schema').operations['searchPlaces']['parameters']['query']} params
 * @param {AbortSignal} signal
 * @returns {Promise<import('./schema').components['schemas']['PlaceList']>}
 */
export async function searchPlaces(params, signal) {
  const { data } = await apiClient.get('/places', { params, signal });
  return data;
}
