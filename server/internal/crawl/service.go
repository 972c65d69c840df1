// Package crawl creates, edits and lists crawls, and moves them through their states.
package crawl

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hopline/internal/crawlstore"
	"hopline/internal/crawlview"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/pagination"
	"hopline/internal/routing"
	"hopline/internal/rules"
)

const maxUnpagedCrawlCount = 500

// Service implements the operations on a crawl as a whole.
type Service struct {
	Store  crawlstore.Store
	Views  crawlview.Builder
	Router *routing.Router
}

// Get returns the crawl as userID may see it.
func (s *Service) Get(ctx context.Context, userID, crawlID uuid.UUID) (openapi.Crawl, error) {
	crawl, err := s.Store.Load(ctx, crawlID)
	if err != nil {
		return openapi.Crawl{}, err
	}
	viewer, err := rules.RequireViewer(crawl, userID)
	if err != nil {
		return openapi.Crawl{}, err
	}
	return s.Views.BuildCrawl(crawl, viewer), nil
}

// List returns the user's crawls and invitations. Finished and cancelled crawls come in pages,
// newest first. The others come in one page: live, upcoming and then drafts, soonest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID, params openapi.ListCrawlsParams) (openapi.CrawlList, error) {
	page, err := pagination.Parse(params.Cursor, params.Limit)
	if err != nil {
		return openapi.CrawlList{}, err
	}
	if err := s.Store.FinishOverdueOf(ctx, userID); err != nil {
		return openapi.CrawlList{}, err
	}
	states := rules.ChangeableStates
	if params.State != nil {
		states = []model.CrawlState{model.CrawlState(*params.State)}
	}
	query := s.Store.DB.WithContext(ctx).Scopes(crawlstore.PreloadProgress, crawlstore.PreloadUsers).
		Where("state IN ?", states).
		Where("id IN (?)", crawlstore.SelectCrawlIDs(userID, model.StatusInvited, model.StatusJoined, model.StatusWithdrawn)).
		Where("state IN ? OR id IN (?)", rules.JoinableStates, crawlstore.SelectCrawlIDs(userID, model.MemberStatuses...))
	isPaged := states[0] == model.StateFinished || states[0] == model.StateCancelled
	if isPaged {
		query = query.Scopes(page.Scope("coalesce(finished_at, start_at)", "id"))
	} else {
		query = query.Order("state = 'live' DESC, state = 'upcoming' DESC, start_at, id").Limit(maxUnpagedCrawlCount)
	}
	var crawls []model.Crawl
	if err := query.Find(&crawls).Error; err != nil {
		return openapi.CrawlList{}, fmt.Errorf("list the crawls of user %s: %w", userID, err)
	}

	list := openapi.CrawlList{Items: []openapi.CrawlSummary{}}
	if isPaged {
		crawls, list.NextCursor = pagination.Cut(page, crawls, getPageKey)
	}
	for index := range crawls {
		// The child rows are read by later statements, so the user may have left in between.
		if viewer, err := rules.RequireViewer(&crawls[index], userID); err == nil {
			list.Items = append(list.Items, s.Views.BuildSummary(&crawls[index], viewer))
		}
	}
	return list, nil
}

func getPageKey(crawl model.Crawl) (time.Time, uuid.UUID) {
	if crawl.FinishedAt != nil {
		return *crawl.FinishedAt, crawl.ID
	}
	return crawl.StartAt, crawl.ID
}
