import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fakeMap } from '../../test/fakeMap';
import { BARS } from '../../test/planning';
import { renderWithProviders } from '../../test/render';
import { getRegionAround } from '../../utils/geo';
import AvatarMarker from './AvatarMarker';
import BarClusters from './BarClusters';
import MapCanvas from './MapCanvas';
import RouteMap from './RouteMap';

const GEOMETRY = '_p~iF~ps|U_ulLnnqC';
const WIDE_REGION = getRegionAround(BARS[0], 5000);

const clone = (value) => JSON.parse(JSON.stringify(value));
const getCameraRegion = () => screen.getByTestId('map-view').props.region;
const listMarkerLabels = () =>
  screen.getAllByTestId('map-marker').map((marker) => marker.props.accessibilityLabel);

async function renderMap(element, options) {
  await renderWithProviders(element, options);
  fireEvent(screen.getByTestId('map-canvas'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
}

describe('MapCanvas', () => {
  it('keeps the camera for an equal region', async () => {
    await renderMap(<MapCanvas region={WIDE_REGION} />);
    const cameraRegion = getCameraRegion();

    screen.rerender(<MapCanvas region={clone(WIDE_REGION)} />);

    expect(getCameraRegion()).toBe(cameraRegion);
  });

  it('moves the camera again when cameraKey changes', async () => {
    await renderMap(<MapCanvas region={WIDE_REGION} cameraKey={1} />);
    const cameraRegion = getCameraRegion();

    screen.rerender(<MapCanvas region={WIDE_REGION} cameraKey={2} />);

    expect(getCameraRegion()).not.toBe(cameraRegion);
  });

  it('links the OpenStreetMap credit to the licence', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
    await renderMap(<MapCanvas region={WIDE_REGION} />);

    fireEvent.press(screen.getByRole('link', { name: '© OpenStreetMap contributors' }));

    expect(openUrl).toHaveBeenCalledWith('https://www.openstreetmap.org/copyright');
  });
});

describe('BarClusters', () => {
  it('merges close bars into a count that separates on a tap', async () => {
    await renderMap(
      <MapCanvas region={WIDE_REGION}>
        <BarClusters bars={BARS} />
      </MapCanvas>,
    );
    expect(listMarkerLabels()).toEqual(['4 bars, zoom in']);

    fireEvent.press(screen.getByTestId('map-marker'));
    fireEvent(screen.getByTestId('map-view'), 'regionChange', getCameraRegion());

    expect(listMarkerLabels().sort()).toEqual(BARS.map(({ name }) => `${name}, Pub`).sort());
  });
});

describe('RouteMap', () => {
  it('leaves out a hidden stop and keeps the numbers of the others', async () => {
    await renderMap(<RouteMap stops={[{ bar: BARS[0], status: 'done' }, {}, { bar: BARS[2] }]} />);

    expect(listMarkerLabels()).toEqual(['Stop 1, Kaisla, done', 'Stop 3, Ateljée']);
  });

  it('numbers only the current stop of those that overlap', async () => {
    const stops = [{ bar: BARS[0] }, { bar: BARS[1], status: 'current' }, { bar: BARS[2] }];
    await renderMap(<RouteMap stops={stops} region={WIDE_REGION} />);

    expect(screen.getAllByTestId('map-marker')).toHaveLength(3);
    expect(screen.getByText(/^\d$/)).toHaveTextContent('2');
  });

  it('dashes only the legs that are estimates', async () => {
    const legs = [{ geometry: GEOMETRY }, { geometry: GEOMETRY, isEstimate: true }];
    await renderMap(<RouteMap stops={[]} route={{ legs }} />);

    const dashedLines = screen.getAllByTestId('map-line').filter((line) => line.props.isDashed);
    expect(dashedLines).toHaveLength(1);
  });

  it('re-renders no marker or line for an unchanged poll', async () => {
    const map = { ...fakeMap, Marker: jest.fn(fakeMap.Marker), Line: jest.fn(fakeMap.Line) };
    const poll = { stops: BARS.map((bar) => ({ bar })), route: { geometry: GEOMETRY } };
    const buildMap = () => (
      <RouteMap {...clone(poll)}>
        <AvatarMarker point={clone(BARS[0])} users={[{ displayName: 'Mia', avatarColor: 1 }]} />
      </RouteMap>
    );
    await renderMap(buildMap(), { services: { map } });
    expect(map.Marker).toHaveBeenCalledTimes(5);
    map.Line.mockClear();

    screen.rerender(buildMap());

    expect(map.Marker).toHaveBeenCalledTimes(5);
    expect(map.Line).not.toHaveBeenCalled();
  });
});
