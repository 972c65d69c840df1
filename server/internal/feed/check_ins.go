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

// The query reads one index entry for each author: their newest check-in. N visible ones among these fill a page, so
// nothing older than the Nth can be on it. OFFSET 0 sorts first, so that visibility is tested only until the Nth.
const checkInQuery = `
	WITH newest AS MATERIALIZED (
		SELECT own.*
		FROM ( @authors ) AS author (id), LATERAL (
			SELECT user_id, occurred_at, id FROM check_ins
			WHERE user_id = author.id AND (occurred_at, id) < (@before_time, @before_id)
			ORDER BY occurred_at DESC, id DESC LIMIT 1
		) AS own
	), cutoff (occurred_at) AS MATERIALIZED (
		SELECT coalesce((
			SELECT occurred_at FROM (SELECT * FROM newest ORDER BY occurred_at DESC OFFSET 0) AS sorted
			WHERE (SELECT @check_in_visible FROM check_ins WHERE id = sorted.id)
			ORDER BY occurred_at DESC OFFSET @row_limit - 1 LIMIT 1
		), '-infinity')
	), page AS (
		SELECT recent.*
		FROM cutoff JOIN newest ON newest.occurred_at >= cutoff.occurred_at, LATERAL (
			SELECT occurred_at, id FROM check_ins
			WHERE user_id = newest.user_id AND occurred_at >= cutoff.occurred_at
			  AND (occurred_at, id) < (@before_time, @before_id) AND @check_in_visible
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
