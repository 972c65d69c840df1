import { focusManager, onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { createPersistOptions, createQueryClient } from '../services/queryCache';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

/** Gives each user a cache of their own, and tells it when the app is online and in front. */
export function QueryProvider({ children }) {
  const { connectivity } = useServices();
  const userId = useAuth().user?.id ?? 'anonymous';

  useEffect(() => {
    onlineManager.setEventListener(connectivity.subscribe);
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, [connectivity]);

  return (
    <UserQueryProvider key={userId} userId={userId}>
      {children}
    </UserQueryProvider>
  );
}

function UserQueryProvider({ userId, children }) {
  const { storage } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() => createPersistOptions(storage, userId));

  useEffect(() => () => queryClient.clear(), [queryClient]);

  return (
    <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
      {children}
    </PersistQueryClientProvider>
  );
}
