import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** `permission` is undefined while loading. It is read again when the app returns from Settings. */
export function useCameraPermission() {
  const { camera } = useServices();
  const query = useQuery({
    queryKey: ['cameraPermission'],
    queryFn: () => camera.getPermission(),
    meta: { persist: false },
  });

  async function requestPermission() {
    await camera.requestPermission();
    await query.refetch();
  }

  return { permission: query.data, requestPermission };
}
