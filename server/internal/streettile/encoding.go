package streettile

import (
	"encoding/binary"
	"errors"
)

// Flags describe a line.
type Flags uint8

const (
	// FlagSurface marks a street that is not a tunnel, a bridge or indoors.
	FlagSurface Flags = 1 << iota
	// FlagConnected marks a street in a large connected component of its extract.
	FlagConnected
	// FlagRoad marks a street that carries cars, as opposed to a footway, path or driveway.
	FlagRoad
	// FlagUnderground marks a tunnel or an indoor corridor.
	FlagUnderground
)

// Has reports whether every flag of required is set.
func (f Flags) Has(required Flags) bool {
	return f&required == required
}

// Line is a part of a street that lies inside one tile. It has at least two vertices.
type Line struct {
	Flags    Flags
	Vertices []Coordinate
}

var errCorruptTile = errors.New("street tile data is corrupt")

// appendLine encodes line as signed varints: flags, vertex count, then the latitude and longitude
// of each vertex relative to the previous vertex, the first relative to the tile's origin.
func appendLine(data []byte, key Key, line Line) []byte {
	data = binary.AppendVarint(data, int64(line.Flags))
	data = binary.AppendVarint(data, int64(len(line.Vertices)))
	previous := key.Origin()
	for _, vertex := range line.Vertices {
		data = binary.AppendVarint(data, int64(vertex.Lat-previous.Lat))
		data = binary.AppendVarint(data, int64(vertex.Lon-previous.Lon))
		previous = vertex
	}
	return data
}

// Decode returns the lines of the tile key from data that a Builder produced.
func Decode(key Key, data []byte) ([]Line, error) {
	values := make([]int32, 0, len(data)/2)
	for len(data) > 0 {
		value, byteCount := binary.Varint(data)
		if byteCount <= 0 {
			return nil, errCorruptTile
		}
		values = append(values, int32(value))
		data = data[byteCount:]
	}

	var lines []Line
	vertices := make([]Coordinate, 0, len(values)/2)
	for len(values) > 0 {
		if len(values) < 2 || values[1] < 2 || len(values) < 2+2*int(values[1]) {
			return nil, errCorruptTile
		}
		flags, deltas := Flags(values[0]), values[2:2+2*values[1]]
		firstVertex, vertex := len(vertices), key.Origin()
		for index := 0; index < len(deltas); index += 2 {
			vertex = Coordinate{Lat: vertex.Lat + deltas[index], Lon: vertex.Lon + deltas[index+1]}
			vertices = append(vertices, vertex)
		}
		lines = append(lines, Line{Flags: flags, Vertices: vertices[firstVertex:]})
		values = values[2+len(deltas):]
	}
	return lines, nil
}
