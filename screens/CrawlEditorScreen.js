import CrawlSkeleton from '../components/crawls/CrawlSkeleton';
import CrawlEditor from '../components/editor/CrawlEditor';
import Header from '../components/Header';
import QueryView from '../components/QueryView';
import Screen from '../components/Screen';
import { useBar } from '../hooks/useBars';
import { useCrawl } from '../hooks/useCrawls';

/** Edits the crawl `crawlId`, or a new one that starts at the bar `barId` if that is given. */
export default function CrawlEditorScreen({ route }) {
  const { crawlId, barId } = route.params ?? {};
  const crawlQuery = useCrawl(crawlId);

  if (crawlId && !crawlQuery.data) return <PendingEditor query={crawlQuery} />;
  if (barId) return <EditorFromBar barId={barId} crawlQuery={crawlQuery} />;
  return <CrawlEditor crawlQuery={crawlQuery} />;
}

function EditorFromBar({ barId, crawlQuery }) {
  const barQuery = useBar(barId);
  if (!barQuery.data) return <PendingEditor query={barQuery} />;
  return <CrawlEditor crawlQuery={crawlQuery} firstBar={barQuery.data.bar} />;
}

function PendingEditor({ query }) {
  return (
    <Screen header={<Header />}>
      <QueryView query={query} skeleton={<CrawlSkeleton />} />
    </Screen>
  );
}
