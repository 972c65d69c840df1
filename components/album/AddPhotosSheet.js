import { Image } from 'expo-image';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAddPhotos } from '../../hooks/usePhotos';
import useToast from '../../hooks/useToast';
import { colors, radius, spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import Banner from '../Banner';
import Button from '../Button';
import Sheet from '../Sheet';
import TextField from '../TextField';
import Touchable from '../Touchable';
import PhotoSourceOptions from './PhotoSourceOptions';
import { tileStyle } from './PhotoThumbnail';

const MAX_PHOTO_COUNT = 12;
const MAX_CAPTION_LENGTH = 200;

/** The draft lives outside the sheet, so a sheet that was closed by accident reopens with it. */
export default function AddPhotosSheet({ crawlId, visible, onClose }) {
  const [pickedImages, setPickedImages] = useState([]);
  const [draftCaption, setDraftCaption] = useState('');
  const addPhotos = useAddPhotos(crawlId);
  const isOnline = useIsOnline();
  const { showToast } = useToast();

  async function submit() {
    const failedImages = await addPhotos.mutateAsync({
      pickedImages,
      caption: draftCaption.trim(),
    });
    setPickedImages(failedImages);
    if (failedImages.length > 0) return;
    setDraftCaption('');
    const photoCount = formatCount(pickedImages.length, 'photo');
    showToast(isOnline ? `Adding ${photoCount} to the album.` : `${photoCount} saved for later.`);
    onClose();
  }

  function changeImages(nextImages) {
    addPhotos.reset();
    setPickedImages(nextImages);
  }

  return (
    <Sheet
      visible={visible}
      title="Add photos"
      subtitle="Everyone on this crawl and your friends can see them."
      onClose={onClose}
    >
      {pickedImages.length === 0 ? (
        <PhotoSourceOptions limit={MAX_PHOTO_COUNT} onPick={changeImages} />
      ) : (
        <>
          <Previews pickedImages={pickedImages} onChange={changeImages} />
          {addPhotos.data?.length > 0 && (
            <Banner
              tone="danger"
              message={`${formatCount(pickedImages.length, 'photo')} couldn't be read or saved. Try again, or pick another.`}
            />
          )}
          <CaptionField initialCaption={draftCaption} onChange={setDraftCaption} />
          <Button
            label={`Add ${formatCount(pickedImages.length, 'photo')}`}
            loading={addPhotos.isPending}
            onPress={submit}
          />
        </>
      )}
    </Sheet>
  );
}

/** State from outside the sheet's portal arrives a render late, which would move the cursor. */
function CaptionField({ initialCaption, onChange }) {
  const [caption, setCaption] = useState(initialCaption);
  return (
    <TextField
      label="Caption (optional)"
      value={caption}
      onChangeText={(text) => {
        setCaption(text);
        onChange(text);
      }}
      maxLength={MAX_CAPTION_LENGTH}
      showCount
      returnKeyType="done"
    />
  );
}

function Previews({ pickedImages, onChange }) {
  return (
    <View style={styles.previews}>
      {pickedImages.map((image, index) => (
        <Touchable
          key={image.uri}
          aria-label={`Remove photo ${index + 1}`}
          onPress={() => onChange(pickedImages.filter((other) => other !== image))}
          style={[tileStyle, pickedImages.length > 3 ? styles.smallPreview : styles.preview]}
        >
          <Image source={image.uri} style={StyleSheet.absoluteFill} />
          <View style={styles.removeBadge}>
            <X size={14} color={colors.text} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  previews: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  preview: { width: '31.4%' },
  smallPreview: { width: '22.8%' },
  removeBadge: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.backdrop,
  },
});
