package servertest

import (
	"bytes"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/data"
	"hopline/internal/model"
	"hopline/internal/osmimport"
)

// LoadHelsinki imports the bars and streets of the starter dataset's Helsinki, with the city as the only town.
func LoadHelsinki(t testing.TB, db *gorm.DB) {
	t.Helper()
	const townID = "g-658225"
	require.NoError(t, db.Create(&model.Place{
		ID: townID, Kind: model.PlaceKindTown, Name: "Helsinki", Region: "Uusimaa", Country: "FI",
		Lat: 60.1695, Lon: 24.9354, Population: 658864, TimeZone: "Europe/Helsinki", FetchedAt: StartTime,
	}).Error)
	require.NoError(t, db.Exec("INSERT INTO place_names SELECT 'helsinki', id, true, population, lat, lon FROM places WHERE id = ?", townID).Error)

	file, err := data.Extracts.ReadFile("helsinki.osm.pbf")
	require.NoError(t, err)
	_, err = osmimport.Import(t.Context(), db, bytes.NewReader(file), osmimport.Options{SourceName: "helsinki"})
	require.NoError(t, err)
}

// LoadTowns loads every town of the gazetteer that has one of names, with its alternate names.
func LoadTowns(t testing.TB, db *gorm.DB, names ...string) {
	t.Helper()
	require.NoError(t, osmimport.LoadTowns(t.Context(), db, names))
}

// GetTestDataPath returns the path of a file in HOPLINE_TEST_DATA_DIR, and skips the test when that is unset
// or -short is set.
func GetTestDataPath(t testing.TB, name string) string {
	t.Helper()
	if testing.Short() {
		t.Skipf("skipped: -short is set, and the test reads %s", name)
	}
	directory := os.Getenv("HOPLINE_TEST_DATA_DIR")
	if directory == "" {
		t.Skipf("skipped: HOPLINE_TEST_DATA_DIR is not set, and the test needs %s", name)
	}
	return filepath.Join(directory, name)
}

// ImportTestData imports an extract from HOPLINE_TEST_DATA_DIR, and skips the test as GetTestDataPath does.
// Bars take their time zone from the towns loaded beforehand.
func ImportTestData(t testing.TB, db *gorm.DB, name string, isBarsOnly bool) osmimport.Report {
	t.Helper()
	file, err := os.ReadFile(GetTestDataPath(t, name))
	require.NoError(t, err)
	options := osmimport.Options{SourceName: osmimport.GetSourceName(name), IsBarsOnly: isBarsOnly}
	report, err := osmimport.Import(t.Context(), db, bytes.NewReader(file), options)
	require.NoError(t, err)
	return report
}
