import { Asset, requestPermissionsAsync } from 'expo-media-library';

const IS_WRITE_ONLY = true;

export const mediaLibrary = {
  /** Adds the local file at `uri` to the gallery. Resolves to false without the permission. */
  async savePhoto(uri) {
    const { granted } = await requestPermissionsAsync(IS_WRITE_ONLY, []);
    if (granted) await Asset.create(uri);
    return granted;
  },
};
