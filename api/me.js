import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Me']>} */
export async function getMe() {
  const { data } = await apiClient.get('/me');
  return data;
}

/**
 * @param {Schemas['MeUpdate']} update
 * @returns {Promise<Schemas['Me']>}
 */
export async function updateMe(update) {
  const { data } = await apiClient.patch('/me', update);
  return data;
}

/** @returns {Promise<Schemas['Me']>} */
export async function deleteAvatar() {
  const { data } = await apiClient.delete('/me/avatar');
  return data;
}

export async function deleteMe() {
  await apiClient.delete('/me');
}

/** @returns {Promise<Schemas['DataExport']>} */
export async function exportMyData() {
  const { data } = await apiClient.get('/me/export');
  return data;
}

/** @returns {Promise<Schemas['ProfileStats']>} */
export async function getMyStats() {
  const { data } = await apiClient.get('/me/stats');
  return data;
}

/** @returns {Promise<Schemas['CheckInHistory']>} */
export async function listMyCheckIns(cursor) {
  const { data } = await apiClient.get('/me/check-ins', { params: { cursor } });
  return data;
}
