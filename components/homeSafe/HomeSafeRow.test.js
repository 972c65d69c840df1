import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, networkError } from '../../test/api';
import { ALEX, CRAWL_ID, getTimeFromNow, MIA } from '../../test/playFixtures';
import { flushPromises, renderWithProviders } from '../../test/render';
import { press } from '../../test/renderLiveCrawl';
import HomeSafeRow from './HomeSafeRow';

const createRollCall = (status) => ({
  isOpen: true,
  items: [
    { user: ALEX, status, updatedAt: getTimeFromNow(0) },
    { user: MIA, status: 'home', updatedAt: getTimeFromNow(-12) },
  ],
});

async function renderRow(routes) {
  const api = mockApi({
    'GET /crawls/:id/roll-call': createRollCall('out'),
    'PUT /crawls/:id/roll-call': ({ body }) => createRollCall(body.status),
    ...routes,
  });
  await renderWithProviders(<HomeSafeRow crawlId={CRAWL_ID} />);
  return api;
}

test(`goes from "Heading home" to "I'm home"`, async () => {
  await renderRow();

  await press('Heading home');
  await press("I'm home");

  expect(await screen.findByText('Everyone is home')).toBeOnTheScreen();
});

test('the roll call shows each member with the age of their status', async () => {
  await renderRow();

  await press(/Home safe/);

  expect(screen.getByText('Mia')).toBeOnTheScreen();
  expect(screen.getByText('12 min ago')).toBeOnTheScreen();
});

test('a long roll call can be searched', async () => {
  const items = Array.from({ length: 30 }, (_, index) => ({
    user: { ...MIA, id: `guest-${index}`, displayName: `Guest ${index}` },
    status: 'out',
  }));
  items.unshift({ user: ALEX, status: 'out' });
  await renderRow({ 'GET /crawls/:id/roll-call': { isOpen: true, items } });
  await press(/Home safe/);

  fireEvent.changeText(screen.getByLabelText('Search by name'), 'guest 29');

  expect(screen.getByText(/^Guest/)).toHaveTextContent('Guest 29');
});

test('a failed update is shown and changes nothing', async () => {
  await renderRow({ 'PUT /crawls/:id/roll-call': networkError() });

  await press('Heading home');

  expect(await screen.findByText(/Needs a connection/)).toBeOnTheScreen();
  expect(screen.getByText('1 of 2 home')).toBeOnTheScreen();
});

test('renders nothing once the roll call has expired', async () => {
  const api = await renderRow({ 'GET /crawls/:id/roll-call': { isOpen: false, items: [] } });

  await waitFor(() => expect(api.getRequests('GET /crawls/:id/roll-call')).toHaveLength(1));
  await flushPromises();

  expect(screen.queryByText('Home safe')).toBeNull();
});
