package bar

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

var voteTags = []openapi.VoteTag{
	openapi.VoteTagCheap, openapi.VoteTagDive, openapi.VoteTagCocktails, openapi.VoteTagDancing,
}

// AddTagVote records that userID, who must have checked in at the bar, finds tag fitting.
func (s *Service) AddTagVote(ctx context.Context, userID uuid.UUID, barID string, tag openapi.VoteTag) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if _, err := LoadByID(db, userID, barID, now); err != nil {
		return err
	}
	_, checkInCount, err := loadOwnCheckIns(db, userID, barID)
	if err != nil {
		return err
	}
	if checkInCount == 0 {
		return apperror.Forbidden("check_in_required", "Check in here first, then tell others what it's like.")
	}
	return db.Clauses(clause.OnConflict{DoNothing: true}).
		Create(&model.TagVote{BarID: barID, Tag: string(tag), UserID: userID, CreatedAt: now}).Error
}

// RemoveTagVote withdraws a vote, if userID has cast it.
func (s *Service) RemoveTagVote(ctx context.Context, userID uuid.UUID, barID string, tag openapi.VoteTag) error {
	return s.DB.WithContext(ctx).Where("bar_id = ? AND tag = ? AND user_id = ?", barID, tag, userID).
		Delete(&model.TagVote{}).Error
}

// loadTagVotes returns one entry for each of voteTags, those without votes included.
func loadTagVotes(db *gorm.DB, viewerID uuid.UUID, barID string) ([]openapi.TagVote, error) {
	var counted []openapi.TagVote
	err := db.Table("tag_votes").Select("tag, count(*) AS vote_count, bool_or(user_id = ?) AS has_my_vote", viewerID).
		Where("bar_id = ?", barID).Group("tag").Scan(&counted).Error
	if err != nil {
		return nil, fmt.Errorf("load tag votes: %w", err)
	}
	votes := make([]openapi.TagVote, len(voteTags))
	for index, tag := range voteTags {
		votes[index].Tag = tag
		if countedIndex := slices.IndexFunc(counted, func(vote openapi.TagVote) bool { return vote.Tag == tag }); countedIndex >= 0 {
			votes[index] = counted[countedIndex]
		}
	}
	return votes, nil
}
