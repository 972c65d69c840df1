import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { map } from '.';

const mockAnimateToRegion = jest.fn();

jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const { View } = require('react-native');
  function MockMapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockAnimateToRegion }));
    return <View testID="native-map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMapView,
    Marker: (props) => <View testID="native-marker" {...props} />,
    Polyline: (props) => <View testID="native-polyline" {...props} />,
    Circle: (props) => <View testID="native-circle" {...props} />,
  };
});

const POINT = { lat: 60.17, lon: 24.94 };
const LAT_LNG = { latitude: 60.17, longitude: 24.94 };
const REGION = { ...POINT, latDelta: 0.01, lonDelta: 0.02 };
const NATIVE_REGION = { ...LAT_LNG, latitudeDelta: 0.01, longitudeDelta: 0.02 };

const getNativeMap = () => screen.getByTestId('native-map');

describe('MapView', () => {
  beforeEach(() => mockAnimateToRegion.mockClear());

  it('opens dark on the region, without points of interest', () => {
    render(<map.MapView region={REGION} interactive />);

    expect(getNativeMap().props).toMatchObject({
      initialRegion: NATIVE_REGION,
      userInterfaceStyle: 'dark',
      showsPointsOfInterests: false,
      customMapStyle: expect.arrayContaining([
        { featureType: 'poi', elementType: 'labels', stylers: [{ visibility: 'off' }] },
      ]),
    });
  });

  it('disables gestures when not interactive', () => {
    render(<map.MapView region={REGION} interactive={false} />);

    expect(getNativeMap().props).toMatchObject({ scrollEnabled: false, zoomEnabled: false });
  });

  it('defers a region change until the native map is ready', () => {
    render(<map.MapView region={REGION} />);
    screen.rerender(<map.MapView region={{ ...REGION, lat: 61 }} />);
    expect(mockAnimateToRegion).not.toHaveBeenCalled();

    fireEvent(getNativeMap(), 'mapReady');

    expect(mockAnimateToRegion.mock.calls).toEqual([[{ ...NATIVE_REGION, latitude: 61 }, 300]]);
  });

  it('leaves the camera alone while the region is unchanged', () => {
    render(<map.MapView region={REGION} />);
    fireEvent(getNativeMap(), 'mapReady');
    screen.rerender(<map.MapView region={REGION} />);

    expect(mockAnimateToRegion).not.toHaveBeenCalled();
  });

  it('reports a positive lonDelta across the 180th meridian', () => {
    const onRegionChange = jest.fn();
    render(<map.MapView region={REGION} onRegionChange={onRegionChange} />);

    fireEvent(getNativeMap(), 'regionChangeComplete', { ...NATIVE_REGION, longitudeDelta: -359 });

    expect(onRegionChange).toHaveBeenCalledWith({ ...REGION, lonDelta: 1 });
  });
});

describe('Marker', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  it('tracks view changes only just after its appearance changes', () => {
    const isTracking = () => screen.getByTestId('native-marker').props.tracksViewChanges;
    render(<map.Marker point={POINT} appearanceKey="upcoming" />);
    expect(isTracking()).toBe(true);

    act(() => jest.advanceTimersByTime(500));
    expect(isTracking()).toBe(false);

    screen.rerender(<map.Marker point={POINT} appearanceKey="done" />);
    expect(isTracking()).toBe(true);
  });
});

describe('Line', () => {
  it('has a dash pattern only when dashed', () => {
    render(<map.Line points={[POINT, POINT]} isDashed />);
    expect(screen.getByTestId('native-polyline').props).toMatchObject({
      coordinates: [LAT_LNG, LAT_LNG],
      lineDashPattern: [2, 10],
    });

    screen.rerender(<map.Line points={[POINT, POINT]} />);
    expect(screen.getByTestId('native-polyline').props.lineDashPattern).toBeUndefined();
  });
});

describe('Circle', () => {
  it('passes its centre and its radius in metres', () => {
    render(<map.Circle center={POINT} radiusM={100} />);

    expect(screen.getByTestId('native-circle').props).toMatchObject({
      center: LAT_LNG,
      radius: 100,
    });
  });
});
