import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { apiError, mockApi, networkError } from '../test/api';
import { renderScreen, TEST_USER } from '../test/render';
import AlbumScreen from './AlbumScreen';

const MIA = { id: 'mia', username: 'mia', displayName: 'Mia', avatarColor: 1 };
const CRAWL = { id: 'c1', title: 'Friday', state: 'live', myRole: 'member', myStatus: 'joined' };
const LIST_ROUTE = 'GET /crawls/c1/photos';
const UPLOAD_ROUTE = 'POST /crawls/c1/photos';

function createPhoto(id, fields) {
  const urls = { url: `https://files.test/${id}`, thumbnailUrl: `https://files.test/${id}-small` };
  const createdAt = '2027-01-08T20:15:00Z';
  return { id, crawlId: 'c1', storageKey: id, user: MIA, createdAt, ...urls, ...fields };
}

function mockAlbum(photos, crawlFields) {
  return mockApi({
    'GET /crawls/c1': { ...CRAWL, ...crawlFields },
    [LIST_ROUTE]: () => ({ items: [...photos], totalCount: photos.length }),
  });
}

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

const renderGrid = (options) =>
  renderScreen(AlbumScreen, { params: { crawlId: 'c1' }, ...options });
const renderViewer = (photoId) => renderScreen(AlbumScreen, { params: { crawlId: 'c1', photoId } });

describe('the grid', () => {
  test('a tap on a photo opens the viewer', async () => {
    mockAlbum([createPhoto('p1', { caption: 'Cheers' })]);
    const { getRoute } = await renderGrid();
    await press('Photo by Mia, Cheers');
    expect(getRoute()).toEqual({ name: 'Album', params: { crawlId: 'c1', photoId: 'p1' } });
  });

  test('a failed load shows its cause, and Retry recovers', async () => {
    mockApi({ [LIST_ROUTE]: apiError(403, 'forbidden', 'Not for you.') });
    await renderGrid();
    await screen.findByText('Not for you.');
    mockAlbum([]);
    await press('Retry');
    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  test('a gallery photo is converted to 2048 px and uploaded with its caption', async () => {
    const photos = [];
    const api = mockAlbum(photos);
    mockApi({
      [UPLOAD_ROUTE]: () => {
        photos.push(createPhoto('p1', { user: TEST_USER }));
        return photos[0];
      },
    });
    const { services } = await renderGrid();
    const convertToJpeg = jest.spyOn(services.images, 'convertToJpeg');
    await press('Add photos');
    await press(/Choose from gallery/);
    fireEvent.changeText(screen.getByLabelText('Caption (optional)'), ' Hole in one ');
    await press('Add 1 photo');

    expect(await screen.findByRole('button', { name: 'Photo by Alex' })).toBeOnTheScreen();
    expect(convertToJpeg).toHaveBeenCalledWith(expect.anything(), 2048);
    expect(api.getRequests(UPLOAD_ROUTE)[0].body.get('caption')).toBe('Hole in one');
  });

  test('offline, with nothing cached, a new photo shows at once as waiting', async () => {
    mockApi({ 'GET /crawls/c1': networkError(), [LIST_ROUTE]: networkError() });
    await renderGrid({ device: { isAirplaneMode: true } });
    await press('Add photos');
    await press(/Take a photo/);
    await press('Add 1 photo');
    expect(await screen.findByRole('button', { name: 'Waiting, your photo' })).toBeOnTheScreen();
  });

  test('an unreadable image stays in the sheet with an explanation', async () => {
    mockAlbum([]);
    const { services } = await renderGrid();
    jest.spyOn(services.images, 'convertToJpeg').mockRejectedValueOnce(new Error('bad header'));
    await press('Add photos');
    await press(/Choose from gallery/);
    await press('Add 1 photo');
    expect(await screen.findByText(/1 photo couldn't be read/)).toBeOnTheScreen();
  });

  test('a closed sheet reopens with the picked photo', async () => {
    mockAlbum([]);
    await renderGrid();
    await press('Add photos');
    await press(/Take a photo/);
    await press('Close');
    await press('Add photos');
    expect(screen.getByRole('button', { name: 'Add 1 photo' })).toBeOnTheScreen();
  });

  test('a denied camera links to Settings', async () => {
    mockAlbum([]);
    const { device } = await renderGrid({ device: { cameraPermission: 'denied' } });
    await press('Add photos');
    await press(/Take a photo/);
    await press('Settings');
    expect(device.getState().events).toEqual([{ type: 'openSettings' }]);
  });

  test('a friend who was not on the crawl cannot add photos', async () => {
    mockAlbum([createPhoto('p1')]);
    mockApi({ 'GET /crawls/c1': apiError(404, 'not_found', 'No such crawl.') });
    await renderGrid();
    await screen.findByText('1 photo');
    expect(screen.queryByRole('button', { name: 'Add photos' })).toBeNull();
  });
});

describe('the viewer', () => {
  test('it shows the stop and caption, and pages with buttons', async () => {
    mockAlbum([createPhoto('p1'), createPhoto('p2', { caption: 'Last one', stopName: 'Kaisla' })]);
    await renderViewer('p1');
    await press('Next photo');
    ['2 of 2', 'Last one', /Kaisla/].forEach((text) =>
      expect(screen.getByText(text)).toBeOnTheScreen(),
    );
  });

  test('it finds a photo on a later page', async () => {
    mockApi({
      [LIST_ROUTE]: ({ query }) =>
        query.cursor
          ? { items: [createPhoto('p2')], totalCount: 2 }
          : { items: [createPhoto('p1')], totalCount: 2, nextCursor: 'next' },
    });
    await renderViewer('p2');
    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  test('it explains a photo that no longer exists', async () => {
    mockAlbum([]);
    await renderViewer('p1');
    expect(await screen.findByText('This photo is gone')).toBeOnTheScreen();
  });

  test('the uploader deletes a photo after confirming', async () => {
    const api = mockAlbum([createPhoto('p1', { user: TEST_USER })]);
    mockApi({ 'DELETE /photos/p1': '' });
    const { getRoute } = await renderViewer('p1');
    await press('Delete');
    await press('Delete photo');
    await waitFor(() => expect(getRoute().name).toBe('Home'));
    expect(api.getRequests('DELETE /photos/p1')).toHaveLength(1);
  });

  test("the organiser hides another member's photo", async () => {
    const api = mockAlbum([createPhoto('p1')], { myRole: 'organiser' });
    mockApi({ 'POST /photos/p1/hide': '' });
    await renderViewer('p1');
    await press('Hide or report');
    await press('Hide from the album');
    await press('Hide photo');
    await screen.findByText('Photo hidden.');
    expect(api.getRequests('POST /photos/p1/hide')).toHaveLength(1);
  });

  test("a member can report another's photo, but not delete it", async () => {
    mockAlbum([createPhoto('p1')]);
    await renderViewer('p1');
    await press('Report');
    expect(screen.getByText('Report this photo')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
  });

  test.each([
    ['Save to gallery', 'savePhoto'],
    ['Share', 'shareImage'],
  ])('%s hands over the downloaded file', async (buttonName, type) => {
    mockAlbum([createPhoto('p1')]);
    const { device } = await renderViewer('p1');
    await press(buttonName);
    expect(device.getState().events).toEqual([{ type, uri: 'file:///cache/hopline-p1.jpg' }]);
  });
});
