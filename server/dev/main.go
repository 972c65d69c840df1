// Command dev runs the server for development: stand-ins for the external services, demo data and
// test logins.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // The host may have no time zone database.

	"hopline/dev/standin"
	"hopline/internal/app"
	"hopline/internal/database"
	"hopline/internal/osmimport"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runServer(ctx)
	stop()
	if err != nil && !errors.Is(err, context.Canceled) {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runServer(ctx context.Context) (err error) {
	settings, err := loadSettings()
	if err != nil {
		return err
	}
	slog.SetLogLoggerLevel(settings.LogLevel)

	if settings.IsTemporary {
		if err := useTemporaryStorage(&settings); err != nil {
			return err
		}
		defer func() { err = errors.Join(err, removeTemporaryStorage(settings)) }()
	}
	if err := database.CreateIfMissing(ctx, settings.Database.URL); err != nil {
		return err
	}
	db, err := database.Open(settings.Database)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	if err := osmimport.LoadStarterDataset(ctx, db); err != nil {
		return err
	}

	mailbox := &standin.Mailbox{OnSend: printMessage}
	dependencies, err := newDependencies(ctx, settings, db, mailbox)
	if err != nil {
		return err
	}
	server, err := app.New(settings.Server, dependencies)
	if err != nil {
		return err
	}
	if settings.HasDemoData {
		if err := loadDemoData(ctx, server); err != nil {
			return fmt.Errorf("load demo data: %w", err)
		}
	}
	registerDevRoutes(server, mailbox)
	return server.Run(ctx)
}
