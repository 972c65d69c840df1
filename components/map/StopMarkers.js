import { useContext } from 'react';

import { projectPoint } from '../../utils/mapProjection';
import { MapContext } from './MapContext';
import StopMarker from './StopMarker';

const MIN_SPACING = 22;

/** Returns the stops whose numbers fit at `scale` without overlap. The current one always does. */
function selectNumberedStops(stops, scale) {
  const isOverlapping = (a, b) => Math.hypot(a.x - b.x, a.y - b.y) * scale < MIN_SPACING;
  const numberedStops = stops.filter(({ status }) => status === 'current');
  for (const stop of stops) {
    if (!numberedStops.some((other) => isOverlapping(stop, other))) numberedStops.push(stop);
  }
  return numberedStops;
}

/**
 * Numbers `stops` in order, leaving out those whose `bar` is withheld. A stop that would overlap
 * another is a dot until the map is zoomed in.
 */
export default function StopMarkers({ stops }) {
  const { visibleRegion, size } = useContext(MapContext);
  const visibleStops = stops.flatMap(({ bar, status }, index) =>
    bar ? [{ bar, status, number: index + 1, ...projectPoint(bar) }] : [],
  );
  const numberedStops = selectNumberedStops(
    visibleStops,
    (size.width * 360) / visibleRegion.lonDelta,
  );

  return visibleStops.map((stop) => (
    <StopMarker
      key={stop.bar.id}
      point={{ lat: stop.bar.lat, lon: stop.bar.lon }}
      number={stop.number}
      name={stop.bar.name}
      status={stop.status}
      isDot={!numberedStops.includes(stop)}
    />
  ));
}
