package osmimport

import (
	"bytes"
	"compress/gzip"
	"context"
	"errors"
	"fmt"
	"io"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/jackc/pgx/v5"

	"hopline/data"
	"hopline/internal/model"
)

// The columns of the embedded gazetteer.
const (
	columnGeonameID = iota
	columnName
	columnASCIIName
	columnRegion
	columnCountry
	columnLat
	columnLon
	columnPopulation
	columnTimeZone
	columnAlternateNames
	gazetteerColumnCount
)

// gazetteerSnapshotAt is the year of the embedded GeoNames export.
var gazetteerSnapshotAt = time.Date(2023, time.January, 1, 0, 0, 0, 0, time.UTC)

// readTowns returns the gazetteer's towns, or only those with one of names when names is not empty.
func readTowns(names []string) ([]namedPlace, error) {
	decompressor, err := gzip.NewReader(bytes.NewReader(data.Gazetteer))
	if err != nil {
		return nil, err
	}
	table, err := io.ReadAll(decompressor)
	if err != nil {
		return nil, err
	}

	var towns []namedPlace
	_, rows, _ := strings.Cut(string(table), "\n")
	for row := range strings.Lines(rows) {
		fields := strings.Split(strings.TrimRight(row, "\r\n"), "\t")
		if len(fields) != gazetteerColumnCount {
			return nil, fmt.Errorf("row %q has %d columns, expected %d", row, len(fields), gazetteerColumnCount)
		}
		if len(names) > 0 && !slices.Contains(names, fields[columnName]) {
			continue
		}
		town, err := parseTown(fields)
		if err != nil {
			return nil, fmt.Errorf("town %s: %w", fields[columnGeonameID], err)
		}
		towns = append(towns, town)
	}
	return towns, nil
}

func parseTown(fields []string) (namedPlace, error) {
	lat, latErr := strconv.ParseFloat(fields[columnLat], 64)
	lon, lonErr := strconv.ParseFloat(fields[columnLon], 64)
	population, populationErr := strconv.Atoi(fields[columnPopulation])
	names := append([]string{fields[columnName], fields[columnASCIIName]}, strings.Split(fields[columnAlternateNames], ",")...)
	return namedPlace{
		Place: model.Place{
			ID:         "g-" + fields[columnGeonameID],
			Kind:       model.PlaceKindTown,
			Name:       fields[columnName],
			Region:     fields[columnRegion],
			Country:    fields[columnCountry],
			Lat:        lat,
			Lon:        lon,
			Population: population,
			TimeZone:   fields[columnTimeZone],
		},
		searchNames: foldNames(names),
	}, errors.Join(latErr, lonErr, populationErr)
}

func copyTowns(ctx context.Context, tx pgx.Tx, towns []namedPlace) error {
	columns := []string{"id", "kind", "name", "region", "country", "lat", "lon", "population", "time_zone", "fetched_at"}
	err := copyRows(ctx, tx, "places", columns, len(towns), func(index int) []any {
		town := towns[index]
		return []any{
			town.ID, town.Kind, town.Name, town.Region, town.Country,
			town.Lat, town.Lon, town.Population, town.TimeZone, gazetteerSnapshotAt,
		}
	})
	if err != nil {
		return err
	}

	var nameRows [][]any
	for _, town := range towns {
		for index, searchName := range town.searchNames {
			nameRows = append(nameRows, []any{searchName, town.ID, index == 0, town.Population, town.Lat, town.Lon})
		}
	}
	nameColumns := []string{"search_name", "place_id", "is_primary", "population", "lat", "lon"}
	return copyRows(ctx, tx, "place_names", nameColumns, len(nameRows), func(index int) []any {
		return nameRows[index]
	})
}
