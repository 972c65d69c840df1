// Package account implements sign-in, sign-up, the user's own profile, the data export and account deletion.
package account

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"hopline/internal/appleauth"
	"hopline/internal/clock"
	"hopline/internal/mail"
	"hopline/internal/model"
	"hopline/internal/session"
	"hopline/internal/usersummary"
)

// Service manages accounts.
type Service struct {
	DB       *gorm.DB
	Clock    clock.Clock
	Mail     mail.Sender
	Sessions *session.Service
	Users    usersummary.Builder
	// Apple is nil when Sign in with Apple is not configured.
	Apple appleauth.Verifier
	// Secret keys the hashes of email codes.
	Secret []byte
}

// DeleteExpired removes the email codes and pending sign-ups that can no longer be used.
func (s *Service) DeleteExpired(ctx context.Context) error {
	now := s.Clock.Now()
	for _, table := range []any{&model.EmailCode{}, &model.PendingSignUp{}} {
		if err := s.DB.WithContext(ctx).Where("expires_at <= ?", now).Delete(table).Error; err != nil {
			return fmt.Errorf("delete expired %T rows: %w", table, err)
		}
	}
	return nil
}
