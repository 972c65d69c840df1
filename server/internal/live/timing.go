package live

import (
	"slices"
	"time"

	"github.com/google/uuid"

	"hopline/internal/crawlview"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/routing"
	"hopline/internal/rules"
	"hopline/internal/schedule"
)

// listRemainingStops returns the stops ahead, up to the first hidden one.
func (v viewerState) listRemainingStops() []model.Stop {
	return v.crawl.Stops[len(v.progress):v.visibility.CountLeadingVisibleStops(len(v.crawl.Stops))]
}

// getPlannedDeparture returns when the group should leave the last stop it reached, or the start time before the first.
func (v viewerState) getPlannedDeparture() time.Time {
	if len(v.progress) == 0 {
		return v.crawl.StartAt
	}
	position := len(v.progress) - 1
	return v.progress[position].Add(time.Duration(v.crawl.Stops[position].Minutes) * time.Minute)
}

// getOverdueDuration returns the whole minutes since the group should have reached its next stop.
// It is 0 for a hidden stop, whose leg length it would betray.
func (v viewerState) getOverdueDuration() time.Duration {
	remaining := v.listRemainingStops()
	if v.crawl.State != model.StateLive || len(remaining) == 0 {
		return 0
	}
	expectedAt := v.getPlannedDeparture().Add(time.Duration(remaining[0].LegDurationS) * time.Second)
	return max(0, v.now.Sub(expectedAt).Truncate(time.Minute))
}

// addTiming projects the arrival times from the real progress and compares them with the plan.
func (v viewerState) addTiming(state *openapi.LiveState) {
	reachedCount := len(v.progress)
	if reachedCount > 0 && reachedCount < len(v.crawl.Stops) {
		state.LeaveAt = new(v.getPlannedDeparture())
	}
	departureAt := v.getPlannedDeparture().Add(v.getOverdueDuration())
	slots := schedule.Compute(departureAt, crawlview.ToScheduleStops(v.listRemainingStops()))
	for index, slot := range slots {
		stop := &state.Stops[reachedCount+index]
		stop.ArrivalAt, stop.IsClosedOnArrival = &slot.ArrivalAt, &slot.IsClosedOnArrival
	}

	lastTimed := reachedCount + len(slots) - 1
	plannedSlots := schedule.Compute(v.crawl.StartAt, crawlview.ToScheduleStops(v.crawl.Stops[:lastTimed+1]))
	state.DelayMinutes = max(0, int(state.Stops[lastTimed].ArrivalAt.Sub(plannedSlots[lastTimed].ArrivalAt).Minutes()))

	if v.crawl.Mode != model.ModeRace && rules.IsOrganiser(v.crawl, v.viewer) {
		state.SuggestedStopIds = suggestOrder(v.crawl.Stops, reachedCount, departureAt, slots)
	}
}

// suggestOrder returns the ids of all stops after moving one closed stop of slots, or nil when no
// move leaves fewer stops closed. Among equal moves it takes the one that ends the night soonest.
func suggestOrder(stops []model.Stop, reachedCount int, departureAt time.Time, slots []openapi.ScheduledStop) *[]uuid.UUID {
	var bestOrder []model.Stop
	bestSlots := slots
	for index, slot := range slots {
		if !slot.IsClosedOnArrival {
			continue
		}
		from := reachedCount + index
		for to := reachedCount; to < len(stops); to++ {
			if to == from {
				continue
			}
			order := slices.Insert(slices.Delete(slices.Clone(stops), from, from+1), to, stops[from])
			candidateSlots := schedule.Compute(departureAt, estimateLegs(order)[reachedCount:])
			improvement := countClosed(bestSlots) - countClosed(candidateSlots)
			endsSooner := candidateSlots[len(slots)-1].LeaveAt.Before(bestSlots[len(slots)-1].LeaveAt)
			if improvement > 0 || (improvement == 0 && bestOrder != nil && endsSooner) {
				bestOrder, bestSlots = order, candidateSlots
			}
		}
	}
	if bestOrder == nil {
		return nil
	}
	stopIDs := make([]uuid.UUID, len(bestOrder))
	for position, stop := range bestOrder {
		stopIDs[position] = stop.ID
	}
	return &stopIDs
}

// estimateLegs converts reordered stops for schedule.Compute, estimating each leg without the router.
func estimateLegs(order []model.Stop) []schedule.Stop {
	stops := crawlview.ToScheduleStops(order)
	stops[0].LegDurationS = 0
	for position := 1; position < len(stops); position++ {
		distanceM := routing.EstimateDistanceM(stops[position-1].Bar.Point(), stops[position].Bar.Point())
		stops[position].LegDurationS = routing.ComputeDurationS(distanceM)
	}
	return stops
}

func countClosed(slots []openapi.ScheduledStop) int {
	count := 0
	for _, slot := range slots {
		if slot.IsClosedOnArrival {
			count++
		}
	}
	return count
}
