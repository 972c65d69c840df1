package bar

import (
	"sync"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	openapitypes "github.com/oapi-codegen/runtime/types"

	"hopline/internal/model"
	"hopline/internal/openapi"
	"hopline/internal/openinghours"
)

const hoursCacheSize = 20_000

var (
	// hoursCache maps an opening_hours value to its parsed form, or to nil when it does not parse.
	// lru.New fails only for a size below 1.
	hoursCache, _ = lru.New[string, *openinghours.Hours](hoursCacheSize)
	// locationCache maps a time zone name to its *time.Location, because time.LoadLocation reads a file.
	locationCache sync.Map
)

// getHours returns the bar's parsed hours and time zone. ok is false when the hours are unknown.
func getHours(bar model.Bar) (hours *openinghours.Hours, location *time.Location, ok bool) {
	if bar.OpeningHours == nil {
		return nil, nil, false
	}
	hours, isCached := hoursCache.Get(*bar.OpeningHours)
	if !isCached {
		// A value that does not parse leaves hours nil, which means unknown and never closed.
		hours, _ = openinghours.Parse(*bar.OpeningHours)
		hoursCache.Add(*bar.OpeningHours, hours)
	}
	location, err := loadLocation(bar.TimeZone)
	return hours, location, hours != nil && err == nil
}

func loadLocation(name string) (*time.Location, error) {
	if location, ok := locationCache.Load(name); ok {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err == nil {
		locationCache.Store(name, location)
	}
	return location, err
}

// getStatus returns the bar's status at instant. isKnown is false when the hours are unknown.
func getStatus(bar model.Bar, instant time.Time) (status openinghours.Status, isKnown bool) {
	hours, location, ok := getHours(bar)
	if !ok {
		return openinghours.Status{}, false
	}
	return hours.GetStatus(instant.In(location)), true
}

// IsClosedDuring reports whether the bar is known to be closed at any time in [start, end).
func IsClosedDuring(bar model.Bar, start, end time.Time) bool {
	status, isKnown := getStatus(bar, start)
	if !isKnown {
		return false
	}
	return !status.IsOpen || (!status.ClosesAt.IsZero() && status.ClosesAt.Before(end))
}

// buildWeek returns the spans of seven days from the bar's local date, or none for unknown hours.
func buildWeek(bar model.Bar, now time.Time) []openapi.OpeningDay {
	week := []openapi.OpeningDay{}
	hours, location, ok := getHours(bar)
	if !ok {
		return week
	}
	year, month, day := now.In(location).Date()
	for dayOffset := range 7 {
		date := time.Date(year, month, day+dayOffset, 0, 0, 0, 0, time.UTC)
		spans := []openapi.OpeningSpan{}
		for _, span := range hours.ListSpans(date) {
			converted := openapi.OpeningSpan{StartMinute: span.StartMinute}
			if !span.IsOpenEnded {
				converted.EndMinute = &span.EndMinute
			}
			spans = append(spans, converted)
		}
		week = append(week, openapi.OpeningDay{Date: openapitypes.Date{Time: date}, Spans: spans})
	}
	return week
}
