import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { colors, radius } from '../../styles';
import Text from '../Text';

/** A stop as a disc: a tick when `status` is done, "?" when hidden, else its number. */
export default function StopNumber({ stop, status, style }) {
  const isCurrent = status === 'current';
  return (
    <View aria-hidden style={[styles.disc, styles[status], style]}>
      {status === 'done' ? (
        <Check size={16} strokeWidth={3} color={colors.textInverse} />
      ) : (
        <Text variant="smallStrong" muted={!isCurrent} allowFontScaling={false}>
          {stop.isHidden ? '?' : stop.order}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
  done: { backgroundColor: colors.success },
  current: { backgroundColor: colors.primary },
});
