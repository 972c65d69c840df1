package routing_test

import (
	"encoding/csv"
	"math"
	"math/rand/v2"
	"os"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/routing"
	"hopline/internal/servertest"
)

func newHelsinkiDatabase(t *testing.T) *gorm.DB {
	db := servertest.NewDatabase(t)
	servertest.LoadHelsinki(t, db)
	return db
}

func listBars(t testing.TB, db *gorm.DB) []model.Bar {
	var bars []model.Bar
	require.NoError(t, db.Order("id").Find(&bars).Error)
	return bars
}

func samplePoints(random *rand.Rand, bars []model.Bar, pointCount int) []geo.Point {
	points := make([]geo.Point, pointCount)
	for index := range points {
		points[index] = bars[random.IntN(len(bars))].Point()
	}
	return points
}

// isWithinTolerance reports whether distanceM is within 10% or 50 m of a reference distance.
func isWithinTolerance(t *testing.T, distanceM int, reference string) bool {
	referenceM, err := strconv.ParseFloat(reference, 64)
	require.NoError(t, err)
	return math.Abs(float64(distanceM)-referenceM) <= max(0.1*referenceM, 50)
}

// measurePassRate returns the share of the walks in a CSV file that agree with OSRM or Routino.
func measurePassRate(t *testing.T, db *gorm.DB, path string) float64 {
	file, err := os.Open(path)
	require.NoError(t, err)
	defer func() { require.NoError(t, file.Close()) }()
	rows, err := csv.NewReader(file).ReadAll()
	require.NoError(t, err)
	pointsByID := map[string]geo.Point{}
	for _, bar := range listBars(t, db) {
		pointsByID[bar.ID] = bar.Point()
	}

	router, passedCount := routing.NewRouter(db), 0
	for _, row := range rows[1:] {
		fromID, toID, osrmM, routinoM := row[0], row[1], row[3], row[4]
		route, err := router.FindRoute(t.Context(), []geo.Point{pointsByID[fromID], pointsByID[toID]})
		require.NoError(t, err)
		if !route.IsEstimate && (isWithinTolerance(t, route.DistanceM, osrmM) || isWithinTolerance(t, route.DistanceM, routinoM)) {
			passedCount++
		} else {
			t.Logf("%s to %s: %d m, OSRM %s m, Routino %s m", fromID, toID, route.DistanceM, osrmM, routinoM)
		}
	}
	t.Logf("%d of %d walks pass", passedCount, len(rows)-1)
	return float64(passedCount) / float64(len(rows)-1)
}

func TestHelsinkiWalksMatchTheReferenceRouters(t *testing.T) {
	assert.GreaterOrEqual(t, measurePassRate(t, newHelsinkiDatabase(t), "testdata/walks_helsinki.csv"), 0.95)
}

func TestBerlinWalksMatchTheReferenceRouters(t *testing.T) {
	path := servertest.GetTestDataPath(t, "walks_berlin.csv")
	db := servertest.NewDatabase(t)
	servertest.ImportTestData(t, db, "berlin.osm.pbf", false)
	assert.GreaterOrEqual(t, measurePassRate(t, db, path), 0.97)
}

func TestLondonWithoutStreetsGivesEstimates(t *testing.T) {
	db := servertest.NewDatabase(t)
	servertest.ImportTestData(t, db, "london_bars_only.osm.pbf", false)

	route, err := routing.NewRouter(db).FindRoute(t.Context(), samplePoints(rand.New(rand.NewPCG(1, 1)), listBars(t, db), 4))
	require.NoError(t, err)
	require.Len(t, route.Legs, 3)
	for _, leg := range route.Legs {
		assert.True(t, leg.IsEstimate)
	}
}

func TestAmericanBarDoesNotSnapToTheServiceTunnelBelowIt(t *testing.T) {
	db := newHelsinkiDatabase(t)
	var americanBar model.Bar
	require.NoError(t, db.Take(&americanBar, "name = ?", "American Bar").Error)

	router, checkedCount := routing.NewRouter(db), 0
	for _, neighbour := range listBars(t, db) {
		if straightM := geo.DistanceM(americanBar.Point(), neighbour.Point()); straightM < 200 {
			route, err := router.FindRoute(t.Context(), []geo.Point{americanBar.Point(), neighbour.Point()})
			require.NoError(t, err)
			assert.False(t, route.IsEstimate)
			assert.Less(t, float64(route.DistanceM), straightM+200, neighbour.Name)
			checkedCount++
		}
	}
	assert.Greater(t, checkedCount, 3)
}

func TestGeometryIsAsLongAsTheDistance(t *testing.T) {
	db := newHelsinkiDatabase(t)
	points := samplePoints(rand.New(rand.NewPCG(2, 2)), listBars(t, db), 300)

	route, err := routing.NewRouter(db).FindRoute(t.Context(), points)
	require.NoError(t, err)
	for index, leg := range route.Legs {
		assert.InDelta(t, leg.DistanceM, measureGeometryM(t, leg.Geometry), 3+0.02*float64(leg.DistanceM), "leg %d", index)
	}
	assert.InEpsilon(t, route.DistanceM, measureGeometryM(t, route.Geometry), 0.01)
}

func TestMatrixEqualsSeparateRoutesInBothDirections(t *testing.T) {
	db := newHelsinkiDatabase(t)
	points := samplePoints(rand.New(rand.NewPCG(3, 3)), listBars(t, db), 20)
	router := routing.NewRouter(db)

	matrix, err := router.ComputeDistanceMatrix(t.Context(), points)
	require.NoError(t, err)
	for from := range points {
		for to := range points {
			route, err := router.FindRoute(t.Context(), []geo.Point{points[from], points[to]})
			require.NoError(t, err)
			assert.InDelta(t, route.DistanceM, matrix[from][to], 1, "from %d to %d", from, to)
		}
	}
}

func measureGeometryM(t *testing.T, geometry string) float64 {
	points, err := geo.DecodePolyline(geometry)
	require.NoError(t, err)
	lengthM := 0.0
	for index := 1; index < len(points); index++ {
		lengthM += geo.DistanceM(points[index-1], points[index])
	}
	return lengthM
}
