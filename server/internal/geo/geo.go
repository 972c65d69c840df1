// Package geo provides distances, bearings, bounding boxes and polylines on a spherical Earth.
package geo

import "math"

const (
	earthRadiusM     = 6371008.8
	radiansPerDegree = math.Pi / 180

	// MetresPerDegree is the length of one degree of latitude.
	MetresPerDegree = earthRadiusM * radiansPerDegree
)

// Point is a WGS 84 position in degrees.
type Point struct {
	Lat float64
	Lon float64
}

// Box is a range of latitudes and longitudes that does not cross the 180th meridian.
type Box struct {
	MinLat float64
	MinLon float64
	MaxLat float64
	MaxLon float64
}

// Contains reports whether point lies inside the box or on its border.
func (b Box) Contains(point Point) bool {
	return point.Lat >= b.MinLat && point.Lat <= b.MaxLat && point.Lon >= b.MinLon && point.Lon <= b.MaxLon
}

// DistanceM returns the great-circle distance between from and to in metres.
func DistanceM(from, to Point) float64 {
	latSine := math.Sin((to.Lat - from.Lat) * radiansPerDegree / 2)
	lonSine := math.Sin((to.Lon - from.Lon) * radiansPerDegree / 2)
	haversine := latSine*latSine + LonScale(from.Lat)*LonScale(to.Lat)*lonSine*lonSine
	return 2 * earthRadiusM * math.Asin(math.Sqrt(min(haversine, 1)))
}

// LonScale returns the length of a degree of longitude at lat, relative to a degree of latitude.
func LonScale(lat float64) float64 {
	return math.Cos(lat * radiansPerDegree)
}

// BearingDegrees returns the initial direction from one point to another, clockwise from north, in [0, 360).
func BearingDegrees(from, to Point) float64 {
	fromSine, fromCosine := math.Sincos(from.Lat * radiansPerDegree)
	toSine, toCosine := math.Sincos(to.Lat * radiansPerDegree)
	lonSine, lonCosine := math.Sincos((to.Lon - from.Lon) * radiansPerDegree)
	bearing := math.Atan2(lonSine*toCosine, fromCosine*toSine-fromSine*toCosine*lonCosine)
	return math.Mod(bearing/radiansPerDegree+360, 360)
}

// Offset returns the point distanceM away from origin in the direction bearingDegrees.
func Offset(origin Point, bearingDegrees, distanceM float64) Point {
	latSine, latCosine := math.Sincos(origin.Lat * radiansPerDegree)
	arcSine, arcCosine := math.Sincos(distanceM / earthRadiusM)
	bearingSine, bearingCosine := math.Sincos(bearingDegrees * radiansPerDegree)
	resultSine := latSine*arcCosine + latCosine*arcSine*bearingCosine
	lonDelta := math.Atan2(bearingSine*arcSine*latCosine, arcCosine-latSine*resultSine)
	return Point{
		Lat: math.Asin(resultSine) / radiansPerDegree,
		Lon: math.Remainder(origin.Lon+lonDelta/radiansPerDegree, 360),
	}
}

// BoundingBoxes returns the boxes that cover the circle of radiusM around center:
// two when the circle crosses the 180th meridian, otherwise one.
func BoundingBoxes(center Point, radiusM float64) []Box {
	latDelta := radiusM / MetresPerDegree
	minLat, maxLat := center.Lat-latDelta, center.Lat+latDelta
	if minLat <= -90 || maxLat >= 90 {
		return []Box{{MinLat: max(minLat, -90), MinLon: -180, MaxLat: min(maxLat, 90), MaxLon: 180}}
	}

	lonDelta := math.Asin(math.Sin(radiusM/earthRadiusM)/LonScale(center.Lat)) / radiansPerDegree
	minLon := math.Remainder(center.Lon-lonDelta, 360)
	maxLon := math.Remainder(center.Lon+lonDelta, 360)
	if minLon <= maxLon {
		return []Box{{MinLat: minLat, MinLon: minLon, MaxLat: maxLat, MaxLon: maxLon}}
	}
	return []Box{
		{MinLat: minLat, MinLon: minLon, MaxLat: maxLat, MaxLon: 180},
		{MinLat: minLat, MinLon: -180, MaxLat: maxLat, MaxLon: maxLon},
	}
}
