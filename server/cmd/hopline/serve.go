package main

import (
	"context"
	"log/slog"
	"os"

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"hopline/internal/app"
	"hopline/internal/appleauth"
	"hopline/internal/clock"
	"hopline/internal/config"
	"hopline/internal/jobs"
	"hopline/internal/mail"
	"hopline/internal/objectstore"
	"hopline/internal/osmimport"
)

func newServeCommand() *cli.Command {
	return &cli.Command{
		Name:  "serve",
		Usage: "Migrate the database, load the starter dataset once and serve the API",
		Action: func(ctx context.Context, _ *cli.Command) error {
			slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stdout, nil)))
			settings, err := env.ParseAs[config.Production]()
			if err != nil {
				return err
			}
			if err := settings.Server.Normalize(); err != nil {
				return err
			}
			dependencies, err := newDependencies(ctx, settings)
			if err != nil {
				return err
			}
			return useDatabase(ctx, func(db *gorm.DB) error {
				if err := osmimport.LoadStarterDataset(ctx, db); err != nil {
					return err
				}
				dependencies.DB = db
				server, err := app.New(settings.Server, dependencies)
				if err != nil {
					return err
				}
				return server.Run(ctx)
			})
		},
	}
}

func newDependencies(ctx context.Context, settings config.Production) (app.Dependencies, error) {
	dependencies := app.Dependencies{
		Logger:      slog.Default(),
		Clock:       clock.System{},
		ObjectStore: objectstore.NewS3Store(settings.S3),
	}
	var err error
	if dependencies.MailSender, err = mail.NewSMTPSender(settings.SMTP); err != nil {
		return app.Dependencies{}, err
	}
	if dependencies.TaskQueue, err = jobs.NewRedisQueue(settings.RedisURL); err != nil {
		return app.Dependencies{}, err
	}
	if settings.Server.Apple.BundleID != "" {
		dependencies.AppleVerifier, err = appleauth.NewClient(ctx, appleauth.Config(settings.Server.Apple), dependencies.Clock)
	}
	return dependencies, err
}
