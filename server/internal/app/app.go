// Package app wires the feature packages to their dependencies and runs the server.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"strconv"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"hopline/internal/api"
	"hopline/internal/appleauth"
	"hopline/internal/clock"
	"hopline/internal/config"
	"hopline/internal/crawlstore"
	"hopline/internal/httpserver"
	"hopline/internal/jobs"
	"hopline/internal/mail"
	"hopline/internal/media"
	"hopline/internal/objectstore"
	"hopline/internal/openapi"
	"hopline/internal/outbox"
	"hopline/internal/session"
	"hopline/internal/usersummary"
)

// Dependencies are the services that an entry point hands in.
type Dependencies struct {
	DB          *gorm.DB
	Logger      *slog.Logger
	Clock       clock.Clock
	MailSender  mail.Sender
	ObjectStore objectstore.Store
	TaskQueue   jobs.TaskQueue
	// AppleVerifier is nil when Sign in with Apple is off.
	AppleVerifier appleauth.Verifier
}

// App is the wired server.
type App struct {
	Dependencies
	Settings config.Server
	Router   *echo.Echo
	API      *api.Server
	Sessions *session.Service
	Jobs     []jobs.Job

	signer         media.Signer
	users          usersummary.Builder
	crawls         crawlstore.Store
	metrics        *httpserver.Metrics
	outboxHandlers map[string]outbox.Handler
}

// New validates settings and builds the services, the routes and the jobs.
func New(settings config.Server, dependencies Dependencies) (*App, error) {
	if err := settings.Normalize(); err != nil {
		return nil, err
	}
	pool, err := dependencies.DB.DB()
	if err != nil {
		return nil, err
	}
	secret := []byte(settings.Secret)
	a := &App{
		Dependencies:   dependencies,
		Settings:       settings,
		API:            &api.Server{DB: dependencies.DB},
		Sessions:       session.NewService(dependencies.DB, dependencies.Clock, secret),
		signer:         media.Signer{PublicURL: settings.PublicURL, Secret: secret, Clock: dependencies.Clock},
		crawls:         crawlstore.Store{DB: dependencies.DB, Clock: dependencies.Clock},
		metrics:        httpserver.NewMetrics(pool),
		outboxHandlers: map[string]outbox.Handler{},
	}
	a.users = usersummary.Builder{Signer: a.signer}
	a.Router, err = httpserver.NewRouter(httpserver.Options{
		Clock:          a.Clock,
		Logger:         a.Logger,
		Metrics:        a.metrics,
		TrustedProxies: settings.TrustedProxies,
		Authenticate:   a.Sessions.Verify,
	})
	if err != nil {
		return nil, err
	}

	a.wireAccounts()
	a.wireDiscovery()
	a.wireCrawls()
	a.wireGenerator()
	a.wirePhotos()
	a.wireActivity()
	a.wireMaintenance()
	openapi.RegisterHandlers(a.Router, openapi.NewStrictHandler(a.API, nil))
	return a, nil
}

// Run serves the API and the metrics and runs the jobs until ctx ends. An empty MetricsAddress
// turns the metrics off.
func (a *App) Run(ctx context.Context) error {
	var listenConfig net.ListenConfig
	listener, err := listenConfig.Listen(ctx, "tcp", net.JoinHostPort(a.Settings.Host, strconv.Itoa(a.Settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	group, ctx := errgroup.WithContext(ctx)
	if a.Settings.MetricsAddress != "" {
		metricsListener, err := listenConfig.Listen(ctx, "tcp", a.Settings.MetricsAddress)
		if err != nil {
			return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
		}
		group.Go(func() error { return httpserver.Serve(ctx, metricsListener, a.metrics) })
	}
	group.Go(func() error { return httpserver.Serve(ctx, listener, a.Router) })
	group.Go(func() error { return a.TaskQueue.Run(ctx, a.Jobs) })
	a.Logger.InfoContext(ctx, "listening", "address", listener.Addr().String())
	return group.Wait()
}
