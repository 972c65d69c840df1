package account

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/username"
)

const signUpTokenLifetime = 30 * time.Minute

var errSignUpExpired = apperror.Invalid("sign_up_expired", "That took a little too long. Sign in again to finish.")

// SignUp creates the account for a sign-up token and starts its first session. A refused username or display name
// leaves the token usable; an under-age birth date deletes it, so that nothing about the person stays stored.
func (s *Service) SignUp(ctx context.Context, input openapi.SignUpInput) (openapi.Session, error) {
	now := s.Clock.Now()
	db := s.DB.WithContext(ctx)
	tokenHash := hashSignUpToken(input.SignUpToken)

	user, err := buildNewUser(input, now)
	if refusal, ok := errors.AsType[*apperror.Error](err); ok && refusal.Code == codeUnderAge {
		if err := db.Where("token_hash = ?", tokenHash).Delete(&model.PendingSignUp{}).Error; err != nil {
			return openapi.Session{}, fmt.Errorf("delete pending sign-up: %w", err)
		}
	}
	if err != nil {
		return openapi.Session{}, err
	}

	var token string
	err = db.Transaction(func(tx *gorm.DB) error {
		credentials, err := consumePendingSignUp(tx, tokenHash, now)
		if err != nil {
			return err
		}
		user.Email = credentials.Email
		if err := tx.Create(&user).Error; err != nil {
			return translateUserConflict(err)
		}
		if err := linkAppleIdentity(tx, user.ID, credentials); err != nil {
			return err
		}
		token, err = s.Sessions.CreateInTransaction(tx, user.ID, now)
		return err
	})
	return openapi.Session{Token: token, User: s.BuildMe(user)}, err
}

// completeSignIn starts a session for the account that the verified credentials belong to. Without an account it
// stores the credentials as a pending sign-up.
func (s *Service) completeSignIn(tx *gorm.DB, credentials model.PendingSignUp, now time.Time) (openapi.SignInResult, error) {
	user, err := loadUserByCredentials(tx, credentials)
	if errors.Is(err, gorm.ErrRecordNotFound) {
		signUpToken := rand.Text()
		credentials.TokenHash = hashSignUpToken(signUpToken)
		credentials.ExpiresAt = now.Add(signUpTokenLifetime)
		return openapi.SignInResult{SignUpToken: &signUpToken}, tx.Create(&credentials).Error
	}
	if err != nil {
		return openapi.SignInResult{}, fmt.Errorf("load user by credentials: %w", err)
	}
	if err := linkAppleIdentity(tx, user.ID, credentials); err != nil {
		return openapi.SignInResult{}, err
	}
	token, err := s.Sessions.CreateInTransaction(tx, user.ID, now)
	return openapi.SignInResult{Token: &token, User: new(s.BuildMe(user))}, err
}

// loadUserByCredentials prefers the Apple subject, which is stable, to the email address.
func loadUserByCredentials(tx *gorm.DB, credentials model.PendingSignUp) (model.User, error) {
	var user model.User
	err := tx.Take(&user, `id = coalesce(
		(SELECT user_id FROM apple_identities WHERE subject = ?),
		(SELECT id FROM users WHERE email = ?))`, credentials.AppleSubject, credentials.Email).Error
	return user, err
}

// consumePendingSignUp deletes the token's row and returns it. A token is refused when another token for the same
// credentials has already created the account.
func consumePendingSignUp(tx *gorm.DB, tokenHash []byte, now time.Time) (model.PendingSignUp, error) {
	var rows []model.PendingSignUp
	err := tx.Clauses(clause.Returning{}).Where("token_hash = ? AND expires_at > ?", tokenHash, now).Delete(&rows).Error
	if err != nil {
		return model.PendingSignUp{}, fmt.Errorf("consume pending sign-up: %w", err)
	}
	if len(rows) == 0 {
		return model.PendingSignUp{}, errSignUpExpired
	}
	_, err = loadUserByCredentials(tx, rows[0])
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return rows[0], nil
	}
	if err != nil {
		return model.PendingSignUp{}, fmt.Errorf("load user by credentials: %w", err)
	}
	return model.PendingSignUp{}, errAccountExists
}

func linkAppleIdentity(tx *gorm.DB, userID uuid.UUID, credentials model.PendingSignUp) error {
	if credentials.AppleSubject == nil {
		return nil
	}
	return tx.Exec(`
		INSERT INTO apple_identities (subject, user_id, refresh_token) VALUES (?, ?, ?)
		ON CONFLICT (subject) DO UPDATE SET refresh_token = coalesce(excluded.refresh_token, apple_identities.refresh_token)`,
		credentials.AppleSubject, userID, credentials.AppleRefreshToken).Error
}

func buildNewUser(input openapi.SignUpInput, now time.Time) (model.User, error) {
	user := model.User{ID: uuid.New(), BirthDate: input.BirthDate.Time, NotificationsEnabled: true, CreatedAt: now}
	if input.AvatarColor != nil {
		user.AvatarColor = *input.AvatarColor
	}
	var err error
	ageInput := openapi.AgeInput{BirthDate: input.BirthDate, Country: input.Country, TimeZone: input.TimeZone}
	if user.Country, err = checkAgeInput(ageInput, now); err != nil {
		return user, err
	}
	if user.Username, err = username.Parse(input.Username); err != nil {
		return user, err
	}
	user.DisplayName, err = parseDisplayName(input.DisplayName)
	return user, err
}

func hashSignUpToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
