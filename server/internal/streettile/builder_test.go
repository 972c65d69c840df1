package streettile_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/streettile"
)

type coordinate = streettile.Coordinate

func buildLines(t *testing.T, vertices []coordinate, flags streettile.Flags) map[streettile.Key][]streettile.Line {
	builder := streettile.NewBuilder()
	builder.AddStreet(vertices, flags)
	linesByKey := map[streettile.Key][]streettile.Line{}
	for key, data := range builder.Tiles {
		lines, err := streettile.Decode(key, data)
		require.NoError(t, err)
		linesByKey[key] = lines
	}
	return linesByKey
}

func measureLengthM(vertices []coordinate) float64 {
	projection, lengthM := streettile.NewProjection(coordinate{}), 0.0
	for index := 1; index < len(vertices); index++ {
		lengthM += projection.DistanceM(vertices[index-1], vertices[index])
	}
	return lengthM
}

func TestStreetInsideOneTileDecodesUnchanged(t *testing.T) {
	vertices := []coordinate{{Lat: -349_000_100, Lon: -561_600_100}, {Lat: -349_005_000, Lon: -561_600_050}}
	key := streettile.AppendKeys(nil, vertices[0], vertices[0])[0]

	expected := map[streettile.Key][]streettile.Line{key: {{Flags: streettile.FlagRoad, Vertices: vertices}}}
	assert.Equal(t, expected, buildLines(t, vertices, streettile.FlagRoad))
}

func TestCuttingKeepsTheLengthAndEveryPartInsideItsTile(t *testing.T) {
	random := rand.New(rand.NewPCG(1, 1))
	for range 200 {
		vertices := make([]coordinate, 5)
		for index := range vertices {
			// A coarse lattice around 0, 0 puts many vertices exactly on borders and corners.
			vertices[index] = coordinate{Lat: (random.Int32N(25) - 12) * 50_000, Lon: (random.Int32N(25) - 12) * 50_000}
		}

		lengthM := 0.0
		for key, lines := range buildLines(t, vertices, 0) {
			for _, line := range lines {
				lengthM += measureLengthM(line.Vertices)
				for _, vertex := range line.Vertices {
					require.Contains(t, streettile.AppendKeys(nil, vertex, vertex), key)
				}
			}
		}
		require.InDelta(t, measureLengthM(vertices), lengthM, 0.1)
	}
}

func TestCornerBelongsToFourTiles(t *testing.T) {
	corner := coordinate{Lat: streettile.Size, Lon: -streettile.Size}
	assert.Len(t, streettile.AppendKeys(nil, corner, corner), 4)
}

func TestDecodeRefusesTruncatedData(t *testing.T) {
	builder := streettile.NewBuilder()
	builder.AddStreet([]coordinate{{Lat: 1000, Lon: 1000}, {Lat: 9000, Lon: 9000}}, 0)
	require.Len(t, builder.Tiles, 1)

	for key, data := range builder.Tiles {
		for length := 1; length < len(data); length++ {
			_, err := streettile.Decode(key, data[:length])
			assert.Error(t, err, "length %d", length)
		}
	}
}
