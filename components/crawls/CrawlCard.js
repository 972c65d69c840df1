import { StyleSheet, View } from 'react-native';

import { getServerTime } from '../../api/serverClock';
import { CRAWL_MODES } from '../../constants/crawlModes';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, spacing } from '../../styles';
import {
  formatCount,
  formatDateTime,
  formatDistance,
  formatRelativeTime,
} from '../../utils/format';
import AvatarStack from '../AvatarStack';
import Card from '../Card';
import KindIcon from '../KindIcon';
import Tag from '../Tag';
import Text from '../Text';

const MINUTE_MS = 60_000;

function getStatusTag({ state, myStatus, startAt, isSurprise, routeDistanceM }) {
  if (state === 'cancelled') return { label: 'Cancelled', color: colors.danger };
  if (myStatus === 'invited') {
    return { label: state === 'live' ? 'Invited · Live now' : 'Invited', color: colors.textAccent };
  }
  if (state === 'live') return { label: 'Live', color: colors.success };
  if (state === 'upcoming') {
    const now = getServerTime();
    return new Date(startAt) - now < MINUTE_MS
      ? { label: 'Ready to start', color: colors.success }
      : { label: `Starts ${formatRelativeTime(startAt, now)}`, color: colors.warning };
  }
  if (isSurprise) return { label: 'Surprise', color: colors.textAccent };
  return routeDistanceM ? { label: formatDistance(routeDistanceM), color: colors.textMuted } : null;
}

/** One crawl of a list. `crawl` is a CrawlSummary. */
export default function CrawlCard({ crawl, onPress }) {
  const { isLargeText } = useLargeTextLayout();
  const tag = getStatusTag(crawl);
  const details = `${formatDateTime(crawl.startAt)} · ${formatCount(crawl.stopCount, 'stop')}`;
  const label = [crawl.title, CRAWL_MODES[crawl.mode].label, details, tag?.label];
  return (
    <Card aria-label={label.filter(Boolean).join(', ')} onPress={onPress} style={styles.card}>
      <View style={styles.text}>
        <Text variant="bodyStrong" numberOfLines={isLargeText ? 4 : 2}>
          {crawl.title}
        </Text>
        <Text variant="small" muted>
          {details}
        </Text>
        <View style={styles.status}>
          <AvatarStack users={crawl.participants} totalCount={crawl.participantCount} />
          {isLargeText && <Tag {...CRAWL_MODES[crawl.mode]} />}
          {tag && <Tag {...tag} />}
        </View>
      </View>
      {!isLargeText && <KindIcon mode={crawl.mode} size={56} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1, gap: spacing.xs },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
});
