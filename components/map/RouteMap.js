import { decodePolyline } from '../../utils/geo';
import MapCanvas from './MapCanvas';
import RouteLine from './RouteLine';
import StopMarker from './StopMarker';

/**
 * A crawl's stops and route, fitted to the view unless `region` or `fitPoints` is given. A stop
 * whose `bar` is withheld is not drawn, and the others keep their numbers.
 */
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
      {stops.map(
        ({ bar, status }, index) =>
          bar && (
            <StopMarker
              key={bar.id}
              point={{ lat: bar.lat, lon: bar.lon }}
              number={index + 1}
              name={bar.name}
              status={status}
            />
          ),
      )}
      {children}
    </MapCanvas>
  );
}
