import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useWindowDimensions } from 'react-native';

import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { useRematch } from '../../hooks/useResults';
import useToast from '../../hooks/useToast';
import Button from '../Button';
import ButtonRow from '../ButtonRow';

// The narrowest window, at the default text size, in which the photo count fits on the row.
const MIN_PHOTO_COUNT_WINDOW_WIDTH = 370;

/** Rematch and Album. They drop the photo count, and then the icons, to stay on one row. */
export default function ResultsFooter({ crawl, photoCount, onOpenAlbum }) {
  const navigation = useNavigation();
  const rematch = useRematch(crawl.id);
  const { showError } = useToast();
  const { width, fontScale } = useWindowDimensions();
  const { isLargeText } = useLargeTextLayout();
  const showsPhotoCount = photoCount > 0 && width / fontScale >= MIN_PHOTO_COUNT_WINDOW_WIDTH;

  function startRematch() {
    rematch.mutate(undefined, {
      onSuccess: (draft) => navigation.navigate('CrawlEditor', { crawlId: draft.id }),
      onError: showError,
    });
  }

  return (
    <ButtonRow>
      {crawl.state === 'finished' && (
        <Button
          variant="secondary"
          icon={isLargeText ? undefined : RotateCcw}
          label="Rematch"
          loading={rematch.isPending}
          onPress={startRematch}
        />
      )}
      <Button
        icon={isLargeText ? undefined : Images}
        label={showsPhotoCount ? `Album · ${photoCount}` : 'Album'}
        onPress={() => onOpenAlbum()}
      />
    </ButtonRow>
  );
}
