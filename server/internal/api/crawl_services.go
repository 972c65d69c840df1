package api

import (
	"context"

	"github.com/google/uuid"

	"hopline/internal/challenge"
	"hopline/internal/checkin"
	"hopline/internal/crawl"
	"hopline/internal/golf"
	"hopline/internal/idempotency"
	"hopline/internal/live"
	"hopline/internal/membership"
	"hopline/internal/openapi"
	"hopline/internal/race"
	"hopline/internal/results"
)

// CrawlServices holds the services behind the crawl operations.
type CrawlServices struct {
	Crawls      *crawl.Service
	Memberships *membership.Service
	CheckIns    *checkin.Service
	Live        *live.Service
	Races       *race.Service
	Golf        *golf.Service
	Challenges  *challenge.Service
	Results     *results.Service
}

// getChangedCrawl returns the caller's view of a crawl after a change, or changeErr when the change failed.
func (s *Server) getChangedCrawl(ctx context.Context, crawlID uuid.UUID, changeErr error) (openapi.Crawl, error) {
	if changeErr != nil {
		return openapi.Crawl{}, changeErr
	}
	return s.Crawls.Get(ctx, getUserID(ctx), crawlID)
}

func newIdempotencyKey(ctx context.Context, operation string, value *string) idempotency.Key {
	return idempotency.Key{UserID: getUserID(ctx), Operation: operation, Value: value}
}
