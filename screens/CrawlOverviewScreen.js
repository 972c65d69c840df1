import { useIsFocused } from '@react-navigation/native';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import { useEffect, useRef, useState } from 'react';

import CrawlMenu, { listRemovals } from '../components/crawls/CrawlMenu';
import CrawlSkeleton from '../components/crawls/CrawlSkeleton';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import InviteSheet from '../components/members/InviteSheet';
import OverviewContent from '../components/overview/OverviewContent';
import OverviewFooter from '../components/overview/OverviewFooter';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useCrawl } from '../hooks/useCrawls';

const POLL_INTERVAL_MS = 10_000;

/** Replaces the overview with Live Crawl when the user's crawl starts, or they accept a live one. */
function useOpenOnStart(navigation, crawl, isFocused) {
  const wasWaiting = useRef(false);
  const crawlId = crawl?.id;
  const isPlayable = crawl?.state === 'live' && crawl.myStatus !== 'invited';

  useEffect(() => {
    if (!crawlId) return;
    if (!isPlayable) wasWaiting.current = true;
    else if (wasWaiting.current && isFocused) navigation.replace('LiveCrawl', { crawlId });
  }, [navigation, crawlId, isPlayable, isFocused]);
}

export default function CrawlOverviewScreen({ navigation, route }) {
  const { crawlId } = route.params;
  const isFocused = useIsFocused();
  const [openSheet, setOpenSheet] = useState(null);
  const crawlQuery = useCrawl(crawlId, { refetchInterval: isFocused && POLL_INTERVAL_MS });
  const isGone = crawlQuery.error?.response?.status === 404;
  const crawl = isGone ? undefined : crawlQuery.data;
  const closeSheet = () => setOpenSheet(null);
  const openCrawls = () => navigation.popTo('Home', { screen: 'Crawls' });

  useOpenOnStart(navigation, crawl, isFocused);

  if (isGone) {
    return (
      <Screen header={<Header />}>
        <EmptyState
          icon={CalendarX}
          title="This crawl is not available"
          message="It was deleted, or you are no longer part of it."
          actionLabel="See your crawls"
          onAction={openCrawls}
        />
      </Screen>
    );
  }

  const isUpcoming = crawl?.state === 'upcoming';
  const headerActions = crawl && (
    <>
      {isUpcoming && crawl.myRole === 'organiser' && (
        <IconButton
          icon={Pencil}
          label="Edit plan"
          onPress={() => navigation.navigate('CrawlEditor', { crawlId })}
        />
      )}
      {(isUpcoming || listRemovals(crawl).length > 0) && (
        <IconButton icon={Ellipsis} label="More options" onPress={() => setOpenSheet('menu')} />
      )}
    </>
  );

  return (
    <Screen
      header={<Header right={headerActions} />}
      footer={
        crawl &&
        crawl.state !== 'cancelled' && (
          <OverviewFooter crawl={crawl} onInvite={() => setOpenSheet('invite')} />
        )
      }
      onRefresh={crawlQuery.refetch}
    >
      <QueryView query={crawlQuery} skeleton={<CrawlSkeleton />}>
        {() => (
          <>
            <OverviewContent crawl={crawl} />
            <InviteSheet crawl={crawl} visible={openSheet === 'invite'} onClose={closeSheet} />
            <CrawlMenu
              crawl={crawl}
              visible={openSheet === 'menu'}
              onClose={closeSheet}
              onRemoved={openCrawls}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
