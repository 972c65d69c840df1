package main

import (
	"cmp"
	"context"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"hopline/internal/clock"
	"hopline/internal/report"
)

func newListReportsCommand() *cli.Command {
	return &cli.Command{
		Name:  "list-reports",
		Usage: "List the open reports of users, bars and photos, oldest first",
		Action: func(ctx context.Context, command *cli.Command) error {
			return useDatabase(ctx, func(db *gorm.DB) error {
				reports, err := (&report.Service{DB: db}).ListOpen(ctx)
				if err != nil {
					return err
				}
				_, err = io.WriteString(command.Root().Writer, formatReports(reports))
				return err
			})
		},
	}
}

func newResolveReportCommand() *cli.Command {
	return &cli.Command{
		Name:      "resolve-report",
		Usage:     "Close a report and the other open reports of its target",
		ArgsUsage: "REPORT_ID",
		Flags: []cli.Flag{&cli.StringFlag{
			Name:     "action",
			Usage:    "dismiss; remove, to delete a reported photo or hide a reported bar; or delete-account, for a reported user",
			Required: true,
		}},
		Action: func(ctx context.Context, command *cli.Command) error {
			reportID, err := uuid.Parse(command.Args().First())
			if err != nil || command.NArg() != 1 {
				return fmt.Errorf("arguments are %q, expected one report id from list-reports", command.Args().Slice())
			}
			return useDatabase(ctx, func(db *gorm.DB) error {
				closedCount, err := (&report.Service{DB: db, Clock: clock.System{}}).Resolve(ctx, reportID, command.String("action"))
				if err != nil {
					return err
				}
				_, err = fmt.Fprintf(command.Root().Writer, "Reports closed: %d\n", closedCount)
				return err
			})
		},
	}
}

// formatReports quotes users' text, so that it cannot send control sequences to the terminal.
func formatReports(reports []report.OpenReport) string {
	var text strings.Builder
	for _, item := range reports {
		fmt.Fprintf(&text, "%s  %s  %s\n", item.ID, item.CreatedAt.Format(time.RFC3339), item.Reason)
		fmt.Fprintf(&text, "  target:   %s %s %q\n", item.TargetKind, item.TargetID, item.TargetText)
		if item.TargetUsername != "" {
			fmt.Fprintf(&text, "  account:  %s\n", item.TargetUsername)
		}
		if item.StorageKey != "" {
			fmt.Fprintf(&text, "  object:   %s\n", item.StorageKey)
		}
		fmt.Fprintf(&text, "  reporter: %s\n", cmp.Or(item.ReporterUsername, "(deleted)"))
		fmt.Fprintf(&text, "  details:  %q\n\n", item.Details)
	}
	fmt.Fprintf(&text, "Open reports: %d\n", len(reports))
	return text.String()
}
