// Package streettile defines how walkable streets are stored: as polylines cut at the borders of a
// worldwide grid. Streets join wherever they share a coordinate, so tiles and extracts need no common ids.
package streettile

import (
	"math"

	"hopline/internal/geo"
)

const (
	// UnitsPerDegree is the precision of a Coordinate, equal to that of OpenStreetMap.
	UnitsPerDegree = 10_000_000
	// Size is the side of a tile in coordinate units: 0.02 degrees, about 2.2 km of latitude.
	Size = 200_000

	rowOffset    = 90 * UnitsPerDegree / Size
	columnOffset = 180 * UnitsPerDegree / Size
	columnCount  = 2*columnOffset + 1
)

// Coordinate is a position in units of 1/UnitsPerDegree degrees.
type Coordinate struct {
	Lat int32
	Lon int32
}

// NewCoordinate rounds point to the nearest Coordinate.
func NewCoordinate(point geo.Point) Coordinate {
	return Coordinate{
		Lat: int32(math.Round(point.Lat * UnitsPerDegree)),
		Lon: int32(math.Round(point.Lon * UnitsPerDegree)),
	}
}

// Point returns the coordinate in degrees.
func (c Coordinate) Point() geo.Point {
	return geo.Point{Lat: float64(c.Lat) / UnitsPerDegree, Lon: float64(c.Lon) / UnitsPerDegree}
}

// IsOnBorder reports whether the coordinate lies on a grid line, and so belongs to several tiles.
func (c Coordinate) IsOnBorder() bool {
	return c.Lat%Size == 0 || c.Lon%Size == 0
}

// Key identifies a tile.
type Key int32

// Origin returns the tile's south-west corner.
func (k Key) Origin() Coordinate {
	return Coordinate{
		Lat: (int32(k)/columnCount - rowOffset) * Size,
		Lon: (int32(k)%columnCount - columnOffset) * Size,
	}
}

// AppendKeys appends the key of every tile that touches the box between the two corners, borders included.
func AppendKeys(keys []Key, southWest, northEast Coordinate) []Key {
	for row := getGridIndex(southWest.Lat - 1); row <= getGridIndex(northEast.Lat); row++ {
		for column := getGridIndex(southWest.Lon - 1); column <= getGridIndex(northEast.Lon); column++ {
			keys = append(keys, newKey(row, column))
		}
	}
	return keys
}

func newKey(row, column int32) Key {
	return Key((row+rowOffset)*columnCount + column + columnOffset)
}

// getGridIndex returns value / Size, rounded towards negative infinity.
func getGridIndex(value int32) int32 {
	if value < 0 {
		return (value+1)/Size - 1
	}
	return value / Size
}

// Projection measures short distances on a plane tangent to the Earth at one latitude.
type Projection struct {
	MetresPerLatUnit float64
	MetresPerLonUnit float64
}

// NewProjection returns the projection that is exact at center.
func NewProjection(center Coordinate) Projection {
	const metresPerUnit = geo.MetresPerDegree / UnitsPerDegree
	return Projection{MetresPerLatUnit: metresPerUnit, MetresPerLonUnit: metresPerUnit * geo.LonScale(center.Point().Lat)}
}

// OffsetM returns how far east and north to lies from from, in metres.
func (p Projection) OffsetM(from, to Coordinate) (eastM, northM float64) {
	return (float64(to.Lon) - float64(from.Lon)) * p.MetresPerLonUnit, float64(to.Lat-from.Lat) * p.MetresPerLatUnit
}

// DistanceM returns the straight distance between from and to in metres.
func (p Projection) DistanceM(from, to Coordinate) float64 {
	eastM, northM := p.OffsetM(from, to)
	return math.Sqrt(eastM*eastM + northM*northM)
}

// Interpolate returns the coordinate at fraction (0 to 1) of the segment between from and to.
func Interpolate(from, to Coordinate, fraction float64) Coordinate {
	return Coordinate{
		Lat: from.Lat + int32(math.Round(fraction*float64(to.Lat-from.Lat))),
		Lon: from.Lon + int32(math.Round(fraction*float64(to.Lon-from.Lon))),
	}
}
