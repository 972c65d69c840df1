import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import useToast from '../../hooks/useToast';
import { colors } from '../../styles';
import Banner from '../Banner';
import IconTile from '../IconTile';
import ListRow from '../ListRow';

/** Offers the camera and the gallery, and calls `onPick` with up to `limit` images. */
export default function PhotoSourceOptions({ limit, onPick }) {
  const { camera, images, openSettings } = useServices();
  const { showError } = useToast();
  const [isCameraDenied, setIsCameraDenied] = useState(false);

  async function takePhoto() {
    const isGranted = (await camera.requestPermission()) === 'granted';
    setIsCameraDenied(!isGranted);
    return isGranted ? images.takePhoto() : [];
  }

  function handlePick(pickedImages) {
    if (pickedImages.length > 0) onPick(pickedImages);
  }

  return (
    <>
      <ListRow
        card
        left={<IconTile icon={Camera} color={colors.textAccent} />}
        title="Take a photo"
        subtitle="Needs access to your camera"
        onPress={() => takePhoto().then(handlePick, showError)}
      />
      {isCameraDenied && (
        <Banner
          tone="warning"
          message="Allow the camera in Settings to take a photo."
          actionLabel="Settings"
          onAction={() => openSettings()}
        />
      )}
      <ListRow
        card
        left={<IconTile icon={Images} color={colors.success} />}
        title="Choose from gallery"
        subtitle={limit > 1 ? `Up to ${limit} at a time` : 'Only what you pick is shared'}
        onPress={() => images.pickFromLibrary(limit).then(handlePick, showError)}
      />
    </>
  );
}
