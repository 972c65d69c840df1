package main

import (
	"net/http"

	"github.com/labstack/echo/v4"
	"gorm.io/gorm"

	"hopline/internal/apperror"
	"hopline/internal/geo"
	"hopline/internal/streettile"
)

const (
	maxStreetsSpanDegrees = 0.25
	maxStreetLineCount    = 20_000
)

// streetsReply holds encoded polylines: roads in Major, and footways, paths and driveways in Items.
type streetsReply struct {
	Items []string `json:"items"`
	Major []string `json:"major"`
}

// newStreetsHandler serves the imported streets inside a box, which the dev map draws as its background.
func newStreetsHandler(db *gorm.DB) echo.HandlerFunc {
	return func(c echo.Context) error {
		var box geo.Box
		err := echo.QueryParamsBinder(c).
			MustFloat64("minLat", &box.MinLat).MustFloat64("minLon", &box.MinLon).
			MustFloat64("maxLat", &box.MaxLat).MustFloat64("maxLon", &box.MaxLon).
			BindError()
		if err != nil || !isValidStreetsBox(box) {
			return apperror.Invalid("invalid_box", "Send minLat, minLon, maxLat and maxLon of a box up to 0.25 degrees a side.")
		}

		southWest := streettile.NewCoordinate(geo.Point{Lat: box.MinLat, Lon: box.MinLon})
		northEast := streettile.NewCoordinate(geo.Point{Lat: box.MaxLat, Lon: box.MaxLon})
		lines, err := streettile.LoadLines(c.Request().Context(), db, streettile.AppendKeys(nil, southWest, northEast))
		if err != nil {
			return err
		}
		return c.JSON(http.StatusOK, encodeStreets(lines, box))
	}
}

func isValidStreetsBox(box geo.Box) bool {
	latSpan, lonSpan := box.MaxLat-box.MinLat, box.MaxLon-box.MinLon
	return box.MinLat >= -90 && box.MaxLat <= 90 && box.MinLon >= -180 && box.MaxLon <= 180 &&
		latSpan > 0 && latSpan <= maxStreetsSpanDegrees && lonSpan > 0 && lonSpan <= maxStreetsSpanDegrees
}

// encodeStreets leaves out tunnels, and all footways when the box holds more than maxStreetLineCount lines.
func encodeStreets(lines []streettile.Line, box geo.Box) streetsReply {
	reply := streetsReply{Items: []string{}, Major: []string{}}
	for _, line := range lines {
		points, isInBox := make([]geo.Point, len(line.Vertices)), false
		for index, vertex := range line.Vertices {
			points[index] = vertex.Point()
			isInBox = isInBox || box.Contains(points[index])
		}
		switch {
		case !isInBox || line.Flags.Has(streettile.FlagUnderground):
		case line.Flags.Has(streettile.FlagRoad):
			reply.Major = append(reply.Major, geo.EncodePolyline(points))
		default:
			reply.Items = append(reply.Items, geo.EncodePolyline(points))
		}
	}
	if len(reply.Major)+len(reply.Items) > maxStreetLineCount {
		return streetsReply{Items: []string{}, Major: reply.Major[:min(len(reply.Major), maxStreetLineCount)]}
	}
	return reply
}
