// Package usersummary converts users to the public form that other users see.
package usersummary

import (
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/media"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

// Columns lists the columns of the users table that Build reads.
const Columns = "users.id, users.username, users.display_name, users.avatar_color, users.avatar_key"

// Builder builds user summaries with signed avatar URLs.
type Builder struct {
	Signer media.Signer
}

// Build returns the summary of user.
func (b Builder) Build(user model.User) openapi.UserSummary {
	summary := openapi.UserSummary{
		ID: user.ID, Username: user.Username, DisplayName: user.DisplayName, AvatarColor: user.AvatarColor,
	}
	if user.AvatarKey != nil {
		summary.AvatarURL = new(b.Signer.SignURL(*user.AvatarKey))
	}
	return summary
}

// Load returns the summaries of the existing users among userIDs, in one query.
func (b Builder) Load(db *gorm.DB, userIDs []uuid.UUID) (map[uuid.UUID]openapi.UserSummary, error) {
	var users []model.User
	if err := db.Select(Columns).Where("id IN ?", userIDs).Find(&users).Error; err != nil {
		return nil, fmt.Errorf("load user summaries: %w", err)
	}
	summaries := make(map[uuid.UUID]openapi.UserSummary, len(users))
	for _, user := range users {
		summaries[user.ID] = b.Build(user)
	}
	return summaries, nil
}

// NewDeleted returns the anonymous summary that stands for a deleted account. rowID must not be a user id.
func NewDeleted(rowID uuid.UUID) openapi.UserSummary {
	return openapi.UserSummary{ID: rowID, DisplayName: "Deleted user", IsDeleted: new(true)}
}
