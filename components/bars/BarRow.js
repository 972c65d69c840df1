import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getServerTime } from '../../api/serverClock';
import { getBarKind } from '../../constants/barKinds';
import { OPEN_STATE_COLORS } from '../../constants/openStates';
import { formatDistance, formatDuration } from '../../utils/format';
import { formatOpenStatus, getOpenState } from '../../utils/openStatus';
import KindIcon from '../KindIcon';
import ListRow from '../ListRow';
import Text from '../Text';

// 5 km/h along streets, which are about 1.3 times as long as the straight line.
const SECONDS_PER_STRAIGHT_METRE = 0.94;
const MAX_WALK_M = 5000;

/**
 * A bar with its open status at `now` and, when known, its distance. `onPress` receives the bar.
 * Other props go to the ListRow.
 */
function BarRow({ bar, distanceM = bar.distanceM, now = getServerTime(), onPress, ...rowProps }) {
  const openState = getOpenState(bar, now);
  const status = formatOpenStatus(bar, now);
  return (
    <ListRow
      title={bar.name}
      subtitle={openState === 'unknown' ? `${getBarKind(bar.kind).label} · ${status}` : status}
      subtitleColor={OPEN_STATE_COLORS[openState]}
      left={<KindIcon kind={bar.kind} />}
      right={distanceM === undefined ? undefined : <Distance distanceM={distanceM} />}
      onPress={onPress && (() => onPress(bar))}
      {...rowProps}
    />
  );
}

function Distance({ distanceM }) {
  return (
    <View style={styles.distance}>
      <Text variant="smallStrong">{formatDistance(distanceM)}</Text>
      {distanceM <= MAX_WALK_M && (
        <Text variant="caption" muted>
          {formatDuration(distanceM * SECONDS_PER_STRAIGHT_METRE)}
        </Text>
      )}
    </View>
  );
}

export default memo(BarRow);

const styles = StyleSheet.create({
  distance: { alignItems: 'flex-end' },
});
