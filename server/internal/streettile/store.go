package streettile

import (
	"context"
	"fmt"

	"gorm.io/gorm"

	"hopline/internal/model"
)

// LoadLines returns the lines of the given tiles from all import sources.
func LoadLines(ctx context.Context, db *gorm.DB, keys []Key) ([]Line, error) {
	var tiles []model.StreetTile
	if err := db.WithContext(ctx).Where("tile_key IN ?", keys).Order("tile_key, source_id").Find(&tiles).Error; err != nil {
		return nil, fmt.Errorf("load street tiles: %w", err)
	}

	var lines []Line
	for _, tile := range tiles {
		tileLines, err := Decode(Key(tile.TileKey), tile.Data)
		if err != nil {
			return nil, fmt.Errorf("decode tile %d of source %d: %w", tile.TileKey, tile.SourceID, err)
		}
		lines = append(lines, tileLines...)
	}
	return lines, nil
}

// LoadRevision returns a number that changes whenever an import writes tiles.
func LoadRevision(ctx context.Context, db *gorm.DB) (int64, error) {
	var revision int64
	err := db.WithContext(ctx).Raw("SELECT coalesce(sum(streets_revision), 0) FROM import_sources").Scan(&revision).Error
	if err != nil {
		return 0, fmt.Errorf("load street revision: %w", err)
	}
	return revision, nil
}
