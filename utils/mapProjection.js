import { wrapLongitude } from './geo';

/**
 * A Web Mercator view. `x` and `y` locate the centre, in [0, 1] across the world, and `scale` is
 * the width of the world in points.
 * @typedef {{ x: number, y: number, scale: number }} Camera
 */

const MAX_LATITUDE = 85;
const MIN_FRAME_SIZE = 40;

function projectLatitude(lat) {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI);
}

const unprojectLatitude = (y) => (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI;

export const projectPoint = ({ lat, lon }) => ({ x: lon / 360 + 0.5, y: projectLatitude(lat) });

export const unprojectPoint = ({ x, y }) => ({
  lat: unprojectLatitude(y),
  lon: wrapLongitude((x - 0.5) * 360),
});

/**
 * Returns the closest camera that shows all of `region` inside `size` less `padding`.
 * @returns {Camera}
 */
export function fitCamera(region, size, { top = 0, right = 0, bottom = 0, left = 0 } = {}) {
  const northY = projectLatitude(region.lat + region.latDelta / 2);
  const southY = projectLatitude(region.lat - region.latDelta / 2);
  const scale = Math.min(
    Math.max(MIN_FRAME_SIZE, size.width - left - right) / (region.lonDelta / 360),
    Math.max(MIN_FRAME_SIZE, size.height - top - bottom) / (southY - northY),
  );
  return {
    x: projectPoint(region).x + (right - left) / 2 / scale,
    y: (northY + southY) / 2 + (bottom - top) / 2 / scale,
    scale,
  };
}

/** Returns the region that `camera` shows in a view of `size`. */
export function getVisibleRegion(camera, size) {
  const halfHeight = size.height / 2 / camera.scale;
  const north = unprojectLatitude(camera.y - halfHeight);
  const south = unprojectLatitude(camera.y + halfHeight);
  return {
    lat: (north + south) / 2,
    lon: unprojectPoint(camera).lon,
    latDelta: north - south,
    lonDelta: Math.min(360, (size.width / camera.scale) * 360),
  };
}
