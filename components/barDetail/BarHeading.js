import Footprints from 'lucide-react-native/icons/footprints';
import { StyleSheet, View } from 'react-native';

import { getBarKind } from '../../constants/barKinds';
import { AMENITY_TAGS } from '../../constants/barTags';
import { colors, spacing } from '../../styles';
import { formatDistance } from '../../utils/format';
import { getDistanceM } from '../../utils/geo';
import OpenStatus from '../bars/OpenStatus';
import Tag from '../Tag';
import Text from '../Text';
import WrapRow from '../WrapRow';

const MAX_LARGE_NAME_LENGTH = 30;

/** A bar's name, address, kind, open status, distance from `position` and amenities. */
export default function BarHeading({ bar, position }) {
  return (
    <View style={styles.heading}>
      <View>
        <Text
          role="heading"
          variant={bar.name.length > MAX_LARGE_NAME_LENGTH ? 'heading' : 'largeTitle'}
        >
          {bar.name}
        </Text>
        {bar.address ? (
          <Text variant="small" muted>
            {bar.address}
          </Text>
        ) : null}
      </View>
      <WrapRow style={styles.tags}>
        <Tag {...getBarKind(bar.kind)} />
        {bar.openStatus !== 'unknown' && <OpenStatus bar={bar} />}
        {position && (
          <Tag icon={Footprints} label={`${formatDistance(getDistanceM(position, bar))} away`} />
        )}
        {bar.tags
          .filter((tag) => tag in AMENITY_TAGS)
          .map((tag) => (
            <Tag key={tag} {...AMENITY_TAGS[tag]} color={colors.textMuted} />
          ))}
      </WrapRow>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm },
  tags: { rowGap: spacing.sm },
});
