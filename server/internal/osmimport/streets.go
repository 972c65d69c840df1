package osmimport

import (
	"math"

	"hopline/internal/streettile"
)

// minComponentLengthM is the street length from which a connected component is a network rather than a
// courtyard or a platform. In an extract too small to reach it, half of the largest component is enough.
const minComponentLengthM = 10_000

// streetPart is an uninterrupted run of a street's nodes, as indexes into the node table.
type streetPart struct {
	nodeIndexes []int32
	flags       streettile.Flags
}

// buildTiles encodes the extract's streets and fills in their counts.
func buildTiles(e *extract, counts *StreetCounts) map[streettile.Key][]byte {
	parts := splitStreets(e, counts)
	components := newComponents(len(e.nodes.ids))
	for _, part := range parts {
		components.addPart(part, e.nodes)
	}
	minLengthM := min(minComponentLengthM, components.maxLengthM/2)

	builder := streettile.NewBuilder()
	var vertices []streettile.Coordinate
	for _, part := range parts {
		if components.lengthsM[components.findRoot(part.nodeIndexes[0])] >= minLengthM {
			part.flags |= streettile.FlagConnected
		}
		vertices = vertices[:0]
		for _, nodeIndex := range part.nodeIndexes {
			vertices = append(vertices, e.nodes.coordinates[nodeIndex])
		}
		builder.AddStreet(vertices, part.flags)
	}
	counts.TileCount = len(builder.Tiles)
	return builder.Tiles
}

// splitStreets cuts every street at its missing nodes, at barriers and at the 180th meridian.
func splitStreets(e *extract, counts *StreetCounts) []streetPart {
	nodeIndexes := make([]int32, len(e.streetNodeIDs))
	for index, id := range e.streetNodeIDs {
		nodeIndexes[index] = int32(e.nodes.getIndex(id))
	}

	parts := make([]streetPart, 0, len(e.streets))
	for _, current := range e.streets {
		streetIndexes := nodeIndexes[:current.nodeCount]
		nodeIndexes = nodeIndexes[current.nodeCount:]

		partStart, isIncomplete := 0, false
		for index, nodeIndex := range streetIndexes {
			isIncomplete = isIncomplete || e.nodes.states[nodeIndex] == nodeMissing
			if index+1 < len(streetIndexes) && isSegmentWalkable(e.nodes, nodeIndex, streetIndexes[index+1]) {
				continue
			}
			if index > partStart {
				parts = append(parts, streetPart{nodeIndexes: streetIndexes[partStart : index+1], flags: current.flags})
			}
			partStart = index + 1
		}
		if isIncomplete {
			counts.IncompleteWayCount++
		}
	}
	counts.WayCount = len(e.streets)
	return parts
}

func isSegmentWalkable(nodes *nodeTable, from, to int32) bool {
	return nodes.states[from] == nodePassable && nodes.states[to] == nodePassable &&
		math.Abs(nodes.coordinates[from].Point().Lon-nodes.coordinates[to].Point().Lon) < 180
}

// components is a union-find structure over node indexes that tracks each component's street length.
type components struct {
	parents    []int32
	lengthsM   []float32
	maxLengthM float32
}

func newComponents(nodeCount int) *components {
	c := &components{parents: make([]int32, nodeCount), lengthsM: make([]float32, nodeCount)}
	for index := range c.parents {
		c.parents[index] = int32(index)
	}
	return c
}

func (c *components) findRoot(nodeIndex int32) int32 {
	for c.parents[nodeIndex] != nodeIndex {
		c.parents[nodeIndex] = c.parents[c.parents[nodeIndex]]
		nodeIndex = c.parents[nodeIndex]
	}
	return nodeIndex
}

func (c *components) addPart(part streetPart, nodes *nodeTable) {
	projection := streettile.NewProjection(nodes.coordinates[part.nodeIndexes[0]])
	for index := 1; index < len(part.nodeIndexes); index++ {
		from, to := part.nodeIndexes[index-1], part.nodeIndexes[index]
		root, otherRoot := c.findRoot(from), c.findRoot(to)
		if c.lengthsM[root] < c.lengthsM[otherRoot] {
			root, otherRoot = otherRoot, root
		}
		if root != otherRoot {
			c.parents[otherRoot] = root
			c.lengthsM[root] += c.lengthsM[otherRoot]
		}
		c.lengthsM[root] += float32(projection.DistanceM(nodes.coordinates[from], nodes.coordinates[to]))
		c.maxLengthM = max(c.maxLengthM, c.lengthsM[root])
	}
}
