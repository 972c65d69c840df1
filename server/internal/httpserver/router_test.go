package httpserver_test

import (
	"bytes"
	"context"
	"errors"
	"io"
	"log/slog"
	"net"
	"net/http"
	"net/netip"
	"strconv"
	"strings"
	"testing"

	"github.com/labstack/echo/v4"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/app"
	"hopline/internal/config"
	"hopline/internal/httpserver"
	"hopline/internal/servertest"
)

func TestReplyCarriesTheServerTime(t *testing.T) {
	response := servertest.New(t).NewClient("").Get("/healthz")

	response.RequireSuccess()
	require.Equal(t, strconv.FormatInt(servertest.StartTime.UnixMilli(), 10), response.Header.Get("X-Server-Time"))
}

func TestSessionIsCheckedBeforeTheBody(t *testing.T) {
	servertest.New(t).NewClient("").Post("/crawls", []byte("{")).RequireError(http.StatusUnauthorized, "unauthorized")
}

func TestInvalidRequestNamesTheField(t *testing.T) {
	user := servertest.New(t).SignIn("mia")
	responseByMessage := map[string]servertest.Response{
		"Check lat: number must be at most 90.":                user.Get("/bars?lat=91&lon=0&radius=100"),
		"Check radius: a value is required.":                   user.Get("/bars?lat=1&lon=0"),
		"Check lon: the value could not be read.":              user.Get("/bars?lat=1&lon=east&radius=100"),
		"Check the request body: the value could not be read.": user.Post("/crawls", []byte("{")),
		"Check stops.0.minutes: number must be at least 10.":   user.Post("/crawls", []byte(`{"title":"A","mode":"plain","stops":[{"barId":"n-1","minutes":5}]}`)),
		"Check startAt: expected the format date-time.":        user.Post("/crawls", []byte(`{"title":"A","mode":"plain","stops":[],"startAt":"soon"}`)),
		`Check username: property "username" is missing.`:      user.Post("/friendships", []byte("{}")),
	}

	for expectedMessage, response := range responseByMessage {
		assert.Equal(t, expectedMessage, response.RequireError(http.StatusBadRequest, "invalid_request"))
	}
}

func TestFieldInAnotherLetterCaseDoesNotBypassValidation(t *testing.T) {
	user := servertest.New(t).SignIn("mia")

	response := user.Patch("/me", []byte(`{"avatarColor": 3, "AVATARCOLOR": 99}`))

	require.EqualValues(t, 3, servertest.Decode[map[string]any](response)["avatarColor"])
}

func TestOversizedBodyIsRefused(t *testing.T) {
	user := servertest.New(t).SignIn("mia")

	user.Patch("/me", map[string]string{"displayName": strings.Repeat("a", 128<<10)}).
		RequireError(http.StatusRequestEntityTooLarge, "too_large")
}

func TestInternalErrorIsLoggedAndNotShown(t *testing.T) {
	server, log := newServerWithLog(t)
	server.Router.GET("/failure", func(echo.Context) error { return errors.New("internal detail") })
	server.Router.GET("/panic", func(echo.Context) error { panic("internal detail") })

	for _, path := range []string{"/failure", "/panic"} {
		log.Reset()
		response := server.NewClient("").Get(path)

		require.NotContains(t, response.RequireError(http.StatusInternalServerError, "internal"), "internal detail")
		require.Contains(t, log.String(), "internal detail")
		require.Contains(t, log.String(), response.Header.Get(echo.HeaderXRequestID))
	}
}

func TestLogOmitsTokensEmailsAndCoordinates(t *testing.T) {
	server, log := newServerWithLog(t)
	user := server.SignIn("mia")

	user.Get("/bars?lat=60.1699&lon=24.9384&radius=500")
	user.Post("/auth/email/code", map[string]string{"email": "jon@example.com"})

	require.Contains(t, log.String(), "route=/bars")
	for _, secret := range []string{user.Token, "60.1699", "jon@example.com"} {
		require.NotContains(t, log.String(), secret)
	}
}

func TestClientAddress(t *testing.T) {
	// httptest requests come from this documentation network.
	peerNetwork := []netip.Prefix{netip.MustParsePrefix("192.0.2.0/24")}
	cases := []struct {
		name, forwardedFor, expected string
		trustedProxies               []netip.Prefix
	}{
		{"ignores an untrusted header", "198.51.100.7", "192.0.2.1", nil},
		{"takes what a trusted proxy appended", "203.0.113.9, 198.51.100.7", "198.51.100.7", peerNetwork},
		{"groups IPv6 by network", "2001:db8:1:2::7", "2001:db8:1:2::/64", peerNetwork},
	}
	for _, c := range cases {
		t.Run(c.name, func(t *testing.T) {
			server := servertest.New(t, func(settings *config.Server, _ *app.Dependencies) { settings.TrustedProxies = c.trustedProxies })
			server.Router.GET("/address", func(c echo.Context) error {
				return c.String(http.StatusOK, httpserver.GetCaller(c.Request().Context()).Address)
			})

			response := server.NewClient("").WithHeader(echo.HeaderXForwardedFor, c.forwardedFor).Get("/address")

			require.Equal(t, c.expected, string(response.Body))
		})
	}
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	ctx, shutDown := context.WithCancel(t.Context())
	defer shutDown()
	serveError := make(chan error)
	go func() {
		serveError <- httpserver.Serve(ctx, listener, http.HandlerFunc(func(writer http.ResponseWriter, _ *http.Request) {
			shutDown()
			_, _ = io.WriteString(writer, "finished")
		}))
	}()

	response, err := http.Get("http://" + listener.Addr().String())
	require.NoError(t, err)
	defer response.Body.Close()
	body, err := io.ReadAll(response.Body)

	require.NoError(t, err)
	require.Equal(t, "finished", string(body))
	require.NoError(t, <-serveError)
}

func newServerWithLog(t *testing.T) (*servertest.Server, *bytes.Buffer) {
	var log bytes.Buffer
	server := servertest.New(t, func(_ *config.Server, dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(&log, nil))
	})
	return server, &log
}
