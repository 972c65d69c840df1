// Package servertest runs the real router on a fresh PostgreSQL database, for tests.
package servertest

import (
	"log/slog"
	"testing"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/stretchr/testify/require"

	"hopline/dev/standin"
	"hopline/internal/app"
	"hopline/internal/config"
)

// PublicURL is the base of the links that a test server issues.
const PublicURL = "https://hopline.example"

// Server is the wired application with stand-ins for the external services.
type Server struct {
	*app.App
	T       testing.TB
	Clock   *Clock
	Mailbox *standin.Mailbox
	Store   standin.DiskStore
}

// Option changes the settings or dependencies before the application is built.
type Option func(*config.Server, *app.Dependencies)

// New builds a server on an empty database. Its jobs run only through RunJobs.
func New(t testing.TB, options ...Option) *Server {
	t.Helper()
	server := &Server{T: t, Clock: &Clock{}, Mailbox: &standin.Mailbox{}, Store: standin.DiskStore{Directory: t.TempDir()}}
	settings := config.Server{
		PublicURL:    PublicURL,
		Secret:       "a-test-secret-of-at-least-32-bytes",
		ContactEmail: "support@hopline.example",
	}
	dependencies := app.Dependencies{
		DB:          NewDatabase(t),
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelError})),
		Clock:       server.Clock,
		MailSender:  server.Mailbox,
		ObjectStore: server.Store,
	}
	for _, option := range options {
		option(&settings, &dependencies)
	}
	var err error
	server.App, err = app.New(settings, dependencies)
	require.NoError(t, err)
	return server
}

// RunJobs runs every background job once.
func (s *Server) RunJobs() {
	s.T.Helper()
	for _, job := range s.Jobs {
		require.NoError(s.T, job.Run(s.T.Context()), "job %s", job.Name)
	}
}

// CountRows returns the number of rows in table.
func (s *Server) CountRows(table string) int {
	s.T.Helper()
	var rowCount int64
	require.NoError(s.T, s.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
