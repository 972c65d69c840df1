package account_test

import (
	"errors"
	"maps"
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/appleauth/appletest"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

type appleFixture struct {
	*servertest.Server
	apple *appletest.Server
}

func newAppleFixture(t *testing.T) appleFixture {
	apple := appletest.Start(t)
	return appleFixture{servertest.New(t, servertest.WithApple(t, apple)), apple}
}

func (f appleFixture) signInWithApple(overrides jwt.MapClaims) servertest.Response {
	claims := f.apple.NewClaims("001.apple", f.Clock.Now())
	maps.Copy(claims, overrides)
	return f.NewClient("").Post("/auth/apple", openapi.AppleSignInInput{
		IdentityToken: f.apple.SignToken(f.T, claims), Nonce: appletest.Nonce, AuthorizationCode: new("code1"),
	})
}

func (f appleFixture) signUpWithApple(overrides fields) servertest.Response {
	return signUp(f.Server, *servertest.Decode[openapi.SignInResult](f.signInWithApple(nil)).SignUpToken, overrides)
}

func TestAppleSignInFindsTheAccountBySubject(t *testing.T) {
	fixture := newAppleFixture(t)
	created := servertest.Decode[openapi.Session](fixture.signUpWithApple(nil))

	result := servertest.Decode[openapi.SignInResult](fixture.signInWithApple(jwt.MapClaims{"email": nil}))

	assert.Equal(t, created.User.ID, result.User.ID)
}

func TestAppleSignInLinksOnlyAVerifiedEmail(t *testing.T) {
	fixture := newAppleFixture(t)
	mia := fixture.SignIn("mia")

	unverified := servertest.Decode[openapi.SignInResult](fixture.signInWithApple(jwt.MapClaims{"email": mia.Email, "email_verified": "false"}))
	verified := servertest.Decode[openapi.SignInResult](fixture.signInWithApple(jwt.MapClaims{"email": "Mia@hopline.example"}))

	assert.Nil(t, unverified.Token)
	assert.Equal(t, mia.ID, verified.User.ID)
}

func TestAppleSignUpAppliesTheAgeCheck(t *testing.T) {
	fixture := newAppleFixture(t)

	fixture.signUpWithApple(fields{"birthDate": "2012-01-01"}).RequireError(http.StatusForbidden, "under_age")

	assert.Empty(t, fixture.FindTablesContaining("001.apple"))
}

func TestAppleSignInRefusesWrongAudienceExpiryAndNonce(t *testing.T) {
	fixture := newAppleFixture(t)

	for _, overrides := range []jwt.MapClaims{{"aud": "com.example.other"}, {"exp": fixture.Clock.Now().Unix() - 1}, {"nonce": "other"}} {
		fixture.signInWithApple(overrides).RequireError(http.StatusBadRequest, "invalid_apple_token")
	}
}

func TestAppleSignInSurvivesAFailedCodeExchange(t *testing.T) {
	fixture := newAppleFixture(t)
	fixture.apple.IsDown.Store(true)

	created := servertest.Decode[openapi.Session](fixture.signUpWithApple(nil))

	fixture.NewClient(created.Token).Delete("/me").RequireSuccess()
	assert.Zero(t, fixture.CountRows("outbox_tasks"))
}

func TestAppleSignInExplainsThatItIsNotConfigured(t *testing.T) {
	servertest.New(t).NewClient("").Post("/auth/apple", openapi.AppleSignInInput{IdentityToken: "token", Nonce: "nonce"}).
		RequireError(http.StatusBadRequest, "apple_not_configured")
}

func TestDeletionRevokesTheAppleTokenAfterAnOutage(t *testing.T) {
	fixture := newAppleFixture(t)
	created := servertest.Decode[openapi.Session](fixture.signUpWithApple(nil))
	fixture.apple.IsDown.Store(true)
	fixture.NewClient(created.Token).Delete("/me").RequireSuccess()
	var jobErrors []error
	for _, job := range fixture.Jobs {
		jobErrors = append(jobErrors, job.Run(t.Context()))
	}
	require.ErrorContains(t, errors.Join(jobErrors...), "status 503")

	fixture.apple.IsDown.Store(false)
	fixture.Clock.Advance(time.Minute)
	fixture.RunJobs()

	assert.Equal(t, []string{"refresh-code1"}, fixture.apple.ListRevokedTokens())
	assert.Empty(t, fixture.FindTablesContaining("001.apple", "refresh-code1"))
}
