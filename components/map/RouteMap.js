import { decodePolyline } from '../../utils/geo';
import MapCanvas from './MapCanvas';
import RouteLine from './RouteLine';
import StopMarkers from './StopMarkers';

/** A crawl's stops and route, fitted to the view unless `region` or `fitPoints` is given. */
export default function RouteMap({ stops, route, children, ...canvasProps }) {
  const legsWithGeometry = route?.legs?.filter((leg) => leg?.geometry) ?? [];
  const lines = legsWithGeometry.length > 0 ? legsWithGeometry : [route].filter(Boolean);
  const fitPoints = [
    ...stops.map((stop) => stop.bar).filter(Boolean),
    ...lines.flatMap((line) => decodePolyline(line.geometry)),
  ];

  return (
    <MapCanvas fitPoints={fitPoints} {...canvasProps}>
      {lines.map((line, index) => (
        <RouteLine key={index} geometry={line.geometry} isEstimate={line.isEstimate} />
      ))}
      <StopMarkers stops={stops} />
      {children}
    </MapCanvas>
  );
}
