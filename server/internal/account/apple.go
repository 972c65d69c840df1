package account

import (
	"context"
	"errors"
	"log/slog"
	"strings"

	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/appleauth"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

var errAppleUnavailable = apperror.Unavailable("apple_unavailable", "Sign in with Apple isn't available right now. Try again later, or use your email.")

// SignInWithApple verifies an identity token and returns a session, or a sign-up token when it has no account.
func (s *Service) SignInWithApple(ctx context.Context, input openapi.AppleSignInInput, clientAddress string) (openapi.SignInResult, error) {
	if s.Apple == nil {
		return openapi.SignInResult{}, apperror.Invalid("apple_not_configured", "Sign in with Apple isn't set up on this server. Use your email instead.")
	}
	now := s.Clock.Now()
	if err := clientSignInLimit.Consume(s.DB.WithContext(ctx), clientAddress, now); err != nil {
		return openapi.SignInResult{}, err
	}
	identity, err := s.Apple.Verify(ctx, input.IdentityToken, input.Nonce)
	if errors.Is(err, appleauth.ErrInvalidToken) {
		return openapi.SignInResult{}, apperror.Invalid("invalid_apple_token", "Apple couldn't confirm that sign-in. Try again.")
	}
	if err != nil {
		return openapi.SignInResult{}, errors.Join(errAppleUnavailable, err)
	}

	credentials := model.PendingSignUp{
		AppleSubject:      &identity.Subject,
		AppleRefreshToken: s.exchangeAppleCode(ctx, input.AuthorizationCode),
	}
	if identity.Email != "" {
		credentials.Email = new(strings.ToLower(identity.Email))
	}
	var result openapi.SignInResult
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		result, err = s.completeSignIn(tx, credentials, now)
		return err
	})
	return result, err
}

// exchangeAppleCode returns nil when there is no code or the exchange fails. The refresh token serves only to
// revoke the link at account deletion, so its absence must not block the sign-in.
func (s *Service) exchangeAppleCode(ctx context.Context, authorizationCode *string) *string {
	if authorizationCode == nil || *authorizationCode == "" {
		return nil
	}
	refreshToken, err := s.Apple.ExchangeCode(ctx, *authorizationCode)
	if err != nil {
		slog.WarnContext(ctx, "Apple authorization code exchange failed", "error", err)
		return nil
	}
	return &refreshToken
}
