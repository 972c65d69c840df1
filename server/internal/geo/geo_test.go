package geo_test

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
)

func TestDistanceBetweenCities(t *testing.T) {
	london, paris := geo.Point{Lat: 51.5074, Lon: -0.1278}, geo.Point{Lat: 48.8566, Lon: 2.3522}
	assert.InDelta(t, 343_560, geo.DistanceM(london, paris), 100)
}

func TestDistanceAcrossThe180thMeridian(t *testing.T) {
	assert.InDelta(t, 222.4, geo.DistanceM(geo.Point{Lon: 179.999}, geo.Point{Lon: -179.999}), 0.1)
}

func TestOffsetIsTheInverseOfBearingAndDistance(t *testing.T) {
	origin := geo.Point{Lat: 60.17, Lon: 179.999}
	for _, bearing := range []float64{10, 90, 180, 300} {
		destination := geo.Offset(origin, bearing, 500)
		assert.InDelta(t, 500, geo.DistanceM(origin, destination), 0.001)
		assert.InDelta(t, bearing, geo.BearingDegrees(origin, destination), 0.001)
	}
}

func TestBearingEastIs90Degrees(t *testing.T) {
	assert.InDelta(t, 90, geo.BearingDegrees(geo.Point{}, geo.Point{Lon: 1}), 1e-9)
}

func TestBoundingBoxesCoverTheCircle(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	centers := []geo.Point{{Lat: 60, Lon: 25}, {Lat: -16.8, Lon: 179.99}, {Lat: 65, Lon: -180}, {Lat: 89.99, Lon: 3}}
	for _, center := range centers {
		boxes := geo.BoundingBoxes(center, 5000)
		for range 500 {
			point := geo.Offset(center, random.Float64()*360, 4999)
			isCovered := slices.ContainsFunc(boxes, func(box geo.Box) bool { return box.Contains(point) })
			require.True(t, isCovered, "center %v, point %v", center, point)
		}
	}
}

func TestBoundingBoxesSplitAtThe180thMeridian(t *testing.T) {
	boxes := geo.BoundingBoxes(geo.Point{Lon: 179.999}, 1000)
	require.Len(t, boxes, 2)
	assert.InDelta(t, 179.990, boxes[0].MinLon, 0.001)
	assert.InDelta(t, -179.992, boxes[1].MaxLon, 0.001)
}

func TestPolylineMatchesThePublishedExample(t *testing.T) {
	points := []geo.Point{{Lat: 38.5, Lon: -120.2}, {Lat: 40.7, Lon: -120.95}, {Lat: 43.252, Lon: -126.453}}
	encoded := geo.EncodePolyline(points)
	assert.Equal(t, "_p~iF~ps|U_ulLnnqC_mqNvxq`@", encoded)

	decoded, err := geo.DecodePolyline(encoded)
	require.NoError(t, err)
	require.Len(t, decoded, 3)
	assert.InDelta(t, 0, geo.DistanceM(points[2], decoded[2]), 0.01)
}
