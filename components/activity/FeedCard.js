import { useNavigation } from '@react-navigation/native';
import Trophy from 'lucide-react-native/icons/trophy';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAuth } from '../../context/AuthContext';
import { useLargeTextLayout } from '../../hooks/useLargeTextLayout';
import { colors, fonts, radius, sizes, spacing } from '../../styles';
import { describeFeedItem } from '../../utils/activity';
import { countCalendarDays, formatRelativeTime, formatTime, joinDetails } from '../../utils/format';
import PhotoThumbnail from '../album/PhotoThumbnail';
import Avatar from '../Avatar';
import Card from '../Card';
import Tag from '../Tag';
import Text from '../Text';
import Touchable from '../Touchable';

function getItemRoute({ kind, bar, crawl, user }, isOwn) {
  if (kind === 'check_in') return ['BarDetail', { barId: bar.id }];
  if (kind === 'photos') return ['Album', { crawlId: crawl.id }];
  if (crawl.isParticipant || isOwn) return ['Results', { crawlId: crawl.id }];
  return ['UserProfile', { userId: user.id }];
}

function formatItemTime(time) {
  return countCalendarDays(time, Date.now()) === 0 ? formatRelativeTime(time) : formatTime(time);
}

function FeedCard({ item }) {
  const navigation = useNavigation();
  const { rowStyle, textStyle } = useLargeTextLayout();
  const isOwn = useAuth().user.id === item.user.id;
  const { action, subject, detail } = describeFeedItem(item);
  const caption = item.photos?.find((photo) => photo.caption)?.caption;
  const userRoute = isOwn
    ? ['Home', { screen: 'Profile' }]
    : ['UserProfile', { userId: item.user.id }];

  return (
    <Card style={styles.card}>
      <View style={[styles.row, rowStyle]}>
        <Touchable
          aria-label={isOwn ? 'Your profile' : `${item.user.displayName}'s profile`}
          onPress={() => navigation.navigate(...userRoute)}
        >
          <Avatar user={item.user} size={sizes.touchTarget} />
        </Touchable>
        <Touchable
          style={[styles.body, rowStyle, textStyle]}
          onPress={() => navigation.navigate(...getItemRoute(item, isOwn))}
        >
          <View style={[styles.text, textStyle]}>
            <Text variant="small">
              <Text variant="small" style={styles.emphasis}>
                {isOwn ? 'You' : item.user.displayName}
              </Text>
              {` ${action} `}
              <Text variant="small" style={styles.emphasis}>
                {subject}
              </Text>
            </Text>
            <Text variant="caption" muted numberOfLines={2}>
              {joinDetails(formatItemTime(item.occurredAt), detail)}
            </Text>
          </View>
          {item.points > 0 && (
            <Tag
              label={`+${item.points}`}
              icon={item.result?.isWinner ? Trophy : undefined}
              color={colors.points}
            />
          )}
        </Touchable>
      </View>
      {item.photos?.length > 0 && (
        <View style={styles.photos}>
          {item.photos.map((photo) => (
            <PhotoThumbnail
              key={photo.id}
              photo={photo}
              style={[styles.photo, item.photos.length === 1 && styles.singlePhoto]}
              onPress={() =>
                navigation.navigate('Album', { crawlId: photo.crawlId, photoId: photo.id })
              }
            />
          ))}
        </View>
      )}
      {caption ? <Text variant="small">{caption}</Text> : null}
    </Card>
  );
}

export default memo(FeedCard);

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: 14 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  body: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  text: { flex: 1, gap: 2 },
  emphasis: { fontFamily: fonts.bold },
  photos: { flexDirection: 'row', gap: 6 },
  photo: { flex: 1, aspectRatio: 1, borderRadius: radius.tile },
  singlePhoto: { aspectRatio: 1.6 },
});
