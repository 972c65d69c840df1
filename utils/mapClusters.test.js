import * as fc from 'fast-check';

import { clusterPoints, filterVisiblePoints } from './mapClusters';

const coordinate = (min) => fc.double({ min, max: min + 0.05, noNaN: true });
const pointLists = fc.array(fc.record({ lat: coordinate(60), lon: coordinate(25) }), {
  size: 'medium',
});

test('every point is in exactly one cluster at any zoom', () => {
  const property = fc.property(
    pointLists,
    fc.integer({ min: 0, max: 84 }),
    (points, quarterZoom) => {
      const clustered = clusterPoints(points, quarterZoom / 4).flatMap((cluster) => cluster.points);

      const indexes = clustered.map((point) => points.indexOf(point)).sort((a, b) => a - b);
      expect(indexes).toEqual([...points.keys()]);
    },
  );

  fc.assert(property, { seed: 20270110 });
});

test('points 100 m apart merge in a view of the city and separate in a view of the street', () => {
  const points = [
    { lat: 60.17, lon: 24.94 },
    { lat: 60.1709, lon: 24.94 },
  ];

  expect([clusterPoints(points, 13).length, clusterPoints(points, 17).length]).toEqual([1, 2]);
});

test('a view across the 180th meridian holds the points on both sides', () => {
  const [west, east, distant] = [179.99, -179.99, 179].map((lon) => ({ lat: -16.8, lon }));
  const region = { lat: -16.8, lon: 179.99, latDelta: 0.05, lonDelta: 0.05 };

  expect(filterVisiblePoints([west, east, distant], region)).toEqual([west, east]);
});
