// Package osmimport loads bars, places and walkable streets from OpenStreetMap files.
package osmimport

import (
	"context"
	"errors"
	"io"
	"path/filepath"
	"regexp"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"hopline/internal/model"
	"hopline/internal/streettile"
)

// Progress receives the bytes of the file as each pass reads them.
type Progress interface {
	StartPass(description string) io.Writer
}

// Options control an import.
type Options struct {
	// SourceName identifies the extract. A later snapshot of the same source replaces its streets
	// and hides the bars that it omits.
	SourceName string
	// IsBarsOnly leaves the stored streets as they are.
	IsBarsOnly bool
	// DefaultSnapshotAt is the snapshot time of a file that states none.
	DefaultSnapshotAt time.Time
	// Progress may be nil.
	Progress Progress
}

// snapshot is a file's content, ready to store.
type snapshot struct {
	bars   []model.Bar
	places []namedPlace
	tiles  map[streettile.Key][]byte
	report Report
}

// sourceSuffix matches the extension and the date or "latest" that download sites append to a region's name.
var sourceSuffix = regexp.MustCompile(`([-_](latest|\d{6}|\d{8}|\d{4}-\d{2}-\d{2}))?(\.osm)?(\.pbf|\.xml)?$`)

// GetSourceName returns the default source name of a file: "berlin" for "maps/berlin-latest.osm.pbf".
func GetSourceName(path string) string {
	return sourceSuffix.ReplaceAllString(strings.ToLower(filepath.Base(path)), "")
}

// Import reads an .osm.pbf or .osm XML file and stores it in one transaction, so an error changes nothing.
func Import(ctx context.Context, db *gorm.DB, file io.ReadSeeker, options Options) (Report, error) {
	content, err := readSnapshot(ctx, file, options)
	if err != nil {
		return Report{}, err
	}
	if err := runImportTransaction(ctx, db, func(tx pgx.Tx) error { return storeSnapshot(ctx, tx, content) }); err != nil {
		return Report{}, err
	}
	return content.report, nil
}

func readSnapshot(ctx context.Context, file io.ReadSeeker, options Options) (*snapshot, error) {
	sourceName := strings.ToLower(strings.TrimSpace(options.SourceName))
	if sourceName == "" {
		return nil, errors.New("the source name is empty")
	}
	reader, err := newFileReader(file, options.Progress)
	if err != nil {
		return nil, err
	}
	elements, err := readExtract(ctx, reader, options.IsBarsOnly)
	if err != nil {
		return nil, err
	}

	content := &snapshot{report: Report{SourceName: sourceName, SnapshotAt: reader.snapshotAt}}
	if reader.snapshotAt.IsZero() {
		content.report.SnapshotAt = options.DefaultSnapshotAt
	}
	content.report.SnapshotAt = content.report.SnapshotAt.Truncate(time.Second)
	content.bars = selectBars(elements.features, &content.report.Bars)
	content.places = selectPlaces(elements.features, &content.report.Places)
	content.tiles = buildTiles(elements, &content.report.Streets)

	switch {
	case len(content.bars) == 0 && len(content.places) == 0 && len(content.tiles) == 0:
		return nil, errors.New("the file holds no named bars, places or walkable streets to import")
	case options.IsBarsOnly:
		content.report.Streets.UnchangedReason = "only bars were requested"
	case len(content.tiles) == 0:
		content.report.Streets.UnchangedReason = "the file has none"
	}
	return content, nil
}
