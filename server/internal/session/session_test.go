package session_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/servertest"
	"hopline/internal/session"
)

func TestSignOutRevokesOnlyThatSession(t *testing.T) {
	server := servertest.New(t)
	phone, tablet := server.SignIn("mia"), server.SignIn("mia")

	phone.Delete("/auth/session").RequireSuccess()

	phone.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
	tablet.Get("/me").RequireSuccess()
}

func TestSessionExpiresAfterItsLifetime(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")

	server.Clock.Advance(session.Lifetime)

	mia.Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestJobDeletesOnlyExpiredSessions(t *testing.T) {
	server := servertest.New(t)
	server.SignIn("mia")
	server.Clock.Advance(session.Lifetime)
	jon := server.SignIn("jon")

	server.RunJobs()

	assert.Equal(t, 1, server.CountRows("sessions"))
	jon.Get("/me").RequireSuccess()
}

func TestTokenSignedWithAnotherSecretIsRefused(t *testing.T) {
	server := servertest.New(t)
	otherIssuer := session.NewService(server.DB, server.Clock, []byte("another-secret"))
	token, err := otherIssuer.Create(t.Context(), server.SignIn("mia").ID)
	require.NoError(t, err)

	server.NewClient(token).Get("/me").RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestDatabaseFailureDoesNotSignOut(t *testing.T) {
	server := servertest.New(t)
	mia := server.SignIn("mia")
	require.NoError(t, server.DB.Migrator().DropTable("sessions"))

	_, err := server.Sessions.Verify(t.Context(), mia.Token)

	require.Error(t, err)
	assert.NotErrorIs(t, err, session.ErrInvalid)
}
