import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UserSummary'][]>} */
export async function listBlockedUsers() {
  const { data } = await apiClient.get('/blocks');
  return data.items;
}

export async function blockUser(userId) {
  await apiClient.put(`/blocks/${userId}`);
}

export async function unblockUser(userId) {
  await apiClient.delete(`/blocks/${userId}`);
}

/** @param {Schemas['ReportInput']} report */
export async function createReport(report) {
  await apiClient.post('/reports', report);
}
