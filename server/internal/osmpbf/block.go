package osmpbf

import (
	"errors"
	"slices"

	"github.com/paulmach/osm"
	"google.golang.org/protobuf/encoding/protowire"
)

// Field numbers of PrimitiveBlock.
const (
	stringTableField = 1
	groupField       = 2
	granularityField = 17
	latOffsetField   = 19
	lonOffsetField   = 20
)

// Field numbers of PrimitiveGroup.
const (
	nodeField       = 1
	denseNodesField = 2
	wayField        = 3
	relationField   = 4
)

// Field numbers of Node, DenseNodes, Way and Relation.
const (
	idField          = 1
	keysField        = 2
	valuesField      = 3
	latField         = 8
	lonField         = 9
	denseTagsField   = 10
	wayNodesField    = 8
	memberIDsField   = 9
	memberTypesField = 10
)

var (
	errMalformedElement = errors.New("block holds a malformed element")
	memberTypes         = []osm.Type{osm.TypeNode, osm.TypeWay, osm.TypeRelation}
)

// blockDecoder decodes one PrimitiveBlock. It reuses node and way until the filter selects one.
type blockDecoder struct {
	filter                            Filter
	strings                           []string
	granularity, latOffset, lonOffset int64

	node     osm.Node
	way      osm.Way
	selected []osm.Object
	// isMalformed records a reference outside the string table or packed fields of unequal lengths.
	isMalformed bool
}

func decodeBlock(blob []byte, filter Filter) ([]osm.Object, error) {
	data, err := decompressBlob(blob)
	if err != nil {
		return nil, err
	}

	d := blockDecoder{filter: filter, granularity: 100}
	var groups [][]byte
	err = readFields(data, func(f field) error {
		switch f.number {
		case stringTableField:
			return readFields(f.bytes, d.addString)
		case groupField:
			groups = append(groups, f.bytes)
		case granularityField:
			d.granularity = int64(f.varint)
		case latOffsetField:
			d.latOffset = int64(f.varint)
		case lonOffsetField:
			d.lonOffset = int64(f.varint)
		}
		return nil
	})
	if err != nil {
		return nil, err
	}
	for _, group := range groups {
		if err := readFields(group, d.decodeElement); err != nil {
			return nil, err
		}
	}
	if d.isMalformed {
		return nil, errMalformedElement
	}
	return d.selected, nil
}

func (d *blockDecoder) addString(f field) error {
	d.strings = append(d.strings, string(f.bytes))
	return nil
}

func (d *blockDecoder) decodeElement(element field) error {
	var decode func(*message)
	switch {
	case element.number == nodeField && d.filter.Node != nil:
		decode = d.decodeNode
	case element.number == denseNodesField && d.filter.Node != nil:
		decode = d.decodeDenseNodes
	case element.number == wayField && d.filter.Way != nil:
		decode = d.decodeWay
	case element.number == relationField && d.filter.Relation != nil:
		decode = d.decodeRelation
	default:
		return nil
	}
	var fields message
	if err := fields.parse(element.bytes); err != nil {
		return err
	}
	decode(&fields)
	return nil
}

func (d *blockDecoder) decodeNode(fields *message) {
	d.node.Tags = d.appendTags(d.node.Tags[:0], fields)
	decodeSigned := func(number int) int64 { return protowire.DecodeZigZag(fields[number].varint) }
	d.selectNode(decodeSigned(idField), decodeSigned(latField), decodeSigned(lonField))
}

func (d *blockDecoder) decodeDenseNodes(fields *message) {
	ids, tags := packedReader{data: fields[idField].bytes}, packedReader{data: fields[denseTagsField].bytes}
	lats, lons := packedReader{data: fields[latField].bytes}, packedReader{data: fields[lonField].bytes}
	for ids.hasNext() {
		// Each node's keys and values end with a zero. The field is empty when no node has tags.
		d.node.Tags = d.node.Tags[:0]
		for key := tags.readValue(); key != 0; key = tags.readValue() {
			d.node.Tags = append(d.node.Tags, osm.Tag{Key: d.getString(key), Value: d.getString(tags.readValue())})
		}
		d.selectNode(ids.readDelta(), lats.readDelta(), lons.readDelta())
	}
	d.isMalformed = d.isMalformed || ids.isInvalid || lats.isInvalid || lons.isInvalid
}

func (d *blockDecoder) selectNode(id, lat, lon int64) {
	const nanodegreesPerDegree = 1e9
	d.node.ID = osm.NodeID(id)
	d.node.Lat = float64(d.latOffset+d.granularity*lat) / nanodegreesPerDegree
	d.node.Lon = float64(d.lonOffset+d.granularity*lon) / nanodegreesPerDegree
	if d.filter.Node(&d.node) {
		d.selected = append(d.selected, &osm.Node{ID: d.node.ID, Lat: d.node.Lat, Lon: d.node.Lon, Tags: slices.Clone(d.node.Tags)})
	}
}

func (d *blockDecoder) decodeWay(fields *message) {
	d.way.ID, d.way.Tags, d.way.Nodes = osm.WayID(fields[idField].varint), d.appendTags(d.way.Tags[:0], fields), d.way.Nodes[:0]
	nodeIDs := packedReader{data: fields[wayNodesField].bytes}
	for nodeIDs.hasNext() {
		d.way.Nodes = append(d.way.Nodes, osm.WayNode{ID: osm.NodeID(nodeIDs.readDelta())})
	}
	d.isMalformed = d.isMalformed || nodeIDs.isInvalid
	if d.filter.Way(&d.way) {
		d.selected = append(d.selected, &osm.Way{ID: d.way.ID, Tags: slices.Clone(d.way.Tags), Nodes: slices.Clone(d.way.Nodes)})
	}
}

func (d *blockDecoder) decodeRelation(fields *message) {
	relation := &osm.Relation{ID: osm.RelationID(fields[idField].varint), Tags: d.appendTags(nil, fields)}
	ids, types := packedReader{data: fields[memberIDsField].bytes}, packedReader{data: fields[memberTypesField].bytes}
	for ids.hasNext() {
		id, typeIndex := ids.readDelta(), types.readValue()
		if ids.isInvalid || types.isInvalid || typeIndex >= uint64(len(memberTypes)) {
			d.isMalformed = true
			return
		}
		relation.Members = append(relation.Members, osm.Member{Type: memberTypes[typeIndex], Ref: id})
	}
	if d.filter.Relation(relation) {
		d.selected = append(d.selected, relation)
	}
}

func (d *blockDecoder) appendTags(tags osm.Tags, fields *message) osm.Tags {
	keys, values := packedReader{data: fields[keysField].bytes}, packedReader{data: fields[valuesField].bytes}
	for keys.hasNext() {
		tags = append(tags, osm.Tag{Key: d.getString(keys.readValue()), Value: d.getString(values.readValue())})
	}
	d.isMalformed = d.isMalformed || keys.isInvalid || values.isInvalid
	return tags
}

func (d *blockDecoder) getString(index uint64) string {
	if index >= uint64(len(d.strings)) {
		d.isMalformed = true
		return ""
	}
	return d.strings[index]
}
