import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineQueue, useQueueState } from '../../hooks/useOfflineQueue';
import Banner from '../Banner';
import { getSyncStatus } from './syncMessages';
import SyncSheet from './SyncSheet';

const TONE_ICONS = { danger: CloudAlert, warning: CloudOff, info: CloudUpload };

/** Counts the unsent and refused items, and opens their list. Renders nothing when there are none. */
export default function SyncBanner({ style }) {
  const { pendingItems, refusedItems } = useOfflineQueue();
  const awaitedIds = useQueueState('awaitedIds');
  const status = getSyncStatus({
    // The button that submitted an awaited item is still showing its own progress.
    pendingItems: pendingItems.filter((item) => !awaitedIds.includes(item.id)),
    refusedItems,
    isOnline: useIsOnline(),
  });
  return status && <StatusBanner status={status} style={style} />;
}

function StatusBanner({ status, style }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <Banner
        {...status}
        icon={TONE_ICONS[status.tone]}
        actionLabel="View"
        onAction={() => setIsSheetVisible(true)}
        style={style}
      />
      {isSheetVisible && <SyncSheet onClose={() => setIsSheetVisible(false)} />}
    </>
  );
}
