import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

export const sharing = {
  shareText: (message) => Share.share({ message }),

  /** `uri` is a local file. Both systems take its type from its extension. */
  shareImage: (uri) => shareAsync(uri),

  async shareTextFile({ fileName, contents, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
};
