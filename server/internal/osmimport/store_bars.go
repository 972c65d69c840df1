package osmimport

import (
	"context"
	"fmt"

	"github.com/jackc/pgx/v5"

	"hopline/internal/model"
)

// minBarsToDetectWrongFile is the size from which a source cannot plausibly lose every bar between two snapshots.
const minBarsToDetectWrongFile = 5

// upsertBarsSQL leaves a bar alone when its stored data is from a newer snapshot of any source.
// A bar that the operator removed after a report stays hidden.
const upsertBarsSQL = `
	WITH written AS (
		INSERT INTO bars (id, name, search_name, kind, lat, lon, opening_hours, address, street, map_tags, time_zone, fetched_at)
		SELECT staged.*, coalesce((SELECT time_zone FROM find_nearest_town(staged.lat, staged.lon)), 'UTC'), $1
		FROM staged_bars AS staged
		ON CONFLICT (id) DO UPDATE SET
			name = excluded.name, search_name = excluded.search_name, kind = excluded.kind, lat = excluded.lat,
			lon = excluded.lon, opening_hours = excluded.opening_hours, address = excluded.address,
			street = excluded.street, map_tags = excluded.map_tags, time_zone = excluded.time_zone,
			fetched_at = excluded.fetched_at,
			is_hidden = bars.id IN (SELECT target_id FROM reports WHERE target_kind = 'bar' AND resolution = 'remove')
		WHERE bars.fetched_at <= excluded.fetched_at
		RETURNING id
	)
	SELECT count(*) FILTER (WHERE previous.id IS NULL), count(previous.id)
	FROM written LEFT JOIN bars AS previous USING (id)`

// hideOmittedBarsSQL advances fetched_at, so that an older extract of the same area cannot bring the bar back.
const hideOmittedBarsSQL = `
	WITH omitted AS (
		DELETE FROM source_bars
		WHERE source_id = $1 AND NOT EXISTS (SELECT FROM staged_bars WHERE id = bar_id)
		RETURNING bar_id
	)
	UPDATE bars SET is_hidden = true, fetched_at = $2
	FROM omitted WHERE id = bar_id AND fetched_at < $2 AND NOT is_hidden`

func storeBars(ctx context.Context, tx pgx.Tx, previous source, content *snapshot) error {
	report := &content.report
	if err := stageBars(ctx, tx, content.bars); err != nil {
		return err
	}
	if err := checkSameArea(ctx, tx, previous.id, report.SourceName); err != nil {
		return err
	}

	counts := &report.Bars
	if err := tx.QueryRow(ctx, upsertBarsSQL, report.SnapshotAt).Scan(&counts.AddedCount, &counts.UpdatedCount); err != nil {
		return err
	}
	counts.addSkipped(SkipOlder, len(content.bars)-counts.AddedCount-counts.UpdatedCount)

	if report.SnapshotAt.After(previous.snapshotAt) {
		hidden, err := tx.Exec(ctx, hideOmittedBarsSQL, previous.id, report.SnapshotAt)
		if err != nil {
			return err
		}
		report.HiddenBarCount = int(hidden.RowsAffected())
	}

	_, err := tx.Exec(ctx, "INSERT INTO source_bars SELECT $1, id FROM staged_bars ON CONFLICT DO NOTHING", previous.id)
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, "DROP TABLE staged_bars; ANALYZE bars, source_bars")
	return err
}

func stageBars(ctx context.Context, tx pgx.Tx, bars []model.Bar) error {
	_, err := tx.Exec(ctx, `
		CREATE TEMPORARY TABLE staged_bars AS
		SELECT id, name, search_name, kind, lat, lon, opening_hours, address, street, map_tags FROM bars WITH NO DATA`)
	if err != nil {
		return err
	}
	columns := []string{"id", "name", "search_name", "kind", "lat", "lon", "opening_hours", "address", "street", "map_tags"}
	err = copyRows(ctx, tx, "staged_bars", columns, len(bars), func(index int) []any {
		bar := bars[index]
		return []any{bar.ID, bar.Name, bar.SearchName, bar.Kind, bar.Lat, bar.Lon, bar.OpeningHours, bar.Address, bar.Street, bar.MapTags}
	})
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, "ANALYZE staged_bars")
	return err
}

// checkSameArea refuses a file that shares no bar with its source, such as a second city saved as export.osm,
// which would otherwise hide the first city's bars and delete its streets.
func checkSameArea(ctx context.Context, tx pgx.Tx, sourceID int32, sourceName string) error {
	var storedCount, sharedCount int
	err := tx.QueryRow(ctx, `
		SELECT count(*), count(staged_bars.id) FROM source_bars LEFT JOIN staged_bars ON id = bar_id WHERE source_id = $1`,
		sourceID).Scan(&storedCount, &sharedCount)
	if err != nil {
		return err
	}
	if storedCount >= minBarsToDetectWrongFile && sharedCount == 0 {
		return fmt.Errorf("the file has none of the %d bars of source %q; if it covers another area, name it with --source",
			storedCount, sourceName)
	}
	return nil
}
