import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { deletePhoto, hidePhoto, listPhotos, uploadAvatar } from '../api/photos';
import { getServerTime } from '../api/serverClock';
import { useServices } from '../context/ServicesContext';
import { useOfflineQueue, usePendingItems } from './useOfflineQueue';
import { usePagedQuery } from './usePagedQuery';

const MAX_PHOTO_SIDE_PX = 2048;
const MAX_AVATAR_SIDE_PX = 1024;

const photoKeys = { album: (crawlId) => ['photos', crawlId] };

const selectAlbum = ({ pages }) => ({
  photos: pages.flatMap((page) => page.items),
  totalCount: pages[0].totalCount,
});

/** A crawl's album, newest first: its `photos`, and this phone's `uploads` that are still queued. */
export function useAlbum(crawlId) {
  const query = usePagedQuery(photoKeys.album(crawlId), (cursor) => listPhotos(crawlId, cursor), {
    select: selectAlbum,
  });
  const queueItems = usePendingItems('photo', crawlId);

  const album = useMemo(() => {
    const { photos = [], totalCount = 0 } = query.data ?? {};
    const newestItems = [...queueItems].reverse();
    const sentPhotos = newestItems
      .filter((item) => item.status === 'sent' && !photos.some(({ id }) => id === item.reply.id))
      .map((item) => item.reply);
    return {
      photos: [...sentPhotos, ...photos],
      totalCount: totalCount + sentPhotos.length,
      uploads: newestItems.filter((item) => item.status !== 'sent'),
    };
  }, [query.data, queueItems]);

  return { query, ...album };
}

/** Converts and queues `{ pickedImages, caption }`. Resolves to the images that could not be added. */
export function useAddPhotos(crawlId) {
  const { images, crashReporter } = useServices();
  const { addPhoto } = useOfflineQueue();
  return useMutation({
    async mutationFn({ pickedImages, caption }) {
      const occurredAt = new Date(getServerTime()).toISOString();
      const failedImages = [];
      // One at a time, because each decoded image takes tens of megabytes.
      for (const image of pickedImages) {
        try {
          const uri = await images.convertToJpeg(image, MAX_PHOTO_SIDE_PX);
          await addPhoto({ crawlId, uri, caption, occurredAt });
        } catch (error) {
          crashReporter.recordError(error);
          failedImages.push(image);
        }
      }
      return failedImages;
    },
  });
}

function usePhotoRemoval(removePhoto) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (photo) => removePhoto(photo.id),
    // The feed and the results show photos too.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}

export const useDeletePhoto = () => usePhotoRemoval(deletePhoto);

export const useHidePhoto = () => usePhotoRemoval(hidePhoto);

function usePhotoExport(exportFile) {
  const { files } = useServices();
  return useMutation({
    mutationFn: async (photo) =>
      exportFile(await files.download(photo.url, `hopline-${photo.id}.jpg`)),
  });
}

export const useSharePhoto = () => usePhotoExport(useServices().sharing.shareImage);

/** Resolves to false when the user has not allowed saving to the gallery. */
export const useSavePhoto = () => usePhotoExport(useServices().mediaLibrary.savePhoto);

/** Returns a function that uploads a picked image as the avatar, and resolves to the profile. */
export function useAvatarUploader() {
  const { images, files } = useServices();
  return async (image) => {
    const uri = await images.convertToJpeg(image, MAX_AVATAR_SIDE_PX);
    return uploadAvatar(await files.createUploadPart(uri));
  };
}
