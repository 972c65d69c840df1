import { StyleSheet, View } from 'react-native';
import { getNotificationKind } from '../../constants/notificationKinds';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { applyOpacity, colors, radius, spacing } from '../../styles';
import { formatRelativeTime } from '../../utils/format';
import Card from '../Card';
import IconTile from '../IconTile';
import Text from '../Text';

export default function NotificationRow({ notification, onPress }) {
  const { kind, text, isRead, createdAt } = notification;
  const { icon, color } = getNotificationKind(kind);
  const { isLargeText } = useLargeTextLayout();
  const age = formatRelativeTime(createdAt);

  return (
    <Card
      aria-label={`${isRead ? '' : 'New: '}${text} ${age}`}
      style={[styles.row, !isRead && styles.unread]}
      onPress={onPress}
    >
      {!isLargeText && <IconTile icon={icon} color={color} size={44} round />}
      <View style={styles.text}>
        <Text variant={isRead ? 'small' : 'smallStrong'}>{text}</Text>
        <Text variant="caption" muted>
          {age}
        </Text>
      </View>
      {!isRead && <View style={styles.unreadDot} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  unread: { borderColor: applyOpacity(colors.glow, 0.4), backgroundColor: colors.surfaceRaised },
  text: { flex: 1, gap: 2 },
  unreadDot: {
    width: 10,
    height: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.routeLine,
  },
});
