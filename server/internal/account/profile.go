package account

import (
	"context"
	"errors"
	"fmt"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/database"
	"hopline/internal/model"
	"hopline/internal/namefilter"
	"hopline/internal/openapi"
	"hopline/internal/session"
	"hopline/internal/textnorm"
	"hopline/internal/username"
)

const maxDisplayNameLength = 40

var errAccountExists = apperror.Conflict("sign_up_expired", "You already have an account. Sign in again to open it.")

// GetMe returns the user's own profile.
func (s *Service) GetMe(ctx context.Context, userID uuid.UUID) (openapi.Me, error) {
	user, err := loadCurrentUser(s.DB.WithContext(ctx), userID)
	return s.BuildMe(user), err
}

// UpdateMe changes the fields that input sets. Turning location sharing off deletes the stored positions.
func (s *Service) UpdateMe(ctx context.Context, userID uuid.UUID, input openapi.MeUpdate) (openapi.Me, error) {
	var user model.User
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		var err error
		if user, err = loadCurrentUser(tx.Clauses(clause.Locking{Strength: "NO KEY UPDATE"}), userID); err != nil {
			return err
		}
		if err := applyUpdate(&user, input); err != nil {
			return err
		}
		err = tx.Select("username", "display_name", "avatar_color", "share_location", "notifications_enabled").Updates(&user).Error
		if err != nil {
			return translateUserConflict(err)
		}
		if user.ShareLocation {
			return nil
		}
		return tx.Where("user_id = ?", userID).Delete(&model.Position{}).Error
	})
	return s.BuildMe(user), err
}

// BuildMe converts a user to the private form that only they see.
func (s *Service) BuildMe(user model.User) openapi.Me {
	return openapi.Me{
		ID:                   user.ID,
		Username:             user.Username,
		DisplayName:          user.DisplayName,
		AvatarColor:          user.AvatarColor,
		AvatarURL:            s.Users.Build(user).AvatarURL,
		Email:                user.Email,
		BirthDate:            types.Date{Time: user.BirthDate},
		Country:              user.Country,
		ShareLocation:        user.ShareLocation,
		NotificationsEnabled: user.NotificationsEnabled,
		PointsTotal:          user.PointsTotal,
		CreatedAt:            user.CreatedAt,
	}
}

func applyUpdate(user *model.User, input openapi.MeUpdate) error {
	var err error
	if input.Username != nil {
		if user.Username, err = username.Parse(*input.Username); err != nil {
			return err
		}
	}
	if input.DisplayName != nil {
		if user.DisplayName, err = parseDisplayName(*input.DisplayName); err != nil {
			return err
		}
	}
	if input.AvatarColor != nil {
		user.AvatarColor = *input.AvatarColor
	}
	if input.ShareLocation != nil {
		user.ShareLocation = *input.ShareLocation
	}
	if input.NotificationsEnabled != nil {
		user.NotificationsEnabled = *input.NotificationsEnabled
	}
	return nil
}

func parseDisplayName(input string) (string, error) {
	name := textnorm.CleanLine(norm.NFC.String(input))
	if name == "" || utf8.RuneCountInString(name) > maxDisplayNameLength {
		return "", apperror.Invalid("invalid_display_name", "A display name has 1 to 40 characters.")
	}
	return name, namefilter.CheckWithCode("display_name_not_allowed", "display name", name)
}

// loadCurrentUser returns session.ErrInvalid when the account was deleted after the request was authenticated.
func loadCurrentUser(db *gorm.DB, userID uuid.UUID) (model.User, error) {
	var user model.User
	err := db.Take(&user, "id = ?", userID).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return user, session.ErrInvalid
	}
	return user, err
}

func translateUserConflict(err error) error {
	switch {
	case database.IsUniqueViolation(err, "users_username_key"):
		return apperror.Conflict("username_taken", "That username is taken. Try another.")
	case database.IsUniqueViolation(err, "users_email_key"):
		return errAccountExists
	default:
		return fmt.Errorf("write user: %w", err)
	}
}
