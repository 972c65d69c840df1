import { apiClient } from './client';

/** @typedef {import('./schema').components['schemas']} Schemas */

const UPLOAD_TIMEOUT_MS = 120_000;

function createUploadForm(fields) {
  const form = new FormData();
  Object.entries(fields)
    .filter(([, value]) => value)
    .forEach(([name, value]) => form.append(name, value));
  return form;
}

/** @returns {Promise<Schemas['PhotoList']>} */
export async function listPhotos(crawlId, cursor) {
  const { data } = await apiClient.get(`/crawls/${crawlId}/photos`, { params: { cursor } });
  return data;
}

/** @returns {Promise<Schemas['Photo']>} */
export async function uploadPhoto(crawlId, { file, caption, occurredAt }, config) {
  const form = createUploadForm({ file, caption, occurredAt });
  const { data } = await apiClient.postForm(`/crawls/${crawlId}/photos`, form, {
    timeout: UPLOAD_TIMEOUT_MS,
    ...config,
  });
  return data;
}

export async function deletePhoto(photoId) {
  await apiClient.delete(`/photos/${photoId}`);
}

export async function hidePhoto(photoId) {
  await apiClient.post(`/photos/${photoId}/hide`);
}

/** @returns {Promise<Schemas['Me']>} */
export async function uploadAvatar(file) {
  const form = createUploadForm({ file });
  const { data } = await apiClient.putForm('/me/avatar', form, { timeout: UPLOAD_TIMEOUT_MS });
  return data;
}
