// Package feed merges the check-ins, crawl results and photos of a user and their friends into one paged list.
package feed

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/clock"
	"hopline/internal/crawlstore"
	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/pagination"
	"hopline/internal/photo"
	"hopline/internal/usersummary"
	"hopline/internal/visibility"
)

// Service reads feeds.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Crawls crawlstore.Store
	Users  usersummary.Builder
	Photos *photo.Service
}

// entry is a feed item before its user and crawl are attached. (item.OccurredAt, id) is its sort key.
type entry struct {
	id      uuid.UUID
	userID  uuid.UUID
	crawlID *uuid.UUID
	item    openapi.FeedItem
}

// source loads the newest entries of one kind that arguments select.
type source func(db *gorm.DB, arguments map[string]any) ([]entry, error)

// List returns one page of viewerID's feed, newest first. The number of queries does not depend on the rows.
func (s *Service) List(ctx context.Context, viewerID uuid.UUID, params openapi.GetFeedParams) (openapi.Feed, error) {
	page, err := pagination.Parse(params.Cursor, params.Limit)
	if err != nil {
		return openapi.Feed{}, err
	}
	if err := s.Crawls.FinishOverdueOf(ctx, viewerID); err != nil {
		return openapi.Feed{}, err
	}
	db := s.DB.WithContext(ctx)
	filter, err := visibility.LoadFilter(db, viewerID, s.Clock.Now())
	if err != nil {
		return openapi.Feed{}, err
	}
	entries, err := loadEntries(db, viewerID, filter, page)
	if err != nil {
		return openapi.Feed{}, err
	}
	entries, nextCursor := pagination.Cut(page, entries, func(e entry) (time.Time, uuid.UUID) { return e.item.OccurredAt, e.id })

	if err := s.attachPhotos(db, entries, filter); err != nil {
		return openapi.Feed{}, err
	}
	items, err := s.buildItems(db, viewerID, entries)
	return openapi.Feed{Items: items, NextCursor: nextCursor}, err
}

// loadEntries returns the first page.Limit+1 entries of all sources. Once the page is full, its oldest entry bounds
// the index range that the remaining sources read, so the densest source comes first.
func loadEntries(db *gorm.DB, viewerID uuid.UUID, filter visibility.Filter, page pagination.Page) ([]entry, error) {
	rowLimit := page.Limit + 1
	arguments := map[string]any{
		"viewer":           viewerID,
		"authors":          friend.SelectSelfAndFriendIDs(viewerID),
		"before_time":      page.BeforeTime,
		"before_id":        page.BeforeID,
		"oldest_time":      time.Time{},
		"row_limit":        rowLimit,
		"check_in_visible": filter.MatchCheckIns("check_ins"),
		"photo_visible":    matchVisiblePhotos(filter),
	}
	var entries []entry
	for _, load := range []source{loadCheckIns, loadResults, loadPhotoGroups} {
		sourceEntries, err := load(db, arguments)
		if err != nil {
			return nil, err
		}
		entries = append(entries, sourceEntries...)
		slices.SortFunc(entries, func(a, b entry) int {
			return cmp.Or(b.item.OccurredAt.Compare(a.item.OccurredAt), bytes.Compare(b.id[:], a.id[:]))
		})
		if len(entries) >= rowLimit {
			entries = entries[:rowLimit]
			arguments["oldest_time"] = entries[rowLimit-1].item.OccurredAt
		}
	}
	return entries, nil
}

func (s *Service) buildItems(db *gorm.DB, viewerID uuid.UUID, entries []entry) ([]openapi.FeedItem, error) {
	var userIDs, crawlIDs []uuid.UUID
	for _, e := range entries {
		userIDs = append(userIDs, e.userID)
		if e.crawlID != nil {
			crawlIDs = append(crawlIDs, *e.crawlID)
		}
	}
	users, err := s.Users.Load(db, userIDs)
	if err != nil {
		return nil, err
	}
	crawls, err := loadCrawls(db, viewerID, crawlIDs)
	if err != nil {
		return nil, err
	}

	items := make([]openapi.FeedItem, 0, len(entries))
	for _, e := range entries {
		user, exists := users[e.userID]
		if !exists {
			continue // The account was deleted between the queries.
		}
		e.item.ID, e.item.User = e.id.String(), user
		if e.crawlID != nil {
			e.item.Crawl = crawls[*e.crawlID]
		}
		items = append(items, e.item)
	}
	return items, nil
}

func loadCrawls(db *gorm.DB, viewerID uuid.UUID, crawlIDs []uuid.UUID) (map[uuid.UUID]*openapi.FeedCrawl, error) {
	var crawls []openapi.FeedCrawl
	err := db.Raw(`
		SELECT id, title, mode,
		       EXISTS (SELECT FROM participants WHERE crawl_id = crawls.id AND user_id = ? AND status IN ?) AS is_participant
		FROM crawls WHERE id IN ?`, viewerID, model.MemberStatuses, crawlIDs).Scan(&crawls).Error
	if err != nil {
		return nil, fmt.Errorf("load feed crawls: %w", err)
	}
	crawlsByID := make(map[uuid.UUID]*openapi.FeedCrawl, len(crawls))
	for index := range crawls {
		crawlsByID[crawls[index].ID] = &crawls[index]
	}
	return crawlsByID, nil
}
