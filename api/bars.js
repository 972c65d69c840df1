import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {import('./schema').operations['listBars']['parameters']['query']} params
 * @returns {Promise<Schemas['NearbyBarList']>}
 */
export async function listBars(params) {
  // The API takes a list as a repeated parameter, without brackets.
  const { data } = await apiClient.get('/bars', { params, paramsSerializer: { indexes: null } });
  return data;
}

/** @returns {Promise<Schemas['BarDetail']>} */
export async function getBar(barId) {
  const { data } = await apiClient.get(`/bars/${barId}`);
  return data;
}

/**
 * @param {Schemas['BarInput']} input
 * @returns {Promise<Schemas['Bar']>}
 */
export async function addBar(input) {
  const { data } = await apiClient.post('/bars', input);
  return data;
}

/** @returns {Promise<Schemas['BarList']>} */
export async function listFavourites() {
  const { data } = await apiClient.get('/me/favourites');
  return data;
}

export async function setFavourite(barId, isFavourite) {
  await apiClient({ method: isFavourite ? 'put' : 'delete', url: `/bars/${barId}/favourite` });
}

/** @param {Schemas['VoteTag']} tag */
export async function setTagVote(barId, tag, hasVote) {
  await apiClient({ method: hasVote ? 'put' : 'delete', url: `/bars/${barId}/votes/${tag}` });
}
