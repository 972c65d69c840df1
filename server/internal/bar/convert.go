package bar

import (
	"slices"
	"time"

	"hopline/internal/geo"
	"hopline/internal/model"
	"hopline/internal/openapi"
)

// ToSummary converts a bar to the short API form.
func ToSummary(bar model.Bar) openapi.BarSummary {
	return openapi.BarSummary{ID: bar.ID, Name: bar.Name, Kind: openapi.BarKind(bar.Kind), Lat: bar.Lat, Lon: bar.Lon}
}

// ToAPI converts a bar to the API form, with its open status at instant. Its tags are the map
// tags followed by voteTags.
func ToAPI(bar model.Bar, instant time.Time, voteTags ...string) openapi.Bar {
	converted := openapi.Bar{
		ID:           bar.ID,
		Name:         bar.Name,
		Kind:         openapi.BarKind(bar.Kind),
		Lat:          bar.Lat,
		Lon:          bar.Lon,
		OpeningHours: bar.OpeningHours,
		Address:      bar.Address,
		TimeZone:     bar.TimeZone,
		FetchedAt:    bar.FetchedAt.UTC(),
		Tags:         []openapi.BarTag{},
		OpenStatus:   openapi.OpenStatusUnknown,
	}
	for _, tag := range slices.Concat(bar.MapTags, voteTags) {
		if !slices.Contains(converted.Tags, openapi.BarTag(tag)) {
			converted.Tags = append(converted.Tags, openapi.BarTag(tag))
		}
	}

	status, isKnown := getStatus(bar, instant)
	switch {
	case !isKnown:
	case status.IsOpen:
		converted.OpenStatus, converted.ClosesAt = openapi.OpenStatusOpen, omitZeroTime(status.ClosesAt)
	default:
		converted.OpenStatus, converted.OpensAt = openapi.OpenStatusClosed, omitZeroTime(status.OpensAt)
	}
	return converted
}

func omitZeroTime(instant time.Time) *time.Time {
	if instant.IsZero() {
		return nil
	}
	return new(instant.UTC())
}

// ListPoints returns the position of each bar.
func ListPoints(bars []model.Bar) []geo.Point {
	points := make([]geo.Point, len(bars))
	for index := range bars {
		points[index] = bars[index].Point()
	}
	return points
}
