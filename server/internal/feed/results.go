package feed

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/openapi"
)

// A crawl appears once, however many friends took part: under a winner if one is among them, else under the viewer,
// else under the friend who joined first.
const resultQuery = `
	WITH page AS (
		SELECT DISTINCT ON (finished_at, crawl_id) recent.*
		FROM ( @authors ) AS author (id), LATERAL (
			SELECT finished_at, crawl_id, user_id, team_id, is_winner, sequence FROM participants
			WHERE user_id = author.id AND (finished_at, crawl_id) < (@before_time, @before_id) AND finished_at >= @oldest_time
			ORDER BY finished_at DESC, crawl_id DESC LIMIT @row_limit
		) AS recent
		ORDER BY finished_at DESC, crawl_id DESC, is_winner DESC, user_id = @viewer DESC, sequence LIMIT @row_limit
	)
	SELECT crawl_id, user_id, finished_at, is_winner,
	       (SELECT name FROM teams WHERE id = page.team_id) AS team_name,
	       (SELECT count(*) FROM stops WHERE crawl_id = page.crawl_id) AS stop_count,
	       (SELECT count(finished_at) FROM participants WHERE crawl_id = page.crawl_id) AS player_count,
	       (SELECT sum(points) FROM point_events WHERE crawl_id = page.crawl_id AND user_id = page.user_id) AS points
	FROM page`

func loadResults(db *gorm.DB, arguments map[string]any) ([]entry, error) {
	var rows []struct {
		openapi.FeedResult
		CrawlID    uuid.UUID
		UserID     uuid.UUID
		FinishedAt time.Time
		Points     *int
	}
	if err := db.Raw(resultQuery, arguments).Scan(&rows).Error; err != nil {
		return nil, fmt.Errorf("load feed results: %w", err)
	}
	entries := make([]entry, len(rows))
	for index, row := range rows {
		entries[index] = entry{id: row.CrawlID, userID: row.UserID, crawlID: &row.CrawlID, item: openapi.FeedItem{
			Kind: openapi.FeedItemKindResult, OccurredAt: row.FinishedAt, Result: &row.FeedResult, Points: row.Points,
		}}
	}
	return entries, nil
}
