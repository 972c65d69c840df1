import { SvgCircle, SvgLine, SvgMarker } from './overlays';
import { createStreetLoader } from './streetTiles';
import SvgMapView from './SvgMapView';

/**
 * Creates the browser's map, which draws the streets that the dev server at `apiUrl` has imported.
 * @returns {import('../../services/map').MapService}
 */
export function createMap({ apiUrl }) {
  const loadStreetTile = createStreetLoader(apiUrl);
  const MapView = (props) => <SvgMapView {...props} loadStreetTile={loadStreetTile} />;
  return { MapView, Marker: SvgMarker, Line: SvgLine, Circle: SvgCircle };
}
