import { useLivePositions } from '../../hooks/useLiveCrawl';
import { usePosition } from '../../hooks/usePosition';
import { useServerTime } from '../../hooks/useServerTime';
import { formatRelativeTime } from '../../utils/format';
import { getStopStatus } from '../../utils/liveView';
import AvatarMarker from '../map/AvatarMarker';
import RouteMap from '../map/RouteMap';
import UserDot from '../map/UserDot';

const AGE_INTERVAL_MS = 15_000;
const STALE_AGE_MS = 5 * 60_000;

/** The visible stops and legs of a live crawl, with the user and their friends. */
export default function LiveMap({ live, ...canvasProps }) {
  const { crawl, stops, currentStop, usersById } = live;
  return (
    <RouteMap
      stops={stops.map((stop) => ({ ...stop, status: getStopStatus(stop, currentStop) }))}
      route={{ legs: stops.map((stop) => stop.leg) }}
      {...canvasProps}
    >
      <FriendMarkers crawlId={crawl.id} usersById={usersById} />
      <OwnMarker />
    </RouteMap>
  );
}

function FriendMarkers({ crawlId, usersById }) {
  const { data: positions = [] } = useLivePositions(crawlId);
  const now = useServerTime(AGE_INTERVAL_MS);
  return positions
    .filter(({ userId }) => usersById[userId])
    .map(({ userId, lat, lon, unixTime }) => (
      <AvatarMarker
        key={userId}
        point={{ lat, lon }}
        user={usersById[userId]}
        ageLabel={formatRelativeTime(unixTime * 1000, now)}
        isStale={now - unixTime * 1000 > STALE_AGE_MS}
      />
    ));
}

function OwnMarker() {
  const { position } = usePosition();
  return position && <UserDot point={{ lat: position.lat, lon: position.lon }} />;
}
