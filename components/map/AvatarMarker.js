import { StyleSheet, Text, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { colors, radius, spacing, typography } from '../../styles';
import { formatNames } from '../../utils/formatNames';
import AvatarStack from '../AvatarStack';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

const AVATAR_SIZE = 30;
const MAX_AVATAR_COUNT = 3;
const PIN_HEIGHT = 62;

/** A pin of `users` that stands on `point`, so that it shows above a stop at the same position. */
function AvatarMarker({ point, users, ageLabel, isStale = false }) {
  const { Marker } = useServices().map;
  const names = users.map((user) => user.displayName);
  return (
    <Marker
      point={point}
      appearanceKey={[names, users.map((user) => user.avatarUrl), ageLabel, isStale].join()}
      zIndex={MARKER_LAYERS.avatar}
      accessibilityLabel={[formatNames(names), ageLabel].filter(Boolean).join(', ')}
    >
      <View collapsable={false} style={styles.marker}>
        {ageLabel ? (
          <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
            {ageLabel}
          </Text>
        ) : null}
        <View style={[styles.pin, isStale && styles.stale]}>
          <AvatarStack
            users={users}
            max={MAX_AVATAR_COUNT}
            size={AVATAR_SIZE}
            borderColor={colors.text}
          />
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
    width: 120,
    height: 2 * PIN_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: PIN_HEIGHT,
  },
  pin: { alignItems: 'center' },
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
