import { StyleSheet, Text, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { colors, radius, spacing, typography } from '../../styles';
import Avatar from '../Avatar';
import { MARKER_LAYERS } from './markerLayers';
import { memoByValue } from './memoByValue';

const AVATAR_SIZE = 30;
const LABEL_HEIGHT = 18;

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
        <View style={[styles.ring, isStale && styles.stale]}>
          <Avatar user={user} size={AVATAR_SIZE} />
        </View>
        <View style={styles.labelRow}>
          {ageLabel ? (
            <Text allowFontScaling={false} numberOfLines={1} style={styles.label}>
              {ageLabel}
            </Text>
          ) : null}
        </View>
      </View>
    </Marker>
  );
}

export default memoByValue(AvatarMarker);

const styles = StyleSheet.create({
  // The top padding balances the label row, so that the avatar is centred on the position.
  marker: { width: 88, alignItems: 'center', paddingTop: LABEL_HEIGHT },
  ring: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.mapLand },
  stale: { opacity: 0.55 },
  labelRow: { height: LABEL_HEIGHT, justifyContent: 'flex-end' },
  label: {
    ...typography.captionStrong,
    color: colors.text,
    backgroundColor: colors.surfaceRaised,
    borderRadius: radius.tag,
    paddingHorizontal: spacing.xs,
    overflow: 'hidden',
  },
});
