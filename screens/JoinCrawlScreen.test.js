import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { apiError, mockApi } from '../test/api';
import { buildCrawl, getTimeInHours, MIA, pressControl, TEAMS } from '../test/planning';
import { renderScreen } from '../test/render';
import JoinCrawlScreen from './JoinCrawlScreen';

const JOIN_CODE = 'K7MP2XQA';
const LINKED = { params: { joinCode: JOIN_CODE } };

async function renderJoin(options, previewFields) {
  const preview = {
    title: 'Friday in Kluuvi',
    mode: 'plain',
    state: 'upcoming',
    startAt: getTimeInHours(24),
    organiser: MIA,
    stopCount: 3,
    participantCount: 4,
    teams: [],
    ...previewFields,
  };
  const api = mockApi({
    [`GET /join-codes/${JOIN_CODE}`]: preview,
    'GET /join-codes/:code': apiError(404, 'unknown_code', 'No crawl has that code.'),
    'POST /crawls/join': buildCrawl({ state: preview.state, myRole: 'member' }),
  });
  return { ...(await renderScreen(JoinCrawlScreen, options)), api };
}

const typeCode = (text) => fireEvent.changeText(screen.getByLabelText('Join code'), text);

it('looks a code up only once it is complete', async () => {
  const { api } = await renderJoin();

  typeCode('k7mp');
  typeCode(' k7mp 2xqa');

  await screen.findByText('Mia invites you to');
  expect(api.getRequests('GET /join-codes/:code')).toHaveLength(1);
});

it('shows why a code does not work', async () => {
  await renderJoin();

  typeCode('AAAA2222');

  expect(await screen.findByText('No crawl has that code.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join crawl' })).toBeDisabled();
});

it.each([
  ['upcoming', 'CrawlOverview'],
  ['live', 'LiveCrawl'],
])('joins from a link a crawl that is %s, and opens %s', async (state, name) => {
  const { getRoute } = await renderJoin(LINKED, { state });
  await screen.findByText('Friday in Kluuvi');

  await pressControl('Join crawl');

  await waitFor(() => expect(getRoute()).toEqual({ name, params: { crawlId: 'crawl-1' } }));
});

it('joins the chosen team', async () => {
  const { api, getRoute } = await renderJoin(LINKED, { mode: 'race', teams: TEAMS });

  await pressControl('Foxes', 'radio');
  await pressControl('Join crawl');

  await waitFor(() => expect(getRoute().name).toBe('CrawlOverview'));
  const [{ body }] = api.getRequests('POST /crawls/join');
  expect(body).toEqual({ joinCode: JOIN_CODE, teamId: 'team-foxes' });
});

it('opens a crawl that the user has already joined', async () => {
  const { getRoute } = await renderJoin(LINKED, { joinedCrawlId: 'crawl-9' });

  await pressControl('Open crawl');

  expect(getRoute().params).toEqual({ crawlId: 'crawl-9' });
});

describe('the scanner', () => {
  async function openScanner(cameraPermission) {
    const rendered = await renderJoin({ device: { cameraPermission } });
    await pressControl(/Scan a QR code/);
    return rendered;
  }

  it('explains the camera before asking, then reads a join link', async () => {
    const { device } = await openScanner('undetermined');

    await pressControl('Continue');
    await screen.findByText(/^Point at the QR code/);
    act(() => device.setState({ qrCodeText: `https://hopline.test/join/${JOIN_CODE}` }));

    expect(await screen.findByText('Mia invites you to')).toBeOnTheScreen();
  });

  it('refuses any other QR code', async () => {
    const { device } = await openScanner('granted');
    await screen.findByText(/^Point at the QR code/);

    act(() => device.setState({ qrCodeText: 'https://example.com/menu' }));

    expect(screen.getByText('That QR code is not a Hopline invitation.')).toBeOnTheScreen();
  });

  it('links to Settings when the camera is denied', async () => {
    const { device } = await openScanner('denied');

    await pressControl('Open Settings');

    expect(device.getState().events).toContainEqual({ type: 'openSettings' });
  });
});
