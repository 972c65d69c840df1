import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAlbum } from '../../hooks/usePhotos';
import useToast from '../../hooks/useToast';
import { colors, radius, spacing } from '../../styles';
import { formatDateTime, joinDetails } from '../../utils/format';
import Avatar from '../Avatar';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Header from '../Header';
import IconButton from '../IconButton';
import Screen from '../Screen';
import Skeleton from '../Skeleton';
import Tag from '../Tag';
import Text from '../Text';
import PhotoActions from './PhotoActions';
import PhotoPager from './PhotoPager';

/** The next page loads while this many photos are still ahead. */
const PREFETCH_DISTANCE = 3;

export default function PhotoViewer({ crawlId, initialPhotoId }) {
  const navigation = useNavigation();
  const { showToast } = useToast();
  const { query, photos, totalCount } = useAlbum(crawlId);
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const index = photos.findIndex((photo) => photo.id === photoId);
  const photo = photos[index];

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const needsNextPage = !photo || index >= photos.length - PREFETCH_DISTANCE;
  useEffect(() => {
    if (needsNextPage && hasNextPage && !isFetching && !isError) fetchNextPage();
  }, [needsNextPage, hasNextPage, isFetching, isError, fetchNextPage]);

  if (!photo) {
    return (
      <Screen header={<Header back="close" />} style={styles.screen}>
        <MissingPhoto query={query} onOpenAlbum={() => navigation.replace('Album', { crawlId })} />
      </Screen>
    );
  }

  function handleRemoved(message) {
    showToast(message);
    navigation.goBack();
  }

  const showIndex = (nextIndex) => setPhotoId(photos[nextIndex].id);
  const actions = <PhotoActions photo={photo} onRemoved={handleRemoved} />;
  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header back="close" right={actions} />}
      style={styles.screen}
    >
      <PhotoPager photos={photos} index={index} onIndexChange={showIndex} />
      <PhotoDetails photo={photo} />
      <View style={styles.paging}>
        <IconButton
          icon={ChevronLeft}
          label="Previous photo"
          disabled={index === 0}
          onPress={() => showIndex(index - 1)}
        />
        <Text variant="smallStrong" muted aria-live="polite">
          {index + 1} of {totalCount}
        </Text>
        <IconButton
          icon={ChevronRight}
          label="Next photo"
          disabled={index === photos.length - 1}
          onPress={() => showIndex(index + 1)}
        />
      </View>
    </Screen>
  );
}

function MissingPhoto({ query, onOpenAlbum }) {
  if (query.isError) return <ErrorState error={query.error} onRetry={query.refetch} />;
  if (query.isPending || query.isFetching || query.hasNextPage) {
    return (
      <View accessible role="progressbar" aria-label="Loading" style={styles.loading}>
        <Skeleton height={280} borderRadius={radius.card} />
      </View>
    );
  }
  return (
    <EmptyState
      icon={ImageOff}
      title="This photo is gone"
      message="It was deleted or hidden."
      actionLabel="Open the album"
      onAction={onOpenAlbum}
    />
  );
}

function PhotoDetails({ photo: { user, createdAt, stopName, caption, isHidden } }) {
  return (
    <ScrollView style={styles.details} contentContainerStyle={styles.detailsContent}>
      <View style={styles.author}>
        <Avatar user={user} size={40} />
        <View style={styles.authorText}>
          <Text variant="bodyStrong" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="small" muted>
            {joinDetails(formatDateTime(createdAt), stopName)}
          </Text>
        </View>
      </View>
      {caption ? <Text>{caption}</Text> : null}
      {isHidden && (
        <Tag
          icon={EyeOff}
          color={colors.warning}
          label="Hidden by the organiser"
          style={styles.tag}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.surfaceSunken },
  loading: { flex: 1, justifyContent: 'center' },
  // The minimum fits one line of caption, so that most photos stay put while paging.
  details: { flexGrow: 0, minHeight: 88, maxHeight: '34%' },
  detailsContent: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
  author: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  authorText: { flex: 1 },
  tag: { alignSelf: 'flex-start' },
  paging: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
  },
});
