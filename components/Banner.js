import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import Snowflake from 'lucide-react-native/icons/snowflake';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import useAnnouncement from '../hooks/useAnnouncement';
import { colors, getTint, radius, sizes, spacing } from '../styles';
import IconButton from './IconButton';
import Text from './Text';
import Touchable from './Touchable';

export const TONES = {
  info: { color: colors.textAccent, icon: Info },
  success: { color: colors.success, icon: CircleCheck },
  warning: { color: colors.warning, icon: TriangleAlert },
  danger: { color: colors.danger, icon: CircleAlert },
  frozen: { color: colors.frozen, icon: Snowflake },
};

// With less room than this at the default text size, the action moves below the message.
const MIN_MESSAGE_WIDTH = 120;

/** An inline message. `tone` is a key of TONES. */
export default function Banner({
  message,
  tone = 'info',
  icon: Icon = TONES[tone].icon,
  actionLabel,
  onAction,
  onDismiss,
  style,
}) {
  const { color } = TONES[tone];
  const fontScale = Math.min(useWindowDimensions().fontScale, useContext(MaxFontScaleContext));
  useAnnouncement(tone === 'danger' && message);

  return (
    <View style={[styles.banner, { backgroundColor: getTint(color) }, style]}>
      <Icon size={18} color={color} />
      <View style={styles.content}>
        <Text
          role="alert"
          variant="smallStrong"
          color={color}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </Text>
        {actionLabel ? (
          <Touchable onPress={onAction} style={styles.action}>
            <Text variant="smallStrong">{actionLabel}</Text>
          </Touchable>
        ) : null}
      </View>
      {onDismiss && (
        <IconButton
          icon={X}
          label="Dismiss"
          variant="plain"
          color={color}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radius.tile,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.sm,
  },
  dismiss: { marginRight: -spacing.md },
});
