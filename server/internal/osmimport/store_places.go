package osmimport

import (
	"context"

	"github.com/jackc/pgx/v5"
)

// deleteTownDuplicatesSQL drops the neighbourhoods that the gazetteer already lists as a town nearby.
const deleteTownDuplicatesSQL = `
	DELETE FROM staged_places AS staged
	WHERE staged.kind = 'neighbourhood' AND EXISTS (
		SELECT FROM place_names JOIN places AS town ON town.id = place_id
		WHERE search_name = staged.search_names[1] AND town.kind = 'town'
			AND point(town.lon, town.lat) <-> point(staged.lon, staged.lat) < 0.04
	)`

// deleteOlderPlacesSQL drops the places whose stored data is from a newer snapshot.
const deleteOlderPlacesSQL = `
	DELETE FROM staged_places AS staged USING places WHERE places.id = staged.id AND places.fetched_at > $1`

const insertPlacesSQL = `
	INSERT INTO places (id, kind, name, lat, lon, population, region, country, time_zone, fetched_at)
	SELECT staged.id, staged.kind, staged.name, staged.lat, staged.lon, staged.population,
		coalesce(town.region, ''), coalesce(town.country, ''), coalesce(town.time_zone, 'UTC'), $1
	FROM staged_places AS staged LEFT JOIN find_nearest_town(staged.lat, staged.lon) AS town ON true`

const insertPlaceNamesSQL = `
	INSERT INTO place_names (search_name, place_id, is_primary, population, lat, lon)
	SELECT search_name, id, ordinality = 1, population, lat, lon
	FROM staged_places, unnest(search_names) WITH ORDINALITY AS search_name;
	DROP TABLE staged_places`

// storePlaces replaces each place and its names. No other table refers to a place.
func storePlaces(ctx context.Context, tx pgx.Tx, content *snapshot) error {
	counts, snapshotAt := &content.report.Places, content.report.SnapshotAt
	if err := stagePlaces(ctx, tx, content.places); err != nil {
		return err
	}

	duplicates, err := tx.Exec(ctx, deleteTownDuplicatesSQL)
	if err != nil {
		return err
	}
	older, err := tx.Exec(ctx, deleteOlderPlacesSQL, snapshotAt)
	if err != nil {
		return err
	}
	replaced, err := tx.Exec(ctx, "DELETE FROM places USING staged_places WHERE places.id = staged_places.id")
	if err != nil {
		return err
	}
	inserted, err := tx.Exec(ctx, insertPlacesSQL, snapshotAt)
	if err != nil {
		return err
	}

	counts.addSkipped(SkipDuplicate, int(duplicates.RowsAffected()))
	counts.addSkipped(SkipOlder, int(older.RowsAffected()))
	counts.UpdatedCount = int(replaced.RowsAffected())
	counts.AddedCount = int(inserted.RowsAffected()) - counts.UpdatedCount
	_, err = tx.Exec(ctx, insertPlaceNamesSQL)
	return err
}

func stagePlaces(ctx context.Context, tx pgx.Tx, places []namedPlace) error {
	_, err := tx.Exec(ctx, `
		CREATE TEMPORARY TABLE staged_places AS
		SELECT id, kind, name, lat, lon, population, '{}'::text[] COLLATE "C" AS search_names FROM places WITH NO DATA`)
	if err != nil {
		return err
	}
	columns := []string{"id", "kind", "name", "lat", "lon", "population", "search_names"}
	err = copyRows(ctx, tx, "staged_places", columns, len(places), func(index int) []any {
		place := places[index]
		return []any{place.ID, place.Kind, place.Name, place.Lat, place.Lon, place.Population, place.searchNames}
	})
	if err != nil {
		return err
	}
	_, err = tx.Exec(ctx, "ANALYZE staged_places")
	return err
}
