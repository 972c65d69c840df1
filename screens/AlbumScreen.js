import AlbumGrid from '../components/album/AlbumGrid';
import PhotoViewer from '../components/album/PhotoViewer';

/** A crawl's photos as a grid or, given a `photoId`, one at a time from that photo on. */
export default function AlbumScreen({ route }) {
  const { crawlId, photoId } = route.params;
  return photoId ? (
    <PhotoViewer key={photoId} crawlId={crawlId} initialPhotoId={photoId} />
  ) : (
    <AlbumGrid crawlId={crawlId} />
  );
}
