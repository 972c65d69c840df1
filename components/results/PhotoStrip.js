import { StyleSheet, View } from 'react-native';

import { spacing } from '../../styles';
import PhotoThumbnail from '../album/PhotoThumbnail';
import SectionLabel from '../SectionLabel';

const COLUMN_COUNT = 3;

export default function PhotoStrip({ photos, onPressPhoto }) {
  if (photos.length === 0) return null;
  return (
    <>
      <SectionLabel>Photos</SectionLabel>
      <View style={styles.strip}>
        {Array.from({ length: COLUMN_COUNT }, (_, index) => (
          <View key={index} style={styles.column}>
            {photos[index] && (
              <PhotoThumbnail
                photo={photos[index]}
                onPress={() => onPressPhoto(photos[index].id)}
              />
            )}
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  column: { flex: 1 },
});
