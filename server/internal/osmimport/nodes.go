package osmimport

import (
	"math"
	"slices"

	"github.com/paulmach/osm"

	"hopline/internal/geo"
	"hopline/internal/streettile"
)

type nodeState uint8

const (
	nodeMissing nodeState = iota
	nodePassable
	nodeBlocked
)

// nodeTable holds the positions of the nodes that the selected ways refer to, in parallel
// slices ordered by id. It needs 17 bytes per node, a fraction of what a map would.
type nodeTable struct {
	ids         []osm.NodeID
	coordinates []streettile.Coordinate
	states      []nodeState
}

// newNodeTable takes ownership of ids, which may be unordered and repeated.
func newNodeTable(ids []osm.NodeID) *nodeTable {
	slices.Sort(ids)
	ids = slices.Compact(ids)
	return &nodeTable{ids: ids, coordinates: make([]streettile.Coordinate, len(ids)), states: make([]nodeState, len(ids))}
}

// recordNode stores the node if the table expects it. Concurrent calls for different nodes are safe.
func (t *nodeTable) recordNode(node *osm.Node) {
	point := geo.Point{Lat: node.Lat, Lon: node.Lon}
	index, isExpected := slices.BinarySearch(t.ids, node.ID)
	if !isExpected || !isValidPoint(point) {
		return
	}
	t.coordinates[index] = streettile.NewCoordinate(point)
	t.states[index] = max(t.states[index], nodePassable)
	if isBlockingBarrier(node.Tags) {
		t.states[index] = nodeBlocked
	}
}

// getIndex returns the index of an id that was passed to newNodeTable.
func (t *nodeTable) getIndex(id osm.NodeID) int {
	index, _ := slices.BinarySearch(t.ids, id)
	return index
}

// findCenter returns the centre of the bounding box of the nodes that the file holds, or nil when it holds none.
func (t *nodeTable) findCenter(ids []osm.NodeID) *geo.Point {
	bounds := osm.Bounds{MinLat: 90, MaxLat: -90, MinLon: 180, MaxLon: -180}
	for _, id := range ids {
		if index := t.getIndex(id); t.states[index] != nodeMissing {
			point := t.coordinates[index].Point()
			bounds.MinLat, bounds.MaxLat = min(bounds.MinLat, point.Lat), max(bounds.MaxLat, point.Lat)
			bounds.MinLon, bounds.MaxLon = min(bounds.MinLon, point.Lon), max(bounds.MaxLon, point.Lon)
		}
	}
	return getBoundsCenter(&bounds)
}

// getBoundsCenter returns nil for bounds that are nil or empty.
func getBoundsCenter(bounds *osm.Bounds) *geo.Point {
	if bounds == nil || bounds.MinLat > bounds.MaxLat {
		return nil
	}
	return &geo.Point{Lat: (bounds.MinLat + bounds.MaxLat) / 2, Lon: (bounds.MinLon + bounds.MaxLon) / 2}
}

// isValidPoint also refuses 0, 0, which is what an element without coordinates decodes to.
func isValidPoint(point geo.Point) bool {
	return math.Abs(point.Lat) <= 90 && math.Abs(point.Lon) <= 180 && point != geo.Point{}
}
