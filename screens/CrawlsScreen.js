import CalendarDays from 'lucide-react-native/icons/calendar-days';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Plus from 'lucide-react-native/icons/plus';
import QrCode from 'lucide-react-native/icons/qr-code';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';

import Button from '../components/Button';
import ButtonRow from '../components/ButtonRow';
import CrawlCard from '../components/crawls/CrawlCard';
import LiveCrawlCard from '../components/crawls/LiveCrawlCard';
import EmptyState from '../components/EmptyState';
import Header from '../components/Header';
import IconButton from '../components/IconButton';
import QueryList from '../components/QueryList';
import Screen from '../components/Screen';
import SegmentedControl from '../components/SegmentedControl';
import { useCrawlSections } from '../hooks/useCrawlSections';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { useLargeTextLayout } from '../hooks/useLargeTextLayout';
import { getCrawlRoute } from '../navigation/crawlRoute';

const SECTION_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'drafts', label: 'Drafts' },
  { value: 'finished', label: 'Finished' },
];

const EMPTY_STATES = {
  upcoming: {
    icon: CalendarDays,
    title: 'No nights planned',
    message: 'Create a crawl or generate one. Invited by a friend? Use their code.',
  },
  drafts: {
    icon: PencilLine,
    title: 'No drafts',
    message: 'Create or generate a crawl. It stays here, private, until you publish it.',
  },
  finished: {
    icon: Trophy,
    title: 'No finished crawls yet',
    message: 'Plan a night above. Its results and photos will be kept here.',
  },
};

export default function CrawlsScreen({ navigation }) {
  const [section, setSection] = useState('upcoming');
  const { liveCrawls, query, crawls, refetch } = useCrawlSections(section);
  const { isLargeText } = useLargeTextLayout();
  // Under large text the buttons stack, so each has room for its whole label.
  const hasShortLabel = useIsNarrowScreen() && !isLargeText;
  const openCrawl = (crawl) => navigation.navigate(...getCrawlRoute(crawl));
  const openJoin = () => navigation.navigate('JoinCrawl');

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <Header
          large
          title="Crawls"
          right={<IconButton icon={QrCode} label="Join with a code" onPress={openJoin} />}
        />
      }
    >
      <QueryList
        query={query}
        items={crawls}
        onRefresh={refetch}
        renderItem={({ item }) => <CrawlCard crawl={item} onPress={() => openCrawl(item)} />}
        header={
          <>
            {liveCrawls.map((crawl) => (
              <LiveCrawlCard key={crawl.id} crawl={crawl} onPress={() => openCrawl(crawl)} />
            ))}
            <ButtonRow>
              <Button
                label={hasShortLabel ? 'New' : 'New crawl'}
                aria-label="New crawl"
                icon={Plus}
                variant="secondary"
                onPress={() => navigation.navigate('CrawlEditor')}
              />
              <Button
                label="Generate"
                icon={Sparkles}
                onPress={() => navigation.navigate('Generator')}
              />
            </ButtonRow>
            <SegmentedControl
              label="Crawls"
              options={SECTION_OPTIONS}
              value={section}
              onChange={setSection}
            />
          </>
        }
        empty={
          <EmptyState
            {...EMPTY_STATES[section]}
            actionLabel={section === 'upcoming' ? 'Enter a code' : undefined}
            onAction={openJoin}
          />
        }
      />
    </Screen>
  );
}
