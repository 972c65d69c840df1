import axios from 'axios';

import { decodePolyline, getBounds } from '../../utils/geo';
import { projectPoint } from '../../utils/mapProjection';
import { toSvgPath } from './viewport';

const TILE_HEIGHTS_DEG = [0.01, 0.02, 0.04, 0.08];
const MAX_TILE_COUNT = 12;

/** Width of the world in the units of a tile's paths, which are relative to its `origin`. */
export const PATH_SCALE = 2 ** 25;

function listIndexes(min, max, step) {
  const first = Math.floor(min / step);
  return Array.from({ length: Math.floor(max / step) - first + 1 }, (_, index) => first + index);
}

/** Lists the smallest tiles that cover `region`, or none when it is too large to draw. */
export function listStreetTiles(region) {
  const { minLat, minLon, maxLat, maxLon } = getBounds(region);
  for (const height of TILE_HEIGHTS_DEG) {
    const width = height * 2;
    const rows = listIndexes(minLat, maxLat, height);
    const columns = listIndexes(Math.max(minLon, -180), Math.min(maxLon, 179.999), width);
    if (rows.length * columns.length <= MAX_TILE_COUNT) {
      return rows.flatMap((row) =>
        columns.map((column) => ({
          minLat: row * height,
          minLon: column * width,
          maxLat: (row + 1) * height,
          maxLon: (column + 1) * width,
        })),
      );
    }
  }
  return [];
}

function toTilePath(geometries, origin) {
  const toPosition = (point) => {
    const { x, y } = projectPoint(point);
    return { x: (x - origin.x) * PATH_SCALE, y: (y - origin.y) * PATH_SCALE };
  };
  return geometries.map((geometry) => toSvgPath(decodePolyline(geometry).map(toPosition))).join('');
}

/** Returns a function that resolves a tile's bounds to its SVG paths, fetching each tile once. */
export function createStreetLoader(apiUrl) {
  const requestsByKey = new Map();

  async function fetchTile(bounds, key) {
    try {
      const { data } = await axios.get(`${apiUrl}/dev/streets`, { params: bounds });
      const origin = projectPoint({ lat: bounds.maxLat, lon: bounds.minLon });
      return {
        key,
        origin,
        minorPath: toTilePath(data.items, origin),
        majorPath: toTilePath(data.major ?? [], origin),
      };
    } catch (error) {
      requestsByKey.delete(key);
      throw error;
    }
  }

  return (bounds) => {
    const key = Object.values(bounds).join();
    if (!requestsByKey.has(key)) {
      requestsByKey.set(key, fetchTile(bounds, key));
    }
    return requestsByKey.get(key);
  };
}
