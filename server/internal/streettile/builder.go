package streettile

// Builder cuts streets at tile borders and encodes the parts.
type Builder struct {
	// Tiles holds the encoded lines of every tile that has any.
	Tiles map[Key][]byte

	pendingKey  Key
	pendingLine Line
}

// NewBuilder returns a Builder without tiles.
func NewBuilder() *Builder {
	return &Builder{Tiles: map[Key][]byte{}}
}

// AddStreet adds a street that does not cross the 180th meridian. Where the street leaves a tile, both
// tiles get a vertex on their border.
func (b *Builder) AddStreet(vertices []Coordinate, flags Flags) {
	b.pendingLine.Flags = flags
	for index := 1; index < len(vertices); index++ {
		b.addSegment(vertices[index-1], vertices[index])
	}
	b.flushLine()
}

func (b *Builder) addSegment(from, to Coordinate) {
	if from == to {
		return
	}
	if crossing, isCrossing := findBorderCrossing(from, to); isCrossing {
		b.addSegment(from, crossing)
		b.addSegment(crossing, to)
		return
	}

	key := newKey(getGridIndex(min(from.Lat, to.Lat)), getGridIndex(min(from.Lon, to.Lon)))
	if key != b.pendingKey {
		b.flushLine()
	}
	if len(b.pendingLine.Vertices) == 0 {
		b.pendingKey = key
		b.pendingLine.Vertices = append(b.pendingLine.Vertices, from)
	}
	b.pendingLine.Vertices = append(b.pendingLine.Vertices, to)
}

func (b *Builder) flushLine() {
	if len(b.pendingLine.Vertices) > 0 {
		b.Tiles[b.pendingKey] = appendLine(b.Tiles[b.pendingKey], b.pendingKey, b.pendingLine)
		b.pendingLine.Vertices = b.pendingLine.Vertices[:0]
	}
}

// findBorderCrossing returns a point strictly between from and to at which the segment crosses a grid line.
func findBorderCrossing(from, to Coordinate) (Coordinate, bool) {
	if fraction, isCrossing := findGridLine(from.Lat, to.Lat); isCrossing {
		return Interpolate(from, to, fraction), true
	}
	if fraction, isCrossing := findGridLine(from.Lon, to.Lon); isCrossing {
		return Interpolate(from, to, fraction), true
	}
	return Coordinate{}, false
}

// findGridLine returns the fraction of the interval at which a multiple of Size lies strictly inside it.
func findGridLine(from, to int32) (float64, bool) {
	gridLine := (getGridIndex(min(from, to)) + 1) * Size
	if gridLine >= max(from, to) {
		return 0, false
	}
	return float64(gridLine-from) / float64(to-from), true
}
