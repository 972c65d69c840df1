import { createStandIns } from '../dev/standIns';
import { fakeMap } from './fakeMap';
import { createMemoryFiles, createMemoryStorage } from './storage';

const images = {
  pickFromLibrary: async () => [{ uri: 'file:///library/1.heic', width: 4032, height: 3024 }],
  takePhoto: async () => [{ uri: 'file:///camera/1.jpg', width: 3024, height: 4032 }],
  convertToJpeg: async (image) => `${image.uri}.jpg`,
};

export function createTestServices(device, { storage = createMemoryStorage(), ...overrides } = {}) {
  return {
    ...createStandIns(device, storage),
    map: fakeMap,
    files: createMemoryFiles(),
    images,
    captureView: async () => 'file:///cache/capture.png',
    ...overrides,
  };
}
