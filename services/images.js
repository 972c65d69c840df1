import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { convertToJpeg } from './imageConversion';

const toImages = ({ canceled, assets }) => (canceled ? [] : assets.map(({ uri }) => ({ uri })));

/** Both pickers resolve to a list of images, which is empty when the user cancels. */
export const images = {
  /** The system's picker needs no permission. */
  async pickFromLibrary(limit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: limit > 1,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return toImages(result);
  },
  /** Needs the camera permission. */
  takePhoto: async () => toImages(await launchCameraAsync({ mediaTypes: ['images'] })),
  convertToJpeg,
};
