package crawl

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"hopline/internal/apperror"
	"hopline/internal/crawlstore"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/routing"
	"hopline/internal/rules"
)

var (
	errStaleEdit   = apperror.Conflict("stale_edit", "This crawl was changed somewhere else. Reload it and make your change again.")
	errHiddenRoute = apperror.Forbidden("route_hidden", "You can't change the route while some of its stops are hidden from you.")
)

// computeRoute numbers the crawl's stops and sets their legs and the route totals in memory.
func (s *Service) computeRoute(ctx context.Context, crawl *model.Crawl) error {
	crawl.RouteDistanceM, crawl.RouteDurationS, crawl.RouteGeometry, crawl.RouteIsEstimate = nil, nil, nil, false
	legs := []routing.Leg{{}}
	if len(crawl.Stops) >= rules.MinStopCount {
		barPoints := make([]geo.Point, len(crawl.Stops))
		for position, stop := range crawl.Stops {
			barPoints[position] = stop.Bar.Point()
		}
		route, err := s.Router.FindRoute(ctx, barPoints)
		if err != nil {
			return fmt.Errorf("route crawl %s: %w", crawl.ID, err)
		}
		crawl.RouteDistanceM, crawl.RouteDurationS = &route.DistanceM, &route.DurationS
		crawl.RouteGeometry, crawl.RouteIsEstimate = &route.Geometry, route.IsEstimate
		legs = append(legs, route.Legs...)
	}
	for position := range crawl.Stops {
		stop, leg := &crawl.Stops[position], legs[position]
		stop.Position = position
		stop.LegDistanceM, stop.LegDurationS, stop.LegGeometry, stop.LegIsEstimate = leg.DistanceM, leg.DurationS, leg.Geometry, leg.IsEstimate
	}
	return nil
}

// savePlan stores the plan of edited on the locked crawl, unless that plan or its state changed
// since edited was loaded.
func savePlan(change crawlstore.Change, edited *model.Crawl) error {
	crawl := change.Crawl
	if crawl.Version != edited.Version || crawl.State != edited.State {
		return errStaleEdit
	}
	crawl.Version++
	crawl.Title, crawl.Mode, crawl.StartAt = edited.Title, edited.Mode, edited.StartAt
	crawl.Vibe, crawl.IsSurprise = edited.Vibe, edited.IsSurprise
	crawl.RouteDistanceM, crawl.RouteDurationS = edited.RouteDistanceM, edited.RouteDurationS
	crawl.RouteGeometry, crawl.RouteIsEstimate = edited.RouteGeometry, edited.RouteIsEstimate
	crawl.Stops, crawl.Teams = edited.Stops, edited.Teams
	if err := change.SaveCrawl(); err != nil {
		return err
	}
	return saveStopsAndTeams(change)
}

func saveStopsAndTeams(change crawlstore.Change) error {
	if err := replaceRows(change, change.Crawl.Stops, func(stop model.Stop) uuid.UUID { return stop.ID }); err != nil {
		return err
	}
	return replaceRows(change, change.Crawl.Teams, func(team model.Team) uuid.UUID { return team.ID })
}

// replaceRows makes rows the crawl's only rows in their table.
func replaceRows[Row any](change crawlstore.Change, rows []Row, getID func(Row) uuid.UUID) error {
	// uuid.Nil keeps the list non-empty: NOT IN with an empty list matches no row.
	keptIDs := []uuid.UUID{uuid.Nil}
	for _, row := range rows {
		keptIDs = append(keptIDs, getID(row))
	}
	if err := change.Tx.Where("crawl_id = ? AND id NOT IN ?", change.Crawl.ID, keptIDs).Delete(new(Row)).Error; err != nil {
		return fmt.Errorf("delete outdated %T of crawl %s: %w", rows, change.Crawl.ID, err)
	}
	if len(rows) == 0 {
		return nil
	}
	return change.Upsert(rows)
}
