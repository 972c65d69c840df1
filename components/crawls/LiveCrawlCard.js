import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';

import { useLiveCrawl } from '../../hooks/useLiveCrawl';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, radius, spacing } from '../../styles';
import { formatCount } from '../../utils/format';
import AvatarStack from '../AvatarStack';
import Card from '../Card';
import RouteMap from '../map/RouteMap';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';

const MAP_PADDING = { top: 24, bottom: 28, left: 72, right: 72 };

function describeProgress({ crawl, groupStopId, nextStopId }) {
  const stop = crawl.stops.find(({ id }) => id === (groupStopId ?? nextStopId));
  const name = stop.bar?.name ?? 'Mystery stop';
  return groupStopId ? `Stop ${stop.order} of ${crawl.stops.length} · ${name}` : `Meet at ${name}`;
}

function listMapStops({ crawl, stops, groupStopId, nextStopId }) {
  return crawl.stops.map((stop, index) => {
    if (stop.id === (groupStopId ?? nextStopId)) return { ...stop, status: 'current' };
    return { ...stop, status: stops[index].isReached ? 'done' : 'upcoming' };
  });
}

/** The crawl that is running now, with its progress on a map. `crawl` is a CrawlSummary. */
export default function LiveCrawlCard({ crawl, onPress }) {
  const { rowStyle, textStyle } = useLargeTextLayout();
  const liveState = useLiveCrawl(crawl.id).data;
  const progress = liveState ? describeProgress(liveState) : formatCount(crawl.stopCount, 'stop');
  const stops = liveState ? listMapStops(liveState) : [];

  return (
    <Card
      variant="glow"
      padded={false}
      accessible={false}
      role="none"
      focusable={false}
      onPress={onPress}
    >
      <RouteMap
        stops={stops}
        route={{ legs: stops.map((stop) => stop.leg) }}
        padding={MAP_PADDING}
        interactive={false}
        style={styles.map}
      />
      <View style={styles.badge}>
        <Tag icon={Radio} label="LIVE" color={colors.success} />
      </View>
      <Touchable
        aria-label={`${crawl.title}, live, ${progress}`}
        onPress={onPress}
        style={[styles.footer, rowStyle]}
      >
        <View style={[styles.text, textStyle]}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {crawl.title}
          </Text>
          <Text variant="small" muted numberOfLines={2}>
            {progress}
          </Text>
        </View>
        <AvatarStack users={crawl.participants} totalCount={crawl.participantCount} max={3} />
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 184 },
  badge: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.md,
    borderRadius: radius.tag,
    backgroundColor: colors.mapLand,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
