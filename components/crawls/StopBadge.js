import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles';
import Text from '../Text';

export const STOP_BADGE_SIZE = 28;

/** A stop's number as the map draws it, or "?" when the stop is hidden. */
export default function StopBadge({ number, isHidden = false }) {
  return (
    <View aria-hidden style={[styles.badge, isHidden && styles.hidden]}>
      <Text variant="captionStrong" muted={isHidden} allowFontScaling={false}>
        {isHidden ? '?' : number}
      </Text>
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
  hidden: { borderColor: colors.borderStrong, backgroundColor: colors.surfaceRaised },
});
