import { apiClient, createAuthorizationHeader } from './client';
import { uploadPhoto } from './photos';

const ACTION_REQUESTS = {
  checkIn: ({ barId, crawlId, lat, lon, accuracyM, occurredAt }) => ({
    method: 'post',
    url: '/check-ins',
    data: { barId, crawlId, lat, lon, accuracyM, occurredAt },
  }),
  golfScore: ({ crawlId, stopId, sips, isSkipped, userId, occurredAt }) => ({
    method: 'put',
    url: `/crawls/${crawlId}/stops/${stopId}/golf-score`,
    data: { sips, isSkipped, userId, occurredAt },
  }),
  challenge: ({ crawlId, stopId, occurredAt }) => ({
    method: 'put',
    url: `/crawls/${crawlId}/stops/${stopId}/challenge`,
    data: { occurredAt },
  }),
};

/**
 * Creates the offline queue's `send`. It carries its owner's `token`, so that a request can never
 * go out as whoever signed in afterwards.
 */
export function createItemSender({ token, files }) {
  return async function sendItem({ id, kind, payload }, onProgress) {
    const headers = { ...createAuthorizationHeader(token), 'Idempotency-Key': id };
    if (kind === 'photo') {
      onProgress(0);
      const file = await files.createUploadPart(files.getUri(payload.fileName));
      const onUploadProgress = (event) => onProgress(event.progress ?? 0);
      return uploadPhoto(payload.crawlId, { ...payload, file }, { headers, onUploadProgress });
    }
    const { data } = await apiClient.request({ ...ACTION_REQUESTS[kind](payload), headers });
    return data;
  };
}
