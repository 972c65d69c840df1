import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import { HISTORY_SECTIONS } from '../components/profile/historySections';
import ProfileSummary from '../components/profile/ProfileSummary';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import { useFavouriteBars } from '../hooks/useBars';
import { usePastCrawls } from '../hooks/useCrawls';
import { useFriendships } from '../hooks/useFriends';
import { useMe, useMyCheckIns, useMyStats } from '../hooks/useMe';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export default function ProfileScreen({ navigation }) {
  const [sectionName, setSectionName] = useState('checkIns');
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

  const settingsButton = (
    <IconButton icon={Settings} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );

  return (
    <Screen
      header={<Header large title="Profile" right={settingsButton} />}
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
