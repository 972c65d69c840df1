import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../styles';
import Avatar from './Avatar';
import Text from './Text';

/** Shows up to `max` of `users`, then "+N". Set `totalCount` when `users` is only a sample. */
export default function AvatarStack({
  users,
  totalCount = users.length,
  max = 4,
  size = 30,
  borderColor = colors.surface,
  style,
}) {
  const visibleUsers = users.slice(0, max);
  const hiddenCount = totalCount - visibleUsers.length;
  const overlap = { marginLeft: -size * 0.24 };

  return (
    <View aria-hidden style={[styles.stack, style]}>
      {visibleUsers.map((user, index) => (
        <Avatar
          key={user.id ?? index}
          user={user}
          size={size}
          style={[styles.outline, { borderColor }, index > 0 && overlap]}
        />
      ))}
      {hiddenCount > 0 && (
        <View
          style={[
            styles.outline,
            styles.more,
            overlap,
            { borderColor, minWidth: size, height: size },
          ]}
        >
          <Text variant="captionStrong" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flexDirection: 'row', alignItems: 'center' },
  outline: { borderWidth: 2 },
  more: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceRaised,
  },
});
