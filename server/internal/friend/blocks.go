package friend

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/usersummary"
)

// Block records that userID blocks blockedID and ends their friendship. Blocking twice has no further effect.
func (s *Service) Block(ctx context.Context, userID, blockedID uuid.UUID) error {
	if userID == blockedID {
		return apperror.Invalid("own_account", "You can't block yourself.")
	}
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := loadUser(tx, blockedID); err != nil {
			return err
		}
		if err := lockPair(tx, userID, blockedID); err != nil {
			return err
		}
		block := model.Block{BlockerID: userID, BlockedID: blockedID, CreatedAt: now}
		if err := tx.Clauses(clause.OnConflict{DoNothing: true}).Create(&block).Error; err != nil {
			return fmt.Errorf("insert block: %w", err)
		}
		return deleteFriendship(tx, userID, blockedID)
	})
}

// Unblock removes userID's block of blockedID, if there is one. It does not restore the friendship.
func (s *Service) Unblock(ctx context.Context, userID, blockedID uuid.UUID) error {
	return s.DB.WithContext(ctx).Where("blocker_id = ? AND blocked_id = ?", userID, blockedID).Delete(&model.Block{}).Error
}

// ListBlocked returns the users whom userID has blocked, most recent first.
func (s *Service) ListBlocked(ctx context.Context, userID uuid.UUID) (openapi.UserList, error) {
	var users []model.User
	err := s.DB.WithContext(ctx).Select(usersummary.Columns).
		Joins("JOIN blocks ON blocks.blocked_id = users.id AND blocks.blocker_id = ?", userID).
		Order("blocks.created_at DESC, users.username").Find(&users).Error
	if err != nil {
		return openapi.UserList{}, fmt.Errorf("load blocked users: %w", err)
	}
	items := make([]openapi.UserSummary, len(users))
	for index, user := range users {
		items[index] = s.Users.Build(user)
	}
	return openapi.UserList{Items: items}, nil
}
