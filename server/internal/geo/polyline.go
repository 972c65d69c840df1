package geo

import (
	"fmt"
	"math"

	"github.com/twpayne/go-polyline"
)

const polylineScale = 1e5

// EncodePolyline returns points in the encoded polyline format with precision 5.
func EncodePolyline(points []Point) string {
	encoded := make([]byte, 0, 4*len(points)+8)
	var previousLat, previousLon int
	for _, point := range points {
		lat := int(math.Round(point.Lat * polylineScale))
		lon := int(math.Round(point.Lon * polylineScale))
		encoded = polyline.EncodeInt(encoded, lat-previousLat)
		encoded = polyline.EncodeInt(encoded, lon-previousLon)
		previousLat, previousLon = lat, lon
	}
	return string(encoded)
}

// DecodePolyline is the inverse of EncodePolyline.
func DecodePolyline(encoded string) ([]Point, error) {
	coordinates, _, err := polyline.DecodeCoords([]byte(encoded))
	if err != nil {
		return nil, fmt.Errorf("decode polyline: %w", err)
	}
	points := make([]Point, len(coordinates))
	for index, coordinate := range coordinates {
		points[index] = Point{Lat: coordinate[0], Lon: coordinate[1]}
	}
	return points, nil
}
