// Package route computes the walk through a list of bars, with its arrival times.
package route

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/hashicorp/golang-lru/v2/expirable"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/clock"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/routing"
	"hopline/internal/schedule"
	"hopline/internal/stoporder"
)

const (
	barCacheSize = 20_000
	// barCacheTTL is how long a route may use a bar's position and hours from before an import.
	barCacheTTL = 30 * time.Second
)

// Service implements POST /routes.
type Service struct {
	Router *routing.Router

	db    *gorm.DB
	clock clock.Clock
	// publicBars saves the query that costs a third of a route. Other bars need an access check each time.
	publicBars *expirable.LRU[string, model.Bar]
}

// NewService returns a Service with a router over the streets in db.
func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{
		Router: routing.NewRouter(db), db: db, clock: clock,
		publicBars: expirable.NewLRU[string, model.Bar](barCacheSize, nil, barCacheTTL),
	}
}

// Compute returns the route through input.BarIds, reordered for the least walking if input.Shorten is set.
func (s *Service) Compute(ctx context.Context, viewerID uuid.UUID, input openapi.RouteInput) (openapi.Route, error) {
	if input.Minutes != nil && len(*input.Minutes) != len(input.BarIds) {
		return openapi.Route{}, apperror.Invalid("invalid_minutes", "Each stop needs its own number of minutes.")
	}
	bars, err := s.loadBars(ctx, viewerID, input.BarIds)
	if err != nil {
		return openapi.Route{}, err
	}

	if input.Shorten != nil && *input.Shorten {
		distancesM, err := s.Router.ComputeDistanceMatrix(ctx, bar.ListPoints(bars))
		if err != nil {
			return openapi.Route{}, err
		}
		order := stoporder.FindShortest(distancesM)
		bars, input.BarIds = stoporder.Apply(order, bars), stoporder.Apply(order, input.BarIds)
		if input.Minutes != nil {
			input.Minutes = new(stoporder.Apply(order, *input.Minutes))
		}
	}

	walk, err := s.Router.FindRoute(ctx, bar.ListPoints(bars))
	if err != nil {
		return openapi.Route{}, err
	}
	route := openapi.Route{
		BarIds: input.BarIds, DistanceM: walk.DistanceM, DurationS: walk.DurationS,
		Geometry: walk.Geometry, IsEstimate: walk.IsEstimate, Legs: make([]openapi.Leg, len(walk.Legs)),
	}
	for index, leg := range walk.Legs {
		route.Legs[index] = openapi.Leg{
			DistanceM: leg.DistanceM, DurationS: leg.DurationS, IsEstimate: leg.IsEstimate, Geometry: leg.Geometry,
		}
	}
	if input.StartAt != nil && input.Minutes != nil {
		route.Stops = new(computeSchedule(*input.StartAt, bars, *input.Minutes, walk.Legs))
	}
	return route, nil
}

// loadBars returns the bars in the order of barIDs, from the cache when it holds them all.
func (s *Service) loadBars(ctx context.Context, viewerID uuid.UUID, barIDs []string) ([]model.Bar, error) {
	bars := make([]model.Bar, 0, len(barIDs))
	for _, barID := range barIDs {
		if cached, ok := s.publicBars.Get(barID); ok {
			bars = append(bars, cached)
		}
	}
	if len(bars) == len(barIDs) {
		return bars, nil
	}

	bars, err := bar.LoadByIDs(s.db.WithContext(ctx), viewerID, barIDs, s.clock.Now())
	for _, loaded := range bars {
		if loaded.IsPublic {
			s.publicBars.Add(loaded.ID, loaded)
		}
	}
	return bars, err
}

func computeSchedule(startAt time.Time, bars []model.Bar, minutes []int, legs []routing.Leg) []openapi.ScheduledStop {
	stops := make([]schedule.Stop, len(bars))
	for index := range bars {
		stops[index] = schedule.Stop{Bar: bars[index], Minutes: minutes[index]}
		if index > 0 {
			stops[index].LegDurationS = legs[index-1].DurationS
		}
	}
	return schedule.Compute(startAt.UTC(), stops)
}
