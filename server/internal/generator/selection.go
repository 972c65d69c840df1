package generator

import (
	"cmp"
	"math"
	"slices"
	"time"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/routing"
	"hopline/internal/schedule"
)

// A penalty is in metres of walking.
const (
	repeatedKindPenaltyM = 150
	earlyClubPenaltyM    = 1000
)

// candidate is a bar that fits the vibe.
type candidate struct {
	model.Bar
	// bonusM is subtracted from the walk that the bar adds to a selection.
	bonusM float64
}

// selection is a set of bars with a visiting order that the estimated walks make feasible.
type selection struct {
	bars  []model.Bar
	costM float64
}

// listSelections grows one selection of stopCount bars from each candidate, and returns the
// distinct ones, cheapest first.
func (r *planRequest) listSelections(stopCount int) []selection {
	var selections []selection
	for _, first := range r.candidates {
		if grown, ok := r.growSelection(first, stopCount); ok {
			selections = append(selections, grown)
		}
	}
	slices.SortStableFunc(selections, func(a, b selection) int { return cmp.Compare(a.costM, b.costM) })

	var distinct []selection
	for _, current := range selections {
		barIDs := listIDs(current.bars)
		isRepeat := func(earlier selection) bool { return haveSameIDs(listIDs(earlier.bars), barIDs) }
		if !haveSameIDs(barIDs, r.previousBarIDs) && !slices.ContainsFunc(distinct, isRepeat) {
			distinct = append(distinct, current)
		}
	}
	return distinct
}

// growSelection starts at first and repeatedly walks to the cheapest bar that is open for its slot.
func (r *planRequest) growSelection(first candidate, stopCount int) (selection, bool) {
	var grown selection
	departureAt := r.startAt
	for options := []candidate{first}; len(grown.bars) < stopCount; options = r.candidates {
		var best model.Bar
		var bestLeaveAt time.Time
		bestCostM := math.Inf(1)
		for _, option := range options {
			costM, legM := r.computeStepCost(grown.bars, option, len(grown.bars) == stopCount-1)
			if costM >= bestCostM {
				continue
			}
			if slot := computeSlot(departureAt, option.Bar, legM); !slot.IsClosedOnArrival {
				best, bestCostM, bestLeaveAt = option.Bar, costM, slot.LeaveAt
			}
		}
		if math.IsInf(bestCostM, 1) {
			return selection{}, false
		}
		grown.bars, grown.costM, departureAt = append(grown.bars, best), grown.costM+bestCostM, bestLeaveAt
	}
	return grown, true
}

// computeStepCost returns the cost of visiting next after chosen, which is infinite when it may not
// follow, and the estimated walk to it.
func (r *planRequest) computeStepCost(chosen []model.Bar, next candidate, isLast bool) (costM float64, legM int) {
	// Two branches of a chain make a dull night, and an ambiguous race.
	isRepeat := slices.ContainsFunc(chosen, func(bar model.Bar) bool {
		return bar.ID == next.ID || (bar.SearchName != "" && bar.SearchName == next.SearchName)
	})
	if isRepeat || (isLast && !r.canEndAt(next.Bar)) {
		return math.Inf(1), 0
	}

	costM = -next.bonusM
	if r.vibe == openapi.VibeClubbing && !isLast && next.Kind == model.BarKindClub {
		costM += earlyClubPenaltyM
	}
	if len(chosen) == 0 {
		// The night starts at the first stop, so the walk to it costs distance but no time.
		return costM + geo.DistanceM(r.origin, next.Point()), 0
	}
	previous := chosen[len(chosen)-1]
	if r.vibe == openapi.VibeMixed && next.Kind == previous.Kind {
		costM += repeatedKindPenaltyM
	}
	legM = routing.EstimateDistanceM(previous.Point(), next.Point())
	return costM + float64(legM), legM
}

func (r *planRequest) canEndAt(bar model.Bar) bool {
	return r.vibe != openapi.VibeClubbing || bar.Kind == model.BarKindClub
}

func computeSlot(departureAt time.Time, bar model.Bar, legM int) openapi.ScheduledStop {
	return schedule.ComputeSlot(departureAt, schedule.Stop{
		Bar: bar, Minutes: minutesPerStop, LegDurationS: routing.ComputeDurationS(legM),
	})
}

func listIDs(bars []model.Bar) []string {
	barIDs := make([]string, len(bars))
	for index, bar := range bars {
		barIDs[index] = bar.ID
	}
	return barIDs
}

// haveSameIDs compares two lists without duplicates as sets.
func haveSameIDs(first, second []string) bool {
	return len(first) == len(second) &&
		!slices.ContainsFunc(first, func(barID string) bool { return !slices.Contains(second, barID) })
}
