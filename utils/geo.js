import polyline from '@mapbox/polyline';

/** @typedef {{ lat: number, lon: number }} Point */
/** @typedef {Point & { latDelta: number, lonDelta: number }} Region A centre and its full spans. */
/** @typedef {{ minLat: number, minLon: number, maxLat: number, maxLon: number }} Bounds */

const EARTH_RADIUS_M = 6371008.8;
const METRES_PER_DEGREE = (EARTH_RADIUS_M * Math.PI) / 180;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

/** Maps any longitude into [-180, 180). */
export function wrapLongitude(lon) {
  return lon >= -180 && lon < 180 ? lon : ((((lon + 180) % 360) + 360) % 360) - 180;
}

/** Returns the great-circle distance between two points, in metres. */
export function getDistanceM(from, to) {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lon - from.lon) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/**
 * Decodes a precision-5 polyline. A missing `geometry` gives no points.
 * @returns {Point[]}
 */
export function decodePolyline(geometry) {
  return polyline.decode(geometry ?? '').map(([lat, lon]) => ({ lat, lon }));
}

/**
 * Returns the region that just contains the circle of `radiusM` around `center`.
 * @returns {Region}
 */
export function getRegionAround(center, radiusM) {
  const latDelta = (2 * radiusM) / METRES_PER_DEGREE;
  const lonDelta = latDelta / Math.cos(toRadians(center.lat));
  return { lat: center.lat, lon: center.lon, latDelta, lonDelta };
}

/**
 * Returns the smallest region that contains every point and is at least `minRadiusM` from its
 * centre to each edge. `points` must not be empty and may straddle the 180th meridian.
 * @returns {Region}
 */
export function getRegionContaining(points, minRadiusM = 0) {
  const originLon = points[0].lon;
  const lats = points.map((point) => point.lat);
  const lonOffsets = points.map((point) => wrapLongitude(point.lon - originLon));
  const [minLat, maxLat] = [Math.min(...lats), Math.max(...lats)];
  const [minOffset, maxOffset] = [Math.min(...lonOffsets), Math.max(...lonOffsets)];
  const center = {
    lat: (minLat + maxLat) / 2,
    lon: wrapLongitude(originLon + (minOffset + maxOffset) / 2),
  };
  const minimum = getRegionAround(center, minRadiusM);
  return {
    ...center,
    latDelta: Math.max(maxLat - minLat, minimum.latDelta),
    lonDelta: Math.max(maxOffset - minOffset, minimum.lonDelta),
  };
}

/**
 * Returns the edges of `region`. Longitudes are not wrapped, so `minLon <= maxLon` always holds.
 * @returns {Bounds}
 */
export function getBounds({ lat, lon, latDelta, lonDelta }) {
  return {
    minLat: lat - latDelta / 2,
    minLon: lon - lonDelta / 2,
    maxLat: lat + latDelta / 2,
    maxLon: lon + lonDelta / 2,
  };
}
