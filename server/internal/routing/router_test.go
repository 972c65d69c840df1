package routing_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/geo"
	"hopline/internal/routing"
	"hopline/internal/servertest"
)

// getPoint returns a position relative to a tile corner, so that the tests' streets cross tile borders.
func getPoint(eastM, northM float64) geo.Point {
	const lat, lon = -34.9, -56.16
	return geo.Point{Lat: lat + northM/geo.MetresPerDegree, Lon: lon + eastM/geo.MetresPerDegree/geo.LonScale(lat)}
}

// newSquare returns the corners 1 to 4 of a 400 m square, anticlockwise from the south-west.
func newSquare() *servertest.OSMFile {
	return new(servertest.OSMFile).
		AddNode(1, getPoint(-200, -200)).AddNode(2, getPoint(200, -200)).
		AddNode(3, getPoint(200, 200)).AddNode(4, getPoint(-200, 200))
}

func importFile(t *testing.T, file *servertest.OSMFile) *gorm.DB {
	db := servertest.NewDatabase(t)
	file.Import(t, db, "test", 2020)
	return db
}

func findRoute(t *testing.T, db *gorm.DB, points ...geo.Point) routing.Route {
	route, err := routing.NewRouter(db).FindRoute(t.Context(), points)
	require.NoError(t, err)
	return route
}

func assertStreetDistance(t *testing.T, expectedM float64, route routing.Route) {
	t.Helper()
	assert.False(t, route.IsEstimate)
	assert.InDelta(t, expectedM, route.DistanceM, 1)
	assert.InDelta(t, expectedM, measureGeometryM(t, route.Geometry), 4)
}

func TestRouteRunsAlongStreetsBetweenTheNearestPoints(t *testing.T) {
	db := importFile(t, newSquare().AddWay(1, []int{1, 2, 3}, "highway=residential"))

	route := findRoute(t, db, getPoint(-100, -220), getPoint(260, 100))

	assertStreetDistance(t, 600, route)
	assert.Equal(t, 432, route.DurationS)
}

func TestRouteAlongOneEdgeIsDirectInBothDirections(t *testing.T) {
	db := importFile(t, newSquare().AddWay(1, []int{1, 2, 3}, "highway=residential"))
	from, to := getPoint(150, -200), getPoint(200, -120)

	assertStreetDistance(t, 130, findRoute(t, db, from, to))
	assertStreetDistance(t, 130, findRoute(t, db, to, from))
}

func TestRouteTakesTheShorterSideOfAClosedWay(t *testing.T) {
	file := new(servertest.OSMFile).AddWay(1, []int{1, 2, 3, 4, 1}, "highway=pedestrian").
		AddNode(1, getPoint(100, 100)).AddNode(2, getPoint(300, 100)).AddNode(3, getPoint(300, 300)).AddNode(4, getPoint(100, 300))

	assertStreetDistance(t, 80, findRoute(t, importFile(t, file), getPoint(150, 100), getPoint(100, 130)))
}

func TestRouteAvoidsWaysClosedToPedestrians(t *testing.T) {
	expectedMByTags := map[[2]string]float64{
		{"highway=footway", "surface=paved"}:  400,
		{"highway=motorway", "foot=yes"}:      400,
		{"highway=motorway", "lanes=2"}:       1200,
		{"highway=trunk", "motorroad=yes"}:    1200,
		{"highway=primary", "foot=no"}:        1200,
		{"highway=service", "access=private"}: 1200,
		{"highway=construction", "foot=yes"}:  1200,
	}
	db := servertest.NewDatabase(t)
	for tags, expectedM := range expectedMByTags {
		newSquare().AddWay(1, []int{1, 2, 3, 4}, "highway=residential").AddWay(2, []int{1, 4}, tags[:]...).Import(t, db, "test", 2020)
		assert.InDelta(t, expectedM, findRoute(t, db, getPoint(-200, -200), getPoint(-200, 200)).DistanceM, 1, "tags %v", tags)
	}
}

func TestRouteAvoidsAPrivateGate(t *testing.T) {
	file := newSquare().AddNode(5, getPoint(-200, 50), "barrier=gate", "access=private").
		AddWay(1, []int{1, 2, 3, 4, 5, 1}, "highway=footway")

	assertStreetDistance(t, 1200, findRoute(t, importFile(t, file), getPoint(-200, -200), getPoint(-200, 200)))
}

func TestRouteDoesNotBridgeAMissingNode(t *testing.T) {
	file := newSquare().AddWay(1, []int{1, 2, 3, 4, 99, 1}, "highway=footway")

	assertStreetDistance(t, 1200, findRoute(t, importFile(t, file), getPoint(-200, -200), getPoint(-200, 200)))
}

func TestSnapIgnoresTunnelsAndSmallComponents(t *testing.T) {
	file := newSquare().AddWay(1, []int{1, 2, 3, 4}, "highway=residential").
		AddNode(5, getPoint(-100, -170)).AddWay(2, []int{4, 5}, "highway=service", "tunnel=yes").
		AddNode(6, getPoint(100, -170)).AddNode(7, getPoint(110, -170)).AddWay(3, []int{6, 7}, "highway=footway")

	assertStreetDistance(t, 200, findRoute(t, importFile(t, file), getPoint(-100, -170), getPoint(100, -170)))
}

func TestLegWithoutStreetsIsAStraightEstimate(t *testing.T) {
	route := findRoute(t, servertest.NewDatabase(t), getPoint(0, 0), getPoint(500, 0))

	assert.True(t, route.IsEstimate)
	assert.Equal(t, 650, route.DistanceM)
	assert.Equal(t, geo.EncodePolyline([]geo.Point{getPoint(0, 0), getPoint(500, 0)}), route.Geometry)
}

func TestOnlyTheLegAwayFromTheStreetsIsAnEstimate(t *testing.T) {
	db := importFile(t, newSquare().AddWay(1, []int{1, 2}, "highway=residential"))

	route := findRoute(t, db, getPoint(-100, -200), getPoint(100, -200), getPoint(100, 800))

	assert.True(t, route.IsEstimate)
	assert.Equal(t, []bool{false, true}, []bool{route.Legs[0].IsEstimate, route.Legs[1].IsEstimate})
	assert.Equal(t, 200+1300, route.DistanceM)
}

func TestLegBetweenUnconnectedNetworksIsAnEstimate(t *testing.T) {
	db := importFile(t, newSquare().AddWay(1, []int{1, 2}, "highway=residential").AddWay(2, []int{3, 4}, "highway=residential"))

	assert.True(t, findRoute(t, db, getPoint(50, -200), getPoint(50, 200)).IsEstimate)
}

func TestLegsAtThePoleAndThe180thMeridianAreEstimates(t *testing.T) {
	route := findRoute(t, servertest.NewDatabase(t), geo.Point{Lat: 90, Lon: 180}, geo.Point{Lon: 180}, geo.Point{Lon: -179.999})

	assert.True(t, route.IsEstimate)
	assert.Equal(t, 145, route.Legs[1].DistanceM)
}

func TestRouteThroughOnePointHasNoLegs(t *testing.T) {
	assert.Equal(t, routing.Route{Legs: []routing.Leg{}}, findRoute(t, servertest.NewDatabase(t), getPoint(0, 0)))
}

func TestNeighbouringExtractsJoinInTheMiddleOfAWay(t *testing.T) {
	db := importFile(t, newSquare().AddWay(1, []int{1, 2, 3}, "highway=residential"))
	newSquare().AddNode(5, getPoint(900, -200)).AddWay(2, []int{2, 5}, "highway=footway").Import(t, db, "east", 2021)

	assertStreetDistance(t, 1000, findRoute(t, db, getPoint(-200, -200), getPoint(800, -200)))
}

func TestOverlappingExtractsJoin(t *testing.T) {
	db := importFile(t, newSquare().AddWay(1, []int{1, 2}, "highway=path").AddWay(2, []int{2, 3}, "highway=path"))
	newSquare().AddWay(2, []int{2, 3}, "highway=path").AddWay(3, []int{3, 4}, "highway=path").Import(t, db, "north", 2019)

	assertStreetDistance(t, 1200, findRoute(t, db, getPoint(-200, -200), getPoint(-200, 200)))
}

func TestRunningRouterPicksUpAnImport(t *testing.T) {
	db := importFile(t, newSquare().AddWay(1, []int{1, 2, 3, 4}, "highway=path"))
	router, points := routing.NewRouter(db), []geo.Point{getPoint(-200, -200), getPoint(-200, 200)}
	route, err := router.FindRoute(t.Context(), points)
	require.NoError(t, err)
	assertStreetDistance(t, 1200, route)

	newSquare().AddWay(1, []int{1, 2, 3, 4, 1}, "highway=path").Import(t, db, "test", 2021)

	assert.Eventually(t, func() bool {
		route, err := router.FindRoute(t.Context(), points)
		return err == nil && route.DistanceM == 400
	}, time.Minute, 100*time.Millisecond)
}

func TestCancelledRequestStopsTheSearch(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	_, err := routing.NewRouter(servertest.NewDatabase(t)).FindRoute(ctx, []geo.Point{getPoint(0, 0), getPoint(9, 9)})

	assert.ErrorIs(t, err, context.Canceled)
}
