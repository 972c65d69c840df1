import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles';
import Text from '../Text';

export const STOP_BADGE_SIZE = 28;

/**
 * A stop's number, or "?" when it is hidden. In a live crawl `status` is done (a tick), current or
 * upcoming (muted).
 */
export default function StopBadge({ number, isHidden = false, status, style }) {
  const isMuted = status ? status !== 'current' : isHidden;
  const isDone = status === 'done';
  return (
    <View aria-hidden style={[styles.badge, isMuted && styles.muted, isDone && styles.done, style]}>
      {isDone ? (
        <Check size={15} strokeWidth={3} color={colors.textInverse} />
      ) : (
        <Text variant="captionStrong" muted={isMuted} allowFontScaling={false}>
          {isHidden ? '?' : number}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    width: STOP_BADGE_SIZE,
    height: STOP_BADGE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.primary,
  },
  muted: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceRaised },
  done: { borderColor: colors.success, backgroundColor: colors.success },
});
