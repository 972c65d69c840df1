package servertest

import (
	"fmt"
	"html"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"hopline/internal/geo"
	"hopline/internal/osmimport"
)

// OSMFile builds a small OpenStreetMap XML file. Tags are written as "key=value".
type OSMFile struct {
	elements strings.Builder
}

// AddNode adds a node.
func (f *OSMFile) AddNode(id int, point geo.Point, tags ...string) *OSMFile {
	fmt.Fprintf(&f.elements, `<node id="%d" lat="%.7f" lon="%.7f">%s</node>`, id, point.Lat, point.Lon, formatOSMTags(tags))
	return f
}

// AddWay adds a way. Its nodes need not be in the file.
func (f *OSMFile) AddWay(id int, nodeIDs []int, tags ...string) *OSMFile {
	fmt.Fprintf(&f.elements, `<way id="%d">`, id)
	for _, nodeID := range nodeIDs {
		fmt.Fprintf(&f.elements, `<nd ref="%d"/>`, nodeID)
	}
	return f.AddXML(formatOSMTags(tags) + "</way>")
}

// AddXML adds elements as they are.
func (f *OSMFile) AddXML(elements string) *OSMFile {
	f.elements.WriteString(elements)
	return f
}

func (f *OSMFile) String() string {
	return `<?xml version="1.0" encoding="UTF-8"?><osm version="0.6">` + f.elements.String() + "</osm>"
}

// Import imports the file as the snapshot of sourceName from 1 January of year.
func (f *OSMFile) Import(t testing.TB, db *gorm.DB, sourceName string, year int) osmimport.Report {
	t.Helper()
	options := osmimport.Options{SourceName: sourceName, DefaultSnapshotAt: time.Date(year, time.January, 1, 0, 0, 0, 0, time.UTC)}
	report, err := osmimport.Import(t.Context(), db, strings.NewReader(f.String()), options)
	require.NoError(t, err)
	return report
}

func formatOSMTags(tags []string) string {
	var elements strings.Builder
	for _, tag := range tags {
		key, value, _ := strings.Cut(tag, "=")
		fmt.Fprintf(&elements, `<tag k="%s" v="%s"/>`, key, html.EscapeString(value))
	}
	return elements.String()
}
