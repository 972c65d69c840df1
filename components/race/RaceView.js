import { useState } from 'react';
import { View } from 'react-native';

import HomeSafeRow from '../homeSafe/HomeSafeRow';
import ChallengeList from '../live/ChallengeList';
import CheckInFooter from '../live/CheckInFooter';
import ConnectionBanner from '../live/ConnectionBanner';
import FinalActionButton from '../live/FinalActionButton';
import LocationOffer from '../live/LocationOffer';
import MapLayout from '../live/MapLayout';
import StopList from '../live/StopList';
import DelayNotice from '../plan/DelayNotice';
import FreezeBanner from './FreezeBanner';
import LateJoiners from './LateJoiners';
import RaceCard from './RaceCard';
import RaceNotices from './RaceNotices';
import SabotageButton from './SabotageButton';
import TeamSheet from './TeamSheet';
import TeamStandings from './TeamStandings';

export default function RaceView({ live, onOpenSheet }) {
  const { crawl, myTeam, isOrganiser } = live;
  const [openTeamId, setOpenTeamId] = useState(null);
  const [cardBottom, setCardBottom] = useState(0);

  return (
    <MapLayout
      live={live}
      inputBottom={cardBottom}
      footer={<RaceFooter live={live} onOpenSheet={onOpenSheet} />}
      onOpenSheet={onOpenSheet}
    >
      <ConnectionBanner crawlId={crawl.id} />
      {myTeam && <FreezeBanner live={live} />}
      <View
        testID="race-card"
        onLayout={({ nativeEvent: { layout } }) => setCardBottom(layout.y + layout.height)}
      >
        <RaceCard live={live} />
      </View>
      {isOrganiser && <LateJoiners live={live} />}
      <TeamStandings live={live} onOpenTeam={setOpenTeamId} />
      <RaceNotices live={live} />
      <DelayNotice live={live} />
      {myTeam && <ChallengeList live={live} />}
      <LocationOffer live={live} />
      <StopList live={live} />
      <HomeSafeRow crawlId={crawl.id} />
      {openTeamId && (
        <TeamSheet live={live} teamId={openTeamId} onClose={() => setOpenTeamId(null)} />
      )}
    </MapLayout>
  );
}

function RaceFooter({ live, onOpenSheet }) {
  const { myTeam, checkInStop, winnerTeam } = live;
  const isRacing = myTeam && !myTeam.finishedAt;

  if (isRacing && checkInStop) {
    return (
      <CheckInFooter live={live}>
        <SabotageButton live={live} sharesRow />
      </CheckInFooter>
    );
  }
  if (isRacing) return <SabotageButton live={live} />;
  return (
    <FinalActionButton
      live={live}
      variant={winnerTeam ? 'primary' : 'secondary'}
      onOpenSheet={onOpenSheet}
    />
  );
}
