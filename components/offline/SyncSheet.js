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
import Card from '../Card';
import IconTile from '../IconTile';
import Sheet from '../Sheet';
import Text from '../Text';

const KIND_ICONS = { checkIn: MapPin, golfScore: Flag, challenge: Star };

export default function SyncSheet({ visible, onClose }) {
  const { pendingItems, refusedItems, flush } = useOfflineQueue();
  const isOnline = useIsOnline();
  const isWaiting = pendingItems.some((item) => item.status === 'pending');
  return (
    <Sheet
      visible={visible}
      title={pendingItems.length > 0 ? 'Not sent yet' : "What didn't count"}
      subtitle={isWaiting && 'Saved on this phone. Each one counts from the moment you tapped.'}
      onClose={onClose}
    >
      {[...refusedItems, ...pendingItems].map((item) => (
        <ItemCard key={item.id} item={item} isOnline={isOnline} />
      ))}
      {isWaiting && (
        <Button
          label="Send now"
          disabledReason={isOnline ? undefined : 'They will send as soon as you have a signal.'}
          onPress={flush}
        />
      )}
    </Sheet>
  );
}

function ItemCard({ item, isOnline }) {
  const { retry, remove } = useOfflineQueue();
  const { files } = useServices();
  const { showError } = useToast();
  const isPending = item.status === 'pending';
  const color = isPending ? colors.warning : colors.danger;
  const pendingText = `${formatTime(item.payload.occurredAt)} · ${isOnline ? 'Sending' : 'Waiting'}`;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {item.kind === 'photo' ? (
          <Image source={files.getUri(item.payload.fileName)} style={styles.thumbnail} />
        ) : (
          <IconTile icon={KIND_ICONS[item.kind]} color={color} />
        )}
        <View style={styles.fill}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {item.label}
          </Text>
          <Text variant="small" color={isPending ? colors.textMuted : color}>
            {isPending ? pendingText : item.message}
          </Text>
        </View>
      </View>
      {!isPending && (
        <View style={styles.row}>
          <Button
            label={item.status === 'failed' ? 'Discard' : 'Dismiss'}
            variant="secondary"
            compact
            onPress={() => remove(item).catch(showError)}
            style={styles.fill}
          />
          {item.status === 'failed' && (
            <Button
              label="Retry"
              icon={RotateCw}
              compact
              onPress={() => retry(item).catch(showError)}
              style={styles.fill}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radius.tile },
  fill: { flex: 1 },
});
