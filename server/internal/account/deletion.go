package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/membership"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/outbox"
)

// RevokeAppleTokenTask is the outbox kind whose payload is an Apple refresh token.
const RevokeAppleTokenTask = "revoke-apple-token"

// Delete deletes the account in one transaction.
func (s *Service) Delete(ctx context.Context, userID uuid.UUID) error {
	now := s.Clock.Now()
	return s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return DeleteUser(tx, userID, now) })
}

// DeleteByEmailCode deletes the account of an address whose owner proves it with an email code.
func (s *Service) DeleteByEmailCode(ctx context.Context, input openapi.EmailVerificationInput, clientAddress string) error {
	return s.redeemEmailCode(ctx, input, clientAddress, func(tx *gorm.DB, email string, now time.Time) error {
		user, err := loadUserByCredentials(tx, model.PendingSignUp{Email: &email})
		if errors.Is(err, gorm.ErrRecordNotFound) {
			return apperror.NotFound("account_not_found", "No Hopline account uses that address, so there is nothing to delete.")
		}
		if err != nil {
			return fmt.Errorf("load user by email: %w", err)
		}
		return DeleteUser(tx, user.ID, now)
	})
}

// DeleteUser leaves every crawl and deletes the user within the caller's transaction. Foreign keys delete or
// anonymize the dependent rows, and triggers queue the removal of the stored photos.
func DeleteUser(tx *gorm.DB, userID uuid.UUID, now time.Time) error {
	// Crawl rows are locked before user rows everywhere, so this comes first.
	if err := membership.LeaveAll(tx, userID, now); err != nil {
		return err
	}
	if err := queueAppleRevocations(tx, userID); err != nil {
		return err
	}
	var user model.User
	if err := tx.Clauses(clause.Returning{}).Delete(&user, "id = ?", userID).Error; err != nil {
		return fmt.Errorf("delete user: %w", err)
	}
	for _, table := range []any{&model.EmailCode{}, &model.PendingSignUp{}} {
		if err := tx.Delete(table, "email = ?", user.Email).Error; err != nil {
			return fmt.Errorf("delete %T rows: %w", table, err)
		}
	}
	return nil
}

// RevokeAppleToken is the outbox handler of RevokeAppleTokenTask.
func (s *Service) RevokeAppleToken(ctx context.Context, refreshToken string) error {
	if s.Apple == nil {
		return errors.New("APPLE_BUNDLE_ID is not set")
	}
	return s.Apple.Revoke(ctx, refreshToken)
}

func queueAppleRevocations(tx *gorm.DB, userID uuid.UUID) error {
	var refreshTokens []string
	err := tx.Model(&model.AppleIdentity{}).Where("user_id = ? AND refresh_token IS NOT NULL", userID).
		Pluck("refresh_token", &refreshTokens).Error
	if err != nil {
		return fmt.Errorf("load Apple refresh tokens: %w", err)
	}
	for _, refreshToken := range refreshTokens {
		if err := outbox.Add(tx, RevokeAppleTokenTask, refreshToken); err != nil {
			return err
		}
	}
	return nil
}
