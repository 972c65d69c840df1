import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getRollCall, updateRollCall } from '../api/rollCall';

const ROLL_CALL_INTERVAL_MS = 30_000;

const getRollCallKey = (crawlId) => ['rollCall', crawlId];

export function useRollCall(crawlId) {
  const isFocused = useIsFocused();
  return useQuery({
    queryKey: getRollCallKey(crawlId),
    queryFn: () => getRollCall(crawlId),
    refetchInterval: ({ state }) =>
      isFocused && state.data?.isOpen !== false && ROLL_CALL_INTERVAL_MS,
  });
}

export function useUpdateRollCall(crawlId) {
  const queryClient = useQueryClient();
  const queryKey = getRollCallKey(crawlId);
  return useMutation({
    mutationFn: (status) => updateRollCall(crawlId, status),
    onSuccess: async (rollCall) => {
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, rollCall);
    },
  });
}
