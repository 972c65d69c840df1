package osmimport

import (
	"context"
	"fmt"
	"slices"

	"github.com/paulmach/osm"

	"hopline/internal/geo"
	"hopline/internal/osmpbf"
	"hopline/internal/streettile"
)

// feature is a bar or place as the file describes it.
type feature struct {
	id   string
	tags osm.Tags
	// point is nil when the file gives no position. For an area it is computed from outline.
	point   *geo.Point
	outline []osm.NodeID
}

// street is a walkable way. Its nodes are the next nodeCount entries of extract.streetNodeIDs.
type street struct {
	nodeCount int32
	flags     streettile.Flags
}

// extract holds the parts of a file that Hopline uses.
type extract struct {
	isBarsOnly    bool
	features      []*feature
	streets       []street
	streetNodeIDs []osm.NodeID
	nodes         *nodeTable

	// featuresByMember finds the relations whose outline a way belongs to.
	featuresByMember map[osm.WayID][]*feature
	// inlineNodes are positions written inside ways, as Overpass's `out geom` does.
	inlineNodes []osm.WayNode
}

// readExtract reads relations, then ways, then nodes, so that each pass knows which elements
// the previous ones refer to. Memory therefore grows with the streets kept, not with the file.
func readExtract(ctx context.Context, reader *fileReader, isBarsOnly bool) (*extract, error) {
	e := &extract{isBarsOnly: isBarsOnly, featuresByMember: map[osm.WayID][]*feature{}}
	err := reader.runPass(ctx, pass{
		description: "Reading relations",
		filter:      osmpbf.Filter{Relation: func(relation *osm.Relation) bool { return isFeature(relation.Tags) }},
		visit:       func(object osm.Object) { e.addRelation(object.(*osm.Relation)) },
	})
	if err != nil {
		return nil, err
	}

	err = reader.runPass(ctx, pass{
		description: "Reading ways",
		filter: osmpbf.Filter{Way: func(way *osm.Way) bool {
			return e.isStreet(way) || isFeature(way.Tags) || e.featuresByMember[way.ID] != nil
		}},
		visit: func(object osm.Object) { e.addWay(object.(*osm.Way)) },
	})
	if err != nil {
		return nil, err
	}

	e.createNodeTable()
	err = reader.runPass(ctx, pass{
		description: "Reading nodes",
		filter: osmpbf.Filter{Node: func(node *osm.Node) bool {
			e.nodes.recordNode(node)
			return isFeature(node.Tags)
		}},
		visit: func(object osm.Object) { e.addNode(object.(*osm.Node)) },
	})
	if err != nil {
		return nil, err
	}

	for _, current := range e.features {
		if current.point == nil {
			current.point = e.nodes.findCenter(current.outline)
		}
	}
	return e, nil
}

func isFeature(tags osm.Tags) bool {
	return isBar(tags) || getPlaceKind(tags) != ""
}

func (e *extract) isStreet(way *osm.Way) bool {
	return !e.isBarsOnly && isWalkable(way.Tags)
}

func (e *extract) addRelation(relation *osm.Relation) {
	added := &feature{id: fmt.Sprintf("r-%d", relation.ID), tags: relation.Tags, point: getBoundsCenter(relation.Bounds)}
	e.features = append(e.features, added)
	for _, member := range relation.Members {
		switch member.Type {
		case osm.TypeWay:
			e.featuresByMember[osm.WayID(member.Ref)] = append(e.featuresByMember[osm.WayID(member.Ref)], added)
		case osm.TypeNode:
			added.outline = append(added.outline, osm.NodeID(member.Ref))
		}
	}
}

func (e *extract) addWay(way *osm.Way) {
	nodeIDs := way.Nodes.NodeIDs()
	for _, node := range way.Nodes {
		if node.Lat != 0 || node.Lon != 0 {
			e.inlineNodes = append(e.inlineNodes, node)
		}
	}
	for _, relation := range e.featuresByMember[way.ID] {
		relation.outline = append(relation.outline, nodeIDs...)
	}
	if isFeature(way.Tags) {
		id := fmt.Sprintf("w-%d", way.ID)
		e.features = append(e.features, &feature{id: id, tags: way.Tags, point: getBoundsCenter(way.Bounds), outline: nodeIDs})
	}
	if e.isStreet(way) {
		e.streets = append(e.streets, street{nodeCount: int32(len(nodeIDs)), flags: getStreetFlags(way.Tags)})
		e.streetNodeIDs = append(e.streetNodeIDs, nodeIDs...)
	}
}

func (e *extract) addNode(node *osm.Node) {
	point := geo.Point{Lat: node.Lat, Lon: node.Lon}
	e.features = append(e.features, &feature{id: fmt.Sprintf("n-%d", node.ID), tags: node.Tags, point: &point})
}

func (e *extract) createNodeTable() {
	var outlineIDs []osm.NodeID
	for _, current := range e.features {
		outlineIDs = append(outlineIDs, current.outline...)
	}
	e.nodes = newNodeTable(slices.Concat(e.streetNodeIDs, outlineIDs))
	for _, node := range e.inlineNodes {
		e.nodes.recordNode(&osm.Node{ID: node.ID, Lat: node.Lat, Lon: node.Lon})
	}
}
