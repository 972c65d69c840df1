package appleauth_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/appleauth"
	"hopline/internal/appleauth/appletest"
	"hopline/internal/clock"
)

func newClient(t *testing.T, apple *appletest.Server) *appleauth.Client {
	client, err := appleauth.NewClient(t.Context(), apple.Config, clock.System{})
	require.NoError(t, err)
	return client
}

func TestVerifyReturnsTheEmailOnlyWhenVerified(t *testing.T) {
	apple := appletest.Start(t)
	client := newClient(t, apple)
	expectedEmails := map[any]string{true: "001@privaterelay.example", "true": "001@privaterelay.example", false: "", "false": "", nil: ""}

	for emailVerified, expectedEmail := range expectedEmails {
		claims := apple.NewClaims("001", time.Now())
		claims["email_verified"] = emailVerified

		identity, err := client.Verify(t.Context(), apple.SignToken(t, claims), appletest.Nonce)

		require.NoError(t, err)
		assert.Equal(t, appleauth.Identity{Subject: "001", Email: expectedEmail}, identity, "email_verified=%#v", emailVerified)
	}
}

func TestVerifyRefusesInvalidClaims(t *testing.T) {
	apple := appletest.Start(t)
	client := newClient(t, apple)
	changes := map[string]func(jwt.MapClaims){
		"wrong audience":  func(claims jwt.MapClaims) { claims["aud"] = "com.example.other" },
		"wrong issuer":    func(claims jwt.MapClaims) { claims["iss"] = "https://other.example" },
		"expired":         func(claims jwt.MapClaims) { claims["exp"] = time.Now().Add(-time.Minute).Unix() },
		"missing expiry":  func(claims jwt.MapClaims) { delete(claims, "exp") },
		"wrong nonce":     func(claims jwt.MapClaims) { claims["nonce"] = "other" },
		"missing nonce":   func(claims jwt.MapClaims) { delete(claims, "nonce") },
		"missing subject": func(claims jwt.MapClaims) { delete(claims, "sub") },
	}
	for name, change := range changes {
		claims := apple.NewClaims("001", time.Now())
		change(claims)

		_, err := client.Verify(t.Context(), apple.SignToken(t, claims), appletest.Nonce)

		assert.ErrorIs(t, err, appleauth.ErrInvalidToken, name)
	}
}

func TestVerifyRefusesOtherSignatures(t *testing.T) {
	apple := appletest.Start(t)
	client := newClient(t, apple)
	claims := apple.NewClaims("001", time.Now())
	symmetricToken, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString([]byte("secret"))
	require.NoError(t, err)

	for _, token := range []string{appletest.Start(t).SignToken(t, claims), symmetricToken, "not a token"} {
		_, err := client.Verify(t.Context(), token, appletest.Nonce)
		assert.ErrorIs(t, err, appleauth.ErrInvalidToken)
	}
}

func TestVerifyRecoversAfterAKeyServerOutage(t *testing.T) {
	apple := appletest.Start(t)
	apple.IsDown.Store(true)
	client := newClient(t, apple)
	token := apple.SignToken(t, apple.NewClaims("001", time.Now()))

	_, err := client.Verify(t.Context(), token, appletest.Nonce)
	require.ErrorIs(t, err, appleauth.ErrUnavailable)

	apple.IsDown.Store(false)
	_, err = client.Verify(t.Context(), token, appletest.Nonce)
	assert.NoError(t, err)
}

func TestRevokeReportsARefusedClientSecret(t *testing.T) {
	apple := appletest.Start(t)
	config := apple.Config
	config.TeamID = "OTHERTEAM1"
	client, err := appleauth.NewClient(t.Context(), config, clock.System{})
	require.NoError(t, err)

	assert.ErrorContains(t, client.Revoke(t.Context(), "refresh-1"), "invalid_client")
}

func TestNewClientRefusesAnInvalidPrivateKey(t *testing.T) {
	config := appletest.Start(t).Config
	config.PrivateKey = "AuthKey.p8"

	_, err := appleauth.NewClient(t.Context(), config, clock.System{})

	assert.ErrorContains(t, err, "parse Apple private key")
}
