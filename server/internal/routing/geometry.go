package routing

import (
	"slices"

	"hopline/internal/geo"
)

// traceGeometry returns the points of the path that findPath returned last, from source to target.
func (s *search) traceGeometry(found path) []geo.Point {
	points := append(make([]geo.Point, 0, 128), s.target.coordinate.Point())
	if found.arrival == nil {
		points = s.tiles[s.target.tile].appendBetweenSegments(points, s.target.vertex, s.source.vertex)
	} else {
		points = s.appendParents(points, *found.arrival)
	}
	points = append(points, s.source.coordinate.Point())
	slices.Reverse(points)
	return slices.Compact(points)
}

// appendParents appends the vertices between the target and the source, following the labels backwards.
func (s *search) appendParents(points []geo.Point, arrival edgeEnd) []geo.Point {
	targetTile := s.tiles[s.target.tile]
	points = targetTile.appendVertices(points, s.target.getVertexTowards(arrival), arrival.vertex)

	current := arrival.node
	for label := s.getLabel(current); label.edge != fromSource; label = s.getLabel(current) {
		if label.edge != fromBorder {
			tile := s.tiles[current.tile]
			if edge := tile.edges[label.edge]; edge.startJunction == current.junction {
				points = tile.appendVertices(points, edge.firstVertex, edge.lastVertex)
			} else {
				points = tile.appendVertices(points, edge.lastVertex, edge.firstVertex)
			}
		}
		current = label.parent
	}

	sourceEnds := s.getEdgeEnds(s.source)
	departure := sourceEnds[0]
	if departure.node != current {
		departure = sourceEnds[1]
	}
	return s.tiles[s.source.tile].appendVertices(points, departure.vertex, s.source.getVertexTowards(departure))
}

// getVertexTowards returns the first vertex that a walk from the snap to end passes.
func (position *snap) getVertexTowards(end edgeEnd) int32 {
	if end.vertex > position.vertex {
		return position.vertex + 1
	}
	return position.vertex
}

// appendBetweenSegments appends the vertices passed between two segments of one edge, given by their first vertices.
func (g *graph) appendBetweenSegments(points []geo.Point, fromSegment, toSegment int32) []geo.Point {
	switch {
	case fromSegment < toSegment:
		return g.appendVertices(points, fromSegment+1, toSegment)
	case fromSegment > toSegment:
		return g.appendVertices(points, fromSegment, toSegment+1)
	default:
		return points
	}
}

// appendVertices appends the vertices from first to last inclusive, in either direction.
func (g *graph) appendVertices(points []geo.Point, first, last int32) []geo.Point {
	step := int32(1)
	if last < first {
		step = -1
	}
	for vertex := first; vertex != last+step; vertex += step {
		points = append(points, g.vertices[vertex].Point())
	}
	return points
}
