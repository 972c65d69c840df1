package servertest

import (
	"cmp"
	"fmt"

	"github.com/stretchr/testify/require"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/textnorm"
)

// HelsinkiCenter lies among the bars that LoadHelsinki imports.
var HelsinkiCenter = geo.Point{Lat: 60.1699, Lon: 24.9445}

// InsertBar stores bar at point as an imported bar. Its kind defaults to pub, and its time zone to Helsinki's.
func (s *Server) InsertBar(point geo.Point, bar model.Bar) model.Bar {
	s.T.Helper()
	bar.ID = fmt.Sprintf("n-%d", s.CountRows("bars")+1)
	bar.SearchName, bar.Lat, bar.Lon = textnorm.Fold(bar.Name), point.Lat, point.Lon
	bar.Kind, bar.TimeZone = cmp.Or(bar.Kind, model.BarKindPub), cmp.Or(bar.TimeZone, "Europe/Helsinki")
	bar.IsPublic, bar.FetchedAt = true, StartTime
	require.NoError(s.T, s.DB.Create(&bar).Error)
	return bar
}

// OffsetEast returns the point distanceM east of HelsinkiCenter.
func OffsetEast(distanceM float64) geo.Point {
	return geo.Offset(HelsinkiCenter, 90, distanceM)
}
