import { layOutBadges } from './badgeLayout';

const SIZE = { width: 240, height: 140 };
const DIAMETER = 26;
const CORNER_POINTS = Array(18).fill({ x: 18, y: 18 });

test('badges that do not overlap stay on their points', () => {
  const points = [
    { x: 20, y: 20 },
    { x: 60, y: 20 },
  ];

  expect(layOutBadges(points, DIAMETER, SIZE)).toEqual(points);
});

test('18 badges on one point do not overlap', () => {
  const centers = layOutBadges(CORNER_POINTS, DIAMETER, SIZE);

  const distances = centers.flatMap((a, index) =>
    centers.slice(0, index).map((b) => Math.hypot(a.x - b.x, a.y - b.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(DIAMETER);
});

test('a displaced badge stays inside the frame', () => {
  const centers = layOutBadges(CORNER_POINTS, DIAMETER, SIZE);

  const margins = centers.flatMap(({ x, y }) => [x, y, SIZE.width - x, SIZE.height - y]);
  expect(Math.min(...margins)).toBeGreaterThanOrEqual(DIAMETER / 2);
});
