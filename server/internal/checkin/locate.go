package checkin

import (
	"cmp"
	"context"

	"hopline/internal/apperror"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/race"
	"hopline/internal/rules"
)

// locateStopBar returns the bar that a tap with only a crawl id means. A tap at a hidden stop
// counts as a guess, and a miss there gives no distance.
func (s *Service) locateStopBar(ctx context.Context, request tap) (*model.Bar, error) {
	crawl, err := s.Store.Load(ctx, *request.crawlID)
	if err != nil {
		return nil, err
	}
	member, err := rules.RequireMember(crawl, request.userID)
	if err != nil {
		return nil, err
	}
	if err := rules.RequireState(crawl, model.StateLive, model.StateFinished); err != nil {
		return nil, err
	}
	if err := rules.CheckFreeze(crawl, member, request.occurredAt, request.now); err != nil {
		return nil, err
	}
	currentStop := &crawl.Stops[min(len(rules.GetOwnProgress(crawl, member)), len(crawl.Stops)-1)]
	stop, stopBar := findNearestInRange(rules.ListOpenStops(crawl, member), request)

	if rules.GetVisibility(crawl, member).IsStopHidden(currentStop.Position) && (stop == nil || stop == currentStop) {
		if !rules.IsRacing(member) {
			return nil, race.ErrNotRacing
		}
		if err := race.ConsumeGuess(s.Store.DB.WithContext(ctx), *member.TeamID, currentStop, request.now); err != nil {
			return nil, err
		}
		if stop == nil {
			return nil, apperror.Conflict("wrong_location", "This isn't the place. Read the clue again and keep looking.")
		}
	}
	if stop == nil {
		_, stopBar = findNearestInRange(listOrdinaryStops(crawl, currentStop), request)
	}
	return cmp.Or(stopBar, currentStop.Bar), nil
}

// listOrdinaryStops returns the stops at which a tap that counts for no stop is an ordinary check-in:
// those before currentStop, or all of them once the crawl has finished.
func listOrdinaryStops(crawl *model.Crawl, currentStop *model.Stop) []*model.Stop {
	stopCount := currentStop.Position
	if crawl.State == model.StateFinished {
		stopCount = len(crawl.Stops)
	}
	stops := make([]*model.Stop, stopCount)
	for position := range stops {
		stops[position] = &crawl.Stops[position]
	}
	return stops
}

// findNearestInRange returns the nearest of stops within check-in range of the tap and its bar, or nil twice.
func findNearestInRange(stops []*model.Stop, request tap) (nearestStop *model.Stop, nearestBar *model.Bar) {
	nearestDistanceM := float64(rules.MaxCheckInDistanceM)
	for _, stop := range stops {
		for _, stopBar := range rules.ListBarsAt(stop, request.occurredAt) {
			if distanceM := geo.DistanceM(request.position, stopBar.Point()); distanceM <= nearestDistanceM {
				nearestStop, nearestBar, nearestDistanceM = stop, stopBar, distanceM
			}
		}
	}
	return nearestStop, nearestBar
}
