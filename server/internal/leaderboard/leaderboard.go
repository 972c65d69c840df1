// Package leaderboard ranks a user and their friends by points.
package leaderboard

import (
	"cmp"
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/clock"
	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/ranking"
	"hopline/internal/timezone"
	"hopline/internal/usersummary"
)

// Service computes leaderboards.
type Service struct {
	DB    *gorm.DB
	Clock clock.Clock
	Users usersummary.Builder
}

// Get returns viewerID and their friends, highest points first, in one query. Equal points share a rank.
func (s *Service) Get(ctx context.Context, viewerID uuid.UUID, params openapi.GetLeaderboardParams) (openapi.Leaderboard, error) {
	location, err := timezone.Parse(params.TimeZone, time.UTC)
	if err != nil {
		return openapi.Leaderboard{}, err
	}
	points := gorm.Expr("users.points_total")
	if params.Period == nil || *params.Period == openapi.LeaderboardPeriodWeek {
		points = gorm.Expr("(SELECT coalesce(sum(points), 0) FROM point_events WHERE user_id = users.id AND created_at >= ?)",
			getWeekStart(s.Clock.Now(), location))
	}

	var rows []struct {
		model.User
		Points int
	}
	err = s.DB.WithContext(ctx).Raw(`
		SELECT `+usersummary.Columns+`, ? AS points FROM users
		WHERE id = ANY(ARRAY(?))
		ORDER BY username`, points, friend.SelectSelfAndFriendIDs(viewerID)).Scan(&rows).Error
	if err != nil {
		return openapi.Leaderboard{}, fmt.Errorf("load leaderboard: %w", err)
	}

	items := make([]openapi.LeaderboardEntry, len(rows))
	for index, row := range rows {
		items[index] = openapi.LeaderboardEntry{UserID: row.ID, User: s.Users.Build(row.User), Points: row.Points}
	}
	ranking.AssignRanks(items,
		func(a, b openapi.LeaderboardEntry) int { return cmp.Compare(b.Points, a.Points) },
		func(item *openapi.LeaderboardEntry, rank int) { item.Rank = rank })
	return openapi.Leaderboard{Items: items}, nil
}

// getWeekStart returns the latest Monday 00:00 in location that is not after now.
func getWeekStart(now time.Time, location *time.Location) time.Time {
	local := now.In(location)
	daysSinceMonday := (int(local.Weekday()) + 6) % 7
	return time.Date(local.Year(), local.Month(), local.Day()-daysSinceMonday, 0, 0, 0, 0, location)
}
