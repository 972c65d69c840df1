import LiveCrawlScreen from '../../screens/LiveCrawlScreen';
import LiveMapScreen from '../../screens/LiveMapScreen';
import ResultsScreen from '../../screens/ResultsScreen';

export const playRoutes = {
  LiveCrawl: { component: LiveCrawlScreen, options: { animation: 'slide_from_bottom' } },
  LiveMap: { component: LiveMapScreen, options: { animation: 'fade' } },
  Results: { component: ResultsScreen, options: { animation: 'fade' } },
};
