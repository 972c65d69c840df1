import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';

const PERMISSION_KEY = ['locationPermission'];

/**
 * Returns the location permission, which is undefined until the first read. It is read again after
 * a return from Settings. Call `requestPermission` only from a control that explains the prompt.
 */
export function useLocationPermission() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: permission, refetch } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: location.getPermission,
    meta: { persist: false },
  });

  useEffect(() => location.onPermissionChange(() => refetch()), [location, refetch]);

  async function requestPermission() {
    const nextPermission = await location.requestPermission();
    queryClient.setQueryData(PERMISSION_KEY, nextPermission);
    return nextPermission;
  }

  return { permission, requestPermission, openSettings: () => location.openSettings(permission) };
}
