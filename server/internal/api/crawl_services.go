package api

// CrawlServices holds the services behind the crawl operations.
type CrawlServices struct{}
