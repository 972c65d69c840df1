import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { colors, motion, radius, shadows } from '../../styles';
import { getStopStatus } from '../../utils/liveView';
import StopBadge from '../crawls/StopBadge';

// On a longer route only the current stop keeps its label, so that 18 stops fit in 280 pt.
const MAX_LABELLED_STOP_COUNT = 7;

/** The route as a row of discs: done, current and still to come. */
export default function StopTrack({ stops, currentStop }) {
  const reachedCount = stops.filter((stop) => stop.isReached).length;
  const isCompact = stops.length > MAX_LABELLED_STOP_COUNT;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={`${reachedCount} of ${stops.length} stops done`}
      style={styles.track}
    >
      {stops.map((stop, index) => {
        const status = getStopStatus(stop, currentStop);
        const isTravelled = status === 'done' || status === 'current';
        return (
          <Fragment key={stop.id}>
            {index > 0 && <View style={[styles.line, isTravelled && styles.travelled]} />}
            <Animated.View key={status} entering={ZoomIn.duration(motion.spring)}>
              {isCompact && status !== 'current' ? (
                <View style={[styles.dot, status === 'done' && styles.travelled]} />
              ) : (
                <StopBadge
                  number={stop.order}
                  isHidden={stop.isHidden}
                  status={status}
                  style={status === 'current' && styles.current}
                />
              )}
            </Animated.View>
          </Fragment>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 52, flexDirection: 'row', alignItems: 'center' },
  line: { flex: 1, height: 2, backgroundColor: colors.border },
  dot: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  travelled: { backgroundColor: colors.success },
  current: { width: 40, height: 40, ...shadows.glow },
});
