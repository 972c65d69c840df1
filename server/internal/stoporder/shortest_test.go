package stoporder_test

import (
	"math/rand/v2"
	"testing"

	"github.com/stretchr/testify/assert"

	"hopline/internal/stoporder"
)

// buildLineMatrix returns the distances between stops at positionsM along one street.
func buildLineMatrix(positionsM []int) [][]int {
	distancesM := make([][]int, len(positionsM))
	for from, fromM := range positionsM {
		for _, toM := range positionsM {
			distancesM[from] = append(distancesM[from], max(fromM-toM, toM-fromM))
		}
	}
	return distancesM
}

func TestFindShortestKeepsAnOptimalOrder(t *testing.T) {
	assert.Equal(t, []int{0, 1, 2, 3}, stoporder.FindShortest(buildLineMatrix([]int{300, 200, 200, 0})))
}

func TestFindShortestKeepsTheFirstStopEarly(t *testing.T) {
	assert.Equal(t, []int{4, 0, 3, 2, 1}, stoporder.FindShortest(buildLineMatrix([]int{100, 400, 300, 200, 0})))
}

func TestFindShortestOrders18Stops(t *testing.T) {
	distancesM := buildLineMatrix(rand.New(rand.NewPCG(1, 1)).Perm(18))

	assert.Equal(t, 17, stoporder.ComputeLengthM(distancesM, stoporder.FindShortest(distancesM)))
}

func TestFindShortestAllowedAcceptsALongerOrder(t *testing.T) {
	startsInTheMiddle := func(prefix []int) bool { return prefix[0] == 1 }

	assert.Equal(t, []int{1, 0, 2}, stoporder.FindShortestAllowed(buildLineMatrix([]int{0, 100, 500}), startsInTheMiddle))
}

func TestFindShortestAllowedReturnsNilWithoutAnAllowedOrder(t *testing.T) {
	assert.Nil(t, stoporder.FindShortestAllowed(buildLineMatrix([]int{0, 100}), func(prefix []int) bool { return len(prefix) < 2 }))
}
