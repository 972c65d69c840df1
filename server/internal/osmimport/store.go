package osmimport

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/gorm"
)

// source is a row of import_sources before the current import.
type source struct {
	id                int32
	snapshotAt        time.Time
	streetsSnapshotAt *time.Time
}

// runImportTransaction calls run in a pgx transaction, which COPY needs. Imports run one at a time.
func runImportTransaction(ctx context.Context, db *gorm.DB, run func(pgx.Tx) error) error {
	pool, err := db.DB()
	if err != nil {
		return err
	}
	connection, err := pool.Conn(ctx)
	if err != nil {
		return fmt.Errorf("connect to the database: %w", err)
	}
	defer func() { _ = connection.Close() }()

	return connection.Raw(func(driverConnection any) error {
		return pgx.BeginFunc(ctx, driverConnection.(*stdlib.Conn).Conn(), func(tx pgx.Tx) error {
			_, err := tx.Exec(ctx, `
				SET LOCAL statement_timeout = 0;
				SELECT pg_advisory_xact_lock(hashtext('osmimport'))`)
			if err != nil {
				return fmt.Errorf("lock the map data: %w", err)
			}
			return run(tx)
		})
	})
}

// storeSnapshot writes content and completes content.report.
func storeSnapshot(ctx context.Context, tx pgx.Tx, content *snapshot) error {
	report := &content.report
	previous, err := registerSource(ctx, tx, report.SourceName, report.SnapshotAt)
	if err != nil {
		return fmt.Errorf("register source %q: %w", report.SourceName, err)
	}

	if report.SnapshotAt.Before(previous.snapshotAt) {
		report.Bars.addSkipped(SkipOlder, len(content.bars))
		report.Places.addSkipped(SkipOlder, len(content.places))
	} else {
		if err := storeBars(ctx, tx, previous, content); err != nil {
			return fmt.Errorf("store bars: %w", err)
		}
		if err := storePlaces(ctx, tx, content); err != nil {
			return fmt.Errorf("store places: %w", err)
		}
	}

	if report.Streets.UnchangedReason != "" {
		return nil
	}
	if previous.streetsSnapshotAt != nil && report.SnapshotAt.Before(*previous.streetsSnapshotAt) {
		report.Streets.UnchangedReason = "they are " + string(SkipOlder)
		return nil
	}
	if err := replaceTiles(ctx, tx, previous.id, content); err != nil {
		return fmt.Errorf("store streets: %w", err)
	}
	return nil
}

// registerSource creates the source or advances its snapshot time, and returns it as it was before.
func registerSource(ctx context.Context, tx pgx.Tx, name string, snapshotAt time.Time) (source, error) {
	_, err := tx.Exec(ctx, "INSERT INTO import_sources (name, snapshot_at) VALUES ($1, $2) ON CONFLICT DO NOTHING", name, snapshotAt)
	if err != nil {
		return source{}, err
	}
	var previous source
	err = tx.QueryRow(ctx, `
		UPDATE import_sources SET snapshot_at = greatest(previous.snapshot_at, $2)
		FROM import_sources AS previous
		WHERE previous.id = import_sources.id AND previous.name = $1
		RETURNING previous.id, previous.snapshot_at, previous.streets_snapshot_at`, name, snapshotAt,
	).Scan(&previous.id, &previous.snapshotAt, &previous.streetsSnapshotAt)
	return previous, err
}

func replaceTiles(ctx context.Context, tx pgx.Tx, sourceID int32, content *snapshot) error {
	if _, err := tx.Exec(ctx, "DELETE FROM street_tiles WHERE source_id = $1", sourceID); err != nil {
		return err
	}
	keys := slices.Sorted(maps.Keys(content.tiles))
	err := copyRows(ctx, tx, "street_tiles", []string{"tile_key", "source_id", "data"}, len(keys), func(index int) []any {
		return []any{int32(keys[index]), sourceID, content.tiles[keys[index]]}
	})
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, `
		UPDATE import_sources SET streets_snapshot_at = $2, streets_revision = streets_revision + 1 WHERE id = $1`,
		sourceID, content.report.SnapshotAt)
	return err
}

func copyRows(ctx context.Context, tx pgx.Tx, table string, columns []string, rowCount int, getRow func(index int) []any) error {
	rows := pgx.CopyFromSlice(rowCount, func(index int) ([]any, error) { return getRow(index), nil })
	_, err := tx.CopyFrom(ctx, pgx.Identifier{table}, columns, rows)
	return err
}
