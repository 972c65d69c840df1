import { useNavigation } from '@react-navigation/native';
import Heart from 'lucide-react-native/icons/heart';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Route from 'lucide-react-native/icons/route';
import { getBarKind } from '../../constants/barKinds';
import { formatDateTime, joinDetails } from '../../utils/format';
import KindIcon from '../KindIcon';
import ListRow from '../ListRow';
import PastCrawlRow from './PastCrawlRow';

function BarLink({ bar, subtitle }) {
  const navigation = useNavigation();
  return (
    <ListRow
      card
      title={bar.name}
      subtitle={subtitle}
      left={<KindIcon kind={bar.kind} size={44} />}
      onPress={() => navigation.navigate('BarDetail', { barId: bar.id })}
    />
  );
}

/** The lists of the Profile tab. `emptyTab` is the tab that the empty state's action opens. */
export const HISTORY_SECTIONS = [
  {
    value: 'checkIns',
    label: 'Check-ins',
    renderItem: ({ item: { bar, occurredAt, crawlTitle } }) => (
      <BarLink bar={bar} subtitle={joinDetails(formatDateTime(occurredAt), crawlTitle)} />
    ),
    emptyTab: 'Discover',
    empty: {
      icon: MapPinCheck,
      title: 'No check-ins yet',
      message: 'Check in at a bar to earn 10 points and start your map.',
      actionLabel: 'Find a bar',
    },
  },
  {
    value: 'crawls',
    label: 'Crawls',
    renderItem: ({ item }) => <PastCrawlRow crawl={item} />,
    emptyTab: 'Crawls',
    empty: {
      icon: Route,
      title: 'No finished crawls yet',
      message: 'Each night keeps its route, results and photos here.',
      actionLabel: 'Plan a crawl',
    },
  },
  {
    value: 'favourites',
    label: 'Favourites',
    renderItem: ({ item: bar }) => (
      <BarLink bar={bar} subtitle={joinDetails(getBarKind(bar.kind).label, bar.address)} />
    ),
    emptyTab: 'Discover',
    empty: {
      icon: Heart,
      title: 'No favourites yet',
      message: 'Tap the heart on a bar to save it here.',
      actionLabel: 'Find a bar',
    },
  },
];
