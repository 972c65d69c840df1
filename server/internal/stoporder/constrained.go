package stoporder

import (
	"math"
	"slices"
)

// FindShortestAllowed returns the shortest order whose every prefix isAllowed accepts, or nil when
// there is none. isAllowed sees the prefixes depth first, each only after accepting its parent, and
// must not keep the slice. The search is exhaustive apart from pruning, so it suits up to 8 stops.
func FindShortestAllowed(distancesM [][]int, isAllowed func(prefix []int) bool) []int {
	stopCount := len(distancesM)
	restLengthsM := computeSubsetLengths(distancesM)
	var bestOrder []int
	bestLengthM := math.MaxInt

	var extendPrefix func(prefix []int, remaining uint)
	extendPrefix = func(prefix []int, remaining uint) {
		if remaining == 0 {
			bestOrder, bestLengthM = slices.Clone(prefix), ComputeLengthM(distancesM, prefix)
			return
		}
		for stop := range stopCount {
			if remaining&(1<<stop) == 0 {
				continue
			}
			extended := append(prefix, stop) //nolint:gocritic // Siblings reuse the backing array.
			lowerBoundM := ComputeLengthM(distancesM, extended) + int(restLengthsM[int(remaining)*stopCount+stop])
			if lowerBoundM < bestLengthM && isAllowed(extended) {
				extendPrefix(extended, remaining&^(1<<stop))
			}
		}
	}
	extendPrefix(make([]int, 0, stopCount), 1<<stopCount-1)
	return bestOrder
}
