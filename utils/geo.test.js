import {
  decodePolyline,
  getBounds,
  getDistanceM,
  getRegionAround,
  getRegionContaining,
} from './geo';

const HELSINKI = { lat: 60.1699, lon: 24.9384 };

describe('getDistanceM', () => {
  it('measures one degree of latitude as 111.2 km', () => {
    expect(getDistanceM({ lat: 60, lon: 25 }, { lat: 61, lon: 25 })).toBeCloseTo(111195, 0);
  });

  it('takes the short way across the 180th meridian', () => {
    expect(getDistanceM({ lat: 0, lon: 179.999 }, { lat: 0, lon: -179.999 })).toBeCloseTo(222, 0);
  });
});

describe('decodePolyline', () => {
  it('decodes precision-5 coordinates', () => {
    expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
      { lat: 38.5, lon: -120.2 },
      { lat: 40.7, lon: -120.95 },
    ]);
  });

  it('returns no points for a withheld geometry', () => {
    expect(decodePolyline(undefined)).toEqual([]);
  });
});

describe('getRegionAround', () => {
  it('reaches radiusM to the north and to the east', () => {
    const { maxLat, maxLon } = getBounds(getRegionAround(HELSINKI, 500));

    expect(getDistanceM(HELSINKI, { ...HELSINKI, lat: maxLat })).toBeCloseTo(500, 0);
    expect(getDistanceM(HELSINKI, { ...HELSINKI, lon: maxLon })).toBeCloseTo(500, 0);
  });
});

describe('getRegionContaining', () => {
  it('gives a single point the minimum radius', () => {
    expect(getRegionContaining([HELSINKI], 100)).toEqual(getRegionAround(HELSINKI, 100));
  });

  it('stays narrow across the 180th meridian', () => {
    const region = getRegionContaining([
      { lat: -16.8, lon: 179.99 },
      { lat: -16.8, lon: -179.97 },
    ]);

    expect(region.lon).toBeCloseTo(-179.99);
    expect(region.lonDelta).toBeCloseTo(0.04);
  });
});
