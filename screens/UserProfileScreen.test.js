import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockApi } from '../test/api';
import { renderScreen } from '../test/render';
import { buildFriendship, MIA } from '../test/social';
import UserProfileScreen from './UserProfileScreen';

const FRIEND_PROFILE = {
  user: MIA,
  friendship: buildFriendship(MIA),
  pointsTotal: 120,
  checkInCount: 9,
  sharedCrawls: [
    { id: 'crawl-1', title: 'Nine holes', mode: 'golf', startAt: '2027-01-02T18:00Z' },
  ],
};

async function renderProfile(profile, routes) {
  const api = mockApi({ 'GET /users/:id': profile, ...routes });
  const rendered = await renderScreen(UserProfileScreen, { params: { userId: MIA.id } });
  await screen.findByText('@mia');
  return { ...rendered, api };
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

test("a shared night opens that crawl's results", async () => {
  const { getRoute } = await renderProfile(FRIEND_PROFILE);
  fireEvent.press(screen.getByText('Nine holes'));

  expect(getRoute()).toEqual({ name: 'Results', params: { crawlId: 'crawl-1' } });
});

test('someone who is not a friend has no totals and can be added', async () => {
  const { api } = await renderProfile({ user: MIA, sharedCrawls: [] }, { 'POST /friendships': {} });
  pressButton('Add friend');

  await waitFor(() =>
    expect(api.getRequests('POST /friendships')[0].body).toEqual({ username: 'mia' }),
  );
  expect(screen.queryByText('points')).toBeNull();
});

test.each([
  ['Block', 'PUT /blocks/user-mia'],
  ['Remove friend', 'DELETE /friendships/friendship-mia'],
])('"%s" asks first, then sends %s and leaves the profile', async (name, route) => {
  const { api, getRoute } = await renderProfile(FRIEND_PROFILE, { [route]: {} });
  pressButton('More options');
  pressButton(name);
  expect(api.getRequests(route)).toHaveLength(0);

  pressButton(name);

  await waitFor(() => expect(getRoute().name).toBe('Home'));
  expect(api.getRequests(route)).toHaveLength(1);
});
