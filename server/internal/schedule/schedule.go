// Package schedule computes when a group reaches and leaves each stop of a route.
package schedule

import (
	"time"

	"hopline/internal/bar"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

// Stop is one planned visit.
type Stop struct {
	Bar     model.Bar
	Minutes int
	// LegDurationS is the walk that leads to this stop. It is 0 for the first stop of a crawl.
	LegDurationS int
}

// Compute returns the slot of each stop for a group that sets out at startAt.
func Compute(startAt time.Time, stops []Stop) []openapi.ScheduledStop {
	slots := make([]openapi.ScheduledStop, len(stops))
	for index, stop := range stops {
		slots[index] = ComputeSlot(startAt, stop)
		startAt = slots[index].LeaveAt
	}
	return slots
}

// ComputeSlot returns the slot of one stop for a group that leaves the previous stop at departureAt.
func ComputeSlot(departureAt time.Time, stop Stop) openapi.ScheduledStop {
	arrivalAt := departureAt.Add(time.Duration(stop.LegDurationS) * time.Second)
	leaveAt := arrivalAt.Add(time.Duration(stop.Minutes) * time.Minute)
	return openapi.ScheduledStop{
		BarID:             stop.Bar.ID,
		ArrivalAt:         arrivalAt,
		LeaveAt:           leaveAt,
		IsClosedOnArrival: bar.IsClosedDuring(stop.Bar, arrivalAt, leaveAt),
	}
}
