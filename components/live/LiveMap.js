import { useContext } from 'react';

import { useLivePositions } from '../../hooks/useLiveCrawl';
import { usePosition } from '../../hooks/usePosition';
import { useServerTime } from '../../hooks/useServerTime';
import { formatRelativeTime } from '../../utils/format';
import { getStopStatus } from '../../utils/liveView';
import { clusterPoints, getZoom } from '../../utils/mapClusters';
import AvatarMarker from '../map/AvatarMarker';
import { MapContext } from '../map/MapContext';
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

/** Friends who stand together share a pin, which states the age of its oldest position. */
function FriendMarkers({ crawlId, usersById }) {
  const { visibleRegion, size } = useContext(MapContext);
  const { data: positions = [] } = useLivePositions(crawlId);
  const now = useServerTime(AGE_INTERVAL_MS);
  const memberPositions = positions.filter(({ userId }) => usersById[userId]);
  const clusters = clusterPoints(memberPositions, getZoom(visibleRegion, size.width));

  return clusters.map(({ lat, lon, points }) => {
    const oldestTime = Math.min(...points.map(({ unixTime }) => unixTime)) * 1000;
    return (
      <AvatarMarker
        key={points[0].userId}
        point={{ lat, lon }}
        users={points.map(({ userId }) => usersById[userId])}
        ageLabel={formatRelativeTime(oldestTime, now)}
        isStale={now - oldestTime > STALE_AGE_MS}
      />
    );
  });
}

function OwnMarker() {
  const { position } = usePosition();
  return position && <UserDot point={{ lat: position.lat, lon: position.lon }} />;
}
