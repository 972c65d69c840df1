import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {Promise<Schemas['Crawl']>} CrawlReply */

/** @returns {Promise<Schemas['JoinPreview']>} */
export async function previewJoinCode(joinCode) {
  const { data } = await apiClient.get(`/join-codes/${encodeURIComponent(joinCode)}`);
  return data;
}

/**
 * @param {Schemas['JoinInput']} input
 * @returns {CrawlReply}
 */
export async function joinCrawl(input) {
  const { data } = await apiClient.post('/crawls/join', input);
  return data;
}

/** @returns {CrawlReply} */
export async function renewJoinCode(crawlId) {
  const { data } = await apiClient.post(`/crawls/${crawlId}/join-code`);
  return data;
}

/** @returns {CrawlReply} */
export async function revokeJoinCode(crawlId) {
  const { data } = await apiClient.delete(`/crawls/${crawlId}/join-code`);
  return data;
}

/** @returns {CrawlReply} */
export async function inviteFriends(crawlId, userIds) {
  const { data } = await apiClient.post(`/crawls/${crawlId}/invitations`, { userIds });
  return data;
}

/** @returns {CrawlReply} */
export async function acceptInvitation(crawlId) {
  const { data } = await apiClient.post(`/crawls/${crawlId}/accept`);
  return data;
}

export async function declineInvitation(crawlId) {
  await apiClient.post(`/crawls/${crawlId}/decline`);
}

export async function leaveCrawl(crawlId) {
  await apiClient.post(`/crawls/${crawlId}/leave`);
}

/** @returns {CrawlReply} */
export async function removeParticipant(crawlId, userId) {
  const { data } = await apiClient.delete(`/crawls/${crawlId}/participants/${userId}`);
  return data;
}

/** @returns {CrawlReply} */
export async function transferOrganiserRole(crawlId, userId) {
  const { data } = await apiClient.put(`/crawls/${crawlId}/organiser`, { userId });
  return data;
}

/**
 * @param {Schemas['TeamAssignment'][]} assignments
 * @returns {CrawlReply}
 */
export async function assignTeams(crawlId, assignments) {
  const { data } = await apiClient.put(`/crawls/${crawlId}/team-assignments`, { assignments });
  return data;
}

/** @returns {CrawlReply} */
export async function balanceTeams(crawlId) {
  const { data } = await apiClient.post(`/crawls/${crawlId}/team-assignments/balance`);
  return data;
}
