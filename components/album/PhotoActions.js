import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useCrawl } from '../../hooks/useCrawls';
import { useDeletePhoto, useHidePhoto, useSavePhoto, useSharePhoto } from '../../hooks/usePhotos';
import useToast from '../../hooks/useToast';
import ConfirmSheet from '../ConfirmSheet';
import IconButton from '../IconButton';
import ListRow from '../ListRow';
import ReportSheet from '../ReportSheet';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

const DOWNLOAD_FAILURE_MESSAGE = "Couldn't get the photo. Check your signal and try again.";

/** The viewer's header buttons, and the sheets that they open. */
export default function PhotoActions({ photo, onRemoved }) {
  const isMine = useAuth().user.id === photo.user.id;
  return (
    <>
      <ExportButtons photo={photo} />
      {isMine ? (
        <DeleteButton photo={photo} onRemoved={onRemoved} />
      ) : (
        <ModerationButton photo={photo} onRemoved={onRemoved} />
      )}
    </>
  );
}

function ExportButtons({ photo }) {
  const { openSettings } = useServices();
  const { showToast } = useToast();
  const savePhoto = useSavePhoto();
  const sharePhoto = useSharePhoto();
  const onError = () => showToast(DOWNLOAD_FAILURE_MESSAGE, { tone: 'danger' });

  function reportSave(isSaved) {
    if (isSaved) {
      showToast('Saved to your gallery.');
    } else {
      const options = { tone: 'warning', actionLabel: 'Settings', onAction: () => openSettings() };
      showToast('Allow Hopline to add photos to your gallery.', options);
    }
  }

  return (
    <>
      <IconButton
        icon={Download}
        label="Save to gallery"
        loading={savePhoto.isPending}
        onPress={() => savePhoto.mutate(photo, { onSuccess: reportSave, onError })}
      />
      <IconButton
        icon={Share}
        label="Share"
        loading={sharePhoto.isPending}
        onPress={() => sharePhoto.mutate(photo, { onError })}
      />
    </>
  );
}

function DeleteButton({ photo, onRemoved }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useDeletePhoto();
  return (
    <>
      <IconButton icon={Trash} label="Delete" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        visible={isConfirming}
        title="Delete this photo?"
        message="It goes from the album for everyone, and can't be brought back."
        confirmLabel="Delete photo"
        destructive
        loading={deletion.isPending}
        error={deletion.error}
        onConfirm={() => deletion.mutate(photo, { onSuccess: () => onRemoved('Photo deleted.') })}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function ModerationButton({ photo, onRemoved }) {
  const [openSheet, setOpenSheet] = useState(null);
  const isOrganiser = useCrawl(photo.crawlId).data?.myRole === 'organiser';
  const hiding = useHidePhoto();
  const closeSheet = () => setOpenSheet(null);
  return (
    <>
      <IconButton
        icon={isOrganiser ? Ellipsis : Flag}
        label={isOrganiser ? 'Hide or report' : 'Report'}
        onPress={() => setOpenSheet(isOrganiser ? 'menu' : 'report')}
      />
      <Sheet visible={openSheet === 'menu'} title="This photo" onClose={closeSheet}>
        <RowGroup>
          <ListRow icon={EyeOff} title="Hide from the album" onPress={() => setOpenSheet('hide')} />
          <ListRow icon={Flag} title="Report" onPress={() => setOpenSheet('report')} />
        </RowGroup>
      </Sheet>
      <ConfirmSheet
        visible={openSheet === 'hide'}
        title="Hide this photo?"
        message={`Only ${photo.user.displayName} will still see it.`}
        confirmLabel="Hide photo"
        destructive
        loading={hiding.isPending}
        error={hiding.error}
        onConfirm={() => hiding.mutate(photo, { onSuccess: () => onRemoved('Photo hidden.') })}
        onClose={closeSheet}
      />
      <ReportSheet
        visible={openSheet === 'report'}
        target={{ type: 'photo', id: photo.id }}
        onClose={closeSheet}
      />
    </>
  );
}
