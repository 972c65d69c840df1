const SCREENS_BY_STATE = {
  draft: 'CrawlEditor',
  upcoming: 'CrawlOverview',
  live: 'LiveCrawl',
  finished: 'Results',
  cancelled: 'CrawlOverview',
};

/** Returns the `[name, params]` that show `crawl`: `navigation.navigate(...getCrawlRoute(crawl))`. */
export function getCrawlRoute({ id, state, myStatus }) {
  return [myStatus === 'invited' ? 'CrawlOverview' : SCREENS_BY_STATE[state], { crawlId: id }];
}
