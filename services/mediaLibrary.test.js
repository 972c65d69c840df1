import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { mediaLibrary } from './mediaLibrary';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));

beforeEach(() => jest.clearAllMocks());

test('saving asks for write access only', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await mediaLibrary.savePhoto('file:///a.jpg')).toBe(true);
  expect(requestPermissionsAsync).toHaveBeenCalledWith(true, []);
  expect(Asset.create).toHaveBeenCalledWith('file:///a.jpg');
});

test('nothing is saved without the permission', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await mediaLibrary.savePhoto('file:///a.jpg')).toBe(false);
  expect(Asset.create).not.toHaveBeenCalled();
});
