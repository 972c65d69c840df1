import { focusManager, onlineManager, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useRef } from 'react';
import { AppState } from 'react-native';
import { persistClockOffset } from '../services/clockOffsetStore';
import { createUserCache } from '../services/queryCache';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

/** Gives each user a cache of their own, and tells it when the app is online and in front. */
export function QueryProvider({ children }) {
  const services = useServices();
  const userId = useAuth().user?.id ?? 'anonymous';
  const cache = useMemo(() => createUserCache(services.storage, userId), [services, userId]);
  const previousCacheRef = useRef(cache);

  // Not an effect's cleanup: Android also unmounts the app when the user merely leaves it.
  useEffect(() => {
    if (previousCacheRef.current !== cache) previousCacheRef.current.discard();
    previousCacheRef.current = cache;
  }, [cache]);

  useEffect(() => persistClockOffset(services), [services]);

  useEffect(() => {
    onlineManager.setEventListener(services.connectivity.subscribe);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [services]);

  return (
    <PersistQueryClientProvider
      key={userId}
      client={cache.queryClient}
      persistOptions={cache.persistOptions}
    >
      <RestoreGate>{children}</RestoreGate>
    </PersistQueryClientProvider>
  );
}

/** Holds the screens back until the stored cache is read, so that they start with its data. */
function RestoreGate({ children }) {
  return useIsRestoring() ? null : children;
}
