package generator

import (
	"fmt"
	"math"
	"math/rand/v2"
	"slices"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/routing"
	"hopline/internal/schedule"
	"hopline/internal/stoporder"
)

var nightStartAt = time.Date(2027, time.February, 12, 19, 0, 0, 0, time.UTC)

// buildRandomCase returns bars, half of them with hours, whose ids are their indexes, and their distances.
func buildRandomCase(random *rand.Rand, stopCount int) ([]model.Bar, [][]int) {
	bars, distancesM := make([]model.Bar, stopCount), make([][]int, stopCount)
	for index := range bars {
		bars[index] = model.Bar{
			ID: strconv.Itoa(index), TimeZone: "UTC", Lat: random.Float64() / 100,
			Kind: []string{model.BarKindBar, model.BarKindClub}[random.IntN(2)],
		}
		if random.IntN(2) == 0 {
			openHour := 17 + random.IntN(6)
			bars[index].OpeningHours = new(fmt.Sprintf("%d:00-%d:30", openHour, openHour+2+random.IntN(6)))
		}
		distancesM[index] = make([]int, stopCount)
		for other := range index {
			distanceM := 20 + random.IntN(1200)
			distancesM[index][other], distancesM[other][index] = distanceM, distanceM
		}
	}
	return bars, distancesM
}

// findBruteForceLengthM tries every permutation, and returns math.MaxInt when isFeasible accepts none.
func findBruteForceLengthM(distancesM [][]int, prefix []int, isFeasible func(order []int) bool) int {
	if len(prefix) == len(distancesM) {
		if !isFeasible(prefix) {
			return math.MaxInt
		}
		return stoporder.ComputeLengthM(distancesM, prefix)
	}
	bestLengthM := math.MaxInt
	for stop := range distancesM {
		if !slices.Contains(prefix, stop) {
			bestLengthM = min(bestLengthM, findBruteForceLengthM(distancesM, append(prefix, stop), isFeasible))
		}
	}
	return bestLengthM
}

func isFeasibleOrder(vibe openapi.Vibe, bars []model.Bar, distancesM [][]int, order []int) bool {
	stops := make([]schedule.Stop, len(order))
	for position, index := range order {
		stops[position] = schedule.Stop{Bar: bars[index], Minutes: minutesPerStop}
		if position > 0 {
			stops[position].LegDurationS = routing.ComputeDurationS(distancesM[order[position-1]][index])
		}
	}
	if vibe == openapi.VibeClubbing && stops[len(stops)-1].Bar.Kind != model.BarKindClub {
		return false
	}
	return !slices.ContainsFunc(schedule.Compute(nightStartAt, stops), func(slot openapi.ScheduledStop) bool { return slot.IsClosedOnArrival })
}

func TestOrderEqualsBruteForceForUpTo8Stops(t *testing.T) {
	const caseCount = 84
	random := rand.New(rand.NewPCG(3, 8))
	feasibleCount := 0
	for caseIndex := range caseCount {
		bars, distancesM := buildRandomCase(random, 2+caseIndex%7)
		request := planRequest{vibe: []openapi.Vibe{openapi.VibeMixed, openapi.VibeClubbing}[caseIndex%2], startAt: nightStartAt}
		isFeasible := func(order []int) bool { return isFeasibleOrder(request.vibe, bars, distancesM, order) }
		expectedLengthM := findBruteForceLengthM(distancesM, nil, isFeasible)

		stops := request.orderStops(bars, distancesM)

		if expectedLengthM == math.MaxInt {
			require.Nil(t, stops, "case %d", caseIndex)
			continue
		}
		feasibleCount++
		require.ElementsMatch(t, bars, stops, "case %d", caseIndex)
		order := make([]int, len(stops))
		for position, stop := range stops {
			order[position] = slices.Index(listIDs(bars), stop.ID)
		}
		require.True(t, isFeasible(order), "case %d", caseIndex)
		require.Equal(t, expectedLengthM, stoporder.ComputeLengthM(distancesM, order), "case %d", caseIndex)
	}
	assert.Greater(t, feasibleCount, caseCount/2)
	assert.Less(t, feasibleCount, caseCount)
}

func TestShortenEqualsBruteForceForUpTo8Stops(t *testing.T) {
	random := rand.New(rand.NewPCG(5, 8))
	for caseIndex := range 40 {
		_, distancesM := buildRandomCase(random, 1+caseIndex%8)
		expectedLengthM := findBruteForceLengthM(distancesM, nil, func([]int) bool { return true })

		order := stoporder.FindShortest(distancesM)

		require.Len(t, slices.Compact(slices.Sorted(slices.Values(order))), len(distancesM), "case %d", caseIndex)
		require.Equal(t, expectedLengthM, stoporder.ComputeLengthM(distancesM, order), "case %d", caseIndex)
	}
}
