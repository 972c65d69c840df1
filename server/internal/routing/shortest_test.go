package routing_test

import (
	"math"
	"math/rand/v2"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/routing"
	"hopline/internal/servertest"
)

// newRandomNetwork returns a connected network that spans several tiles, its nodes, and the
// shortest distances between them according to the Floyd-Warshall algorithm.
func newRandomNetwork(random *rand.Rand) (*servertest.OSMFile, []geo.Point, [][]float64) {
	const sideNodeCount, spacingM = 7, 400
	file, points := new(servertest.OSMFile), make([]geo.Point, sideNodeCount*sideNodeCount)
	distancesM := make([][]float64, len(points))
	for index := range points {
		row, column := float64(index/sideNodeCount), float64(index%sideNodeCount)
		points[index] = getPoint((column-3+random.Float64()/2)*spacingM, (row-3+random.Float64()/2)*spacingM)
		file.AddNode(index+1, points[index])
		distancesM[index] = make([]float64, len(points))
		for other := range points {
			distancesM[index][other] = math.Inf(1)
		}
		distancesM[index][index] = 0
	}

	addStreet := func(from, to int) {
		file.AddWay(from*len(points)+to, []int{from + 1, to + 1}, "highway=residential")
		distancesM[from][to] = geo.DistanceM(points[from], points[to])
		distancesM[to][from] = distancesM[from][to]
	}
	for index := range points {
		column := index % sideNodeCount
		if column > 0 {
			addStreet(index, index-1)
		}
		if index >= sideNodeCount && (column == 3 || random.IntN(2) == 0) {
			addStreet(index, index-sideNodeCount)
		}
	}

	for via := range points {
		for from := range points {
			for to := range points {
				distancesM[from][to] = min(distancesM[from][to], distancesM[from][via]+distancesM[via][to])
			}
		}
	}
	return file, points, distancesM
}

func TestConcurrentSearchesMatchFloydWarshall(t *testing.T) {
	db := servertest.NewDatabase(t)
	for seed := range uint64(5) {
		file, points, expectedM := newRandomNetwork(rand.New(rand.NewPCG(seed, 0)))
		file.Import(t, db, "test", 2020)

		router, matrices := routing.NewRouter(db), make([][][]int, 3)
		var searches sync.WaitGroup
		for index := range matrices {
			searches.Go(func() {
				var err error
				matrices[index], err = router.ComputeDistanceMatrix(t.Context(), points)
				assert.NoError(t, err)
			})
		}
		searches.Wait()

		for _, matrix := range matrices {
			for from := range points {
				require.InDeltaSlice(t, expectedM[from], matrix[from], 2, "seed %d, from node %d", seed, from)
			}
		}
	}
}
