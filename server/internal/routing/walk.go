package routing

import (
	"context"
	"math"

	"hopline/internal/geo"
)

const (
	// estimateDetourFactor is the typical ratio of street distance to straight distance.
	estimateDetourFactor = 1.3

	// A leg is an estimate when its ends are more than maxStraightDistanceM apart, or when the streets need
	// more than maxDetourFactor times the straight distance plus maxExtraDetourM. Both bound the search.
	maxStraightDistanceM = 10_000
	maxDetourFactor      = 2
	maxExtraDetourM      = 3000
)

// waypoint is a requested point and its position on the streets, which is nil when no street is near.
type waypoint struct {
	point geo.Point
	snap  *snap
}

// walk is the distance between two waypoints, and the path unless it is an estimate.
type walk struct {
	distanceM  int
	isEstimate bool
	path       path
}

// EstimateDistanceM returns the walking distance that is assumed where no street route is known.
func EstimateDistanceM(from, to geo.Point) int {
	return int(math.Round(geo.DistanceM(from, to) * estimateDetourFactor))
}

func (s *search) findWalk(ctx context.Context, from, to waypoint) (walk, error) {
	if err := ctx.Err(); err != nil {
		return walk{}, err
	}
	straightM := geo.DistanceM(from.point, to.point)
	estimate := walk{distanceM: EstimateDistanceM(from.point, to.point), isEstimate: true}
	if from.snap == nil || to.snap == nil || straightM > maxStraightDistanceM {
		return estimate, nil
	}

	found, isFound, err := s.findPath(ctx, from.snap, to.snap, float32(straightM*maxDetourFactor+maxExtraDetourM))
	if err != nil || !isFound {
		return estimate, err
	}
	return walk{distanceM: int(math.Round(float64(found.distanceM))), path: found}, nil
}

// findLeg returns the leg between two waypoints and the points of its geometry.
func (s *search) findLeg(ctx context.Context, from, to waypoint) (Leg, []geo.Point, error) {
	found, err := s.findWalk(ctx, from, to)
	if err != nil {
		return Leg{}, nil, err
	}
	points := []geo.Point{from.point, to.point}
	if !found.isEstimate {
		points = s.traceGeometry(found.path)
	}
	return Leg{
		DistanceM:  found.distanceM,
		DurationS:  ComputeDurationS(found.distanceM),
		IsEstimate: found.isEstimate,
		Geometry:   geo.EncodePolyline(points),
	}, points, nil
}
