import { Image } from 'expo-image';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { useServices } from '../../context/ServicesContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useOfflineQueue, useQueueState } from '../../hooks/useOfflineQueue';
import useToast from '../../hooks/useToast';
import { colors, spacing } from '../../styles';
import Text from '../Text';
import Touchable from '../Touchable';
import { tileStyle } from './PhotoThumbnail';

const INDICATOR_SIZE = 28;

function ProgressRing({ percent }) {
  return (
    <CircularProgress
      size={INDICATOR_SIZE}
      width={3}
      fill={percent}
      rotation={0}
      tintColor={colors.text}
      backgroundColor={colors.borderStrong}
    />
  );
}

function getAppearance({ item, upload, isOnline }) {
  if (item.status === 'failed') {
    return { label: 'Retry', indicator: <RotateCw size={INDICATOR_SIZE} color={colors.danger} /> };
  }
  if (upload?.id === item.id) {
    const percent = Math.round(upload.fraction * 100);
    return { label: `${percent}%`, indicator: <ProgressRing percent={percent} /> };
  }
  const Icon = isOnline ? CloudUpload : CloudOff;
  return { label: 'Waiting', indicator: <Icon size={INDICATOR_SIZE} color={colors.warning} /> };
}

/** A queued photo in the album. A tap retries a failed one, and otherwise calls `onPress`. */
export default function UploadTile({ item, onPress, style }) {
  const { files } = useServices();
  const { retry } = useOfflineQueue();
  const { showError } = useToast();
  const upload = useQueueState('upload');
  const { label, indicator } = getAppearance({ item, upload, isOnline: useIsOnline() });

  return (
    <Touchable
      aria-label={`${label}, your photo`}
      onPress={item.status === 'failed' ? () => retry(item).catch(showError) : onPress}
      style={[tileStyle, style]}
    >
      <Image source={files.getUri(item.payload.fileName)} style={StyleSheet.absoluteFill} />
      <View style={styles.overlay}>
        {indicator}
        <Text variant="captionStrong" maxFontSizeMultiplier={1.5}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.backdrop,
  },
});
