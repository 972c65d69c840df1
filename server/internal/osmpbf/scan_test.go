package osmpbf_test

import (
	"bytes"
	"encoding/xml"
	"os"
	"testing"
	"time"

	"github.com/paulmach/osm"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"hopline/internal/osmpbf"
)

var selectAll = osmpbf.Filter{
	Node:     func(*osm.Node) bool { return true },
	Way:      func(*osm.Way) bool { return true },
	Relation: func(*osm.Relation) bool { return true },
}

func readTestFile(t testing.TB, name string) []byte {
	content, err := os.ReadFile("testdata/" + name)
	require.NoError(t, err)
	return content
}

func scanObjects(t testing.TB, content []byte, filter osmpbf.Filter) (osm.Objects, time.Time, error) {
	var objects osm.Objects
	snapshotAt, err := osmpbf.Scan(t.Context(), bytes.NewReader(content), filter, func(object osm.Object) {
		objects = append(objects, object)
	})
	return objects, snapshotAt, err
}

func TestBothNodeEncodingsMatchTheXMLSource(t *testing.T) {
	var source osm.OSM
	require.NoError(t, xml.Unmarshal(readTestFile(t, "sample.osm"), &source))
	expected, err := xml.Marshal(source.Objects())
	require.NoError(t, err)

	for _, name := range []string{"dense.osm.pbf", "sparse.osm.pbf"} {
		objects, _, err := scanObjects(t, readTestFile(t, name), selectAll)
		require.NoError(t, err)
		actual, err := xml.Marshal(objects)
		require.NoError(t, err)
		assert.Equal(t, string(expected), string(actual), name)
	}
}

func TestSnapshotTimeComesFromTheHeader(t *testing.T) {
	_, snapshotAt, err := scanObjects(t, readTestFile(t, "dense.osm.pbf"), osmpbf.Filter{})

	require.NoError(t, err)
	assert.Equal(t, time.Date(2026, time.January, 2, 3, 4, 5, 0, time.UTC), snapshotAt)
}

func TestFilterSelectsElements(t *testing.T) {
	filter := osmpbf.Filter{Node: func(node *osm.Node) bool { return len(node.Tags) > 0 }}

	objects, _, err := scanObjects(t, readTestFile(t, "dense.osm.pbf"), filter)

	require.NoError(t, err)
	require.Len(t, objects, 1)
	assert.Equal(t, osm.NodeID(12_000_000_000), objects[0].(*osm.Node).ID)
}

func TestEveryCutInsideABlockIsAnError(t *testing.T) {
	content, acceptedCount := readTestFile(t, "dense.osm.pbf"), 0
	for length := range len(content) {
		if _, _, err := scanObjects(t, content[:length], selectAll); err == nil {
			acceptedCount++
		}
	}
	const blockBoundaryCount = 3
	assert.Equal(t, blockBoundaryCount, acceptedCount)
}

func FuzzScan(f *testing.F) {
	f.Add(readTestFile(f, "dense.osm.pbf"))
	f.Add(readTestFile(f, "sparse.osm.pbf"))
	f.Fuzz(func(t *testing.T, content []byte) {
		objects, _, _ := scanObjects(t, content, selectAll)
		assert.NotContains(t, objects, nil)
	})
}
