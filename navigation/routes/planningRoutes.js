import CrawlEditorScreen from '../../screens/CrawlEditorScreen';
import CrawlOverviewScreen from '../../screens/CrawlOverviewScreen';
import JoinCrawlScreen from '../../screens/JoinCrawlScreen';

export const planningRoutes = {
  CrawlEditor: { component: CrawlEditorScreen },
  CrawlOverview: { component: CrawlOverviewScreen },
  JoinCrawl: { component: JoinCrawlScreen },
};
