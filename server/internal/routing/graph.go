package routing

import (
	"cmp"
	"slices"
	"unsafe"

	"hopline/internal/streettile"
)

// graph is the immutable street network of one tile. Junctions are the vertices at which lines end,
// meet or touch the tile's border; an edge is the stretch of a line between two junctions.
type graph struct {
	origin     streettile.Coordinate
	projection streettile.Projection
	vertices   []streettile.Coordinate
	// edges are ordered by firstVertex.
	edges     []edge
	junctions []junction
	arcs      []arc
	// borderJunctions finds the junctions that neighbouring tiles share with this one.
	borderJunctions map[streettile.Coordinate]int32
	segments        segmentIndex
}

type edge struct {
	firstVertex, lastVertex    int32
	startJunction, endJunction int32
	lengthM                    float32
	flags                      streettile.Flags
}

type junction struct {
	coordinate streettile.Coordinate
	// The arcs that leave the junction are arcs[firstArc:endArc].
	firstArc, endArc int32
}

// arc is one direction of an edge.
type arc struct {
	toJunction int32
	edge       int32
	lengthM    float32
}

func newGraph(key streettile.Key, lines []streettile.Line) *graph {
	origin := key.Origin()
	g := &graph{
		origin:          origin,
		projection:      streettile.NewProjection(streettile.Coordinate{Lat: origin.Lat + streettile.Size/2}),
		borderJunctions: map[streettile.Coordinate]int32{},
	}
	if len(lines) == 0 {
		return g
	}

	// Junctions are numbered in line order, so this keeps those of one neighbourhood close in memory.
	slices.SortStableFunc(lines, func(a, b streettile.Line) int {
		return cmp.Compare(getCellIndex(origin, a.Vertices[0]), getCellIndex(origin, b.Vertices[0]))
	})
	junctionIndexes := g.addJunctions(lines)
	for _, line := range lines {
		g.addEdges(line, junctionIndexes)
	}
	g.addArcs()
	g.segments = newSegmentIndex(g)
	return g
}

func (g *graph) addJunctions(lines []streettile.Line) map[streettile.Coordinate]int32 {
	useCounts := make(map[streettile.Coordinate]int32, 3*len(lines))
	for _, line := range lines {
		for _, vertex := range line.Vertices {
			useCounts[vertex]++
		}
	}

	junctionIndexes := make(map[streettile.Coordinate]int32, 2*len(lines))
	for _, line := range lines {
		for index, vertex := range line.Vertices {
			isJunction := index == 0 || index == len(line.Vertices)-1 || vertex.IsOnBorder() || useCounts[vertex] > 1
			if _, isAdded := junctionIndexes[vertex]; isAdded || !isJunction {
				continue
			}
			junctionIndexes[vertex] = int32(len(g.junctions))
			if vertex.IsOnBorder() {
				g.borderJunctions[vertex] = int32(len(g.junctions))
			}
			g.junctions = append(g.junctions, junction{coordinate: vertex})
		}
	}
	return junctionIndexes
}

func (g *graph) addEdges(line streettile.Line, junctionIndexes map[streettile.Coordinate]int32) {
	lineStart := int32(len(g.vertices))
	g.vertices = append(g.vertices, line.Vertices...)

	current := edge{firstVertex: lineStart, startJunction: junctionIndexes[line.Vertices[0]], flags: line.Flags}
	for vertex := lineStart + 1; vertex < int32(len(g.vertices)); vertex++ {
		current.lengthM += float32(g.projection.DistanceM(g.vertices[vertex-1], g.vertices[vertex]))
		if junctionIndex, isJunction := junctionIndexes[g.vertices[vertex]]; isJunction {
			current.lastVertex, current.endJunction = vertex, junctionIndex
			g.edges = append(g.edges, current)
			current = edge{firstVertex: vertex, startJunction: junctionIndex, flags: line.Flags}
		}
	}
}

// addArcs leaves out dead ends, which no walk passes through. A walk that starts or ends
// on one reaches its junction without an arc.
func (g *graph) addArcs() {
	degrees := make([]int32, len(g.junctions))
	for _, edge := range g.edges {
		degrees[edge.startJunction]++
		degrees[edge.endJunction]++
	}
	var arcCount int32
	for index, degree := range degrees {
		g.junctions[index].firstArc, g.junctions[index].endArc = arcCount, arcCount
		arcCount += degree
	}

	g.arcs = make([]arc, arcCount)
	addArc := func(from, to int32, edgeIndex int) {
		g.arcs[g.junctions[from].endArc] = arc{toJunction: to, edge: int32(edgeIndex), lengthM: g.edges[edgeIndex].lengthM}
		g.junctions[from].endArc++
	}
	isDeadEnd := func(index int32) bool { return degrees[index] == 1 && !g.junctions[index].coordinate.IsOnBorder() }
	for index, edge := range g.edges {
		if isDeadEnd(edge.startJunction) || isDeadEnd(edge.endJunction) {
			continue
		}
		addArc(edge.startJunction, edge.endJunction, index)
		addArc(edge.endJunction, edge.startJunction, index)
	}
}

// estimateBytes returns the memory that the graph keeps alive.
func (g *graph) estimateBytes() int64 {
	const fixedBytes, borderJunctionBytes = 512, 32
	return fixedBytes + borderJunctionBytes*int64(len(g.borderJunctions)) +
		countSliceBytes(g.vertices) + countSliceBytes(g.edges) + countSliceBytes(g.junctions) + countSliceBytes(g.arcs) +
		countSliceBytes(g.segments.cellStarts) + countSliceBytes(g.segments.firstVertices)
}

func countSliceBytes[Element any](slice []Element) int64 {
	var element Element
	return int64(cap(slice)) * int64(unsafe.Sizeof(element))
}
