// Package live serves the poll of a live crawl and stores the members' positions.
package live

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"hopline/internal/batch"
	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
	"hopline/internal/rules"
)

const (
	maxSnapshotCount = 4096
	// maxSnapshotAge bounds how long a changed profile or bar, which raises no revision, stays outdated.
	maxSnapshotAge = 5 * time.Minute
)

// Service implements the live operations.
type Service struct {
	store     crawlstore.Store
	views     crawlview.Builder
	snapshots *lru.Cache[uuid.UUID, *snapshot]
	polls     *batch.Loader[pollKey, pollData]
}

// snapshot is one revision of a crawl. Requests share it and never change it.
type snapshot struct {
	crawl     *model.Crawl
	subtotals []points.Subtotal
	loadedAt  time.Time
}

// NewService returns a service with an empty snapshot cache.
func NewService(store crawlstore.Store, views crawlview.Builder) *Service {
	snapshots, _ := lru.New[uuid.UUID, *snapshot](maxSnapshotCount) // New fails only for a size below 1.
	service := &Service{store: store, views: views, snapshots: snapshots}
	service.polls = batch.NewLoader(service.loadPollData)
	return service
}

// Poll returns the positions that userID may see, and the crawl's state unless knownRevision is
// still current. While the crawl is unchanged it shares one query with the concurrent polls.
func (s *Service) Poll(ctx context.Context, userID, crawlID uuid.UUID, knownRevision *string) (openapi.LivePoll, error) {
	now := s.store.Clock.Now()
	data, isFound, err := s.polls.Load(ctx, pollKey{crawlID: crawlID, userID: userID})
	if err != nil {
		return openapi.LivePoll{}, fmt.Errorf("poll crawl %s: %w", crawlID, err)
	}
	if !isFound {
		return openapi.LivePoll{}, rules.ErrCrawlNotFound
	}
	current, err := s.getSnapshot(ctx, crawlID, data.revision, now)
	if err != nil {
		return openapi.LivePoll{}, err
	}
	viewer, err := rules.RequireMember(current.crawl, userID)
	if err != nil {
		return openapi.LivePoll{}, err
	}
	view := newViewerState(current.crawl, viewer, now)
	poll := openapi.LivePoll{Revision: view.getRevision(), Positions: view.filterPositions(data.friendPositions)}
	if knownRevision == nil || *knownRevision != poll.Revision {
		poll.State = view.buildState()
		poll.State.Crawl = s.views.BuildCrawl(current.crawl, viewer)
		poll.State.MyPoints = points.SumForUser(current.subtotals, userID)
	}
	return poll, nil
}

// getSnapshot returns the cached crawl while it has storedRevision, so a change on any replica shows at once.
func (s *Service) getSnapshot(ctx context.Context, crawlID uuid.UUID, storedRevision int64, now time.Time) (*snapshot, error) {
	cached, isCached := s.snapshots.Get(crawlID)
	if isCached && cached.crawl.Revision == storedRevision && now.Sub(cached.loadedAt) < maxSnapshotAge && !rules.IsOverdue(cached.crawl, now) {
		return cached, nil
	}
	crawl, err := s.store.Load(ctx, crawlID)
	if err != nil {
		return nil, err
	}
	subtotals, err := points.LoadSubtotals(s.store.DB.WithContext(ctx), crawlID)
	if err != nil {
		return nil, fmt.Errorf("load the live snapshot: %w", err)
	}
	loaded := &snapshot{crawl: crawl, subtotals: subtotals, loadedAt: now}
	s.snapshots.Add(crawlID, loaded)
	return loaded, nil
}
