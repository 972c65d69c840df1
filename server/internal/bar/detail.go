package bar

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/friend"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/usersummary"
	"hopline/internal/visibility"
)

const maxCheckInTimeCount = 10

// GetDetail returns a bar with its week, its tag votes and the visits of viewerID and their friends.
func (s *Service) GetDetail(ctx context.Context, viewerID uuid.UUID, barID string) (openapi.BarDetail, error) {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	bar, err := LoadByID(db, viewerID, barID, now)
	if err != nil {
		return openapi.BarDetail{}, err
	}

	detail := openapi.BarDetail{ID: barID, IsUserAdded: isUserAdded(barID), Week: buildWeek(bar, now)}
	if detail.TagVotes, err = loadTagVotes(db, viewerID, barID); err != nil {
		return openapi.BarDetail{}, err
	}
	if detail.IsFavourite, err = isFavourite(db, viewerID, barID); err != nil {
		return openapi.BarDetail{}, err
	}
	if detail.MyCheckInTimes, detail.MyCheckInCount, err = loadOwnCheckIns(db, viewerID, barID); err != nil {
		return openapi.BarDetail{}, err
	}
	if detail.FriendVisits, err = s.loadFriendVisits(db, viewerID, barID, now); err != nil {
		return openapi.BarDetail{}, err
	}

	var votedTags []string
	for _, vote := range detail.TagVotes {
		if vote.VoteCount > 0 {
			votedTags = append(votedTags, string(vote.Tag))
		}
	}
	detail.Bar = ToAPI(bar, now, votedTags...)
	return detail, nil
}

// loadOwnCheckIns returns the most recent check-in times, newest first, and the count of all of them.
func loadOwnCheckIns(db *gorm.DB, userID uuid.UUID, barID string) (times []time.Time, totalCount int, err error) {
	var rows []struct {
		OccurredAt time.Time
		TotalCount int
	}
	err = db.Table("check_ins").Select("occurred_at, count(*) OVER () AS total_count").
		Where("bar_id = ? AND user_id = ?", barID, userID).
		Order("occurred_at DESC").Limit(maxCheckInTimeCount).Scan(&rows).Error
	if err != nil {
		return nil, 0, fmt.Errorf("load own check-ins: %w", err)
	}
	times = make([]time.Time, len(rows))
	for index, row := range rows {
		times[index], totalCount = row.OccurredAt, row.TotalCount
	}
	return times, totalCount, nil
}

func (s *Service) loadFriendVisits(db *gorm.DB, viewerID uuid.UUID, barID string, now time.Time) ([]openapi.FriendVisit, error) {
	filter, err := visibility.LoadFilter(db, viewerID, now)
	if err != nil {
		return nil, err
	}
	var rows []struct {
		model.User
		LastCheckInAt time.Time
	}
	err = db.Table("check_ins").Select(usersummary.Columns+", max(check_ins.occurred_at) AS last_check_in_at").
		Joins("JOIN users ON users.id = check_ins.user_id").
		Where("check_ins.bar_id = ? AND check_ins.user_id IN (?)", barID, friend.SelectFriendIDs(viewerID)).
		Where(filter.MatchCheckIns("check_ins")).
		Group("users.id").Order("last_check_in_at DESC").Scan(&rows).Error
	if err != nil {
		return nil, fmt.Errorf("load friends' visits: %w", err)
	}
	visits := make([]openapi.FriendVisit, len(rows))
	for index, row := range rows {
		visits[index] = openapi.FriendVisit{User: s.Users.Build(row.User), LastCheckInAt: row.LastCheckInAt}
	}
	return visits, nil
}
