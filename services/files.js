import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';

// iOS moves the app's directories on an update, so only file names are ever stored.
const getPersistedFile = (fileName) => new File(Paths.document, fileName);

export const files = {
  /** Moves the JPEG at `uri` to where the system never purges it, and returns its file name. */
  async persist(uri) {
    const fileName = `${randomUUID()}.jpg`;
    await new File(uri).move(getPersistedFile(fileName));
    return fileName;
  },

  getUri: (fileName) => getPersistedFile(fileName).uri,

  async remove(fileName) {
    const file = getPersistedFile(fileName);
    if (file.exists) file.delete();
  },

  /** The FormData value from which React Native's XMLHttpRequest streams the JPEG at `uri`. */
  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),

  /** Downloads `url` into the cache, and returns the local URI. */
  async download(url, fileName) {
    const destination = new File(Paths.cache, fileName);
    return (await File.downloadFileAsync(url, destination, { idempotent: true })).uri;
  },
};
