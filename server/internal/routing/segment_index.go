package routing

import (
	"iter"
	"slices"

	"hopline/internal/streettile"
)

const (
	cellsPerSide = 32
	cellSize     = streettile.Size / cellsPerSide

	snappableFlags = streettile.FlagSurface | streettile.FlagConnected
)

// segmentIndex is a uniform grid over the segments of a tile at which a walk may start or end.
type segmentIndex struct {
	// The segments that may touch cell i start at the vertices firstVertices[cellStarts[i]:cellStarts[i+1]].
	cellStarts    []int32
	firstVertices []int32
}

func newSegmentIndex(g *graph) segmentIndex {
	cells := make([][]int32, cellsPerSide*cellsPerSide)
	for _, edge := range g.edges {
		if !edge.flags.Has(snappableFlags) {
			continue
		}
		for vertex := edge.firstVertex; vertex < edge.lastVertex; vertex++ {
			for cell := range iterateCells(g.origin, g.vertices[vertex], g.vertices[vertex+1]) {
				cells[cell] = append(cells[cell], vertex)
			}
		}
	}

	cellStarts := make([]int32, len(cells)+1)
	for cell, vertices := range cells {
		cellStarts[cell+1] = cellStarts[cell] + int32(len(vertices))
	}
	return segmentIndex{cellStarts: cellStarts, firstVertices: slices.Concat(cells...)}
}

func (index *segmentIndex) getCell(cell int32) []int32 {
	if len(index.firstVertices) == 0 {
		return nil
	}
	return index.firstVertices[index.cellStarts[cell]:index.cellStarts[cell+1]]
}

// iterateCells yields the cells of the tile at origin that overlap the box with the two opposite corners.
func iterateCells(origin, corner, opposite streettile.Coordinate) iter.Seq[int32] {
	return func(yield func(int32) bool) {
		firstRow, lastRow := getCellRange(corner.Lat-origin.Lat, opposite.Lat-origin.Lat)
		firstColumn, lastColumn := getCellRange(corner.Lon-origin.Lon, opposite.Lon-origin.Lon)
		for row := firstRow; row <= lastRow; row++ {
			for column := firstColumn; column <= lastColumn; column++ {
				if !yield(row*cellsPerSide + column) {
					return
				}
			}
		}
	}
}

func getCellRange(offset, otherOffset int32) (first, last int32) {
	return clampToCell(min(offset, otherOffset)), clampToCell(max(offset, otherOffset))
}

func getCellIndex(origin, coordinate streettile.Coordinate) int32 {
	return clampToCell(coordinate.Lat-origin.Lat)*cellsPerSide + clampToCell(coordinate.Lon-origin.Lon)
}

// clampToCell returns the row or column nearest to an offset from the tile's origin.
func clampToCell(offset int32) int32 {
	return max(0, min(offset/cellSize, cellsPerSide-1))
}
