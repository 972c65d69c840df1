import { getBounds, getRegionAround } from './geo';
import { fitCamera, getVisibleRegion, projectPoint } from './mapProjection';

const REGION = getRegionAround({ lat: 60.17, lon: 24.94 }, 500);
const SIZE = { width: 390, height: 800 };

describe('fitCamera', () => {
  it('fills the narrower side of the view', () => {
    const visibleRegion = getVisibleRegion(fitCamera(REGION, SIZE), SIZE);

    expect(visibleRegion.lonDelta).toBeCloseTo(REGION.lonDelta, 6);
    expect(visibleRegion.latDelta).toBeGreaterThan(REGION.latDelta);
  });

  it('keeps the region above the bottom padding', () => {
    const camera = fitCamera(REGION, SIZE, { bottom: 500 });
    const southEdge = projectPoint({ lat: getBounds(REGION).minLat, lon: REGION.lon });

    expect((southEdge.y - camera.y) * camera.scale + SIZE.height / 2).toBeCloseTo(300);
  });

  it('keeps a positive scale when the padding exceeds the view', () => {
    expect(fitCamera(REGION, SIZE, { top: 500, bottom: 500 }).scale).toBeGreaterThan(0);
  });
});
