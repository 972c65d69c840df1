package main

import (
	"context"
	"fmt"
	"log/slog"
	"os"
	"path/filepath"

	"github.com/caarlos0/env/v11"
	"gorm.io/gorm"

	"hopline/dev/standin"
	"hopline/internal/app"
	"hopline/internal/appleauth"
	"hopline/internal/clock"
	"hopline/internal/config"
	"hopline/internal/jobs"
	"hopline/internal/mail"
	"hopline/internal/objectstore"
)

// newDependencies uses a stand-in for each service whose address is not set.
func newDependencies(ctx context.Context, settings devSettings, db *gorm.DB, mailbox *standin.Mailbox) (app.Dependencies, error) {
	dependencies := app.Dependencies{
		DB:          db,
		Logger:      slog.Default(),
		Clock:       clock.System{},
		MailSender:  mailbox,
		ObjectStore: standin.DiskStore{Directory: filepath.Join(settings.DataDirectory, "objects")},
		TaskQueue:   standin.TaskQueue{},
	}
	if os.Getenv("SMTP_HOST") != "" {
		smtpSettings, err := env.ParseAs[config.SMTP]()
		if err != nil {
			return dependencies, err
		}
		if dependencies.MailSender, err = mail.NewSMTPSender(smtpSettings); err != nil {
			return dependencies, err
		}
	}
	if os.Getenv("S3_BUCKET") != "" {
		s3Settings, err := env.ParseAs[config.S3]()
		if err != nil {
			return dependencies, err
		}
		dependencies.ObjectStore = objectstore.NewS3Store(s3Settings)
	}
	var err error
	if redisURL := os.Getenv("REDIS_URL"); redisURL != "" {
		if dependencies.TaskQueue, err = jobs.NewRedisQueue(redisURL); err != nil {
			return dependencies, err
		}
	}
	if settings.Server.Apple.BundleID != "" {
		dependencies.AppleVerifier, err = appleauth.NewClient(ctx, appleauth.Config(settings.Server.Apple), dependencies.Clock)
	}
	return dependencies, err
}

func printMessage(message mail.Message) error {
	_, err := fmt.Printf("Email to %s: %s\n%s\n", message.To, message.Subject, message.Text)
	return err
}
