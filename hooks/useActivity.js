import { useQuery } from '@tanstack/react-query';
import { getFeed, getLeaderboard } from '../api/activity';
import { getTimeZone } from '../utils/locale';
import { usePagedQuery } from './usePagedQuery';

export function useFeed() {
  return usePagedQuery(['activity', 'feed'], getFeed);
}

/** @param {'week' | 'all'} period */
export function useLeaderboard(period) {
  return useQuery({
    queryKey: ['activity', 'leaderboard', period],
    queryFn: () => getLeaderboard({ period, timeZone: getTimeZone() }),
  });
}
