import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { getServerTime } from '../../api/serverClock';
import { getBarKind } from '../../constants/barKinds';
import { OPEN_STATE_COLORS } from '../../constants/openStates';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { formatDistance, formatDuration, joinDetails } from '../../utils/format';
import { formatOpenStatus, getOpenState } from '../../utils/openStatus';
import KindIcon from '../KindIcon';
import ListRow from '../ListRow';
import Text from '../Text';

// 5 km/h along streets, which are about 1.3 times as long as the straight line.
const SECONDS_PER_STRAIGHT_METRE = 0.94;
const MAX_WALK_M = 5000;

/** "Pub · Keskuskatu 7". The town, which follows the comma, is the same down a whole list. */
function describeBar({ kind, address }) {
  return joinDetails(getBarKind(kind).label, address?.split(',')[0]);
}

/**
 * A bar with its distance and its open status at `now`, or its street when the hours are unknown.
 * `onPress` receives the bar.
 */
function BarRow({ bar, now = getServerTime(), onPress }) {
  const openState = getOpenState(bar, now);
  const isUnknown = openState === 'unknown';
  const { isLargeText } = useLargeTextLayout();
  const status = isUnknown ? describeBar(bar) : formatOpenStatus(bar, now);
  const hasDistance = bar.distanceM !== undefined;
  return (
    <ListRow
      title={bar.name}
      subtitle={
        hasDistance && isLargeText ? joinDetails(formatDistance(bar.distanceM), status) : status
      }
      subtitleLineCount={isUnknown && !isLargeText ? 1 : undefined}
      subtitleColor={OPEN_STATE_COLORS[openState]}
      left={<KindIcon kind={bar.kind} size={isLargeText ? 36 : 48} />}
      right={hasDistance && !isLargeText && <Distance distanceM={bar.distanceM} />}
      onPress={() => onPress(bar)}
      divider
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
