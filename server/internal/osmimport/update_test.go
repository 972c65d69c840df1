package osmimport_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/model"
	"hopline/internal/osmimport"
	"hopline/internal/servertest"
)

// newBarsFile returns a file with one bar node per id, named after label.
func newBarsFile(label string, ids ...int) *servertest.OSMFile {
	file := newFile()
	for _, id := range ids {
		file.AddNode(id, getPoint(float64(id)), "amenity=bar", fmt.Sprintf("name=%s %d", label, id))
	}
	return file
}

func addStreet(file *servertest.OSMFile, lengthM float64) *servertest.OSMFile {
	return file.AddNode(101, getPoint(0)).AddNode(102, getPoint(lengthM)).AddWay(1, []int{101, 102}, "highway=path")
}

func listTiles(t *testing.T, db *gorm.DB) []model.StreetTile {
	t.Helper()
	var tiles []model.StreetTile
	require.NoError(t, db.Order("tile_key").Find(&tiles).Error)
	require.NotEmpty(t, tiles)
	return tiles
}

func TestImportingAgainUpdatesInPlace(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("Old", 1).AddNode(9, getPoint(0), "place=quarter", "name=Old").Import(t, db, "munich", 2020)

	report := newBarsFile("New", 1, 2).AddNode(9, getPoint(0), "place=quarter", "name=New").Import(t, db, "Munich", 2021)

	assert.Equal(t, osmimport.Counts{AddedCount: 1, UpdatedCount: 1}, report.Bars)
	assert.Equal(t, "New 1", getBar(t, db, "n-1").Name)
	assert.Equal(t, osmimport.Counts{UpdatedCount: 1}, report.Places)
	var searchNames []string
	require.NoError(t, db.Table("place_names").Pluck("search_name", &searchNames).Error)
	assert.Equal(t, []string{"new"}, searchNames)
}

func TestNewerSnapshotOfTheSameSourceHidesAnOmittedBarAndKeepsItsRow(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("Bar", 1, 2).Import(t, db, "munich", 2020)

	report := newBarsFile("Bar", 1).Import(t, db, "munich", 2021)

	assert.Equal(t, 1, report.HiddenBarCount)
	assert.True(t, getBar(t, db, "n-2").IsHidden)
}

func TestHiddenBarReturnsWithALaterSnapshot(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("Bar", 1, 2).Import(t, db, "munich", 2020)
	newBarsFile("Bar", 1).Import(t, db, "munich", 2021)

	newBarsFile("Bar", 1, 2).Import(t, db, "munich", 2022)

	assert.Equal(t, []string{"n-1", "n-2"}, listVisibleBarIDs(t, db))
}

func TestBarRemovedAfterAReportStaysHidden(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("Bar", 1, 2).Import(t, db, "munich", 2020)
	require.NoError(t, db.Exec(`
		UPDATE bars SET is_hidden = true WHERE id = 'n-2';
		INSERT INTO reports (id, target_kind, target_id, reason, details, created_at, resolution, resolved_at)
		VALUES (gen_random_uuid(), 'bar', 'n-2', 'closed', '', now(), 'remove', now())`).Error)

	newBarsFile("Bar", 1, 2).Import(t, db, "munich", 2021)

	assert.Equal(t, []string{"n-1"}, listVisibleBarIDs(t, db))
}

func TestOtherSourcesAndEqualSnapshotsHideNothing(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("Bar", 1, 2).Import(t, db, "munich", 2020)

	newBarsFile("Bar", 1).Import(t, db, "munich", 2020)
	newBarsFile("Bar", 1).Import(t, db, "bavaria", 2021)

	assert.Equal(t, []string{"n-1", "n-2"}, listVisibleBarIDs(t, db))
}

func TestBarListedByAnEvenNewerSourceIsNotHidden(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("Bar", 1, 2).Import(t, db, "munich", 2020)
	newBarsFile("Bar", 2).Import(t, db, "bavaria", 2022)

	newBarsFile("Bar", 1).Import(t, db, "munich", 2021)

	assert.Equal(t, []string{"n-1", "n-2"}, listVisibleBarIDs(t, db))
}

func TestOlderSnapshotOfTheSameSourceChangesNothing(t *testing.T) {
	db := servertest.NewDatabase(t)
	addStreet(newBarsFile("New", 1), 100).Import(t, db, "munich", 2021)
	expectedTiles := listTiles(t, db)

	report := addStreet(newBarsFile("Old", 1, 2), 50).Import(t, db, "munich", 2020)

	assert.Equal(t, osmimport.Counts{SkippedCounts: skippedCounts{osmimport.SkipOlder: 2}}, report.Bars)
	assert.Equal(t, []string{"n-1"}, listVisibleBarIDs(t, db))
	assert.Equal(t, "New 1", getBar(t, db, "n-1").Name)
	assert.Equal(t, expectedTiles, listTiles(t, db))
}

func TestOlderSnapshotOfAnotherSourceNeitherOverwritesNorUnhides(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("New", 1, 2).Import(t, db, "munich", 2019)
	newBarsFile("New", 1).Import(t, db, "munich", 2021)

	newBarsFile("Old", 1, 2, 3).Import(t, db, "bavaria", 2020)

	assert.Equal(t, []string{"n-1", "n-3"}, listVisibleBarIDs(t, db))
	assert.Equal(t, "New 1", getBar(t, db, "n-1").Name)
}

func TestBarsOnlyLeavesTheStreets(t *testing.T) {
	db := servertest.NewDatabase(t)
	addStreet(newBarsFile("Bar", 1), 100).Import(t, db, "munich", 2020)
	expectedTiles := listTiles(t, db)

	options := osmimport.Options{SourceName: "munich", IsBarsOnly: true, DefaultSnapshotAt: servertest.StartTime}
	_, err := osmimport.Import(t.Context(), db, strings.NewReader(addStreet(newBarsFile("Bar", 1, 2), 50).String()), options)

	require.NoError(t, err)
	assert.Equal(t, []string{"n-1", "n-2"}, listVisibleBarIDs(t, db))
	assert.Equal(t, expectedTiles, listTiles(t, db))
}

func TestFileWithoutStreetsLeavesTheStreets(t *testing.T) {
	db := servertest.NewDatabase(t)
	addStreet(newBarsFile("Bar", 1), 100).Import(t, db, "munich", 2020)
	expectedTiles := listTiles(t, db)

	newBarsFile("Bar", 1).Import(t, db, "munich", 2021)

	assert.Equal(t, expectedTiles, listTiles(t, db))
}

func TestAnotherAreaUnderTheSameSourceNameIsRefused(t *testing.T) {
	db := servertest.NewDatabase(t)
	newBarsFile("Bar", 1, 2, 3, 4, 5).Import(t, db, "export", 2020)

	options := osmimport.Options{SourceName: "export", DefaultSnapshotAt: servertest.StartTime}
	_, err := osmimport.Import(t.Context(), db, strings.NewReader(newBarsFile("Bar", 6).String()), options)

	require.ErrorContains(t, err, "--source")
	assert.Equal(t, []string{"n-1", "n-2", "n-3", "n-4", "n-5"}, listVisibleBarIDs(t, db))
}

func TestSourceNameDropsTheDirectoryDateAndExtension(t *testing.T) {
	for _, path := range []string{"maps/new-york-latest.osm.pbf", "New-York-260101.osm.pbf", "new-york_2026-01-01.osm", "new-york"} {
		assert.Equal(t, "new-york", osmimport.GetSourceName(path), path)
	}
}
