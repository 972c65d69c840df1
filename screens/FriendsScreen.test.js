import { fireEvent, screen } from '@testing-library/react-native';
import { apiError, mockApi } from '../test/api';
import { renderScreen } from '../test/render';
import { buildFriendship, MIA } from '../test/social';
import FriendsScreen from './FriendsScreen';

const INCOMING = buildFriendship(MIA, { status: 'pending', isIncoming: true });
const OUTGOING = buildFriendship(MIA, { status: 'pending' });

async function renderFriends(items, routes) {
  const api = mockApi({ 'GET /friendships': { items }, ...routes });
  return { ...(await renderScreen(FriendsScreen)), api };
}

function sendRequest(text) {
  fireEvent.changeText(screen.getByLabelText("Friend's username"), text);
  fireEvent.press(screen.getByRole('button', { name: 'Send request' }));
}

test("with no friends, offers to share the user's username", async () => {
  const { services } = await renderFriends([]);
  const shareText = jest.spyOn(services.sharing, 'shareText');
  fireEvent.press(await screen.findByRole('button', { name: 'Share my username' }));

  expect(shareText).toHaveBeenCalledWith('Add me on Hopline: @alex');
});

test('sends a username without its @ and spaces, and lists the request', async () => {
  const { api } = await renderFriends([], { 'POST /friendships': OUTGOING });
  await screen.findByText('No friends yet');
  mockApi({ 'GET /friendships': { items: [OUTGOING] } });
  sendRequest(' @mia ');

  expect(await screen.findByText('Waiting for an answer')).toBeOnTheScreen();
  expect(api.getRequests('POST /friendships')[0].body).toEqual({ username: 'mia' });
});

test('a crossing request is reported as a friendship', async () => {
  await renderFriends([], { 'POST /friendships': buildFriendship(MIA) });
  sendRequest('mia');

  expect(await screen.findByText('You and Mia are now friends.')).toBeOnTheScreen();
});

test('an unknown username shows the refusal and keeps the text', async () => {
  const reply = apiError(404, 'user_not_found', 'Nobody has that username.');
  await renderFriends([], { 'POST /friendships': reply });
  sendRequest('mai');

  expect(await screen.findByText('Nobody has that username.')).toBeOnTheScreen();
  expect(screen.getByLabelText("Friend's username")).toHaveDisplayValue('mai');
});

test.each([
  ['Accept Mia', INCOMING, 'POST /friendships/friendship-mia/accept', /now friends/],
  ['Decline Mia', INCOMING, 'POST /friendships/friendship-mia/decline', /declined/],
  ['Withdraw request to Mia', OUTGOING, 'DELETE /friendships/friendship-mia', /withdrawn/],
])('"%s" sends its request and confirms it', async (name, friendship, route, confirmation) => {
  const { api } = await renderFriends([friendship], { [route]: {} });
  fireEvent.press(await screen.findByRole('button', { name }));

  expect(await screen.findByText(confirmation)).toBeOnTheScreen();
  expect(api.getRequests(route)).toHaveLength(1);
});

test("a friend's row opens their profile", async () => {
  const { getRoute } = await renderFriends([buildFriendship(MIA)]);
  fireEvent.press(await screen.findByText('Mia'));

  expect(getRoute()).toEqual({ name: 'UserProfile', params: { userId: MIA.id } });
});
