import { fireEvent, screen } from '@testing-library/react-native';

import { DEFAULT_LOCATION_STATE } from '../dev/location';

const METRES_PER_DEGREE = 111_195;

export const POSITION = DEFAULT_LOCATION_STATE.position;

export const getTimeInMinutes = (minutes) => new Date(Date.now() + minutes * 60_000).toISOString();

/** A Bar `distanceM` north of POSITION, whose id is derived from its name. */
export function buildBar(name, distanceM, fields) {
  return {
    id: `n-${name.toLowerCase().replace(/\W/g, '')}`,
    name,
    kind: 'pub',
    lat: POSITION.lat + distanceM / METRES_PER_DEGREE,
    lon: POSITION.lon,
    distanceM,
    tags: [],
    openStatus: 'unknown',
    timeZone: 'UTC',
    fetchedAt: '2019-04-01T12:00:00Z',
    ...fields,
  };
}

export const buildBarList = (items, hasMapData = true) => ({ items, hasMapData });

export function buildBarDetail(bar, fields) {
  return {
    id: bar.id,
    bar,
    isFavourite: false,
    isUserAdded: false,
    week: [],
    tagVotes: ['cheap', 'dive'].map((tag) => ({ tag, voteCount: 0, hasMyVote: false })),
    myCheckInCount: 0,
    myCheckInTimes: [],
    friendVisits: [],
    ...fields,
  };
}

export const KALLIO = {
  id: 'n-kallio',
  kind: 'neighbourhood',
  name: 'Kallio',
  region: 'Helsinki',
  country: 'FI',
  lat: 60.184,
  lon: 24.95,
};

export async function typeSearch(text) {
  fireEvent.changeText(await screen.findByPlaceholderText('Bar, area or town'), text);
}

/** Gives the map a size, without which it draws nothing. */
export function layOutMap() {
  const layout = { width: 390, height: 500 };
  fireEvent(screen.getByTestId('map-canvas'), 'layout', { nativeEvent: { layout } });
}

export function panMap(point) {
  fireEvent(screen.getByTestId('map-view'), 'regionChange', {
    ...point,
    latDelta: 0.01,
    lonDelta: 0.01,
  });
}
