import { useState } from 'react';

import { useCheckIn } from '../../hooks/useCheckIn';
import { useGolfHole } from '../../hooks/useGolfHole';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import CheckInButton from '../checkIn/CheckInButton';
import CheckInHint from '../checkIn/CheckInHint';
import Header from '../Header';
import HomeSafeRow from '../homeSafe/HomeSafeRow';
import ChallengeList from '../live/ChallengeList';
import CheckInFooter from '../live/CheckInFooter';
import ConnectionBanner from '../live/ConnectionBanner';
import FinalActionButton from '../live/FinalActionButton';
import LiveHeaderActions from '../live/LiveHeaderActions';
import LocationOffer from '../live/LocationOffer';
import NextStopRow from '../live/NextStopRow';
import DelayNotice from '../plan/DelayNotice';
import Screen from '../Screen';
import HoleCard from './HoleCard';
import Scorecard from './Scorecard';
import ScoreSheet from './ScoreSheet';

export default function GolfView({ live, onOpenSheet }) {
  const { crawl, stops, golf, usersById, userId, isOrganiser } = live;
  const hole = useGolfHole(live, userId);
  const [correctedPlayerId, setCorrectedPlayerId] = useState(null);
  const needsCheckIn = !hole.isSaved && live.checkInStopIds.includes(hole.stop.id);

  return (
    <Screen
      header={
        <Header
          back="down"
          title={crawl.title}
          right={<LiveHeaderActions crawlId={crawl.id} onOpenSheet={onOpenSheet} />}
        />
      }
      footer={<GolfFooter live={live} hole={hole} onOpenSheet={onOpenSheet} />}
    >
      <ConnectionBanner crawlId={crawl.id} />
      <HoleCard hole={hole} stops={stops}>
        {needsCheckIn && <HoleCheckIn live={live} bar={hole.stop.bar} />}
      </HoleCard>
      <Scorecard
        card={golf}
        stops={stops}
        usersById={usersById}
        userId={userId}
        currentStopId={hole.stop.id}
        onPressPlayer={isOrganiser ? setCorrectedPlayerId : undefined}
      />
      <NextStopRow live={live} />
      <DelayNotice live={live} />
      <ChallengeList live={live} />
      <LocationOffer live={live} />
      <HomeSafeRow crawlId={crawl.id} />
      {correctedPlayerId && (
        <ScoreSheet
          live={live}
          playerId={correctedPlayerId}
          onClose={() => setCorrectedPlayerId(null)}
        />
      )}
    </Screen>
  );
}

function GolfFooter({ live, hole, onOpenSheet }) {
  const { isLargeText } = useLargeTextLayout();
  if (!hole.isSaved) {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={isLargeText ? 'Skip' : 'Skip hole'}
          aria-label="Skip hole"
          onPress={hole.skip}
        />
        <Button label="Save score" onPress={hole.save} />
      </ButtonRow>
    );
  }
  if (live.checkInStop) return <CheckInFooter live={live} />;
  return <FinalActionButton live={live} onOpenSheet={onOpenSheet} />;
}

// The footer holds Save score, and a score needs no check-in.
function HoleCheckIn({ live, bar }) {
  const checkIn = useCheckIn({ crawlId: live.crawl.id, bar });
  return (
    <>
      <CheckInButton compact variant="secondary" checkIn={checkIn} />
      <CheckInHint checkIn={checkIn} />
    </>
  );
}
