package osmimport

import (
	"bytes"
	"context"
	"fmt"
	"log/slog"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"hopline/data"
	"hopline/internal/bulkload"
)

// gazetteerSourceName is the import source whose presence records that the starter dataset is loaded.
const gazetteerSourceName = "geonames"

var starterCities = []string{"helsinki", "montevideo", "astana"}

// LoadStarterDataset loads the embedded towns and cities unless they are loaded already.
// Several processes may call it at once.
func LoadStarterDataset(ctx context.Context, db *gorm.DB) error {
	return runImportTransaction(ctx, db, func(tx pgx.Tx) error {
		var isLoaded bool
		err := tx.QueryRow(ctx, "SELECT EXISTS (SELECT FROM import_sources WHERE name = $1)", gazetteerSourceName).Scan(&isLoaded)
		if err != nil || isLoaded {
			return err
		}
		slog.InfoContext(ctx, "loading the starter dataset")
		return storeStarterDataset(ctx, tx)
	})
}

// LoadTowns loads only the gazetteer's towns that have one of names.
func LoadTowns(ctx context.Context, db *gorm.DB, names []string) error {
	return runImportTransaction(ctx, db, func(tx pgx.Tx) error { return storeGazetteer(ctx, tx, names) })
}

func storeStarterDataset(ctx context.Context, tx pgx.Tx) error {
	if err := storeGazetteer(ctx, tx, nil); err != nil {
		return err
	}
	for _, city := range starterCities {
		if err := storeStarterCity(ctx, tx, city); err != nil {
			return fmt.Errorf("load starter city %q: %w", city, err)
		}
	}
	_, err := registerSource(ctx, tx, gazetteerSourceName, gazetteerSnapshotAt)
	return err
}

func storeGazetteer(ctx context.Context, tx pgx.Tx, townNames []string) error {
	towns, err := readTowns(townNames)
	if err != nil {
		return fmt.Errorf("read the gazetteer: %w", err)
	}
	err = bulkload.Run(ctx, tx, []string{"places", "place_names"}, func() error { return copyTowns(ctx, tx, towns) })
	if err != nil {
		return fmt.Errorf("store the gazetteer: %w", err)
	}
	return nil
}

func storeStarterCity(ctx context.Context, tx pgx.Tx, city string) error {
	file, err := data.Extracts.ReadFile(city + ".osm.pbf")
	if err != nil {
		return err
	}
	content, err := readSnapshot(ctx, bytes.NewReader(file), Options{SourceName: city})
	if err != nil {
		return err
	}
	return storeSnapshot(ctx, tx, content)
}
