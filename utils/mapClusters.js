import Supercluster from 'supercluster';

// The extension lets Node load this module in scripts/benchClusters.mjs.
import { getBounds, getRegionContaining } from './geo.js';

const TILE_SIZE = 256;
const CLUSTER_RADIUS = 52;
const MAX_CLUSTER_ZOOM = 18;
const ZOOM_STEP = 0.25;
const OVERSCAN_FACTOR = 1.5;
const MIN_EXPANSION_RADIUS_M = 20;
const WORLD_BOUNDS = [-180, -90, 180, 90];

/** Returns the zoom of a map `width` points wide that shows `region`, rounded to ZOOM_STEP. */
export function getZoom(region, width) {
  const zoom = Math.log2((360 / region.lonDelta) * (width / TILE_SIZE));
  return Math.max(0, Math.round(zoom / ZOOM_STEP) * ZOOM_STEP);
}

/** Clusters `points` for `zoom` alone. Building every level at once takes longer than a frame. */
export function createClusterIndex(points, zoom) {
  const level = Math.min(Math.floor(zoom), MAX_CLUSTER_ZOOM);
  // Supercluster has whole levels only, so the radius makes up for the fraction.
  const radius = CLUSTER_RADIUS * 2 ** (level - zoom);
  const options = { extent: TILE_SIZE, radius, minZoom: level, maxZoom: level };
  return new Supercluster(options).load(
    points.map((point) => ({
      type: 'Feature',
      properties: { point },
      geometry: { type: 'Point', coordinates: [point.lon, point.lat] },
    })),
  );
}

/**
 * Returns the single `bars` and the `clusters` in and just around `region`. A cluster has the `kind`
 * of its first bar.
 */
export function queryClusters(index, region, zoom) {
  const { minLon, minLat, maxLon, maxLat } = getBounds({
    ...region,
    latDelta: region.latDelta * OVERSCAN_FACTOR,
    lonDelta: region.lonDelta * OVERSCAN_FACTOR,
  });
  const features = index.getClusters([minLon, minLat, maxLon, maxLat], zoom);
  return {
    bars: features
      .filter(({ properties }) => !properties.cluster)
      .map(({ properties }) => properties.point),
    clusters: features
      .filter(({ properties }) => properties.cluster)
      .map(({ properties, geometry }) => ({
        id: properties.cluster_id,
        barCount: properties.point_count,
        kind: index.getLeaves(properties.cluster_id, 1)[0].properties.point.kind,
        lon: geometry.coordinates[0],
        lat: geometry.coordinates[1],
      })),
  };
}

/** Returns `points` in groups whose markers would overlap at `zoom`. */
export function groupOverlappingPoints(points, zoom) {
  const index = createClusterIndex(points, zoom);
  return index
    .getClusters(WORLD_BOUNDS, Math.min(zoom, MAX_CLUSTER_ZOOM))
    .map(({ properties }) =>
      properties.cluster ? listClusterPoints(index, properties.cluster_id) : [properties.point],
    );
}

function listClusterPoints(index, clusterId) {
  return index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.point);
}

/** Returns a region that holds the cluster's bars with a margin, close enough to separate them. */
export function getExpansionRegion(index, clusterId) {
  const region = getRegionContaining(listClusterPoints(index, clusterId), MIN_EXPANSION_RADIUS_M);
  return { ...region, latDelta: region.latDelta * 1.5, lonDelta: region.lonDelta * 1.5 };
}
