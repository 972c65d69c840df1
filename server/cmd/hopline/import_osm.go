package main

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"io"
	"os"
	"time"

	"github.com/schollz/progressbar/v3"
	"github.com/urfave/cli/v3"
	"gorm.io/gorm"

	"hopline/internal/osmimport"
)

func newImportOSMCommand() *cli.Command {
	return &cli.Command{
		Name:      "import-osm",
		Usage:     "Load bars, neighbourhoods, stations and walkable streets from an .osm.pbf or .osm file",
		ArgsUsage: "FILE",
		Flags: []cli.Flag{
			&cli.StringFlag{
				Name:        "source",
				Usage:       "`NAME` of the extract; a newer snapshot of a source replaces the previous one",
				DefaultText: "the file's name without its date and extension",
			},
			&cli.BoolFlag{Name: "bars-only", Usage: "leave the stored streets as they are"},
		},
		Action: runImportOSM,
	}
}

func runImportOSM(ctx context.Context, command *cli.Command) error {
	if command.NArg() != 1 {
		return errors.New("import-osm takes exactly one FILE")
	}
	path := command.Args().First()
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer func() { _ = file.Close() }()
	info, err := file.Stat()
	if err != nil {
		return err
	}

	options := osmimport.Options{
		SourceName:        cmp.Or(command.String("source"), osmimport.GetSourceName(path)),
		IsBarsOnly:        command.Bool("bars-only"),
		DefaultSnapshotAt: info.ModTime(),
		Progress:          terminalProgress{output: command.ErrWriter, fileSize: info.Size()},
	}
	return useDatabase(ctx, func(db *gorm.DB) error {
		// Time zones and regions come from the starter dataset's towns.
		if err := osmimport.LoadStarterDataset(ctx, db); err != nil {
			return err
		}
		report, err := osmimport.Import(ctx, db, file, options)
		if err != nil {
			return fmt.Errorf("import %s: %w (nothing was changed)", path, err)
		}
		_, err = fmt.Fprintln(command.Writer, report)
		return err
	})
}

// terminalProgress draws one progress bar per pass over the file.
type terminalProgress struct {
	output   io.Writer
	fileSize int64
}

func (p terminalProgress) StartPass(description string) io.Writer {
	return progressbar.NewOptions64(p.fileSize,
		progressbar.OptionSetDescription(fmt.Sprintf("%-17s", description)),
		progressbar.OptionSetWriter(p.output),
		progressbar.OptionThrottle(200*time.Millisecond),
		progressbar.OptionOnCompletion(func() { _, _ = fmt.Fprintln(p.output) }),
	)
}
