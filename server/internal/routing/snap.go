package routing

import (
	"context"
	"math"
	"sort"

	"hopline/internal/geo"
	"hopline/internal/streettile"
)

// snapRadiiM are tried in order, so the usual case reads few cells. A point with no street
// within the last radius gets estimates.
var snapRadiiM = [...]float64{25, 100, 300}

// maxSnapLat excludes the poles, where a snap radius would span thousands of tiles.
const maxSnapLat = 85

// snap is the position on a street at which a walk starts or ends.
type snap struct {
	tile int32
	edge int32
	// vertex is the first vertex of the segment that holds coordinate.
	vertex     int32
	coordinate streettile.Coordinate
	// offsetM is the distance along the edge from its start.
	offsetM float32
}

// snapPoint returns the nearest position on a connected surface street, or nil when there is none in range.
func (s *search) snapPoint(ctx context.Context, point geo.Point) (*snap, error) {
	if math.Abs(point.Lat) > maxSnapLat {
		return nil, nil
	}
	for _, radiusM := range snapRadiiM {
		nearest, err := s.findNearestSegment(ctx, streettile.NewCoordinate(point), radiusM)
		if err != nil {
			return nil, err
		}
		if nearest != nil {
			s.tiles[nearest.tile].locateOnEdge(nearest)
			return nearest, nil
		}
	}
	return nil, nil
}

func (s *search) findNearestSegment(ctx context.Context, center streettile.Coordinate, radiusM float64) (*snap, error) {
	projection := streettile.NewProjection(center)
	latRadius, lonRadius := int32(radiusM/projection.MetresPerLatUnit), int32(radiusM/projection.MetresPerLonUnit)
	southWest := streettile.Coordinate{Lat: center.Lat - latRadius, Lon: center.Lon - lonRadius}
	northEast := streettile.Coordinate{Lat: center.Lat + latRadius, Lon: center.Lon + lonRadius}

	var nearest *snap
	nearestDistanceM := radiusM
	for _, key := range streettile.AppendKeys(make([]streettile.Key, 0, 4), southWest, northEast) {
		tileIndex, err := s.loadTile(ctx, key)
		if err != nil {
			return nil, err
		}
		tile := s.tiles[tileIndex]
		for cell := range iterateCells(tile.origin, southWest, northEast) {
			for _, vertex := range tile.segments.getCell(cell) {
				coordinate := projectOntoSegment(projection, center, tile.vertices[vertex], tile.vertices[vertex+1])
				if distanceM := projection.DistanceM(center, coordinate); distanceM < nearestDistanceM {
					nearest, nearestDistanceM = &snap{tile: tileIndex, vertex: vertex, coordinate: coordinate}, distanceM
				}
			}
		}
	}
	return nearest, nil
}

// projectOntoSegment returns the coordinate of the segment between start and end that is nearest to point.
func projectOntoSegment(projection streettile.Projection, point, start, end streettile.Coordinate) streettile.Coordinate {
	segmentEastM, segmentNorthM := projection.OffsetM(start, end)
	pointEastM, pointNorthM := projection.OffsetM(start, point)
	fraction := (pointEastM*segmentEastM + pointNorthM*segmentNorthM) /
		(segmentEastM*segmentEastM + segmentNorthM*segmentNorthM)
	return streettile.Interpolate(start, end, max(0, min(fraction, 1)))
}

// locateOnEdge sets position.edge and position.offsetM from position.vertex and position.coordinate.
func (g *graph) locateOnEdge(position *snap) {
	position.edge = int32(sort.Search(len(g.edges), func(index int) bool { return g.edges[index].lastVertex > position.vertex }))
	offsetM := g.projection.DistanceM(g.vertices[position.vertex], position.coordinate)
	for vertex := g.edges[position.edge].firstVertex; vertex < position.vertex; vertex++ {
		offsetM += g.projection.DistanceM(g.vertices[vertex], g.vertices[vertex+1])
	}
	position.offsetM = min(float32(offsetM), g.edges[position.edge].lengthM)
}

// edgeEnd is one of the two ways from a snap to a junction.
type edgeEnd struct {
	node      node
	vertex    int32
	distanceM float32
}

// getEdgeEnds returns both ends of the edge that position lies on, the nearer one first.
func (s *search) getEdgeEnds(position *snap) [2]edgeEnd {
	edge := s.tiles[position.tile].edges[position.edge]
	start := edgeEnd{node{position.tile, edge.startJunction}, edge.firstVertex, position.offsetM}
	end := edgeEnd{node{position.tile, edge.endJunction}, edge.lastVertex, edge.lengthM - position.offsetM}
	if end.distanceM < start.distanceM {
		return [2]edgeEnd{end, start}
	}
	return [2]edgeEnd{start, end}
}
