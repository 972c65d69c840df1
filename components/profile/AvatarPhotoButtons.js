import Camera from 'lucide-react-native/icons/camera';
import { useState } from 'react';
import { useDeleteAvatar, useUploadAvatar } from '../../hooks/useMe';
import useToast from '../../hooks/useToast';
import PhotoSourceOptions from '../album/PhotoSourceOptions';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Sheet from '../Sheet';

/** Changes the avatar photo at once, without the form's Save button. */
export default function AvatarPhotoButtons({ hasPhoto }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const uploadAvatar = useUploadAvatar();
  const deleteAvatar = useDeleteAvatar();
  const { showError } = useToast();

  function uploadImage([image]) {
    setIsChoosing(false);
    uploadAvatar.mutate(image, { onError: showError });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={hasPhoto ? 'Change photo' : 'Add a photo'}
          icon={hasPhoto ? undefined : Camera}
          variant="secondary"
          compact
          loading={uploadAvatar.isPending}
          onPress={() => setIsChoosing(true)}
        />
        {hasPhoto && (
          <Button
            label="Remove photo"
            variant="secondary"
            compact
            loading={deleteAvatar.isPending}
            onPress={() => deleteAvatar.mutate(undefined, { onError: showError })}
          />
        )}
      </ButtonRow>
      <Sheet visible={isChoosing} title="Profile photo" onClose={() => setIsChoosing(false)}>
        <PhotoSourceOptions limit={1} onPick={uploadImage} />
      </Sheet>
    </>
  );
}
