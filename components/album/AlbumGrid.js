import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { isConnectionError } from '../../api/client';
import { useActiveCrawls, useCrawl } from '../../hooks/useCrawls';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useAlbum } from '../../hooks/usePhotos';
import { radius, spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Header from '../Header';
import SyncBanner from '../offline/SyncBanner';
import SyncSheet from '../offline/SyncSheet';
import QueryList from '../QueryList';
import Screen from '../Screen';
import Skeleton from '../Skeleton';
import Text from '../Text';
import AddPhotosSheet from './AddPhotosSheet';
import PhotoThumbnail from './PhotoThumbnail';
import UploadTile from './UploadTile';

const COLUMN_COUNT = 3;
const GAP = spacing.sm;
const SKELETON_TILE_COUNT = 12;

/** Offline, the crawl may be cached only as a list entry, or not at all: the server then decides. */
function useAlbumCrawl(crawlId) {
  const { data: detail, error } = useCrawl(crawlId);
  const { data: activeCrawls } = useActiveCrawls();
  const crawl = detail ?? activeCrawls?.find(({ id }) => id === crawlId);
  const canAddPhotos = crawl
    ? ['live', 'finished'].includes(crawl.state) && crawl.myStatus !== 'invited'
    : isConnectionError(error);
  return { title: crawl?.title, canAddPhotos };
}

export default function AlbumGrid({ crawlId }) {
  const navigation = useNavigation();
  const { query, photos, uploads, totalCount } = useAlbum(crawlId);
  const { title, canAddPhotos } = useAlbumCrawl(crawlId);
  const isOnline = useIsOnline();
  const [openSheet, setOpenSheet] = useState(null);
  const rowWidth = useWindowDimensions().width - 2 * spacing.gutter;
  const tileSize = Math.floor((rowWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT);

  function renderTile({ item }) {
    const style = { width: tileSize };
    if (item.kind === 'photo') {
      return <UploadTile item={item} onPress={() => setOpenSheet('sync')} style={style} />;
    }
    const openViewer = () => navigation.push('Album', { crawlId, photoId: item.id });
    return <PhotoThumbnail photo={item} onPress={openViewer} style={style} />;
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header title="Album" />}
      footer={
        canAddPhotos && (
          <Button label="Add photos" icon={Camera} onPress={() => setOpenSheet('add')} />
        )
      }
    >
      <QueryList
        query={query}
        items={[...uploads, ...photos]}
        renderItem={renderTile}
        numColumns={COLUMN_COUNT}
        columnWrapperStyle={styles.row}
        header={
          <>
            <AlbumTitle title={title} photoCount={totalCount + uploads.length} />
            {/* Offline, the list's own banner and the tiles already say it. */}
            {isOnline && <SyncBanner />}
          </>
        }
        skeleton={<SkeletonTiles tileSize={tileSize} />}
        empty={
          <EmptyState
            icon={Images}
            title="No photos yet"
            message={canAddPhotos ? 'Add the first one of the night.' : undefined}
          />
        }
      />
      <AddPhotosSheet
        crawlId={crawlId}
        visible={openSheet === 'add'}
        onClose={() => setOpenSheet(null)}
      />
      {openSheet === 'sync' && uploads.length > 0 && (
        <SyncSheet onClose={() => setOpenSheet(null)} />
      )}
    </Screen>
  );
}

function AlbumTitle({ title, photoCount }) {
  return (
    <View style={styles.title}>
      {title && <Text variant="title">{title}</Text>}
      {photoCount > 0 && (
        <Text variant="small" muted>
          {formatCount(photoCount, 'photo')}
        </Text>
      )}
    </View>
  );
}

function SkeletonTiles({ tileSize }) {
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: SKELETON_TILE_COUNT }, (_, index) => (
        <Skeleton key={index} width={tileSize} height={tileSize} borderRadius={radius.tile} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs, paddingTop: spacing.xs },
  // The list puts spacing.md between rows.
  row: { gap: GAP, marginBottom: GAP - spacing.md },
  skeleton: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
