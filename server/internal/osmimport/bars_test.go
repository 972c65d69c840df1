package osmimport_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/osmimport"
	"hopline/internal/servertest"
)

type skippedCounts = map[osmimport.SkipReason]int

// getPoint returns a position northM north of central Munich.
func getPoint(northM float64) geo.Point {
	return geo.Offset(geo.Point{Lat: 48.137, Lon: 11.575}, 0, northM)
}

func newFile() *servertest.OSMFile {
	return new(servertest.OSMFile)
}

func getBar(t *testing.T, db *gorm.DB, id string) model.Bar {
	t.Helper()
	var bar model.Bar
	require.NoError(t, db.Take(&bar, "id = ?", id).Error)
	return bar
}

func listVisibleBarIDs(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	var ids []string
	require.NoError(t, db.Model(&model.Bar{}).Where("NOT is_hidden").Order("id").Pluck("id", &ids).Error)
	return ids
}

func TestBarFieldsAreDerivedFromTags(t *testing.T) {
	db := servertest.NewDatabase(t)
	servertest.LoadTowns(t, db, "Munich", "London")
	report := newFile().AddNode(1, getPoint(0), "amenity=pub", "name= Löwe\n& Co ", "opening_hours=Mo-Su 12:00-23:00",
		"addr:street=Tal", "addr:housenumber=7", "addr:city=München", "outdoor_seating=terrace", "wheelchair=yes",
		"cuisine=german", "happy_hours=17:00-19:00", "cocktails=yes").Import(t, db, "munich", 2020)

	bar := getBar(t, db, "n-1")

	assert.Equal(t, model.Bar{
		ID: "n-1", Name: "Löwe & Co", SearchName: "lowe co", Kind: model.BarKindPub, Lat: 48.137, Lon: 11.575,
		OpeningHours: new("Mo-Su 12:00-23:00"), TimeZone: "Europe/Berlin", Address: new("Tal 7, München"), Street: new("Tal"),
		MapTags: []string{"cocktails", "food", "happy_hour", "outdoor_seating", "step_free"}, IsPublic: true, FetchedAt: report.SnapshotAt,
	}, bar)
}

func TestNegativeTagValuesGiveNoMapTags(t *testing.T) {
	db := servertest.NewDatabase(t)
	newFile().AddNode(1, getPoint(0), "amenity=bar", "name=A", "outdoor_seating=no", "wheelchair=limited", "food=no",
		"cuisine=german", "cocktails=no").Import(t, db, "munich", 2020)

	assert.Empty(t, getBar(t, db, "n-1").MapTags)
}

func TestKindIsDerivedFromAmenityAndCocktailHints(t *testing.T) {
	db := servertest.NewDatabase(t)
	newFile().
		AddNode(1, getPoint(0), "amenity=bar", "name=A").
		AddNode(2, getPoint(0), "amenity=bar", "name=Coctelería B").
		AddNode(3, getPoint(0), "amenity=bar", "name=C", "drink:cocktail=served").
		AddNode(4, getPoint(0), "amenity=nightclub", "name=D", "cocktails=yes").
		AddNode(5, getPoint(0), "amenity=biergarten", "name=E").
		AddNode(6, getPoint(0), "amenity=cafe", "name=F").
		Import(t, db, "munich", 2020)

	var kinds []string
	require.NoError(t, db.Model(&model.Bar{}).Order("id").Pluck("kind", &kinds).Error)
	assert.Equal(t, []string{"bar", "cocktail", "cocktail", "club", "other"}, kinds)
}

func TestTimeZoneComesFromAcrossThe180thMeridian(t *testing.T) {
	db := servertest.NewDatabase(t)
	servertest.LoadTowns(t, db, "Labasa", "Apia", "Mata-Utu", "Alofi", "Pago Pago", "Avarua")
	newFile().AddNode(1, geo.Point{Lat: -16.8, Lon: -179.9}, "amenity=bar", "name=Taveuni").Import(t, db, "fiji", 2020)

	assert.Equal(t, "Pacific/Fiji", getBar(t, db, "n-1").TimeZone)
}

func TestWayAndRelationBarsLieAtTheCenterOfTheirKnownNodes(t *testing.T) {
	db := servertest.NewDatabase(t)
	newFile().AddNode(1, getPoint(0)).AddNode(2, getPoint(20)).AddNode(3, getPoint(100)).
		AddWay(10, []int{1, 2, 99, 1}, "amenity=pub", "name=Way").
		AddWay(11, []int{2, 3}).
		AddXML(`<relation id="20"><member type="way" ref="11" role="outer"/><member type="way" ref="98" role="outer"/>
			<tag k="amenity" v="pub"/><tag k="name" v="Relation"/></relation>`).
		Import(t, db, "munich", 2020)

	assert.Less(t, geo.DistanceM(getPoint(10), getBar(t, db, "w-10").Point()), 0.1)
	assert.Less(t, geo.DistanceM(getPoint(60), getBar(t, db, "r-20").Point()), 0.1)
}

func TestUnusableBarsAreSkippedWithAReason(t *testing.T) {
	db := servertest.NewDatabase(t)
	report := newFile().
		AddNode(1, getPoint(0), "amenity=bar", "name=New tenant", "disused:amenity=restaurant").
		AddNode(2, getPoint(0), "amenity=bar", "name= ").
		AddNode(3, getPoint(0), "amenity=bar", "name=Disused", "disused=yes").
		AddNode(4, getPoint(0), "amenity=bar", "name=Closed", "opening_hours=closed").
		AddNode(5, geo.Point{Lat: 91}, "amenity=bar", "name=Invalid latitude").
		AddNode(-6, getPoint(0), "amenity=bar", "name=Not uploaded").
		AddWay(7, []int{98, 99}, "amenity=bar", "name=Missing nodes").
		Import(t, db, "munich", 2020)

	assert.Equal(t, []string{"n-1"}, listVisibleBarIDs(t, db))
	expected := skippedCounts{osmimport.SkipUnnamed: 1, osmimport.SkipClosed: 2, osmimport.SkipNoPosition: 2, osmimport.SkipNegativeID: 1}
	assert.Equal(t, osmimport.Counts{AddedCount: 1, SkippedCounts: expected}, report.Bars)
	assert.Contains(t, report.String(), "Bars: 1 added, 0 updated, 6 skipped\n  2 closed for good\n")
}

func TestNodeAndWayOfOneNameWithin50MetresAreMerged(t *testing.T) {
	db := servertest.NewDatabase(t)
	report := newFile().AddNode(1, getPoint(20)).AddNode(2, getPoint(40)).
		AddWay(3, []int{1, 2}, "amenity=pub", "name=THE CROWN", "opening_hours=24/7").
		AddNode(4, getPoint(0), "amenity=pub", "name=The Crown").
		Import(t, db, "munich", 2020)

	assert.Equal(t, []string{"n-4"}, listVisibleBarIDs(t, db))
	assert.Equal(t, "The Crown", getBar(t, db, "n-4").Name)
	assert.Equal(t, new("24/7"), getBar(t, db, "n-4").OpeningHours)
	assert.Equal(t, skippedCounts{osmimport.SkipDuplicate: 1}, report.Bars.SkippedCounts)
}

func TestBarsOfOneNameFurtherApartAreBothKept(t *testing.T) {
	db := servertest.NewDatabase(t)
	newFile().AddNode(1, getPoint(0), "amenity=pub", "name=The Crown").AddNode(2, getPoint(60), "amenity=pub", "name=The Crown").
		Import(t, db, "munich", 2020)

	assert.Equal(t, []string{"n-1", "n-2"}, listVisibleBarIDs(t, db))
}

func TestNeighbourhoodsAndStationsBecomePlaces(t *testing.T) {
	db := servertest.NewDatabase(t)
	servertest.LoadTowns(t, db, "Munich")
	newFile().
		AddNode(1, getPoint(2000), "place=suburb", "name=Schwabing", "population=100000").
		AddNode(2, getPoint(500), "railway=station", "name=Hauptbahnhof", "name:en=Central Station", "name:etymology=Bahn").
		AddNode(3, getPoint(700), "railway=station", "name=Hauptbahnhof").
		AddNode(4, getPoint(100), "place=borough", "name=München").
		Import(t, db, "munich", 2020)

	var rows []string
	require.NoError(t, db.Raw(`
		SELECT concat_ws('|', search_name, is_primary, kind, region, country, places.population)
		FROM places JOIN place_names ON place_id = id WHERE kind <> 'town' ORDER BY search_name`).Scan(&rows).Error)
	assert.Equal(t, []string{
		"central station|f|station|Bavaria|DE|0",
		"hauptbahnhof|t|station|Bavaria|DE|0",
		"schwabing|t|neighbourhood|Bavaria|DE|100000",
	}, rows)
}
