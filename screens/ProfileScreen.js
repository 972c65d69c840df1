import MapIcon from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import { HISTORY_SECTIONS } from '../components/profile/historySections';
import ProfileSummary from '../components/profile/ProfileSummary';
import VisitedBarsMap from '../components/profile/VisitedBarsMap';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import { useFavouriteBars } from '../hooks/useBars';
import { usePastCrawls } from '../hooks/useCrawls';
import { useFriendships } from '../hooks/useFriends';
import { useMe, useMyCheckIns, useMyStats } from '../hooks/useMe';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

// In a shorter window the map preview would push the history off the screen.
const MIN_MAP_PREVIEW_WINDOW_HEIGHT = 780;

export default function ProfileScreen({ navigation }) {
  const [sectionName, setSectionName] = useState('checkIns');
  const isCompact = useWindowDimensions().height < MIN_MAP_PREVIEW_WINDOW_HEIGHT;
  const me = useMe();
  const stats = useMyStats();
  const friendships = useFriendships();
  const sectionQueries = {
    checkIns: useMyCheckIns(),
    crawls: usePastCrawls('finished'),
    favourites: useFavouriteBars(),
  };
  const section = HISTORY_SECTIONS.find(({ value }) => value === sectionName);

  function refetchAll() {
    const queries = [me, stats, friendships, ...Object.values(sectionQueries)];
    return Promise.all(queries.map((query) => query.refetch()));
  }
  useRefetchOnFocus({ refetch: refetchAll });

  const visitedBars = stats.data?.visitedBars ?? [];
  const hasMap = visitedBars.length > 0;
  const openMap = () => navigation.navigate('VisitedBars');
  const headerActions = (
    <>
      {hasMap && isCompact && <IconButton icon={MapIcon} label="Your map" onPress={openMap} />}
      <IconButton
        icon={Settings}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );

  return (
    <Screen
      header={<Header large title="Profile" right={headerActions} />}
      scroll={false}
      padded={false}
    >
      <QueryList
        query={sectionQueries[sectionName]}
        onRefresh={refetchAll}
        renderItem={section.renderItem}
        header={
          <>
            <ProfileSummary user={me.data} stats={stats} />
            {hasMap && !isCompact && <VisitedBarsMap bars={visitedBars} onPress={openMap} />}
            <SegmentedControl
              label="History"
              options={HISTORY_SECTIONS}
              value={sectionName}
              onChange={setSectionName}
            />
          </>
        }
        empty={
          <EmptyState
            {...section.empty}
            onAction={() => navigation.navigate('Home', { screen: section.emptyTab })}
          />
        }
      />
    </Screen>
  );
}
