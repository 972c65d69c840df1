package generator

import (
	"slices"
	"time"

	"hopline/internal/bar"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/rules"
	"hopline/internal/stoporder"
)

const (
	minutesPerStop = 45
	// maxAttemptCount bounds the distance matrices computed for each stop count.
	maxAttemptCount = 3
	// maxNoiseM varies the plans, so that generating a plain crawl does not predict a surprise race.
	maxNoiseM = 150
	// previousStopPenaltyM steers "Try another" away from the bars of the plan that it replaces.
	previousStopPenaltyM = 600
)

// planRequest is the input of the pure part of the generator.
type planRequest struct {
	vibe      openapi.Vibe
	stopCount int
	startAt   time.Time
	origin    geo.Point
	// previousBarIDs is the plan to differ from, if any.
	previousBarIDs []string
	candidates     []candidate
}

// matrixFunc returns the walking distances in metres between every two points.
type matrixFunc func(points []geo.Point) ([][]int, error)

// setCandidates keeps the listings whose kind fits the vibe. getRandom returns values in [0, 1).
func (r *planRequest) setCandidates(listings []bar.Listing, getRandom func() float64) {
	profile := vibeProfiles[r.vibe]
	for _, listing := range listings {
		if !slices.Contains(profile.kinds, listing.Kind) {
			continue
		}
		bonusM := profile.computeBonusM(listing) + getRandom()*maxNoiseM
		if slices.Contains(r.previousBarIDs, listing.ID) {
			bonusM -= previousStopPenaltyM
		}
		r.candidates = append(r.candidates, candidate{Bar: listing.Bar, bonusM: bonusM})
	}
}

// buildPlan returns the stops in order. It has fewer than stopCount when no longer plan is found,
// and is nil when not even rules.MinStopCount bars work.
func (r *planRequest) buildPlan(computeMatrix matrixFunc) ([]model.Bar, error) {
	for stopCount := min(r.stopCount, len(r.candidates)); stopCount >= rules.MinStopCount; stopCount-- {
		selections := r.listSelections(stopCount)
		for _, selected := range selections[:min(len(selections), maxAttemptCount)] {
			distancesM, err := computeMatrix(bar.ListPoints(selected.bars))
			if err != nil {
				return nil, err
			}
			if stops := r.orderStops(selected.bars, distancesM); stops != nil {
				return stops, nil
			}
		}
	}
	return nil, nil
}

// orderStops returns the shortest order in which no bar is closed during its slot, or nil. Of a
// route and its reverse, it prefers the one that starts nearer to the origin.
func (r *planRequest) orderStops(bars []model.Bar, distancesM [][]int) []model.Bar {
	// departures[position] is when the group leaves the stop before position, for the current prefix.
	departures := make([]time.Time, len(bars)+1)
	departures[0] = r.startAt
	isAllowed := func(prefix []int) bool {
		position := len(prefix) - 1
		stop, legM := bars[prefix[position]], 0
		if position > 0 {
			legM = distancesM[prefix[position-1]][prefix[position]]
		}
		slot := computeSlot(departures[position], stop, legM)
		departures[position+1] = slot.LeaveAt
		return !slot.IsClosedOnArrival && (len(prefix) < len(bars) || r.canEndAt(stop))
	}

	order := stoporder.FindShortestAllowed(distancesM, isAllowed)
	if order == nil {
		return nil
	}
	stops := stoporder.Apply(order, bars)
	if geo.DistanceM(r.origin, stops[0].Point()) <= geo.DistanceM(r.origin, stops[len(stops)-1].Point()) {
		return stops
	}
	slices.Reverse(order)
	for length := 1; length <= len(order); length++ {
		if !isAllowed(order[:length]) {
			return stops
		}
	}
	return stoporder.Apply(order, bars)
}
