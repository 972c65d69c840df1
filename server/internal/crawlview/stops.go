package crawlview

import (
	"time"

	"hopline/internal/bar"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
	"hopline/internal/schedule"
)

// ToScheduleStops converts stops to the input of schedule.Compute.
func ToScheduleStops(stops []model.Stop) []schedule.Stop {
	converted := make([]schedule.Stop, len(stops))
	for index, stop := range stops {
		converted[index] = schedule.Stop{Bar: *stop.Bar, Minutes: stop.Minutes, LegDurationS: stop.LegDurationS}
	}
	return converted
}

func buildStops(crawl *model.Crawl, visibility rules.Visibility, now time.Time) []openapi.Stop {
	views := make([]openapi.Stop, len(crawl.Stops))
	for position, stop := range crawl.Stops {
		view := &views[position]
		*view = openapi.Stop{ID: stop.ID, Order: position + 1, Minutes: stop.Minutes, IsHidden: visibility.IsStopHidden(position)}
		if !visibility.IsClueHidden(position) {
			view.Clue = omitEmpty(stop.Clue)
		}
		if !view.IsHidden {
			view.BarID, view.Bar = &stop.BarID, new(bar.ToAPI(*stop.Bar, now))
			view.Par, view.ChallengeText = &stop.Par, omitEmpty(stop.ChallengeText)
		}
	}
	leadingStops := crawl.Stops[:visibility.CountLeadingVisibleStops(len(crawl.Stops))]
	for position, slot := range schedule.Compute(crawl.StartAt, ToScheduleStops(leadingStops)) {
		view, stop := &views[position], leadingStops[position]
		view.ArrivalAt, view.IsClosedOnArrival = &slot.ArrivalAt, &slot.IsClosedOnArrival
		if position > 0 {
			view.Leg = &openapi.Leg{
				DistanceM: stop.LegDistanceM, DurationS: stop.LegDurationS, Geometry: stop.LegGeometry, IsEstimate: stop.LegIsEstimate,
			}
		}
	}
	return views
}

func omitEmpty(text string) *string {
	if text == "" {
		return nil
	}
	return &text
}
