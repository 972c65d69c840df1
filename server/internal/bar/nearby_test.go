package bar_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

func TestNearbyBarsAreInsideTheCircleAndNearestFirst(t *testing.T) {
	server := servertest.New(t)
	server.InsertBar(servertest.OffsetEast(400), model.Bar{Name: "Far"})
	server.InsertBar(servertest.OffsetEast(100), model.Bar{Name: "Near"})
	server.InsertBar(geo.Offset(center, 45, 600), model.Bar{Name: "In the corner of the box"})
	server.InsertBar(center, model.Bar{Name: "Hidden", IsHidden: true})

	list := listNearby(server.SignIn("alex"), center, "radius=500")

	require.Equal(t, []string{"Near", "Far"}, listNames(list.Items))
	assert.Equal(t, 100, *list.Items[0].DistanceM)
}

func TestNearbyBarsCrossThe180thMeridian(t *testing.T) {
	server := servertest.New(t)
	server.InsertBar(geo.Point{Lat: -16.8, Lon: 179.998}, model.Bar{Name: "West"})
	server.InsertBar(geo.Point{Lat: -16.8, Lon: -179.998}, model.Bar{Name: "East"})
	alex := server.SignIn("alex")

	assert.Equal(t, []string{"West", "East"}, listNames(listNearby(alex, geo.Point{Lat: -16.8, Lon: 179.999}, "radius=500").Items))
	assert.Equal(t, []string{"East", "West"}, listNames(listNearby(alex, geo.Point{Lat: -16.8, Lon: -179.999}, "radius=500").Items))
}

func TestNearbyBarsAreLimitedToTheNearest2000(t *testing.T) {
	server := servertest.New(t)
	require.NoError(t, server.DB.Exec(`
		INSERT INTO bars (id, name, search_name, kind, lat, lon, time_zone, fetched_at)
		SELECT 'n-' || n, n::text, n::text, 'pub', n * 0.00002, 0, 'UTC', now() FROM generate_series(2100, 1, -1) AS n`).Error)

	items := listNearby(server.SignIn("alex"), geo.Point{}, "radius=5000").Items

	require.Len(t, items, 2000)
	assert.Equal(t, "2000", items[1999].Name)
}

func TestNearbyFilters(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	pub := server.InsertBar(center, model.Bar{Name: "Pub", MapTags: []string{model.MapTagFood}, OpeningHours: new("12:00-22:00")})
	server.InsertBar(servertest.OffsetEast(100), model.Bar{Name: "Bar", Kind: model.BarKindBar, MapTags: []string{model.MapTagFood}})
	server.InsertBar(servertest.OffsetEast(200), model.Bar{Name: "Club", Kind: model.BarKindClub, OpeningHours: new("22:00-04:00")})
	checkIn(alex, pub.ID, center)
	alex.Put("/bars/"+pub.ID+"/votes/dive", nil).RequireSuccess()

	expectedByQuery := map[string][]string{
		"kind=club":                   {"Club"},
		"kind=club&kind=pub":          {"Pub", "Club"},
		"tag=food":                    {"Pub", "Bar"},
		"tag=food&tag=dive":           {"Pub"},
		"openAt=2027-02-12T18:00:00Z": {"Pub", "Bar"},
		"openAt=2027-02-12T21:00:00Z": {"Bar", "Club"},
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, listNames(listNearby(alex, center, "radius=500&"+query).Items), query)
	}
}

func TestOpenStatusUsesTheTimeZoneOfTheBar(t *testing.T) {
	server := servertest.New(t)
	server.InsertBar(center, model.Bar{Name: "Helsinki", OpeningHours: new("19:00-02:00")})
	server.InsertBar(servertest.OffsetEast(100), model.Bar{Name: "London", OpeningHours: new("19:00-02:00"), TimeZone: "Europe/London"})
	server.InsertBar(servertest.OffsetEast(200), model.Bar{Name: "Unparsed", OpeningHours: new("ask the staff")})

	items := listNearby(server.SignIn("alex"), center, "radius=500").Items

	assert.Equal(t, openapi.OpenStatusOpen, items[0].OpenStatus)
	assert.Equal(t, servertest.StartTime.Add(6*time.Hour), *items[0].ClosesAt)
	assert.Equal(t, openapi.OpenStatusClosed, items[1].OpenStatus)
	assert.Equal(t, servertest.StartTime.Add(time.Hour), *items[1].OpensAt)
	assert.Equal(t, openapi.OpenStatusUnknown, items[2].OpenStatus)
}

func TestHasMapDataTellsAnEmptyRadiusFromAnUnloadedArea(t *testing.T) {
	server := servertest.New(t)
	server.InsertBar(servertest.OffsetEast(3000), model.Bar{Name: "Across town"})
	alex := server.SignIn("alex")
	elsewhere := geo.Point{Lat: 48.1, Lon: 11.6}
	addBar(alex, "Own bar", elsewhere).RequireSuccess()

	assert.True(t, listNearby(alex, center, "radius=500").HasMapData)
	assert.False(t, listNearby(alex, elsewhere, "radius=500").HasMapData)
}
