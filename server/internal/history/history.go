// Package history serves a user's own check-ins and totals.
package history

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/crawlstore"
	"hopline/internal/openapi"
	"hopline/internal/pagination"
)

const maxVisitedBarCount = 500

// Service reads a user's history.
type Service struct {
	DB     *gorm.DB
	Crawls crawlstore.Store
}

type checkInRow struct {
	ID         uuid.UUID
	OccurredAt time.Time
	CrawlID    *uuid.UUID
	CrawlTitle *string
	Bar        openapi.BarSummary `gorm:"embedded;embeddedPrefix:bar_"`
}

// ListCheckIns returns one page of userID's check-ins, newest first.
func (s *Service) ListCheckIns(ctx context.Context, userID uuid.UUID, params openapi.ListMyCheckInsParams) (openapi.CheckInHistory, error) {
	page, err := pagination.Parse(params.Cursor, params.Limit)
	if err != nil {
		return openapi.CheckInHistory{}, err
	}
	var rows []checkInRow
	err = s.DB.WithContext(ctx).Table("check_ins").
		Select(`check_ins.id, check_ins.occurred_at, check_ins.crawl_id, crawls.title AS crawl_title,
			bars.id AS bar_id, bars.name AS bar_name, bars.kind AS bar_kind, bars.lat AS bar_lat, bars.lon AS bar_lon`).
		Joins("JOIN bars ON bars.id = check_ins.bar_id").
		Joins("LEFT JOIN crawls ON crawls.id = check_ins.crawl_id").
		Where("check_ins.user_id = ?", userID).
		Scopes(page.Scope("check_ins.occurred_at", "check_ins.id")).Scan(&rows).Error
	if err != nil {
		return openapi.CheckInHistory{}, fmt.Errorf("load check-in history: %w", err)
	}

	rows, nextCursor := pagination.Cut(page, rows, func(row checkInRow) (time.Time, uuid.UUID) { return row.OccurredAt, row.ID })
	items := make([]openapi.CheckInHistoryItem, len(rows))
	for index, row := range rows {
		items[index] = openapi.CheckInHistoryItem{
			ID: row.ID, Bar: row.Bar, OccurredAt: row.OccurredAt, CrawlID: row.CrawlID, CrawlTitle: row.CrawlTitle,
		}
	}
	return openapi.CheckInHistory{Items: items, NextCursor: nextCursor}, nil
}

// GetStats returns userID's totals and the bars that they visited most recently.
func (s *Service) GetStats(ctx context.Context, userID uuid.UUID) (openapi.ProfileStats, error) {
	if err := s.Crawls.FinishOverdueOf(ctx, userID); err != nil {
		return openapi.ProfileStats{}, err
	}
	db := s.DB.WithContext(ctx)
	stats := openapi.ProfileStats{VisitedBars: []openapi.BarSummary{}}
	err := db.Raw(`
		SELECT (SELECT coalesce(sum(points_total), 0) FROM users WHERE id = @user),
		       (SELECT count(*) FROM friend_pairs WHERE user_id = @user), visits.*, crawls.*
		FROM (SELECT count(*), count(DISTINCT bar_id) FROM check_ins WHERE user_id = @user) AS visits,
		     (SELECT count(finished_at), count(*) FILTER (WHERE is_winner) FROM participants WHERE user_id = @user) AS crawls`,
		map[string]any{"user": userID},
	).Row().Scan(&stats.PointsTotal, &stats.FriendCount, &stats.CheckInCount, &stats.BarCount, &stats.CrawlCount, &stats.WinCount)
	if err != nil {
		return stats, fmt.Errorf("load profile totals: %w", err)
	}

	err = db.Raw(`
		SELECT id, name, kind, lat, lon FROM bars
		JOIN (SELECT bar_id, max(occurred_at) AS visited_at FROM check_ins WHERE user_id = ? GROUP BY bar_id) AS visits ON bar_id = id
		ORDER BY visited_at DESC LIMIT ?`, userID, maxVisitedBarCount).Scan(&stats.VisitedBars).Error
	if err != nil {
		return stats, fmt.Errorf("load visited bars: %w", err)
	}
	return stats, nil
}
