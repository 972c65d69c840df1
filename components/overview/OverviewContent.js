import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CRAWL_MODES } from '../../constants/crawlModes';
import { spacing } from '../../styles';
import { formatDateTime, formatDistance, formatDuration } from '../../utils/format';
import { getTotalDurationS, hasHiddenStops } from '../../utils/plan';
import Banner from '../Banner';
import Button from '../Button';
import Card from '../Card';
import Chip from '../Chip';
import Itinerary from '../crawls/Itinerary';
import RouteArtwork from '../crawls/RouteArtwork';
import TimeZoneNote from '../crawls/TimeZoneNote';
import RouteMap from '../map/RouteMap';
import ParticipantList from '../members/ParticipantList';
import TeamAssignmentSheet from '../members/TeamAssignmentSheet';
import SectionLabel from '../SectionLabel';
import StatTile from '../StatTile';
import Tag from '../Tag';
import Text from '../Text';
import Countdown from './Countdown';

const STATE_BANNERS = {
  live: { tone: 'success', message: 'This crawl is live now.' },
  finished: { tone: 'info', message: 'This crawl has finished.' },
  cancelled: { tone: 'danger', message: 'This crawl was cancelled.' },
};

export default function OverviewContent({ crawl }) {
  const navigation = useNavigation();
  const [isAssigning, setIsAssigning] = useState(false);
  const isOrganiser = crawl.myRole === 'organiser';
  const isUpcoming = crawl.state === 'upcoming';
  const organiser = crawl.participants.find(({ role }) => role === 'organiser');
  const comingCount = crawl.participants.filter(({ status }) => status === 'joined').length;

  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {crawl.title}
        </Text>
        <View style={styles.tags}>
          <Tag {...CRAWL_MODES[crawl.mode]} />
          {crawl.isSurprise && <Tag label="Surprise" />}
          <Text variant="small" muted>
            {formatDateTime(crawl.startAt)}
          </Text>
        </View>
      </View>
      {crawl.myStatus === 'invited' && (
        <Banner message={`${organiser?.user.displayName ?? 'A friend'} invited you.`} />
      )}
      {STATE_BANNERS[crawl.state] && <Banner {...STATE_BANNERS[crawl.state]} />}
      {isUpcoming && (
        <Countdown
          startAt={crawl.startAt}
          dueMessage={
            isOrganiser
              ? 'Tap Start when everyone is ready.'
              : 'Waiting for the organiser to start.'
          }
        />
      )}
      <RoutePreview crawl={crawl} />
      <View style={styles.stats}>
        <StatTile value={String(crawl.stops.length)} label="stops" />
        {crawl.routeDistanceM > 0 && (
          <StatTile
            value={formatDistance(crawl.routeDistanceM)}
            label={crawl.isEstimate ? 'walk, roughly' : 'walk'}
          />
        )}
        <StatTile
          value={formatDuration(getTotalDurationS(crawl.stops, crawl.routeDurationS))}
          label={hasHiddenStops(crawl) ? 'plus walking' : 'in total'}
        />
      </View>

      <SectionLabel>{`Who is coming · ${comingCount}`}</SectionLabel>
      <ParticipantList crawl={crawl} />
      {isOrganiser && isUpcoming && crawl.mode === 'race' && (
        <Button
          label="Assign players"
          icon={Users}
          variant="secondary"
          compact
          onPress={() => setIsAssigning(true)}
        />
      )}

      <SectionLabel>The plan</SectionLabel>
      <Itinerary
        crawl={crawl}
        onPressBar={(bar) => navigation.navigate('BarDetail', { barId: bar.id })}
      />
      <TimeZoneNote crawl={crawl} />
      <TeamAssignmentSheet
        crawl={crawl}
        visible={isAssigning}
        onClose={() => setIsAssigning(false)}
      />
    </>
  );
}

function RoutePreview({ crawl }) {
  if (!crawl.stops[0]?.bar) {
    return crawl.stops.length === 0 ? null : (
      <RouteArtwork isHidden title="The route is a secret" message="Clues lead the way." />
    );
  }
  return (
    <Card padded={false}>
      <RouteMap
        stops={crawl.stops}
        route={{ legs: crawl.stops.map((stop) => stop.leg) }}
        interactive={false}
        style={styles.map}
      />
      {hasHiddenStops(crawl) && (
        <Chip
          icon={MapPin}
          label={`Meet at ${crawl.stops[0].bar.name}`}
          style={styles.meetingPoint}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  map: { height: 224 },
  meetingPoint: { position: 'absolute', top: spacing.sm, left: spacing.md, maxWidth: '90%' },
  stats: { flexDirection: 'row', gap: spacing.sm },
});
