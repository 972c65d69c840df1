import { Image } from 'expo-image';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';
import { colors, motion, radius, spacing } from '../../styles';
import Touchable from '../Touchable';

export function describePhoto({ user, caption, isHidden }) {
  return [`Photo by ${user.displayName}`, caption, isHidden && 'hidden'].filter(Boolean).join(', ');
}

/** A signed URL changes with every reply, so the cache goes by the storage key. */
export function getThumbnailSource(photo) {
  return { uri: photo.thumbnailUrl, cacheKey: `${photo.storageKey}:thumbnail` };
}

/** A square tile that takes the width that `style` gives it. */
export default function PhotoThumbnail({ photo, onPress, style }) {
  return (
    <Touchable aria-label={describePhoto(photo)} onPress={onPress} style={[tileStyle, style]}>
      <ImageIcon size={24} color={colors.textMuted} />
      <Image
        source={getThumbnailSource(photo)}
        recyclingKey={photo.id}
        transition={motion.fade}
        style={StyleSheet.absoluteFill}
      />
      {photo.isHidden && (
        <View style={styles.hiddenBadge}>
          <EyeOff size={16} color={colors.text} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.tile,
    backgroundColor: colors.surfaceRaised,
  },
  hiddenBadge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.tag,
    backgroundColor: colors.backdrop,
  },
});

export const tileStyle = styles.tile;
