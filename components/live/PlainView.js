import HomeSafeRow from '../homeSafe/HomeSafeRow';
import DelayNotice from '../plan/DelayNotice';
import ChallengeList from './ChallengeList';
import CheckInFooter from './CheckInFooter';
import ConnectionBanner from './ConnectionBanner';
import FinalActionButton from './FinalActionButton';
import LocationOffer from './LocationOffer';
import MapLayout from './MapLayout';
import NextStopRow from './NextStopRow';
import StopCard from './StopCard';
import StopList from './StopList';

export default function PlainView({ live, onOpenSheet }) {
  const { crawl, stops, groupStop, currentStop } = live;
  const footer = live.checkInStop ? (
    <CheckInFooter live={live} />
  ) : (
    <FinalActionButton live={live} onOpenSheet={onOpenSheet} />
  );

  return (
    <MapLayout live={live} footer={footer} onOpenSheet={onOpenSheet}>
      <ConnectionBanner crawlId={crawl.id} />
      <StopCard
        overline={groupStop ? `At stop ${groupStop.order} of ${stops.length}` : 'Meet at stop 1'}
        stop={currentStop}
        usersById={live.usersById}
        memberCount={live.members.length}
      />
      {groupStop && <NextStopRow live={live} />}
      <DelayNotice live={live} />
      <LocationOffer live={live} />
      <ChallengeList live={live} />
      <StopList live={live} />
      <HomeSafeRow crawlId={crawl.id} />
    </MapLayout>
  );
}
