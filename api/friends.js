import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['Friendship'][]>} */
export async function listFriendships() {
  const { data } = await apiClient.get('/friendships');
  return data.items;
}

/** @returns {Promise<Schemas['Friendship']>} */
export async function requestFriendship(username) {
  const { data } = await apiClient.post('/friendships', { username });
  return data;
}

export async function acceptFriendship(friendshipId) {
  await apiClient.post(`/friendships/${friendshipId}/accept`);
}

export async function declineFriendship(friendshipId) {
  await apiClient.post(`/friendships/${friendshipId}/decline`);
}

export async function removeFriendship(friendshipId) {
  await apiClient.delete(`/friendships/${friendshipId}`);
}

/** @returns {Promise<Schemas['UserProfile']>} */
export async function getUserProfile(userId) {
  const { data } = await apiClient.get(`/users/${userId}`);
  return data;
}
