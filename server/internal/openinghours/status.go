package openinghours

import "time"

// Status is the state of a bar at one instant.
type Status struct {
	IsOpen bool
	// ClosesAt is zero when the bar is closed, is open-ended or does not close within a week.
	ClosesAt time.Time
	// OpensAt is zero when the bar is open or does not open within a week.
	OpensAt time.Time
}

// GetStatus evaluates the hours at localTime, whose location must be the bar's time zone.
func (h *Hours) GetStatus(localTime time.Time) Status {
	year, month, day := localTime.Date()
	currentMinute := localTime.Hour()*minutesPerHour + localTime.Minute()
	// Minutes count on the wall clock, so they stay valid across a daylight-saving change.
	convertToTime := func(minute int) time.Time {
		return time.Date(year, month, day, 0, minute, 0, 0, localTime.Location())
	}

	// Adjacent and overlapping spans extend openUntilMinute until the first gap.
	openUntilMinute, isOpenEnded := currentMinute, false
	for dayOffset := -1; dayOffset <= daysPerWeek; dayOffset++ {
		midnightMinute := dayOffset * minutesPerDay
		if openUntilMinute > currentMinute && openUntilMinute < midnightMinute {
			break
		}
		for _, span := range h.ListSpans(time.Date(year, month, day+dayOffset, 0, 0, 0, 0, time.UTC)) {
			start, end := midnightMinute+span.StartMinute, midnightMinute+span.getAssumedEndMinute()
			if start > openUntilMinute && openUntilMinute == currentMinute {
				return Status{OpensAt: convertToTime(start)}
			}
			if start <= openUntilMinute && end > openUntilMinute {
				openUntilMinute, isOpenEnded = end, span.IsOpenEnded
			}
		}
	}

	switch {
	case openUntilMinute == currentMinute:
		return Status{}
	case isOpenEnded || openUntilMinute >= (daysPerWeek+1)*minutesPerDay:
		return Status{IsOpen: true}
	default:
		return Status{IsOpen: true, ClosesAt: convertToTime(openUntilMinute)}
	}
}
