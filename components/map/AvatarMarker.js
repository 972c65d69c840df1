import { StyleSheet, Text, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { colors, radius, spacing, typography } from '../../styles';
import Avatar from '../Avatar';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

const AVATAR_SIZE = 26;
const PIN_HEIGHT = 62;

/** A pin that stands on `point`, so that it stays visible above a stop at the same position. */
function AvatarMarker({ point, user, ageLabel, isStale = false }) {
  const { Marker } = useServices().map;
  return (
    <Marker
      point={point}
      appearanceKey={[user.displayName, user.avatarUrl, ageLabel, isStale].join()}
      zIndex={MARKER_LAYERS.avatar}
      accessibilityLabel={[user.displayName, ageLabel].filter(Boolean).join(', ')}
    >
      <View collapsable={false} style={styles.marker}>
        {ageLabel ? (
          <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {ageLabel}
          </Text>
        ) : null}
        <View style={[styles.pin, isStale && styles.stale]}>
          <View style={styles.ring}>
            <Avatar user={user} size={AVATAR_SIZE} />
          </View>
          <View style={styles.stem} />
        </View>
      </View>
    </Marker>
  );
}

export default memoByValue(AvatarMarker);

const styles = StyleSheet.create({
  // A marker is anchored at its centre, so the lower half is empty.
  marker: {
    width: 88,
    height: 2 * PIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: PIN_HEIGHT,
  },
  pin: { alignItems: 'center' },
  ring: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.text },
  stem: { width: 2, height: 12, backgroundColor: colors.text },
  stale: { opacity: 0.55 },
  label: {
    ...typography.captionStrong,
    fontSize: 10,
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.tag,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
  },
});
