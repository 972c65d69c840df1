package osmimport_test

import (
	"bytes"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"hopline/data"
	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/osmimport"
	"hopline/internal/routing"
	"hopline/internal/servertest"
)

const overpassExport = `<?xml version="1.0" encoding="UTF-8"?>
<osm version="0.6" generator="Overpass API 0.7.62">
<note>The data included in this document is from www.openstreetmap.org.</note>
<meta osm_base="2026-05-04T03:02:01Z"/>
  <way id="1"><center lat="48.1" lon="11.5"/><nd ref="90"/><tag k="amenity" v="pub"/><tag k="name" v="Out center"/></way>
  <relation id="2"><center lat="48.2" lon="11.5"/><tag k="amenity" v="pub"/><tag k="name" v="Relation"/></relation>
  <way id="3"><nd ref="91" lat="48.3" lon="11.5"/><nd ref="92" lat="48.301" lon="11.5"/><tag k="highway" v="path"/></way>
  <way id="4"><nd ref="93"/><tag k="amenity" v="pub"/><tag k="name" v="Nodes after ways"/></way>
  <node id="93" lat="48.4" lon="11.5"/>
</osm>`

func TestOverpassExportImports(t *testing.T) {
	db := servertest.NewDatabase(t)

	report, err := osmimport.Import(t.Context(), db, strings.NewReader(overpassExport), osmimport.Options{SourceName: "export"})

	require.NoError(t, err)
	for id, lat := range map[string]float64{"w-1": 48.1, "r-2": 48.2, "w-4": 48.4} {
		assert.Equal(t, geo.Point{Lat: lat, Lon: 11.5}, getBar(t, db, id).Point())
	}
	assert.Equal(t, time.Date(2026, time.May, 4, 3, 2, 1, 0, time.UTC), getBar(t, db, "w-1").FetchedAt)
	assert.Equal(t, osmimport.StreetCounts{WayCount: 1, TileCount: 1}, report.Streets)
}

func TestTruncatedOrWrongFileIsRefusedAndChangesNothing(t *testing.T) {
	helsinki, err := data.Extracts.ReadFile("helsinki.osm.pbf")
	require.NoError(t, err)
	corrupt := bytes.Clone(helsinki)
	clear(corrupt[50_000:50_100])
	timeoutRemark := `<remark> runtime error: Query timed out in "query" at line 3 </remark></osm>`

	cases := []struct{ name, content, expectedError string }{
		{"empty", "", "neither .osm.pbf nor"},
		{"gzip", string(data.Gazetteer[:1000]), "neither .osm.pbf nor"},
		{"JSON", `{"elements": []}`, "neither .osm.pbf nor"},
		{"HTML", "<!DOCTYPE html><html></html>", "expected <osm>"},
		{"PBF cut in its header", string(helsinki[:30]), "truncated"},
		{"PBF cut in the middle", string(helsinki[:len(helsinki)/2]), "truncated"},
		{"PBF without its last byte", string(helsinki[:len(helsinki)-1]), "truncated"},
		{"PBF with a corrupt block", string(corrupt), "corrupt"},
		{"XML without its end tag", strings.TrimSuffix(overpassExport, "</osm>"), "truncated"},
		{"Overpass timeout", strings.Replace(overpassExport, "</osm>", timeoutRemark, 1), "Query timed out"},
		{"nothing relevant", newFile().AddNode(1, getPoint(0), "amenity=bank").String(), "holds no named bars"},
	}
	db := servertest.NewDatabase(t)
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := osmimport.Import(t.Context(), db, strings.NewReader(testCase.content), osmimport.Options{SourceName: "test"})

			require.ErrorContains(t, err, testCase.expectedError)
			var sourceCount int64
			require.NoError(t, db.Table("import_sources").Count(&sourceCount).Error)
			assert.Zero(t, sourceCount)
			assert.Empty(t, listVisibleBarIDs(t, db))
		})
	}
}

func TestStarterDatasetLoadsOnceAndRoutesInEveryCity(t *testing.T) {
	t.Parallel()
	db := servertest.NewDatabase(t)

	var replicas errgroup.Group
	for range 2 {
		replicas.Go(func() error { return osmimport.LoadStarterDataset(t.Context(), db) })
	}
	require.NoError(t, replicas.Wait())

	var townCount int64
	require.NoError(t, db.Model(&model.Place{}).Where("kind = 'town'").Count(&townCount).Error)
	assert.EqualValues(t, 199_568, townCount)
	for timeZone, minBarCount := range map[string]int{"Europe/Helsinki": 80, "America/Montevideo": 95, "Asia/Almaty": 42} {
		var points []geo.Point
		require.NoError(t, db.Model(&model.Bar{}).Where("time_zone = ?", timeZone).Order("lon").Find(&points).Error)
		require.GreaterOrEqual(t, len(points), minBarCount, timeZone)

		route, err := routing.NewRouter(db).FindRoute(t.Context(), points[len(points)/2:][:10])
		require.NoError(t, err)
		assert.False(t, route.IsEstimate, timeZone)
	}
}

func TestEveryTestExtractImports(t *testing.T) {
	t.Parallel()
	namedBarCounts := map[string]int{
		"berlin.osm.pbf": 2097, "tokyo_shibuya.osm.pbf": 159, "las_palmas.osm.pbf": 212, "london_bars_only.osm.pbf": 3054,
	}
	db := servertest.NewDatabase(t)
	for name, namedBarCount := range namedBarCounts {
		t.Run(name, func(t *testing.T) {
			report := servertest.ImportTestData(t, db, name, false)

			assert.InEpsilon(t, namedBarCount, report.Bars.AddedCount, 0.03)
			assert.Equal(t, name != "london_bars_only.osm.pbf", report.Streets.TileCount > 0)
		})
	}
}
