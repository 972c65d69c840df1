import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { images } from './images';

jest.mock('expo-image-picker', () => ({
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockDecodedImage(size) {
  const saveAsync = async ({ format }) => ({ uri: `file:///cache/converted.${format}` });
  const renderAsync = async () => ({ ...size, saveAsync, release() {} });
  const context = { resize: jest.fn(), renderAsync, release() {} };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('the gallery picks several images up to the limit', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'a' }, { uri: 'b' }],
  });
  expect(await images.pickFromLibrary(12)).toEqual([{ uri: 'a' }, { uri: 'b' }]);
  expect(launchImageLibraryAsync).toHaveBeenCalledWith(
    expect.objectContaining({ allowsMultipleSelection: true, selectionLimit: 12 }),
  );
});

test('a cancelled camera gives no images', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await images.takePhoto()).toEqual([]);
});

test.each([
  [{ width: 4032, height: 3024 }, [[{ width: 2048 }]]],
  [{ width: 3024, height: 4032 }, [[{ height: 2048 }]]],
  [{ width: 800, height: 600 }, []],
])('an image of %p becomes a JPEG, resized by %j', async (size, expectedCalls) => {
  const context = mockDecodedImage(size);
  expect(await images.convertToJpeg({ uri: 'a.heic' }, 2048)).toBe('file:///cache/converted.jpeg');
  expect(context.resize.mock.calls).toEqual(expectedCalls);
});
