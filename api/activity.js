import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Feed']>} */
export async function getFeed(cursor) {
  const { data } = await apiClient.get('/feed', { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['LeaderboardEntry'][]>} */
export async function getLeaderboard({ period, timeZone }) {
  const { data } = await apiClient.get('/leaderboard', { params: { period, timeZone } });
  return data.items;
}

/** @returns {Promise<Schemas['NotificationList']>} */
export async function listNotifications(cursor) {
  const { data } = await apiClient.get('/notifications', { params: { cursor } });
  return data;
}

/** @param {string} until The `createdAt` of the newest notification that was displayed. */
export async function markNotificationsRead(until) {
  await apiClient.post('/notifications/read', { until });
}
