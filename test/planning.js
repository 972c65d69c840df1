import { act, fireEvent, screen } from '@testing-library/react-native';

import { TEST_USER } from './render';

const HOUR_MS = 60 * 60 * 1000;

export const MIA = { id: 'user-mia', username: 'mia', displayName: 'Mia', avatarColor: 1 };

export const TEAMS = [
  { id: 'team-owls', name: 'Owls', color: 'teal' },
  { id: 'team-foxes', name: 'Foxes', color: 'amber' },
];

export const BARS = ['Kaisla', 'Teerenpeli', 'Ateljée', 'Bier-Bier'].map((name, index) => ({
  id: `n-${index + 1}`,
  name,
  kind: 'pub',
  lat: 60.17 + index / 1000,
  lon: 24.94,
  tags: [],
  openStatus: 'unknown',
  timeZone: 'UTC',
  fetchedAt: '2027-01-01T00:00:00Z',
}));

export const getTimeInHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();

export const buildParticipant = (user, fields) => ({
  user,
  role: 'member',
  status: 'joined',
  ...fields,
});

/** A Crawl that TEST_USER organises. A null in `bars` is a hidden stop. */
export function buildCrawl({ bars = BARS.slice(0, 3), members = [], ...fields } = {}) {
  return {
    id: 'crawl-1',
    title: 'Friday in Kluuvi',
    mode: 'plain',
    state: 'draft',
    version: 3,
    startAt: getTimeInHours(0.5),
    generated: false,
    isSurprise: false,
    isEstimate: false,
    myRole: 'organiser',
    myStatus: 'joined',
    teams: [],
    participants: [buildParticipant(TEST_USER, { role: 'organiser' }), ...members],
    stops: bars.map((bar, index) => ({
      id: `stop-${index + 1}`,
      order: index + 1,
      minutes: 45,
      isHidden: !bar,
      ...(bar && { barId: bar.id, bar, par: 3 }),
    })),
    ...fields,
  };
}

export function buildCrawlSummary(fields) {
  const { stops, teams, ...crawl } = buildCrawl(fields);
  return { ...crawl, stopCount: stops.length, participants: [TEST_USER], participantCount: 1 };
}

/** Answers POST /routes. Bars are 200 m apart in the order of BARS. */
export function replyWithRoute({ body }, closedBarIds = []) {
  const barIds = body.shorten ? [...body.barIds].sort() : body.barIds;
  const indexes = barIds.map((barId) => BARS.findIndex(({ id }) => id === barId));
  const legs = indexes.slice(1).map((barIndex, legIndex) => {
    const distanceM = 200 * Math.abs(barIndex - indexes[legIndex]);
    return { distanceM, durationS: distanceM * 0.9, isEstimate: false, geometry: '' };
  });
  const distanceM = legs.reduce((total, leg) => total + leg.distanceM, 0);
  const stops = barIds.map((barId) => ({
    barId,
    arrivalAt: body.startAt,
    leaveAt: body.startAt,
    isClosedOnArrival: closedBarIds.includes(barId),
  }));
  return { barIds, legs, stops, distanceM, durationS: distanceM * 0.9, isEstimate: false };
}

/** Presses the last control called `name`, which is the one in a sheet if a sheet is open. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}
