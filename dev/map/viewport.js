import { createContext } from 'react';

import { projectPoint, unprojectPoint } from '../../utils/mapProjection';

const EQUATOR_LENGTH_M = 40075017;

/** Holds the `camera` and `size` of the enclosing map. */
export const ViewportContext = createContext(null);

export function toScreenPosition(point, { camera, size }) {
  const { x, y } = projectPoint(point);
  const offsetX = x - camera.x;
  return {
    x: (offsetX - Math.round(offsetX)) * camera.scale + size.width / 2,
    y: (y - camera.y) * camera.scale + size.height / 2,
  };
}

export function getPointsPerMetre(camera) {
  const { lat } = unprojectPoint(camera);
  return camera.scale / (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180));
}

export const toSvgPath = (positions) =>
  `M${positions.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
