package routing

import (
	"context"
	"math"
	"slices"

	"hopline/internal/streettile"
)

const (
	// heuristicFactor keeps the straight distance below the street distance although the
	// projection at the target differs slightly from those of the tiles.
	heuristicFactor = 0.995

	// Values of label.edge for nodes that were not reached along a whole edge.
	fromSource = -1
	fromBorder = -2
)

// node is a junction of one of the search's tiles.
type node struct {
	tile     int32
	junction int32
}

// label is the shortest known walk from the source to a node. It is valid only in its generation,
// so starting a search does not need to clear the labels.
type label struct {
	generation uint64
	distanceM  float32
	parent     node
	edge       int32
	isSettled  bool
}

type searchTile struct {
	*graph
	firstLabel int32
}

// search runs A* over tiles that it loads as the frontier reaches them. After one target it can
// continue to another from the same source, and reuses every node settled so far.
type search struct {
	cache       *tileCache
	tiles       []searchTile
	tileIndexes map[streettile.Key]int32
	labels      []label
	generation  uint64
	queue       priorityQueue

	source           *snap
	target           *snap
	targetProjection streettile.Projection
}

// path is the result of a search. Its last junction is at arrival, or arrival is nil when source
// and target are joined directly along their common edge.
type path struct {
	distanceM float32
	arrival   *edgeEnd
}

// reset releases the tiles and keeps the buffers for the next request.
func (s *search) reset() {
	clear(s.tiles)
	clear(s.tileIndexes)
	s.cache, s.source, s.tiles, s.labels = nil, nil, s.tiles[:0], s.labels[:0]
}

func (s *search) loadTile(ctx context.Context, key streettile.Key) (int32, error) {
	if index, isLoaded := s.tileIndexes[key]; isLoaded {
		return index, nil
	}
	tileGraph, err := s.cache.getGraph(ctx, key)
	if err != nil {
		return 0, err
	}

	index := int32(len(s.tiles))
	s.tileIndexes[key] = index
	s.tiles = append(s.tiles, searchTile{graph: tileGraph, firstLabel: int32(len(s.labels))})
	s.labels = slices.Grow(s.labels, len(tileGraph.junctions))[:len(s.labels)+len(tileGraph.junctions)]
	return index, nil
}

func (s *search) getLabel(n node) *label {
	return &s.labels[s.tiles[n.tile].firstLabel+n.junction]
}

// findPath returns the shortest path between two snaps, and false when it is longer than maxDistanceM.
func (s *search) findPath(ctx context.Context, source, target *snap, maxDistanceM float32) (path, bool, error) {
	s.setEndpoints(source, target)

	best := path{distanceM: math.MaxFloat32}
	if source.tile == target.tile && source.edge == target.edge {
		best.distanceM = max(source.offsetM-target.offsetM, target.offsetM-source.offsetM)
	}
	targetEnds := s.getEdgeEnds(target)
	updateBest := func() {
		for index, end := range targetEnds {
			if label := s.getLabel(end.node); label.generation == s.generation && label.distanceM+end.distanceM < best.distanceM {
				best = path{distanceM: label.distanceM + end.distanceM, arrival: &targetEnds[index]}
			}
		}
	}

	updateBest()
	for len(s.queue) > 0 && s.queue[0].priority < min(best.distanceM, maxDistanceM) {
		current := s.queue.pop().node
		if err := s.settleNode(ctx, current); err != nil {
			return path{}, false, err
		}
		if current == targetEnds[0].node || current == targetEnds[1].node {
			updateBest()
		}
	}
	return best, best.distanceM <= maxDistanceM, nil
}

// setEndpoints starts a new search, or orders the frontier for target when source is unchanged.
func (s *search) setEndpoints(source, target *snap) {
	s.target, s.targetProjection = target, streettile.NewProjection(target.coordinate)
	if source == s.source {
		for index, entry := range s.queue {
			s.queue[index].priority = s.getLabel(entry.node).distanceM + s.estimateRemainingM(entry.node)
		}
		s.queue.restoreOrder()
		return
	}

	s.source, s.queue = source, s.queue[:0]
	s.generation++
	for _, end := range s.getEdgeEnds(source) {
		s.relax(end.node, node{}, fromSource, end.distanceM)
	}
}

func (s *search) estimateRemainingM(n node) float32 {
	coordinate := s.tiles[n.tile].junctions[n.junction].coordinate
	return float32(heuristicFactor * s.targetProjection.DistanceM(coordinate, s.target.coordinate))
}

func (s *search) settleNode(ctx context.Context, current node) error {
	label := s.getLabel(current)
	if label.isSettled {
		return nil
	}
	label.isSettled = true

	tile, distanceM := s.tiles[current.tile].graph, label.distanceM
	junction := tile.junctions[current.junction]
	for _, arc := range tile.arcs[junction.firstArc:junction.endArc] {
		s.relax(node{current.tile, arc.toJunction}, current, arc.edge, distanceM+arc.lengthM)
	}
	if !junction.coordinate.IsOnBorder() {
		return nil
	}

	for _, key := range streettile.AppendKeys(make([]streettile.Key, 0, 4), junction.coordinate, junction.coordinate) {
		tileIndex, err := s.loadTile(ctx, key)
		if err != nil {
			return err
		}
		if shared, isShared := s.tiles[tileIndex].borderJunctions[junction.coordinate]; isShared {
			s.relax(node{tileIndex, shared}, current, fromBorder, distanceM)
		}
	}
	return nil
}

func (s *search) relax(next, parent node, edgeIndex int32, distanceM float32) {
	existing := s.getLabel(next)
	if existing.generation == s.generation && (existing.isSettled || existing.distanceM <= distanceM) {
		return
	}
	*existing = label{generation: s.generation, distanceM: distanceM, parent: parent, edge: edgeIndex}
	s.queue.push(queueEntry{priority: distanceM + s.estimateRemainingM(next), node: next})
}
