package account

import (
	"context"
	"crypto/rand"
	"crypto/subtle"
	"errors"
	"fmt"
	"math/big"
	netmail "net/mail"
	"strings"
	"time"

	"golang.org/x/crypto/blake2b"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"hopline/internal/apperror"
	"hopline/internal/mail"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/ratelimit"
	"hopline/internal/textnorm"
)

const (
	codeLifetime        = 10 * time.Minute
	maxCodeAttemptCount = 5
	maxEmailBytes       = 254
)

var (
	errMailUnavailable = apperror.Unavailable("mail_unavailable", "We couldn't send the email. Check the address, or try again in a minute.")
	errCodeExpired     = apperror.Invalid("code_expired", "That code no longer works. Ask for a new one.")

	addressCodeLimit = ratelimit.Limit{
		Name: "email_code_address", MaxCount: 5, Window: time.Hour,
		Message: "We've sent several codes to that address. Use the latest one, or try again in an hour.",
	}
	// A whole group signs up behind one bar's Wi-Fi address, so the limits per client are generous.
	clientCodeLimit = ratelimit.Limit{
		Name: "email_code_client", MaxCount: 60, Window: time.Hour,
		Message: "Too many codes were requested from this network. Try again in an hour.",
	}
	clientSignInLimit = ratelimit.Limit{
		Name: "sign_in_client", MaxCount: 300, Window: time.Hour,
		Message: "Too many sign-in attempts came from this network. Try again in an hour.",
	}
)

// RequestEmailCode sends a new sign-in code, which replaces any earlier one. It never reads the users table, so
// neither its result nor its duration tells whether the address has an account.
func (s *Service) RequestEmailCode(ctx context.Context, emailInput, clientAddress string) error {
	email, err := parseEmail(emailInput)
	if err != nil {
		return err
	}
	now := s.Clock.Now()
	if err := clientCodeLimit.Consume(s.DB.WithContext(ctx), clientAddress, now); err != nil {
		return err
	}
	if err := addressCodeLimit.Consume(s.DB.WithContext(ctx), email, now); err != nil {
		return err
	}

	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate email code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	// Sending first leaves the earlier code usable when the mail server is down.
	if err := s.Mail.Send(ctx, buildCodeMessage(email, code)); err != nil {
		return errors.Join(errMailUnavailable, err)
	}
	row := model.EmailCode{Email: email, CodeHash: s.hashCode(email, code), ExpiresAt: now.Add(codeLifetime)}
	return s.DB.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&row).Error
}

// VerifyEmailCode consumes a code and returns a session, or a sign-up token when the address has no account.
func (s *Service) VerifyEmailCode(ctx context.Context, input openapi.EmailVerificationInput, clientAddress string) (openapi.SignInResult, error) {
	var result openapi.SignInResult
	err := s.redeemEmailCode(ctx, input, clientAddress, func(tx *gorm.DB, email string, now time.Time) (err error) {
		result, err = s.completeSignIn(tx, model.PendingSignUp{Email: &email}, now)
		return err
	})
	return result, err
}

// redeemEmailCode checks a code, then deletes it and calls action in one transaction.
func (s *Service) redeemEmailCode(
	ctx context.Context, input openapi.EmailVerificationInput, clientAddress string,
	action func(tx *gorm.DB, email string, now time.Time) error,
) error {
	email, err := parseEmail(input.Email)
	if err != nil {
		return err
	}
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := clientSignInLimit.Consume(db, clientAddress, now); err != nil {
		return err
	}
	codeHash := s.hashCode(email, textnorm.FoldWithoutSpaces(input.Code))
	if err := recordCodeAttempt(db, email, codeHash, now); err != nil {
		return err
	}
	return db.Transaction(func(tx *gorm.DB) error {
		deletion := tx.Where("email = ? AND code_hash = ?", email, codeHash).Delete(&model.EmailCode{})
		if deletion.Error != nil {
			return fmt.Errorf("consume email code: %w", deletion.Error)
		}
		if deletion.RowsAffected == 0 {
			return errCodeExpired
		}
		return action(tx, email, now)
	})
}

// recordCodeAttempt counts the attempt before it compares the hashes. It must run outside a transaction, so that a
// wrong guess stays counted.
func recordCodeAttempt(db *gorm.DB, email string, codeHash []byte, now time.Time) error {
	var rows []model.EmailCode
	err := db.Model(&rows).Clauses(clause.Returning{}).
		Where("email = ? AND expires_at > ? AND attempt_count < ?", email, now, maxCodeAttemptCount).
		Update("attempt_count", gorm.Expr("attempt_count + 1")).Error
	switch {
	case err != nil:
		return fmt.Errorf("count email code attempt: %w", err)
	case len(rows) == 0:
		return errCodeExpired
	case subtle.ConstantTimeCompare(rows[0].CodeHash, codeHash) == 1:
		return nil
	case rows[0].AttemptCount == maxCodeAttemptCount:
		return apperror.Invalid("code_expired", "That was the last try for this code. Ask for a new one.")
	default:
		return apperror.Invalid("wrong_code", "That code isn't right. Check the latest email and try again.")
	}
}

// hashCode is keyed, because an unkeyed hash of six digits is reversed by trying them all.
func (s *Service) hashCode(email, code string) []byte {
	key := blake2b.Sum256(s.Secret)
	hash, _ := blake2b.New256(key[:]) // New256 fails only for a key longer than 64 bytes.
	hash.Write([]byte(email + "\x00" + code))
	return hash.Sum(nil)
}

func parseEmail(input string) (string, error) {
	email := textnorm.NormalizeIdentifier(input)
	address, err := netmail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") || len(email) > maxEmailBytes {
		return "", apperror.Invalid("invalid_email", "That doesn't look like an email address. Check it and try again.")
	}
	return email, nil
}

func buildCodeMessage(email, code string) mail.Message {
	return mail.Message{
		To:      email,
		Subject: code + " is your Hopline code",
		Text: fmt.Sprintf("Your Hopline sign-in code is %s\n\nIt works once, for the next %.0f minutes. "+
			"If you didn't ask for it, you can ignore this email.\n", code, codeLifetime.Minutes()),
	}
}
