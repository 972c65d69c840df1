const SEARCH_STEP = 4;
const DIRECTION_COUNT = 16;

const getDistance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y);

function listPointsAround({ x, y }, distance) {
  return Array.from({ length: DIRECTION_COUNT }, (_, index) => {
    const angle = (2 * Math.PI * index) / DIRECTION_COUNT;
    return { x: x + distance * Math.cos(angle), y: y + distance * Math.sin(angle) };
  });
}

/**
 * Returns the centre of a round badge for each of `points`: the point itself, or else the nearest
 * position inside `size` at which a badge of `diameter` overlaps no earlier one.
 */
export function layOutBadges(points, diameter, { width, height }) {
  const radius = diameter / 2;
  const centers = [];
  const isFree = (candidate) =>
    candidate.x >= radius &&
    candidate.x <= width - radius &&
    candidate.y >= radius &&
    candidate.y <= height - radius &&
    centers.every((center) => getDistance(center, candidate) >= diameter);

  function findCenter(point) {
    for (let distance = 0; distance < Math.max(width, height); distance += SEARCH_STEP) {
      const center = listPointsAround(point, distance).find(isFree);
      if (center) return center;
    }
    return point;
  }

  for (const point of points) centers.push(findCenter(point));
  return centers;
}
