import { Image } from 'expo-image';
import Flag from 'lucide-react-native/icons/flag';
import MapPin from 'lucide-react-native/icons/map-pin';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Star from 'lucide-react-native/icons/star';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineQueue } from '../../hooks/useOfflineQueue';
import useToast from '../../hooks/useToast';
import { colors, radius, sizes, spacing } from '../../styles';
import { formatTime } from '../../utils/format';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import IconTile from '../IconTile';
import ListRow from '../ListRow';
import ListSheet from '../ListSheet';

const KIND_ICONS = { checkIn: MapPin, golfScore: Flag, challenge: Star };

export default function SyncSheet({ onClose }) {
  const { pendingItems, refusedItems, flush } = useOfflineQueue();
  const isOnline = useIsOnline();
  const isWaiting = pendingItems.some((item) => item.status === 'pending');
  return (
    <ListSheet
      title={pendingItems.length > 0 ? 'Not sent yet' : "What didn't count"}
      subtitle={isWaiting && 'Saved on this phone. Each one counts from the moment you tapped.'}
      items={[...refusedItems, ...pendingItems]}
      getKey={(item) => item.id}
      renderRow={(item) => <ItemRow item={item} isOnline={isOnline} />}
      footer={
        isWaiting && (
          <Button
            label="Send now"
            disabledReason={isOnline ? undefined : 'They will send as soon as you have a signal.'}
            onPress={flush}
          />
        )
      }
      onClose={onClose}
    />
  );
}

function ItemRow({ item, isOnline }) {
  const { retry, remove } = useOfflineQueue();
  const { files } = useServices();
  const { showError } = useToast();
  const isPending = item.status === 'pending';
  const color = isPending ? colors.warning : colors.danger;
  const pendingText = `${formatTime(item.payload.occurredAt)} · ${isOnline ? 'Sending' : 'Waiting'}`;

  return (
    <View>
      <ListRow
        left={
          item.kind === 'photo' ? (
            <Image source={files.getUri(item.payload.fileName)} style={styles.thumbnail} />
          ) : (
            <IconTile icon={KIND_ICONS[item.kind]} color={color} />
          )
        }
        title={item.label}
        subtitle={isPending ? pendingText : item.message}
        subtitleColor={isPending ? colors.textMuted : color}
      />
      {!isPending && (
        <ButtonRow style={styles.actions}>
          <Button
            label={item.status === 'failed' ? 'Discard' : 'Dismiss'}
            variant="secondary"
            compact
            onPress={() => remove(item).catch(showError)}
          />
          {item.status === 'failed' && (
            <Button
              label="Retry"
              icon={RotateCw}
              compact
              onPress={() => retry(item).catch(showError)}
            />
          )}
        </ButtonRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.tile },
  actions: { paddingBottom: spacing.lg },
});
