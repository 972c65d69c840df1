// Package routing finds shortest walks over the imported streets.
package routing

import (
	"context"
	"math"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"gorm.io/gorm"

	"hopline/internal/geo"
	"hopline/internal/streettile"
)

const (
	walkingSpeedMPerS     = 5000.0 / 3600
	maxCacheBytes         = 256 << 20
	revisionCheckInterval = time.Second
)

// Leg is the walk between two consecutive points of a route.
type Leg struct {
	DistanceM int
	DurationS int
	// IsEstimate is true when no street route is known. Geometry is then a straight line.
	IsEstimate bool
	// Geometry is an encoded polyline with precision 5.
	Geometry string
}

// Route is a walk through several points. Its distance and duration are the sums over its legs.
type Route struct {
	DistanceM int
	DurationS int
	// IsEstimate is true when any leg is an estimate.
	IsEstimate bool
	Geometry   string
	Legs       []Leg
}

// Router is safe for concurrent use. It reads tiles through the connection pool, so a caller
// that holds a transaction needs a second connection and should call it beforehand.
type Router struct {
	db       *gorm.DB
	searches sync.Pool
	current  atomic.Pointer[checkedCache]
}

type checkedCache struct {
	cache     *tileCache
	checkedAt time.Time
}

// NewRouter returns a Router over the street tiles in db.
func NewRouter(db *gorm.DB) *Router {
	return &Router{
		db:       db,
		searches: sync.Pool{New: func() any { return &search{tileIndexes: map[streettile.Key]int32{}} }},
	}
}

// ComputeDurationS returns the time that walking distanceM takes at 5 km/h.
func ComputeDurationS(distanceM int) int {
	return int(math.Round(float64(distanceM) / walkingSpeedMPerS))
}

// FindRoute returns the shortest walk that visits points in order. With fewer than two points it has no legs.
func (r *Router) FindRoute(ctx context.Context, points []geo.Point) (Route, error) {
	route := Route{Legs: make([]Leg, 0, len(points))}
	var routePoints []geo.Point
	err := r.runSearch(ctx, points, func(s *search, waypoints []waypoint) error {
		for index := 1; index < len(waypoints); index++ {
			leg, legPoints, err := s.findLeg(ctx, waypoints[index-1], waypoints[index])
			if err != nil {
				return err
			}
			route.Legs = append(route.Legs, leg)
			route.DistanceM += leg.DistanceM
			route.DurationS += leg.DurationS
			route.IsEstimate = route.IsEstimate || leg.IsEstimate
			routePoints = append(routePoints, legPoints...)
		}
		return nil
	})
	if err != nil {
		return Route{}, err
	}
	route.Geometry = geo.EncodePolyline(slices.Compact(routePoints))
	return route, nil
}

// ComputeDistanceMatrix returns the walking distance in metres between every two points, as FindRoute
// would report it. The matrix is symmetric. It costs one search per point, over the area that they span.
func (r *Router) ComputeDistanceMatrix(ctx context.Context, points []geo.Point) ([][]int, error) {
	matrix := make([][]int, len(points))
	for index := range matrix {
		matrix[index] = make([]int, len(points))
	}
	err := r.runSearch(ctx, points, func(s *search, waypoints []waypoint) error {
		for from := range waypoints {
			for to := from + 1; to < len(waypoints); to++ {
				found, err := s.findWalk(ctx, waypoints[from], waypoints[to])
				if err != nil {
					return err
				}
				matrix[from][to], matrix[to][from] = found.distanceM, found.distanceM
			}
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	return matrix, nil
}

// runSearch snaps points to the streets and calls run with a search from the pool.
func (r *Router) runSearch(ctx context.Context, points []geo.Point, run func(*search, []waypoint) error) error {
	cache, err := r.getCache(ctx)
	if err != nil {
		return err
	}
	s := r.searches.Get().(*search)
	s.cache = cache
	defer func() {
		s.reset()
		r.searches.Put(s)
	}()

	waypoints := make([]waypoint, len(points))
	for index, point := range points {
		position, err := s.snapPoint(ctx, point)
		if err != nil {
			return err
		}
		waypoints[index] = waypoint{point: point, snap: position}
	}
	return run(s, waypoints)
}

// getCache returns the tile cache, and replaces it with an empty one when an import has changed the streets.
func (r *Router) getCache(ctx context.Context) (*tileCache, error) {
	current := r.current.Load()
	if current != nil && time.Since(current.checkedAt) < revisionCheckInterval {
		return current.cache, nil
	}

	revision, err := streettile.LoadRevision(ctx, r.db)
	if err != nil {
		return nil, err
	}
	next := &checkedCache{checkedAt: time.Now()}
	if current != nil && current.cache.revision == revision {
		next.cache = current.cache
	} else if next.cache, err = newTileCache(r.db, revision, maxCacheBytes); err != nil {
		return nil, err
	}
	r.current.Store(next)
	return next.cache, nil
}
