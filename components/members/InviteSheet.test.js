import { screen } from '@testing-library/react-native';

import { useCrawl } from '../../hooks/useCrawls';
import { mockApi } from '../../test/api';
import { buildCrawl, buildParticipant, MIA, pressControl } from '../../test/planning';
import { renderWithProviders } from '../../test/render';
import InviteSheet from './InviteSheet';

const JOIN_URL = 'https://hopline.test/join/K7MP2XQA';
const PUBLISHED = { state: 'upcoming', joinCode: 'K7MP2XQA', joinUrl: JOIN_URL };

function LoadedSheet() {
  const crawl = useCrawl('crawl-1').data;
  return crawl && <InviteSheet crawl={crawl} visible onClose={() => {}} />;
}

async function renderSheet(fields, routes) {
  const api = mockApi({
    'GET /crawls/:id': buildCrawl(fields),
    'GET /friendships': { items: [{ id: 'friendship-1', status: 'accepted', user: MIA }] },
    ...routes,
  });
  const rendered = await renderWithProviders(<LoadedSheet />);
  await screen.findByText('Invite friends');
  return { ...rendered, api };
}

it('shares the join link', async () => {
  const { device } = await renderSheet(PUBLISHED);

  await pressControl('Share link');

  expect(device.getState().events).toContainEqual({
    type: 'shareText',
    text: `Join "Friday in Kluuvi" on Hopline: ${JOIN_URL}`,
  });
});

it('invites a friend', async () => {
  const members = [buildParticipant(MIA, { status: 'invited' })];
  const route = 'POST /crawls/:id/invitations';
  const { api } = await renderSheet(PUBLISHED, { [route]: buildCrawl({ ...PUBLISHED, members }) });

  await pressControl('Invite Mia');

  await screen.findByText('Invited');
  expect(api.getRequests(route)[0].body).toEqual({ userIds: [MIA.id] });
});

it('revokes the code after a confirmation, and can make a new one', async () => {
  await renderSheet(PUBLISHED, {
    'DELETE /crawls/:id/join-code': buildCrawl({ state: 'upcoming' }),
    'POST /crawls/:id/join-code': buildCrawl({ ...PUBLISHED, joinCode: 'NEWC2DE9' }),
  });

  await pressControl('Revoke this code');
  await pressControl('Revoke');
  await pressControl('Make a new code');

  expect(await screen.findByText('NEWC2DE9')).toBeOnTheScreen();
});

it('tells the organiser of a draft that invitations wait for Publish', async () => {
  await renderSheet({ state: 'draft' });

  expect(screen.getByText(/^Invitations go out when you publish/)).toBeOnTheScreen();
});

it("gives a member the code and none of the organiser's actions", async () => {
  await renderSheet({ ...PUBLISHED, myRole: 'member' });

  expect(screen.getByText('K7MP2XQA')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Revoke|Invite Mia/ })).toBeNull();
});
