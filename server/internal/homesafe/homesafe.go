// Package homesafe keeps the roll call of who has got home from a crawl. It stores no location.
package homesafe

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/clock"
	"hopline/internal/crawlstore"
	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
	"hopline/internal/usersummary"
)

// lifetime is how long the roll call stays after its crawl has finished.
const lifetime = 24 * time.Hour

// Service reads and updates roll calls.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Crawls crawlstore.Store
	Users  usersummary.Builder
}

// Get returns the roll call of a crawl that userID is in.
func (s *Service) Get(ctx context.Context, userID, crawlID uuid.UUID) (openapi.RollCall, error) {
	crawl, err := s.loadCrawl(ctx, userID, crawlID)
	if err != nil {
		return openapi.RollCall{}, err
	}
	if !isOpen(crawl, s.Clock.Now()) {
		return openapi.RollCall{Items: []openapi.RollCallEntry{}}, nil
	}
	return s.loadRollCall(s.DB.WithContext(ctx), userID, crawl)
}

// Update sets the status of userID and returns the roll call.
func (s *Service) Update(ctx context.Context, userID, crawlID uuid.UUID, status openapi.RollCallStatus) (openapi.RollCall, error) {
	crawl, err := s.loadCrawl(ctx, userID, crawlID)
	if err != nil {
		return openapi.RollCall{}, err
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if !isOpen(crawl, now) {
		return openapi.RollCall{}, apperror.Conflict("roll_call_closed", "Home safe is open during a crawl and for a day after it.")
	}
	entry := model.RollCallEntry{CrawlID: crawlID, UserID: userID, Status: string(status), UpdatedAt: now}
	if err := db.Clauses(clause.OnConflict{UpdateAll: true}).Create(&entry).Error; err != nil {
		return openapi.RollCall{}, err
	}
	return s.loadRollCall(db, userID, crawl)
}

// DeleteExpired removes the entries of the roll calls that have closed.
func (s *Service) DeleteExpired(ctx context.Context) error {
	return s.DB.WithContext(ctx).
		Where("EXISTS (SELECT FROM crawls WHERE crawls.id = crawl_id AND finished_at <= ?)", s.Clock.Now().Add(-lifetime)).
		Delete(&model.RollCallEntry{}).Error
}

func isOpen(crawl *model.Crawl, now time.Time) bool {
	return crawl.State == model.StateLive || (crawl.FinishedAt != nil && now.Before(crawl.FinishedAt.Add(lifetime)))
}

func (s *Service) loadCrawl(ctx context.Context, userID, crawlID uuid.UUID) (*model.Crawl, error) {
	crawl, err := s.Crawls.Load(ctx, crawlID)
	if err != nil {
		return nil, err
	}
	_, err = rules.RequireMember(crawl, userID)
	return crawl, err
}

// loadRollCall leaves out the members whom viewerID has blocked or is blocked by.
func (s *Service) loadRollCall(db *gorm.DB, viewerID uuid.UUID, crawl *model.Crawl) (openapi.RollCall, error) {
	var rows []struct {
		model.User
		Status          openapi.RollCallStatus
		StatusUpdatedAt *time.Time
	}
	err := db.Table("users").
		Select(usersummary.Columns+", coalesce(entry.status, 'out') AS status, entry.updated_at AS status_updated_at").
		Joins("LEFT JOIN roll_call_entries entry ON entry.user_id = users.id AND entry.crawl_id = ?", crawl.ID).
		Where("users.id IN ?", rules.ListUserIDs(rules.ListMembers(crawl))).
		Where("users.id NOT IN (?)", friend.SelectBlockedIDs(viewerID)).
		Order("users.display_name, users.id").
		Scan(&rows).Error

	rollCall := openapi.RollCall{IsOpen: true, Items: make([]openapi.RollCallEntry, len(rows))}
	for index, row := range rows {
		rollCall.Items[index] = openapi.RollCallEntry{User: s.Users.Build(row.User), Status: row.Status, UpdatedAt: row.StatusUpdatedAt}
	}
	return rollCall, err
}
