import Supercluster from 'supercluster';

// The extension lets Node load this module in scripts/benchClusters.mjs.
import { getBounds, getRegionContaining } from './geo.js';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 52;
const CELL_SIZE = 18;
const MAX_CLUSTER_ZOOM = 18;
const ZOOM_STEP = 0.25;
const OVERSCAN_FACTOR = 1.5;
const EXPANSION_FACTOR = 1.5;
const MIN_EXPANSION_RADIUS_M = 20;
const WORLD_BOUNDS = [-180, -90, 180, 90];

/** Returns the zoom of a map `width` points wide that shows `region`, rounded to ZOOM_STEP. */
export function getZoom(region, width) {
  const zoom = Math.log2((360 / region.lonDelta) * (width / TILE_SIZE));
  return Math.max(0, Math.round(zoom / ZOOM_STEP) * ZOOM_STEP);
}

/** Returns the `points` in and just around `region`. */
export function filterVisiblePoints(points, region) {
  const { minLat, minLon, maxLat, maxLon } = getBounds(scaleRegion(region, OVERSCAN_FACTOR));
  // The remainder wraps a longitude across the 180th meridian.
  return points.filter(
    ({ lat, lon }) =>
      lat >= minLat && lat <= maxLat && (lon - minLon + 720) % 360 <= maxLon - minLon,
  );
}

/** Returns `{ lat, lon, points }` for each group of `points` whose markers would overlap at `zoom`. */
export function clusterPoints(points, zoom) {
  const level = Math.min(Math.floor(zoom), MAX_CLUSTER_ZOOM);
  // Supercluster has whole levels only, so the radius makes up for the fraction.
  const radius = CLUSTER_RADIUS * 2 ** (level - zoom);
  const index = new Supercluster({ extent: TILE_SIZE, radius, minZoom: level, maxZoom: level });
  index.load(
    groupByCell(points, zoom).map((cell) => ({
      type: 'Feature',
      properties: { cell },
      geometry: { type: 'Point', coordinates: [cell[0].lon, cell[0].lat] },
    })),
  );
  return index.getClusters(WORLD_BOUNDS, level).map((feature) => {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const leaves = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const [lon, lat] = feature.geometry.coordinates;
    return { lat, lon, points: leaves.flatMap(({ properties }) => properties.cell) };
  });
}

/**
 * Points in one small cell overlap anyway. Indexing cells in their place keeps thousands of points
 * within a frame on Hermes, which has no JIT compiler.
 */
function groupByCell(points, zoom) {
  const cellsPerDegree = (TILE_SIZE * 2 ** zoom) / 360 / CELL_SIZE;
  const cells = new Map();
  for (const point of points) {
    const key = `${Math.floor(point.lat * cellsPerDegree)},${Math.floor(point.lon * cellsPerDegree)}`;
    if (cells.has(key)) cells.get(key).push(point);
    else cells.set(key, [point]);
  }
  return [...cells.values()];
}

/** Returns a region that holds `points` with a margin, close enough to separate them. */
export function getExpansionRegion(points) {
  return scaleRegion(getRegionContaining(points, MIN_EXPANSION_RADIUS_M), EXPANSION_FACTOR);
}

function scaleRegion(region, factor) {
  return { ...region, latDelta: region.latDelta * factor, lonDelta: region.lonDelta * factor };
}
