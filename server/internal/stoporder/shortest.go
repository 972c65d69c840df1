// Package stoporder finds the order of stops with the least walking. A route is an open path: it
// may start and end at any stop. Distance matrices are symmetric and in metres.
package stoporder

import (
	"math"
	"math/bits"
	"slices"
)

// ComputeLengthM returns the length of the path that visits the stops in order.
func ComputeLengthM(distancesM [][]int, order []int) int {
	lengthM := 0
	for index := 1; index < len(order); index++ {
		lengthM += distancesM[order[index-1]][order[index]]
	}
	return lengthM
}

// Apply returns the items at the indexes in order.
func Apply[T any](order []int, items []T) []T {
	ordered := make([]T, len(order))
	for position, index := range order {
		ordered[position] = items[index]
	}
	return ordered
}

// FindShortest returns the stop indexes in an order of least length, by the Held-Karp algorithm.
// It keeps the given order unless another is shorter, and otherwise keeps stop 0 in the first half.
// Time and memory double with each stop: 18 stops take 19 MB.
func FindShortest(distancesM [][]int) []int {
	stopCount := len(distancesM)
	lengthsM := computeSubsetLengths(distancesM)

	order := make([]int, 0, stopCount)
	for remaining := uint(1)<<stopCount - 1; remaining != 0; {
		nextStop, bestLengthM := 0, math.MaxInt
		for candidates := remaining; candidates != 0; candidates &= candidates - 1 {
			stop := bits.TrailingZeros(candidates)
			lengthM := int(lengthsM[int(remaining)*stopCount+stop])
			if len(order) > 0 {
				lengthM += distancesM[order[len(order)-1]][stop]
			}
			// Among equal lengths the lowest index wins, which preserves a given order that is optimal.
			if lengthM < bestLengthM {
				nextStop, bestLengthM = stop, lengthM
			}
		}
		order = append(order, nextStop)
		remaining &^= 1 << nextStop
	}

	if slices.Index(order, 0) > stopCount/2 {
		slices.Reverse(order)
	}
	return order
}

// computeSubsetLengths returns, at index subset*stopCount+stop, the length of the shortest path that
// starts at stop and visits every stop in the bit set subset.
func computeSubsetLengths(distancesM [][]int) []int32 {
	stopCount := len(distancesM)
	lengthsM := make([]int32, stopCount<<stopCount)
	for subset := uint(1); subset < 1<<stopCount; subset++ {
		for starts := subset; starts != 0; starts &= starts - 1 {
			start := bits.TrailingZeros(starts)
			rest := subset &^ (1 << start)
			if rest == 0 {
				continue
			}
			bestLengthM := math.MaxInt32
			for candidates := rest; candidates != 0; candidates &= candidates - 1 {
				next := bits.TrailingZeros(candidates)
				bestLengthM = min(bestLengthM, distancesM[start][next]+int(lengthsM[int(rest)*stopCount+next]))
			}
			lengthsM[int(subset)*stopCount+start] = int32(bestLengthM)
		}
	}
	return lengthsM
}
