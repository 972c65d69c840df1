import { useNavigation } from '@react-navigation/native';
import { formatCount, formatDay, joinDetails } from '../../utils/format';
import KindIcon from '../KindIcon';
import ListRow from '../ListRow';

/** A finished crawl, as a CrawlSummary or a SharedCrawl, that opens its results. */
export default function PastCrawlRow({ crawl }) {
  const navigation = useNavigation();
  const stops = crawl.stopCount && formatCount(crawl.stopCount, 'stop');
  return (
    <ListRow
      card
      title={crawl.title}
      subtitle={joinDetails(formatDay(crawl.startAt), stops)}
      left={<KindIcon mode={crawl.mode} size={44} />}
      onPress={() => navigation.navigate('Results', { crawlId: crawl.id })}
    />
  );
}
