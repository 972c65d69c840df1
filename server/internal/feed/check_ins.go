package feed

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/points"
)

// The newest N check-ins all belong to the N authors whose own newest check-in is newest. The query therefore reads
// one index entry for each author, and a whole page for only those N.
const checkInQuery = `
	WITH recent_authors AS (
		SELECT author.id
		FROM ( @authors ) AS author (id), LATERAL (
			SELECT occurred_at, id FROM check_ins
			WHERE user_id = author.id AND (occurred_at, id) < (@before_time, @before_id) AND @check_in_visible
			ORDER BY occurred_at DESC, id DESC LIMIT 1
		) AS newest
		ORDER BY newest.occurred_at DESC, newest.id DESC LIMIT @row_limit
	), page AS (
		SELECT recent.*
		FROM recent_authors, LATERAL (
			SELECT occurred_at, id FROM check_ins
			WHERE user_id = recent_authors.id AND (occurred_at, id) < (@before_time, @before_id) AND @check_in_visible
			ORDER BY occurred_at DESC, id DESC LIMIT @row_limit
		) AS recent
		ORDER BY occurred_at DESC, id DESC LIMIT @row_limit
	)
	SELECT check_ins.id, check_ins.user_id, check_ins.crawl_id, check_ins.occurred_at,
	       bars.id AS bar_id, bars.name AS bar_name, bars.kind AS bar_kind, bars.lat AS bar_lat, bars.lon AS bar_lon
	FROM page JOIN check_ins ON check_ins.id = page.id JOIN bars ON bars.id = check_ins.bar_id`

func loadCheckIns(db *gorm.DB, arguments map[string]any) ([]entry, error) {
	var rows []struct {
		ID         uuid.UUID
		UserID     uuid.UUID
		CrawlID    *uuid.UUID
		OccurredAt time.Time
		Bar        openapi.BarSummary `gorm:"embedded;embeddedPrefix:bar_"`
	}
	if err := db.Raw(checkInQuery, arguments).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load feed check-ins: %w", err)
	}
	entries := make([]entry, len(rows))
	for index, row := range rows {
		entries[index] = entry{id: row.ID, userID: row.UserID, crawlID: row.CrawlID, item: openapi.FeedItem{
			Kind:       openapi.FeedItemKindCheckIn,
			OccurredAt: row.OccurredAt,
			Bar:        &row.Bar,
			Points:     new(points.GetValue(model.ReasonCheckIn)),
		}}
	}
	return entries, nil
}
