import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo } from 'react';
import { createItemSender } from '../api/queueItems';
import { createOfflineQueue } from '../services/offlineQueue/offlineQueue';
import { useAuth } from './AuthContext';
import { useServices } from './ServicesContext';

export const OfflineQueueContext = createContext(null);

/** Runs the signed-in user's queue, and replays it on start, reconnect and foreground. */
export function OfflineQueueProvider({ children }) {
  const { storage, files, crashReporter } = useServices();
  const { user, token } = useAuth();
  const queryClient = useQueryClient();
  const userId = user?.id;

  const queue = useMemo(
    () =>
      createOfflineQueue({
        userId,
        storage,
        files,
        send: createItemSender({ token, files }),
        isOnline: () => onlineManager.isOnline(),
        refresh: () => queryClient.invalidateQueries(),
        onError: crashReporter.recordError,
      }),
    [userId, token, storage, files, crashReporter, queryClient],
  );

  useEffect(() => {
    if (!userId) return undefined;
    queue.start().catch(crashReporter.recordError);
    const unsubscribeFromNetwork = onlineManager.subscribe(queue.flush);
    const unsubscribeFromFocus = focusManager.subscribe(queue.flush);
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromFocus();
      queue.stop();
    };
  }, [queue, userId, crashReporter]);

  return <OfflineQueueContext value={queue}>{children}</OfflineQueueContext>;
}
