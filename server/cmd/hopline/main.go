// Command hopline is the production server and the operator's tools.
package main

import (
	"context"
	"errors"
	"fmt"
	"os"
	"os/signal"
	"syscall"
	_ "time/tzdata" // The host may have no time zone database.

	"github.com/caarlos0/env/v11"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"hopline/internal/config"
	"hopline/internal/database"
)

func main() {
	command := &cli.Command{
		Name:  "hopline",
		Usage: "The Hopline API server. Settings come from environment variables.",
		Commands: []*cli.Command{
			newServeCommand(),
			newMigrateCommand(),
			newImportOSMCommand(),
			newListReportsCommand(),
			newResolveReportCommand(),
		},
	}
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := command.Run(ctx, os.Args)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "hopline:", err)
		os.Exit(1)
	}
}

func newMigrateCommand() *cli.Command {
	return &cli.Command{
		Name:  "migrate",
		Usage: "Apply the pending database migrations",
		Action: func(ctx context.Context, _ *cli.Command) error {
			return useDatabase(ctx, func(*gorm.DB) error { return nil })
		},
	}
}

// useDatabase opens and migrates the database at DATABASE_URL, calls action and closes it.
func useDatabase(ctx context.Context, action func(db *gorm.DB) error) (err error) {
	settings, err := env.ParseAs[config.Database]()
	if err != nil {
		return err
	}
	db, err := database.Open(settings)
	if err != nil {
		return err
	}
	defer func() { err = errors.Join(err, database.Close(db)) }()
	if err := database.Migrate(ctx, db); err != nil {
		return err
	}
	return action(db)
}
