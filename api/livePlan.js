import { apiClient } from './client';

export async function addStop(crawlId, barId) {
  await apiClient.post(`/crawls/${crawlId}/stops`, { barId });
}

export async function dropStop(crawlId, stopId) {
  await apiClient.delete(`/crawls/${crawlId}/stops/${stopId}`);
}

export async function replaceStopBar(crawlId, stopId, barId) {
  await apiClient.put(`/crawls/${crawlId}/stops/${stopId}/bar`, { barId });
}

export async function reorderStops(crawlId, stopIds) {
  await apiClient.put(`/crawls/${crawlId}/stop-order`, { stopIds });
}
