package place_test

import (
	"fmt"
	"net/url"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/servertest"
)

var center = servertest.HelsinkiCenter

func searchPlaces(user servertest.User, text string, origin *geo.Point) []openapi.Place {
	path := "/places?q=" + url.QueryEscape(text)
	if origin != nil {
		path += fmt.Sprintf("&lat=%f&lon=%f", origin.Lat, origin.Lon)
	}
	return servertest.Decode[openapi.PlaceList](user.Get(path)).Items
}

func describeFirst(places []openapi.Place) string {
	if len(places) == 0 {
		return "no result"
	}
	return places[0].Name + ", " + places[0].Country
}

func TestTownsRankByMatchAndSize(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "Munich", "Münchenstein", "Münchberg", "London", "Londonderry", "Paris", "Par", "Tokyo", "São Paulo", "Ii")
	alex := server.SignIn("alex")

	expectedByQuery := map[string]string{
		"munchen": "Munich, DE", "München": "Munich, DE", " MUNICH ": "Munich, DE", "muni": "Munich, DE",
		"london": "London, GB", "lond": "London, GB", "par": "Paris, FR", "sao paulo": "São Paulo, BR", "東京": "Tokyo, JP", "ii": "Ii, FI",
		"londn": "London, GB", "lonndon": "London, GB", "kondon": "London, GB", "lodnon": "London, GB", "olndon": "London, GB",
		"london, ontario": "London, CA", "London, Canada": "London, CA",
		"lqndqn": "no result", "%": "no result", "_____": "no result", "' OR 1=1 --": "no result",
	}
	for query, expected := range expectedByQuery {
		assert.Equal(t, expected, describeFirst(searchPlaces(alex, query, nil)), query)
	}
}

func TestNearnessOutranksSize(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "London")

	assert.Equal(t, "London, CA", describeFirst(searchPlaces(server.SignIn("alex"), "london", &geo.Point{Lat: 43, Lon: -81.2})))
}

func TestMajorCityOutranksANearbyBarThatStartsWithItsName(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "London")
	server.InsertBar(center, model.Bar{Name: "London Pub"})

	assert.Equal(t, "London, GB", describeFirst(searchPlaces(server.SignIn("alex"), "london", &center)))
}

func TestNearbyBarOutranksDistantTownsForAShortPrefix(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "Helsinki", "Kai", "Kaifeng", "Cairo")
	server.InsertBar(center, model.Bar{Name: "Kaisla"})

	assert.Equal(t, "Kaisla, FI", describeFirst(searchPlaces(server.SignIn("alex"), "kai", &center)))
}

func TestNearbyBarsMatchByAnyWordOrWithATypo(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "Helsinki")
	server.InsertBar(center, model.Bar{Name: "Molly Malone's"})
	server.InsertBar(center, model.Bar{Name: "立ち飲み富士屋"})
	alex := server.SignIn("alex")

	for _, query := range []string{"molly", "malone", "Molly Malone’s", "moly malones", "malnoes"} {
		assert.Equal(t, "Molly Malone's, FI", describeFirst(searchPlaces(alex, query, &center)), query)
	}
	assert.Equal(t, "立ち飲み富士屋, FI", describeFirst(searchPlaces(alex, "富士", &center)))
}

func TestBarResultCarriesTheBarAndItsTown(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "Helsinki")
	bar := server.InsertBar(servertest.OffsetEast(200), model.Bar{Name: "Kaisla"})

	places := searchPlaces(server.SignIn("alex"), "kaisla", &center)

	require.Len(t, places, 1)
	assert.Equal(t, "Helsinki", places[0].Region)
	assert.Equal(t, bar.ID, places[0].Bar.ID)
	assert.Equal(t, 200, *places[0].Bar.DistanceM)
}

func TestHiddenBarsAndOtherUsersUnconfirmedBarsAreNotFound(t *testing.T) {
	server := servertest.New(t)
	alex := server.SignIn("alex")
	server.InsertBar(center, model.Bar{Name: "Cellar One", IsHidden: true})
	alex.Post("/bars", openapi.BarInput{Name: "Cellar Two", Kind: openapi.BarKindBar, Lat: center.Lat, Lon: center.Lon}).RequireSuccess()

	assert.Len(t, searchPlaces(alex, "cellar", &center), 1)
	assert.Empty(t, searchPlaces(server.SignIn("mia"), "cellar", &center))
}

func TestShortAlternateNameRanksBelowPrefixMatches(t *testing.T) {
	server := servertest.New(t)
	servertest.LoadTowns(t, server.DB, "Hanfeng", "Kaisheim")

	assert.Equal(t, "Kaisheim, DE", describeFirst(searchPlaces(server.SignIn("alex"), "kai", &center)))
}
