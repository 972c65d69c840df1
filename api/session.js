import { apiClient, createAuthorizationHeader } from './client';

export async function revokeSession(token) {
  await apiClient.delete('/auth/session', { headers: createAuthorizationHeader(token) });
}
