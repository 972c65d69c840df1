// Package route computes the walk through a list of bars, with its arrival times.
package route

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/bar"
	"hopline/internal/clock"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/routing"
	"hopline/internal/schedule"
	"hopline/internal/stoporder"
)

// Service implements POST /routes.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Router *routing.Router
}

// Compute returns the route through input.BarIds, reordered for the least walking if input.Shorten is set.
func (s *Service) Compute(ctx context.Context, viewerID uuid.UUID, input openapi.RouteInput) (openapi.Route, error) {
	if input.Minutes != nil && len(*input.Minutes) != len(input.BarIds) {
		return openapi.Route{}, apperror.Invalid("invalid_minutes", "Each stop needs its own number of minutes.")
	}
	bars, err := bar.LoadByIDs(s.DB.WithContext(ctx), viewerID, input.BarIds, s.Clock.Now())
	if err != nil {
		return openapi.Route{}, err
	}

	if input.Shorten != nil && *input.Shorten {
		distancesM, err := s.Router.ComputeDistanceMatrix(ctx, ListPoints(bars))
		if err != nil {
			return openapi.Route{}, err
		}
		order := stoporder.FindShortest(distancesM)
		bars, input.BarIds = stoporder.Apply(order, bars), stoporder.Apply(order, input.BarIds)
		if input.Minutes != nil {
			input.Minutes = new(stoporder.Apply(order, *input.Minutes))
		}
	}

	walk, err := s.Router.FindRoute(ctx, ListPoints(bars))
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

// ListPoints returns the position of each bar.
func ListPoints(bars []model.Bar) []geo.Point {
	points := make([]geo.Point, len(bars))
	for index := range bars {
		points[index] = bars[index].Point()
	}
	return points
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
