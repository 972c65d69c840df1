import { useIsFocused } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import Route from 'lucide-react-native/icons/route';
import { useEffect } from 'react';

import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import LiveCrawl from '../components/live/LiveCrawl';
import LiveSkeleton from '../components/live/LiveSkeleton';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { crawlKeys } from '../hooks/useCrawls';
import { useLiveCrawl } from '../hooks/useLiveCrawl';
import { getCrawlRoute } from '../navigation/crawlRoute';

export default function LiveCrawlScreen({ navigation, route }) {
  const { crawlId, showJoinCode = false } = route.params;
  const queryClient = useQueryClient();
  const query = useLiveCrawl(crawlId);
  const crawl = query.data?.crawl;
  const isGone = query.error?.response?.status === 404;
  // `replace` acts on the top route, and a cached state can predate Start.
  const canRedirect = useIsFocused() && query.isFetchedAfterMount;

  useEffect(() => {
    if (!crawl || crawl.state === 'live' || !canRedirect) return;
    queryClient.invalidateQueries({ queryKey: crawlKeys.lists });
    navigation.replace(...getCrawlRoute(crawl));
  }, [crawl, canRedirect, navigation, queryClient]);

  if (crawl?.state === 'live' && !isGone) {
    return <LiveCrawl state={query.data} showJoinCode={showJoinCode} />;
  }
  return (
    <Screen header={<Header back="down" title={crawl?.title} />}>
      {isGone ? (
        <EmptyState
          icon={Route}
          title="You're not in this crawl"
          message="You left it, or the organiser removed you."
          actionLabel="See your crawls"
          onAction={() => navigation.popTo('Home', { screen: 'Crawls' })}
        />
      ) : (
        <QueryView query={query} skeleton={<LiveSkeleton />}>
          {() => <LiveSkeleton />}
        </QueryView>
      )}
    </Screen>
  );
}
